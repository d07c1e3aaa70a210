import { expect } from '@playwright/test';

import { getSeedEmail, seedAccount } from '../../dev/seed/seedAccount';
import { deleteAccount } from '../../functions/src/deletion/deleteAccount';
import {
  chantSession,
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  readMailedLink,
  requestSignInLink,
} from '../support/pageActions';
import { server, test } from '../support/playwright';
import { readUser, seedLeaderboard } from '../support/seeds';

test('acceptance 9: a custom chant text shows in the greeting and on the Counter', async ({
  openPhone,
}) => {
  const page = await openPhone(await seedAccount(server));
  await addCustomDeity(page);
  await expect(page.getByRole('heading', { name: 'Om Namah Shivaya' })).toBeVisible();
  await pressButton(page, 'Chant');
  await expect(page.getByTestId('tap-area')).toContainText('Om Namah Shivaya');
});

async function addCustomDeity(page) {
  await pressButton(page, 'Change deity');
  await pressButton(page, 'Add your own');
  await fillField(page, 'Deity’s name', 'Shiva');
  await fillField(page, 'Name or mantra you chant', 'Om Namah Shivaya');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test('a deity added offline reaches a second phone', async ({ openPhone }) => {
  const userId = await seedAccount(server);
  const page = await openPhone(userId);
  await page.context().setOffline(true);
  await addCustomDeity(page);
  await page.context().setOffline(false);
  await expect.poll(async () => (await readUser(server, userId)).deityId).not.toBe('radha');
  await expect(getText(await openPhone(userId), 'Om Namah Shivaya')).toBeVisible();
});

test.describe('the leaderboard', () => {
  // Both tests use the one global list.
  test.describe.configure({ mode: 'default' });

  async function openLeaderboard(page) {
    await openTab(page, 'Stats');
    await pressButton(page, 'Leaderboard');
    return page;
  }

  test('acceptance 11: an entry is gone on the refresh after opting out', async ({ openPhone }) => {
    const leaverId = await seedAccount(server, { displayName: 'Gopal', leaderboardOptIn: true });
    const viewer = await openLeaderboard(
      await openPhone(await seedAccount(server, { leaderboardOptIn: true })),
    );
    await expect(getText(viewer, 'Gopal')).toBeVisible();

    const leaver = await openLeaderboard(await openPhone(leaverId));
    await leaver.getByTestId('own-rank').waitFor();
    await leaver.getByRole('switch').click();
    await getText(leaver, 'Becomes public').waitFor();
    await pressButton(viewer, 'Refresh');
    await expect(getText(viewer, 'Gopal')).toBeHidden();
  });

  test('pins a rank outside the top 100, shared with equal totals', async ({ openPhone }) => {
    const ownTotal = 50_000_000;
    const totals = [...Array(104).fill(ownTotal + 1), ownTotal, ownTotal];
    const deleteEntries = await seedLeaderboard(
      server,
      totals.map((lifetimeTotal) => ({ displayName: 'Hari', lifetimeTotal })),
    );
    const page = await openLeaderboard(
      await openPhone(
        await seedAccount(server, { dailyCounts: [ownTotal], leaderboardOptIn: true }),
      ),
    );
    await expect(page.getByTestId('pinned-rank').getByRole('group')).toHaveAccessibleName(
      /^Rank 105, Meera/,
    );
    await deleteEntries();
  });
});

test('acceptance 12: signing in after deletion starts onboarding with no data', async ({
  openPhone,
}) => {
  const userId = await seedAccount(server, { dailyCounts: [108, 108] });
  const email = getSeedEmail(userId);
  const page = await openPhone(userId);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');

  await requestSignInLink(page, email);
  await openLink(page, await readMailedLink(email));
  await fillField(page, 'Your name', 'Meera');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Begin');
  await expect(page.getByTestId('lifetime-total')).toHaveText('0');
});

test('a second phone returns to sign-in and recreates nothing after deletion', async ({
  openPhone,
}) => {
  const userId = await seedAccount(server);
  const page = await openPhone(userId);
  await page.context().setOffline(true);
  await chantSession(page, 3);
  await deleteAccount(server, userId);
  await page.context().setOffline(false);
  await expect(getText(page, 'Keep your jap safe')).toBeVisible();
  expect(await readUser(server, userId)).toBeUndefined();
});
