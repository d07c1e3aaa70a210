import { defineScenario, scrollToEnd } from './scenario';
import { seedAccount } from '../../dev/seed/seedAccount';
import { fillField, getText, openTab, pressButton, pressSheetButton } from '../support/pageActions';
import { server } from '../support/playwright';

async function openSettings(t, openPhone) {
  const page = await openPhone(
    await seedAccount(server, { deityId: 'samb-sadashiv', goal: { type: 'malas', target: 11 } }),
  );
  await openTab(page, t('tabs.Settings'));
  return page;
}

function pressRow(page, title) {
  return pressButton(page, new RegExp(`^${title}(,|$)`));
}

defineScenario('settings', async ({ t, openPhone, captureState }) => {
  const page = await openSettings(t, openPhone);
  await captureState(page, 'settings');
  await captureState(page, 'settings-end', { prepareVariant: () => scrollToEnd(page) });
  const sheetKeys = {
    name: 'settings.editName',
    language: 'settings.language',
    backup: 'sync.title',
    'sign-out': 'settings.signOut',
  };
  for (const [name, key] of Object.entries(sheetKeys)) {
    await pressRow(page, t(key));
    await captureState(page, `settings-${name}`);
    await pressSheetButton(page, t('common.close'));
  }
  await page.getByRole('switch').click();
  await captureState(page, 'settings-leaderboard');
  await pressSheetButton(page, t('common.close'));
  await pressRow(page, t('visibility.title'));
  await captureState(page, 'settings-visibility');
  await pressButton(page, t('common.back'));
  await pressRow(page, t('deleteAccount.title'));
  await pressButton(page, t('deleteAccount.confirm'));
  await captureState(page, 'settings-delete-account');
});

defineScenario('deities', async ({ t, language, openPhone, captureState }) => {
  const [name, chantText] =
    language === 'hi' ? ['शिव', 'ॐ नमः शिवाय'] : ['Shiva', 'Om Namah Shivaya'];
  const page = await openSettings(t, openPhone);
  await pressRow(page, t('deity.title'));
  await pressButton(page, t('deity.add'));
  await pressButton(page, t('common.save'));
  await captureState(page, 'deity-form-error');
  await fillField(page, t('deity.nameLabel'), name);
  await fillField(page, t('deity.chantLabel'), chantText);
  await pressButton(page, t('common.back'));
  await captureState(page, 'deity-form-discard');
  await pressSheetButton(page, t('common.cancel'));
  await pressButton(page, t('common.save'));
  await captureState(page, 'deity');
  await pressButton(page, t('deity.edit', { name }));
  await captureState(page, 'deity-form');
  await pressButton(page, t('deity.remove'));
  await captureState(page, 'deity-remove');
});

defineScenario('reminders', async ({ t, openPhone, captureState }) => {
  const page = await openSettings(t, openPhone);

  async function saveReminder(time) {
    await page.getByLabel(t('reminders.time'), { exact: true }).fill(time);
    await pressSheetButton(page, t('common.save'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await page.evaluate(() =>
    Object.assign(globalThis.standIns.notificationCenter, { promptAnswer: 'denied' }),
  );
  await pressRow(page, t('reminders.title'));
  await captureState(page, 'reminders-empty');
  await pressButton(page, t('reminders.add'));
  await saveReminder('05:30');
  await pressButton(page, t('reminders.add'));
  for (const index of [1, 2, 4, 5, 6]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureState(page, 'reminders-editor');
  await saveReminder('19:00');
  await page.getByRole('switch', { name: '19:00' }).click();
  await captureState(page, 'reminders-denied');

  await pressButton(page, t('reminders.openSettings'));
  await page.evaluate(() =>
    Object.assign(globalThis.standIns.notificationCenter, { promptAnswer: 'granted' }),
  );
  for (const time of ['08:00', '12:15', '21:45']) {
    await pressButton(page, t('reminders.add'));
    await saveReminder(time);
  }
  await getText(page, t('reminders.limit', { max: 5 })).waitFor();
  await captureState(page, 'reminders-limit', { prepareVariant: () => scrollToEnd(page) });
  await pressButton(page, t('reminders.edit', { time: '21:45' }));
  await pressSheetButton(page, t('reminders.delete'));
  await captureState(page, 'reminders-delete');
});
