import { readFileSync } from 'node:fs';

import { addMonths, getMonthStart, LANGUAGES } from '@core';
import { expect } from '@playwright/test';
import { parse } from 'papaparse';

import { createI18n, getLocaleTag } from '@/i18n/createI18n';

import { seedAccount } from '../../dev/seed/seedAccount';
import { syncSession } from '../../functions/src/practice/syncSession';
import {
  chantSession,
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
  tapTimes,
} from '../support/pageActions';
import { server, test } from '../support/playwright';
import { createSession, getSeedDate, readUser, seedSankalp } from '../support/seeds';

/** Longer than the 90 days that the phone keeps. */
const LONG_HISTORY = Array(200).fill(100);

function expectServerStreak(userId) {
  return expect.poll(async () => (await readUser(server, userId)).currentStreak);
}

for (const language of LANGUAGES) {
  test.describe(`in language ${language}`, () => {
    let t;

    test.beforeAll(async () => {
      ({ t } = await createI18n(getLocaleTag(language, 'IN')));
    });

    async function addMalasYesterday(openPhone) {
      const userId = await seedAccount(server, { dailyCounts: [1, 1, 0, 1] });
      const page = await openPhone(userId, { language });
      const yesterdayBar = page.getByTestId(`bar-${getSeedDate(server, -1)}`);
      await openTab(page, t('tabs.Stats'));
      await yesterdayBar.click();
      await pressSheetButton(page, t('addJap.title'));
      await fillField(page, t('addJap.amount'), '२');
      await pressButton(page, t('common.save'));
      return { page, userId, yesterdayBar };
    }

    test("yesterday's malas restore the streak on the phone and the server", async ({
      openPhone,
    }) => {
      const { page, userId } = await addMalasYesterday(openPhone);
      await expect(page.getByLabel(`${t('stats.streak')}: 4`)).toBeVisible();
      await expectServerStreak(userId).toBe(4);
    });

    test('removing a synced entry reverses it', async ({ openPhone }) => {
      const { page, userId, yesterdayBar } = await addMalasYesterday(openPhone);
      await expectServerStreak(userId).toBe(4);
      await page.reload();
      await openTab(page, t('tabs.Stats'));
      await yesterdayBar.click();
      await pressSheetButton(page, /216/);
      await pressSheetButton(page, t('addJap.remove'));
      await expect(page.getByLabel(`${t('home.lifetime')}: 3`)).toBeAttached();
      await expectServerStreak(userId).toBe(1);
    });

    test('a sankalp is taken, completed and listed', async ({ openPhone }) => {
      const page = await openPhone(await seedAccount(server, { dailyCounts: [5_000, 10_997] }), {
        language,
      });
      await pressButton(page, t('sankalp.take'));
      await pressButton(page, t('sankalp.take'));
      await selectOption(page, '11,000');
      await pressButton(page, t('sankalp.begin'));
      await expect(getText(page, t('amounts.names', { count: 3 }))).toBeVisible();
      await pressButton(page, t('common.back'));
      await pressButton(page, t('home.chant'));
      await tapTimes(page, 3);
      await pressButton(page, t('chant.end'));
      await getText(page, t('sankalp.completed')).click();
      await expect(getText(page, t('sankalp.completedList'))).toBeVisible();
    });

    test('the export has every day, archived and unsynced ones included', async ({ openPhone }) => {
      const page = await openPhone(await seedAccount(server, { dailyCounts: LONG_HISTORY }), {
        language,
      });
      await page.route('**/syncSession', (route) => route.abort());
      await pressButton(page, t('addJap.title'));
      await pressButton(page, t('common.save'));
      await openTab(page, t('tabs.Settings'));
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, t('settings.export')),
      ]);

      const { data: rows } = parse(readFileSync(await download.path(), 'utf8'), { header: true });
      expect(rows.map((row) => Number(row[t('units.names')]))).toEqual([
        ...LONG_HISTORY.slice(1),
        208,
      ]);
    });
  });
}

test('an earlier month loads on demand', async ({ openPhone }) => {
  const page = await openPhone(await seedAccount(server, { dailyCounts: LONG_HISTORY }));
  await openTab(page, 'Stats');
  for (let index = 0; index < 5; index += 1) await pressButton(page, 'Previous month');
  await page.getByTestId(`day-${addMonths(getMonthStart(getSeedDate(server)), -5)}`).click();
  await expect(page.getByLabel('Names: 100')).toBeVisible();
});

test('a long sankalp counts archived days and late sessions from another phone', async ({
  openPhone,
}) => {
  const userId = await seedAccount(server, { dailyCounts: LONG_HISTORY });
  await seedSankalp(server, userId, { startDate: getSeedDate(server, -149) });
  const page = await openPhone(userId);
  for (const dayOffset of [-120, -3]) {
    await syncSession(
      server,
      userId,
      createSession(server, { count: 2, date: getSeedDate(server, dayOffset) }),
    );
  }
  await page.reload();
  await expect(getText(page, '15,004 of 1,25,000 names')).toBeVisible();
});

test('extending a passed sankalp counts the days since its end', async ({ openPhone }) => {
  const userId = await seedAccount(server, { dailyCounts: LONG_HISTORY });
  await seedSankalp(server, userId, {
    startDate: getSeedDate(server, -149),
    endDate: getSeedDate(server, -100),
  });
  const page = await openPhone(userId);
  await pressButton(page, /^Take the time you need, 5,000 of/);
  await pressButton(page, 'Extend');
  await pressSheetButton(page, 'Save');
  await expect(getText(page, '15,000')).toBeVisible();
});

test('three offline days of 16 malas sync into a three-day streak', async ({ openPhone }) => {
  const userId = await seedAccount(server, {
    goal: { type: 'malas', target: 16 },
    dailyCounts: [0, 0, 0],
  });
  const page = await openPhone(userId);
  await page.context().setOffline(true);
  for (const dayOffset of [-2, -1, 0]) {
    await page.clock.setSystemTime(`${getSeedDate(server, dayOffset)}T06:00+05:30`);
    await chantSession(page, 1);
    await pressButton(page, 'Add jap');
    await selectOption(page, '16');
    await pressButton(page, 'Save');
  }
  await page.context().setOffline(false);
  await expect
    .poll(() => readUser(server, userId))
    .toMatchObject({ currentStreak: 3, lifetimeTotal: 3 * 1_729 });
});
