import { expect } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import {
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from '../support/pageActions';
import { server, test } from '../support/playwright';

/** A link, an invite code, a file type and the word that confirms deletion. */
const UNTRANSLATED_TEXT = /http\S+|[A-Z0-9]{4}-[A-Z0-9]{4}|CSV|DELETE/g;

test('acceptance 10: every screen is in Hindi right after the switch', async ({ openPhone }) => {
  const { t } = await createI18n('hi-IN');
  const userId = await seedAccount(server, { displayName: 'मीरा', dailyCounts: [108, 216] });
  await seedGroup(server, [userId], 'परिवार');
  const page = await openPhone(userId);

  async function expectHindi() {
    await expect(page.getByLabel(t('common.loading'))).toBeHidden();
    const text = await page.locator('body').innerText();
    expect(text.replace(UNTRANSLATED_TEXT, '')).not.toMatch(/[A-Za-z]/);
  }

  /** Opens each screen of `path` on top of the previous one, and then returns to the tab. */
  async function visitScreens(path, exitName = t('common.back')) {
    for (const name of path) {
      await pressButton(page, new RegExp(`^${name}(,|$)`));
      await expectHindi();
    }
    for (let index = 0; index < path.length; index += 1) await pressButton(page, exitName);
  }

  async function visitTab(name) {
    await openTab(page, t(`tabs.${name}`));
    await expectHindi();
  }

  // Every tab is mounted in English first.
  for (const name of ['Groups', 'Stats', 'Settings']) await openTab(page, name);
  await pressButton(page, 'Language, English');
  await selectOption(page, 'हिन्दी');

  await visitTab('Home');
  await visitScreens([t('home.chant')], t('chant.end'));
  await visitScreens([t('home.altar')], t('chant.end'));
  await visitScreens([t('home.setGoal')], t('common.close'));
  await visitScreens([t('addJap.title')]);
  await visitScreens([t('sankalp.take'), t('sankalp.take')]);
  await visitTab('Groups');
  await visitScreens([t('groups.create')]);
  await visitScreens([t('groups.join')]);
  await visitScreens(['परिवार', t('invite.open')]);
  await visitScreens(['परिवार', t('groupSettings.title')]);
  await visitTab('Stats');
  await visitScreens([t('leaderboard.title')]);
  await visitTab('Settings');
  await visitScreens([t('deity.title'), t('deity.add')]);
  await visitScreens([t('reminders.title')]);
  await visitScreens([t('visibility.title')]);
  await visitScreens([t('deleteAccount.title')]);

  await pressButton(page, t('settings.signOut'));
  await pressSheetButton(page, t('settings.signOut'));
  await getText(page, t('onboarding.emailTitle')).waitFor();
  await expectHindi();
});
