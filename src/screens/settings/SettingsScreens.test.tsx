import { act, screen } from '@testing-library/react-native';

import {
  describeOnAndroid,
  pressAndroidBack,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

let phone;

beforeEach(async () => {
  phone = await renderApp();
  await pressControl('Settings', 'tab');
});

it('shows the first grapheme of a new name in the avatar', async () => {
  await pressControl(/^Edit name/);
  await typeText('Your name', 'श्रीमती शर्मा');
  await pressControl('Save');
  expect(screen.getByText('श्री', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('explains what becomes public before opting in', async () => {
  await pressControl('Join the leaderboard', 'switch');
  expect(screen.getByText('Becomes public')).toBeOnTheScreen();
  expect(phone.data.view.profile.leaderboardOptIn).toBe(false);
});

describe('with unsynced names', () => {
  beforeEach(async () => {
    await act(() => phone.setOnline(false));
    await act(() => phone.chantSession(57));
  });

  it('warns before signing out', async () => {
    await pressControl('Sign out');
    expect(screen.getByText(/backed up when you sign in here again/)).toBeOnTheScreen();
  });

  it('exports them', async () => {
    await pressControl('Export history');
    expect(phone.output.historyCsv).toContain('2027-01-08,57,0,0,No');
  });
});

it.each([
  ['DELET', true],
  [' delete ', false],
])('after typing %j the account exists: %s', async (text, expected) => {
  await pressControl('Delete account');
  await typeText('Type DELETE to confirm', text);
  await pressControl('Delete my account');
  expect(phone.server.snapshots.has('meera')).toBe(expected);
});

describeOnAndroid('Android back', () => {
  it.each([/^Deity/, /^Reminders/, 'Leaderboard', 'Who sees what', 'Delete account'])(
    'returns from %s',
    async (rowName) => {
      await pressControl(rowName);
      await pressAndroidBack();
      expect(screen.getByText('Sumiran 1.0.0 · Free, no ads')).toBeOnTheScreen();
    },
  );
});
