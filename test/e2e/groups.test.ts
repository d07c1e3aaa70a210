import { expect } from '@playwright/test';

import { seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import {
  chantSession,
  fillField,
  getButton,
  getText,
  isBackendUrl,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/pageActions';
import { server, test } from '../support/playwright';

async function seedPair() {
  const adminId = await seedAccount(server, { dailyCounts: [108] });
  const memberId = await seedAccount(server, { displayName: 'Dadi', dailyCounts: [54] });
  return { adminId, memberId, ...(await seedGroup(server, [adminId, memberId])) };
}

async function openGroup(page) {
  await openTab(page, 'Groups');
  await pressButton(page, /^Sharma Parivar/);
  await page.getByTestId('group-total').waitFor();
  return page;
}

async function submitCode(page, code) {
  await openTab(page, 'Groups');
  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Continue');
}

test("acceptance 6: B joins with A's code and appears with today's count", async ({
  openPhone,
}) => {
  const phoneA = await openPhone(await seedAccount(server));
  await openTab(phoneA, 'Groups');
  await pressButton(phoneA, 'Create a group');
  await fillField(phoneA, 'Group name', '<b>=1+1</b>');
  await pressButton(phoneA, 'Create');
  const code = await phoneA.getByTestId('invite-code').textContent();
  await pressButton(phoneA, 'Back');

  const phoneB = await openPhone(
    await seedAccount(server, { displayName: 'Dadi', dailyCounts: [54] }),
  );
  await submitCode(phoneB, code.toLowerCase());
  await getText(phoneB, '<b>=1+1</b>').waitFor();
  await pressButton(phoneB, 'Join group');
  await expect(phoneA.getByTestId('member-row')).toHaveText([/Dadi54/, /Meera \(you\)0/]);
});

test('acceptance 7: a second nudge shows "Already nudged today"', async ({ openPhone }) => {
  const page = await openGroup(await openPhone((await seedPair()).adminId));
  await pressButton(page, 'Nudge Dadi');
  await expect(getText(page, 'Dadi will see your nudge on opening the app')).toBeVisible();
  await pressButton(page, 'Nudged Dadi');
  await expect(getText(page, 'Already nudged today')).toBeVisible();
});

test('acceptance 8: a wrong code shows "Invite not found"', async ({ openPhone }) => {
  const page = await openPhone(await seedAccount(server));
  await submitCode(page, 'ZZZZZZZZ');
  await expect(getText(page, 'Invite not found')).toBeVisible();
});

test('an invite to an own group says so', async ({ openPhone }) => {
  const { memberId, inviteCode } = await seedPair();
  const page = await openPhone(memberId);
  await submitCode(page, `Namaste! Tap to join: https://links.example.com/join/${inviteCode}`);
  await expect(getText(page, 'You are already in this group')).toBeVisible();
});

test('an eleventh group is refused with the limit', async ({ openPhone }) => {
  const { inviteCode } = await seedPair();
  const userId = await seedAccount(server);
  for (let index = 0; index < 10; index += 1) await seedGroup(server, [userId]);
  const page = await openPhone(userId);
  await page.goto(`/join/${inviteCode}`);
  await pressButton(page, 'Join group');
  await expect(page.getByRole('alert')).toContainText('10 groups at most');
});

test("a nudge appears live on the recipient's Home", async ({ openPhone }) => {
  const { adminId, memberId } = await seedPair();
  const recipient = await openPhone(memberId);
  await pressButton(await openGroup(await openPhone(adminId)), 'Nudge Dadi');
  await expect(getText(recipient, 'Meera is thinking of you')).toBeVisible();
});

test("another member's session raises the total live", async ({ openPhone }) => {
  const { adminId, memberId } = await seedPair();
  const viewer = await openGroup(await openPhone(adminId));
  await chantSession(await openPhone(memberId), 3);
  await expect(viewer.getByTestId('group-total')).toHaveText('165');
});

test('a count from Kolkata shows in Los Angeles, where it is still the day before', async ({
  openPhone,
}) => {
  const now = Date.parse('2027-01-10T00:30Z');
  const timezone = 'America/Los_Angeles';
  const context = { ...server, clock: { getNow: () => now } };
  const viewerId = await seedAccount(context, { timezone });
  await seedGroup(context, [
    viewerId,
    await seedAccount(context, { displayName: 'Dadi', dailyCounts: [108] }),
  ]);
  const page = await openPhone(viewerId, {
    timezoneId: timezone,
    preparePage: ({ clock }) => clock.setSystemTime(now),
  });
  await openGroup(page);
  await expect(page.getByTestId('member-row').first()).toHaveText(/Dadi108/);
});

test('a cheer joins the feed line', async ({ openPhone }) => {
  const page = await openGroup(await openPhone((await seedPair()).adminId));
  await pressButton(page, 'Cheer');
  await expect(getText(page, '1 cheer')).toBeVisible();
});

test('the list keeps its last totals after a relaunch without a server', async ({ openPhone }) => {
  const page = await openGroup(await openPhone((await seedPair()).adminId));
  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Groups');
  await expect(getButton(page, 'Sharma Parivar, Together today: 162')).toBeVisible();
});

test.describe('Group Settings', () => {
  async function confirmAction(page, rowName, buttonName = rowName) {
    await pressButton(page, 'Group settings');
    await pressButton(page, rowName);
    await pressSheetButton(page, buttonName);
  }

  test('renames the group', async ({ openPhone }) => {
    const page = await openGroup(await openPhone((await seedPair()).adminId));
    await pressButton(page, 'Group settings');
    await pressButton(page, 'Rename group');
    await fillField(page, 'Group name', 'Satsang');
    await pressSheetButton(page, 'Save');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Satsang/)).toBeVisible();
  });

  for (const [rowName, buttonName] of [['Make a new invite'], ['Remove Dadi', 'Remove']]) {
    test(`offers the new invite after "${rowName}"`, async ({ openPhone }) => {
      const { adminId, inviteCode } = await seedPair();
      const page = await openGroup(await openPhone(adminId));
      await confirmAction(page, rowName, buttonName);
      expect((await page.getByTestId('invite-code').textContent()).replace('-', '')).not.toBe(
        inviteCode,
      );
    });
  }

  for (const [rowName, buttonName] of [['Remove Dadi', 'Remove'], ['Delete group']]) {
    test(`returns a viewing member to Groups with an explanation after "${rowName}"`, async ({
      openPhone,
    }) => {
      const { adminId, memberId } = await seedPair();
      const member = await openGroup(await openPhone(memberId));
      await confirmAction(await openGroup(await openPhone(adminId)), rowName, buttonName);
      await expect(member.getByText('You are no longer in that group')).toBeVisible();
    });
  }

  for (const rowName of ['Leave group', 'Delete group']) {
    test(`returns to an empty list without a removal notice after "${rowName}"`, async ({
      openPhone,
    }) => {
      const page = await openGroup(await openPhone((await seedPair()).adminId));
      await confirmAction(page, rowName);
      await expect(getText(page, 'Chant together, wherever you are')).toBeVisible();
      await expect(page.getByText('You are no longer in that group')).toBeHidden();
    });
  }
});
