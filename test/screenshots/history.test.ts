import { defineScenario, LONG_NAME, scrollToEnd } from './scenario';
import { seedAccount } from '../../dev/seed/seedAccount';
import { createDailyCounts } from '../../dev/seed/seedFamily';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from '../support/pageActions';
import { server } from '../support/playwright';
import { getSeedDate, seedLeaderboard, seedSankalp } from '../support/seeds';

const REGULAR_SEED = {
  deityId: 'krishna',
  goal: { type: 'malas', target: 11 },
  dailyCounts: createDailyCounts(150, 11, 803),
};

defineScenario('stats', async ({ t, openPhone, captureState }) => {
  const newPhone = await openPhone(await seedAccount(server));
  await openTab(newPhone, t('tabs.Stats'));
  await captureState(newPhone, 'stats-new');

  const page = await openPhone(await seedAccount(server, REGULAR_SEED));
  const todayBar = page.getByTestId(`bar-${getSeedDate(server)}`);
  await openTab(page, t('tabs.Stats'));
  await captureState(page, 'stats');
  await captureState(page, 'stats-end', { prepareVariant: () => scrollToEnd(page) });
  await todayBar.click();
  await pressSheetButton(page, t('addJap.title'));
  await fillField(page, t('addJap.amount'), '926');
  await pressButton(page, t('common.save'));
  await captureState(page, 'add-jap-error');
  await selectOption(page, '5');
  await captureState(page, 'add-jap');
  await pressButton(page, t('common.save'));
  await todayBar.click();
  await captureState(page, 'stats-day');
  await pressSheetButton(page, /540/);
  await captureState(page, 'stats-day-remove');
  await pressSheetButton(page, t('common.close'));

  await page.context().setOffline(true);
  for (let index = 0; index < 4; index += 1) {
    await pressButton(page, t('common.previousMonth'));
  }
  await captureState(page, 'stats-archive-offline', { prepareVariant: () => scrollToEnd(page) });
});

defineScenario('leaderboard', async ({ t, openPhone, captureState }) => {
  const names = ['Gopal Das', 'श्रीमती शर्मा', 'Radhika', LONG_NAME, 'Hari Om'];
  const entries = Array.from({ length: 110 }, (_, index) => ({
    displayName: names[index % names.length],
    lifetimeTotal: 10_000_000 - 85_312 * index,
  }));
  const deleteEntries = await seedLeaderboard(server, entries);
  const page = await openPhone(await seedAccount(server, REGULAR_SEED));
  await openTab(page, t('tabs.Stats'));
  await pressButton(page, t('leaderboard.title'));
  await captureState(page, 'leaderboard-introduction');
  await page.getByRole('switch').click();
  await pressSheetButton(page, t('leaderboard.confirm'));
  await page.getByTestId('own-rank').waitFor();
  await deleteEntries();
  await captureState(page, 'leaderboard');
  await page.context().setOffline(true);
  await captureState(page, 'leaderboard-offline');
});

defineScenario('a new sankalp', async ({ t, openPhone, captureState }) => {
  const page = await openPhone(await seedAccount(server, { deityId: 'ram', dailyCounts: [2_160] }));
  await pressButton(page, t('sankalp.take'));
  await captureState(page, 'sankalp-empty');
  await pressButton(page, t('sankalp.take'));
  await selectOption(page, t('amounts.days', { count: 40 }));
  await captureState(page, 'sankalp-form');
  await selectOption(page, t('sankalp.pickDate'));
  await captureState(page, 'sankalp-form-calendar', { prepareVariant: () => scrollToEnd(page) });
  await pressButton(page, t('sankalp.begin'));
  await pressButton(page, t('sankalp.release'));
  await captureState(page, 'sankalp-release');
});

defineScenario('sankalps in progress', async ({ t, openPhone, captureState }) => {
  const states = [
    { name: 'active', titleKey: 'sankalp.title', vow: { endDate: getSeedDate(server, 50) } },
    { name: 'completed', titleKey: 'sankalp.completed', vow: { targetCount: 11_000 } },
    {
      name: 'overdue',
      titleKey: 'sankalp.overdueTitle',
      vow: { endDate: getSeedDate(server, -3) },
    },
  ];
  let page;
  for (const { name, titleKey, vow } of states) {
    const userId = await seedAccount(server, REGULAR_SEED);
    await seedSankalp(server, userId, { startDate: getSeedDate(server, -60), ...vow });
    page = await openPhone(userId);
    await captureState(page, `home-sankalp-${name}`, { prepareVariant: () => scrollToEnd(page) });
    await getText(page, t(titleKey)).click();
    await captureState(page, `sankalp-${name}`);
  }
  await pressButton(page, t('sankalp.extend'));
  await captureState(page, 'sankalp-extend');
});
