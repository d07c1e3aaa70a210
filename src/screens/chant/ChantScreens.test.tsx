import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { createTodaySnapshot } from '../../../test/fakes/memoryServer';
import {
  advanceTime,
  describeOnAndroid,
  pressAndroidBack,
  pressControl,
  releasePointers,
  renderApp,
} from '../../../test/support/renderApp';

async function openScreen(buttonName, count = 0, goal) {
  const phone = await renderApp({ snapshot: createTodaySnapshot(count, goal) });
  await pressControl(buttonName);
  return phone;
}

function getLiveCount() {
  return screen.getByTestId('live-count');
}

describe.each(['Chant', 'Altar'])('after pressing %s', (buttonName) => {
  it("adds each lifted finger to today's count", async () => {
    await openScreen(buttonName, 100);
    await releasePointers(2);
    expect(getLiveCount()).toHaveTextContent('102');
  });

  it('shows the 109th name as bead 1 of mala 2', async () => {
    await openScreen(buttonName, 108);
    await releasePointers();
    expect(screen.getByText('Mala 2 · 1 of 108')).toBeOnTheScreen();
  });

  it('disables Undo once the taps of this session are undone', async () => {
    await openScreen(buttonName, 100);
    await releasePointers();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('counts a screen reader activation', async () => {
    await openScreen(buttonName);
    await act(async () => screen.getByTestId('tap-area').props.onAccessibilityAction());
    expect(getLiveCount()).toHaveTextContent('1');
  });

  it('announces a completed mala', async () => {
    await openScreen(buttonName, 215);
    await releasePointers();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 malas offered');
  });

  it('runs the timer of a minutes goal', async () => {
    await openScreen(buttonName, 0, { type: 'minutes', target: 5 });
    await advanceTime(65_000);
    expect(screen.getByText('1:05 of 5 minutes')).toBeOnTheScreen();
  });

  it('keeps counting, and says so, when a write fails', async () => {
    const phone = await openScreen(buttonName);
    phone.storage.setWriteMode('fail');
    await releasePointers(2);
    expect(getLiveCount()).toHaveTextContent('2');
    expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  });
});

it('reverses the ring for the second mala', async () => {
  await openScreen('Chant', 109);
  expect(StyleSheet.flatten(screen.getByTestId('mala-ring').props.style).transform).toEqual([
    { scaleX: -1 },
  ]);
});

describe('the mode toggle', () => {
  it('opens the goal sheet for Goal when there is no goal', async () => {
    await openScreen('Chant');
    await pressControl('Goal', 'radio');
    expect(screen.getByText('Daily goal')).toBeOnTheScreen();
  });

  it('remembers Free for the next session', async () => {
    await openScreen('Chant', 0, { type: 'malas', target: 2 });
    await pressControl('Free', 'radio');
    await pressControl('End');
    await pressControl('Chant');
    expect(screen.getByRole('radio', { name: 'Free' })).toBeChecked();
  });

  it('counts free taps toward the goal', async () => {
    await openScreen('Chant', 0, { type: 'names', target: 2 });
    await pressControl('Free', 'radio');
    await releasePointers(2);
    await pressControl('End');
    expect(screen.getByText('Goal met: 2 names')).toBeOnTheScreen();
  });
});

it('previews a sound when its switch is turned on', async () => {
  const phone = await openScreen('Chant');
  await pressControl('Counter options');
  await pressControl('Bell after each mala', 'switch');
  expect(phone.output.sounds).toEqual(['bell']);
});

describe('dim mode', () => {
  beforeEach(async () => {
    await openScreen('Chant');
    await pressControl('Dim the screen');
  });

  function holdExitControl(duration) {
    return userEvent.longPress(screen.getByRole('button', { name: 'Hold to brighten' }), {
      duration,
    });
  }

  it('counts a 900 ms press on the exit control', async () => {
    await holdExitControl(900);
    expect(getLiveCount()).toHaveTextContent('1');
  });

  it('ends with a deliberate hold, which does not count', async () => {
    await holdExitControl(1_500);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('ends when a screen reader activates the exit control', async () => {
    fireEvent(screen.getByRole('button', { name: 'Hold to brighten' }), 'accessibilityAction');
    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });

  describeOnAndroid('on Android', () => {
    it('ignores back', async () => {
      await pressAndroidBack();
      expect(screen.getByText('Hold to brighten')).toBeOnTheScreen();
    });
  });
});

describeOnAndroid('Android back', () => {
  it('asks before ending the session', async () => {
    await openScreen('Chant');
    await pressAndroidBack();
    expect(screen.getByText('End this session?')).toBeOnTheScreen();
  });
});
