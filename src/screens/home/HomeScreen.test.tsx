import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime, pressControl, renderApp, typeText } from '../../../test/support/renderApp';

async function saveTarget(unitName, text) {
  await renderApp({ preparePhone: (phone) => phone.setOnline(false) });
  await pressControl('Set a daily goal');
  await pressControl(unitName, 'radio');
  await typeText('Target', text);
  await pressControl('Save goal');
}

it('hides the ring without a goal', async () => {
  await renderApp();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('indicates unsynced names', async () => {
  const phone = await renderApp({ preparePhone: (offlinePhone) => offlinePhone.setOnline(false) });
  await act(() => phone.chantSession(57));
  expect(screen.getByRole('button', { name: '57 names not backed up yet' })).toBeOnTheScreen();
});

describe('the goal sheet', () => {
  it.each([
    ['1,008', '1,008'],
    [' 108 ', '108'],
    ['१०८', '108'],
  ])('saves the target %j while offline', async (text, expected) => {
    await saveTarget('Names', text);
    expect(screen.getByText(`Goal: ${expected} names · ${expected} names left`)).toBeOnTheScreen();
  });

  it.each(['1.5', '-3', '0', '501', ''])('states the range for %j malas', async (text) => {
    await saveTarget('Malas', text);
    expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
  });

  it('closes when Android back requests it', async () => {
    await renderApp();
    await pressControl('Set a daily goal');
    const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    await act(async () => modal.props.onRequestClose());
    await advanceTime(1_000);
    expect(screen.queryByText('Save goal')).toBeNull();
  });
});

describe('the reminder offer', () => {
  it('waits for the first session', async () => {
    await renderApp();
    expect(screen.queryByText('Set a reminder')).toBeNull();
  });

  it('is made once', async () => {
    const phone = await renderApp({ preparePhone: (usedPhone) => usedPhone.chantSession(1) });
    await pressControl('Not now');
    await act(() => phone.chantSession(1));
    expect(screen.queryByText('Set a reminder')).toBeNull();
  });
});

describe('nudges', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp();
    const nudges = ['Dadi', 'Papa', 'Rohan'].map((name) => ({
      fromId: name,
      fromName: name,
      sentAt: Date.now(),
    }));
    await act(async () => phone.server.nudgeObservers.forEach(({ onValue }) => onValue(nudges)));
  });

  it('share one card', () => {
    expect(screen.getByText('Dadi and 2 others are thinking of you')).toBeOnTheScreen();
  });

  it('clear on Dismiss', async () => {
    await pressControl('Dismiss');
    expect(screen.queryByText('Chant now')).toBeNull();
  });

  it('clear on chanting', async () => {
    await act(() => phone.chantSession(1));
    expect(screen.queryByText('Chant now')).toBeNull();
  });

  it('are not listened to from another screen', async () => {
    await pressControl('Chant now');
    expect(phone.server.nudgeObservers.size).toBe(0);
  });
});
