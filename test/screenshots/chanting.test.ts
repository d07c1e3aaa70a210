import { randomUUID } from 'node:crypto';

import { defineScenario, LONG_MANTRAS, LONG_NAME, scrollToEnd } from './scenario';
import { seedAccount } from '../../dev/seed/seedAccount';
import { createDailyCounts } from '../../dev/seed/seedFamily';
import { fillField, pressButton, pressSheetButton, tapTimes } from '../support/pageActions';
import { server } from '../support/playwright';

const REGULAR_SEED = {
  goal: { type: 'malas', target: 11 },
  dailyCounts: createDailyCounts(120, 11, 803),
};

defineScenario('a first day', async ({ t, openPhone, captureState }) => {
  const page = await openPhone(await seedAccount(server, { deityId: 'ram' }));
  await captureState(page, 'home-new');
  await page.context().setOffline(true);
  await pressButton(page, t('home.chant'));
  await captureState(page, 'counter-new');
  await tapTimes(page, 21);
  await pressButton(page, t('chant.end'));
  await captureState(page, 'home-unsynced');
  await pressButton(page, t('sync.unsyncedNames', { count: 21 }));
  await captureState(page, 'home-sync-sheet');
  await pressSheetButton(page, t('common.close'));

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await pressButton(page, t('home.chant'));
  await tapTimes(page, 1);
  await captureState(page, 'counter-storage-failure');
});

defineScenario('a goal', async ({ t, openPhone, captureState }) => {
  const page = await openPhone(await seedAccount(server, REGULAR_SEED));
  await captureState(page, 'home');
  await captureState(page, 'home-end', { prepareVariant: () => scrollToEnd(page) });
  await pressButton(page, /385/);
  await captureState(page, 'goal-sheet');
  await fillField(page, t('goal.target'), '501');
  await pressButton(page, t('goal.save'));
  await captureState(page, 'goal-sheet-error');
  await pressSheetButton(page, t('common.close'));

  await pressButton(page, t('home.chant'));
  await tapTimes(page, 1);
  await captureState(page, 'counter');
  await pressButton(page, t('chant.options'));
  await captureState(page, 'counter-options');
  await pressSheetButton(page, t('common.close'));
  await pressButton(page, t('chant.dim'));
  await captureState(page, 'counter-dim');
});

for (const [screenName, buttonKey] of [
  ['counter', 'home.chant'],
  ['altar', 'home.altar'],
]) {
  defineScenario(
    `a completed mala on the ${screenName}`,
    async ({ t, openPhone, captureState }) => {
      const seed = { deityId: 'krishna', goal: { type: 'malas', target: 8 }, dailyCounts: [756] };
      const page = await openPhone(await seedAccount(server, seed));
      await pressButton(page, t(buttonKey));
      await captureState(page, `${screenName}-mala`, {
        async prepareVariant() {
          await tapTimes(page, 108);
          await page.waitForTimeout(900);
        },
      });
    },
  );
}

defineScenario('preset altars', async ({ t, openPhone, captureState }) => {
  for (const deityId of ['radha', 'ram', 'samb-sadashiv']) {
    const page = await openPhone(await seedAccount(server, { deityId, dailyCounts: [803] }));
    await pressButton(page, t('home.altar'));
    await captureState(page, `altar-${deityId}`, {
      async prepareVariant() {
        await tapTimes(page, 1);
        await page.waitForTimeout(250);
      },
    });
  }
});

defineScenario('the longest values', async ({ t, language, openPhone, captureState }) => {
  const userId = await seedAccount(server, {
    displayName: LONG_NAME,
    customDeity: {
      id: randomUUID(),
      name: 'Mahadev',
      chantText: LONG_MANTRAS[language],
      themeKey: 'green',
    },
    goal: { type: 'minutes', target: 600 },
    dailyCounts: [9_975_000, 25_000],
  });
  const page = await openPhone(userId);
  await captureState(page, 'home-longest');
  await pressButton(page, t('home.chant'));
  await captureState(page, 'counter-longest');
  await pressButton(page, t('chant.end'));
  await pressButton(page, t('home.altar'));
  await captureState(page, 'altar-longest');
});
