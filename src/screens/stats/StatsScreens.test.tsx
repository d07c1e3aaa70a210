import { act, fireEvent, screen } from '@testing-library/react-native';

import { addManualEntry } from '@/stores/account/practiceActions';

import { advanceTime, pressControl, renderApp, typeText } from '../../../test/support/renderApp';

let phone;

beforeEach(async () => {
  phone = await renderApp({
    preparePhone: ({ account }) => addManualEntry(account, '2027-01-07', 99_000),
  });
  await act(() => phone.setOnline(false));
  await act(() => phone.chantSession(220));
  await pressControl('Stats', 'tab');
});

function pressBar(date) {
  fireEvent.press(screen.getByTestId(`bar-${date}`, { includeHiddenElements: true }));
  return advanceTime(1_000);
}

it('describes the chart in text, unsynced counts included', () => {
  expect(
    screen.getByLabelText(
      'Last 30 days: 99,220 names over 2 days. The highest day had 99,000 names.',
    ),
  ).toBeOnTheScreen();
});

it("shows a day's malas when its bar is touched", async () => {
  await pressBar('2027-01-08');
  expect(screen.getByLabelText('Malas: 2')).toBeOnTheScreen();
});

it('offers no Add jap for a day more than 7 days ago', async () => {
  await pressBar('2026-12-31');
  expect(screen.getByText(/31 December/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add jap' })).toBeNull();
});

it('needs a connection to remove a synced manual entry', async () => {
  await pressControl(/ 7 January/);
  await pressControl('Remove 99,000 names');
  expect(screen.getByText('Removing this entry needs a connection.')).toBeOnTheScreen();
});

it('leaves the leaderboard switch off while offline, and says why', async () => {
  await pressControl('Leaderboard');
  await pressControl('Join the leaderboard', 'switch');
  await pressControl('Join');
  expect(screen.getByRole('switch', { checked: false })).toHaveTextContent(/needs a connection/);
});

describe('Add jap', () => {
  beforeEach(async () => {
    await pressControl(/ 7 January/);
    await pressControl('Add jap');
    await pressControl('Names', 'radio');
  });

  async function saveAmount(text) {
    await typeText('Amount', text);
    await pressControl('Save');
    return phone.data.view.lifetimeTotal - 99_220;
  }

  it.each([
    ['1,000', 1_000],
    [' 108 ', 108],
    ['१०८', 108],
  ])('adds %j names', async (text, expected) => {
    expect(await saveAmount(text)).toBe(expected);
  });

  it.each([
    ['1.5', /from 1 to 1,00,000/],
    ['0', /from 1 to 1,00,000/],
    ['100001', /from 1 to 1,00,000/],
    ['1001', /At most 1,00,000 names/],
  ])('refuses %j names with a field error', async (text, expected) => {
    expect(await saveAmount(text)).toBe(0);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refuses a date that has left the range while the form was open', async () => {
    jest.setSystemTime(new Date('2027-01-15T06:00+05:30'));
    await act(() => phone.setForeground(true));
    expect(await saveAmount('108')).toBe(0);
    expect(screen.getByText('Choose today or one of the previous 7 days.')).toBeOnTheScreen();
  });
});
