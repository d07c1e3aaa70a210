import { getTallyPath } from '@core';
import { expect } from '@playwright/test';

import { seedAccount } from '../../dev/seed/seedAccount';
import {
  chantSession,
  fillField,
  getButton,
  getText,
  isBackendUrl,
  pressButton,
  readHaptics,
  tapTimes,
} from '../support/pageActions';
import { server, test } from '../support/playwright';
import { getSeedDate, readDocument, readUser } from '../support/seeds';

function expectServerTally(userId) {
  return expect.poll(() => readDocument(server, getTallyPath(userId, getSeedDate(server))));
}

for (const buttonName of ['Chant', 'Altar']) {
  test(`acceptance 1: 108 taps complete one mala (${buttonName})`, async ({ openPhone }) => {
    const page = await openPhone(await seedAccount(server));
    await pressButton(page, buttonName);
    await tapTimes(page, 108);

    await expect(getText(page, '1 mala offered')).toBeVisible();
    await expect(page.getByTestId('petal-shower')).not.toHaveCSS('opacity', '0');
    await expect(page.getByTestId('live-count')).toHaveText('108');
    await expect(getText(page, 'Mala 1 · 108 of 108')).toBeVisible();
    expect(await readHaptics(page)).toEqual([...Array(107).fill('tap'), 'mala']);
  });
}

test('acceptance 2: 216 names meet a goal of 2 malas', async ({ openPhone }) => {
  const userId = await seedAccount(server);
  const page = await openPhone(userId);
  await pressButton(page, 'Set a daily goal');
  await fillField(page, 'Target', '2');
  await pressButton(page, 'Save goal');
  await chantSession(page, 216);

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await expectServerTally(userId).toMatchObject({ count: 216, goalMet: true });
});

for (const [title, dailyCounts, before, after] of [
  ['acceptance 3: a streak continues from yesterday', [1, 1, 1, 0], '3 days', '4 days'],
  ['acceptance 4: a streak restarts after a missed day', [1, 1, 1, 0, 0], '0 days', '1 day'],
]) {
  test(title, async ({ openPhone }) => {
    const page = await openPhone(await seedAccount(server, { dailyCounts }));
    await expect(page.getByTestId('streak')).toHaveText(before);
    await chantSession(page, 1);
    await expect(page.getByTestId('streak')).toHaveText(after);
  });
}

test('acceptance 5: 50 offline names reach the server exactly once', async ({ openPhone }) => {
  const userId = await seedAccount(server, { dailyCounts: [100, 7] });
  const page = await openPhone(userId);
  await page.context().setOffline(true);
  await chantSession(page, 50);
  await expect(getButton(page, '50 names not backed up yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, '50 names not backed up yet')).toBeHidden();
  await expectServerTally(userId).toMatchObject({ count: 57 });
  expect((await readUser(server, userId)).lifetimeTotal).toBe(157);
  await expect(page.getByTestId('lifetime-total')).toHaveText('157');
});

test('a session whose response is lost counts once', async ({ openPhone }) => {
  const userId = await seedAccount(server);
  const page = await openPhone(userId);
  await page.route('**/syncSession', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await chantSession(page, 5);
  await page.waitForResponse('**/syncSession');

  await expectServerTally(userId).toMatchObject({ count: 5 });
  await expect(page.getByTestId('today-count')).toHaveText('5');
});

test('a killed session is on Home after a relaunch while every request hangs', async ({
  openPhone,
}) => {
  const page = await openPhone(await seedAccount(server));
  await pressButton(page, 'Chant');
  await tapTimes(page, 57);
  await page.route(isBackendUrl, () => {});
  await page.reload();
  await chantSession(page, 1);
  await expect(page.getByTestId('today-count')).toHaveText('58');
});

const LEFT_THUMB = { id: 0, x: 100, y: 600 };
const RIGHT_THUMB = { id: 1, x: 300, y: 600 };

for (const [title, touchPoints, endType, expected] of [
  ['a 900 ms press counts 1', [LEFT_THUMB], 'touchEnd', 1],
  ['two overlapping thumbs count 2', [LEFT_THUMB, RIGHT_THUMB], 'touchEnd', 2],
  ['a cancelled touch counts 0', [LEFT_THUMB], 'touchCancel', 0],
]) {
  test(title, async ({ openPhone }) => {
    const page = await openPhone(await seedAccount(server));
    const devTools = await page.context().newCDPSession(page);
    await pressButton(page, 'Chant');
    await page.getByTestId('live-count').waitFor();
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.waitForTimeout(900);
    await devTools.send('Input.dispatchTouchEvent', { type: endType, touchPoints: [] });
    // A following tap shows that the gesture has recovered and that earlier events were handled.
    await tapTimes(page, 1);
    await expect(page.getByTestId('live-count')).toHaveText(String(expected + 1));
  });
}

for (const [reducedMotion, isMoving] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`an offered name ${isMoving ? 'rises' : 'only fades'} with motion preference ${reducedMotion}`, async ({
    openPhone,
  }) => {
    const page = await openPhone(await seedAccount(server), { reducedMotion });
    await pressButton(page, 'Altar');
    const name = page.getByTestId('floating-name').first();
    const { y: startY } = await name.boundingBox();
    await tapTimes(page, 1);
    await expect(name).not.toHaveCSS('opacity', '0');
    await expect(name).toHaveCSS('opacity', '0');
    expect((await name.boundingBox()).y < startY).toBe(isMoving);
  });
}
