import { randomUUID } from 'node:crypto';

import { defineScenario } from './scenario';
import { LINK_BASE_URL, PORTS } from '../../dev/addresses';
import {
  fillField,
  getText,
  pressButton,
  readMailedLink,
  selectOption,
  writeClipboard,
} from '../support/pageActions';

const UNKNOWN_TOKEN = '0'.repeat(64);

function createEmail() {
  return `meera.${randomUUID().slice(0, 4)}@example.com`;
}

defineScenario('onboarding', async ({ t, language, openPhone, captureState }) => {
  const email = createEmail();
  const page = await openPhone();
  await selectOption(page, t(`languages.${language}.name`));
  await captureState(page, 'onboarding-language');
  await pressButton(page, t('common.continue'));
  await captureState(page, 'onboarding-email');

  await fillField(page, t('onboarding.emailLabel'), email);
  await page.route('**/sendSignInLink', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('onboarding.sendLink'));
  await captureState(page, 'onboarding-email-error');
  await pressButton(page, t('common.retry'));
  await getText(page, t('onboarding.inboxTitle')).waitFor();
  await captureState(page, 'onboarding-inbox');

  await page.goto(`/sign-in/${UNKNOWN_TOKEN}`);
  await getText(page, t('errors.link-expired')).waitFor();
  await captureState(page, 'onboarding-link-expired');

  const heldRoutes = [];
  await page.route(`*://*:${PORTS.firestore}/**`, (route) => heldRoutes.push(route), { times: 1 });
  await writeClipboard(page, await readMailedLink(email));
  await pressButton(page, t('onboarding.pasteLink'));
  await page.getByLabel(t('common.loading')).waitFor();
  await captureState(page, 'onboarding-loading');
  await heldRoutes[0].continue();
  await fillField(page, t('onboarding.nameLabel'), 'Meera');
  await captureState(page, 'onboarding-name');
  await pressButton(page, t('common.continue'));
  await selectOption(page, t('presets.krishna.name'));
  await captureState(page, 'onboarding-deity');
});

defineScenario('launch failure', async ({ openPhone, captureState }) => {
  const page = await openPhone();
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readItem(key) {
      if (key === 'deviceState') throw new Error('storage is unreadable');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await page.getByText('Sumiran could not open').waitFor();
  await captureState(page, 'launch-failure');
});

defineScenario('web pages', async ({ openPhone, captureState }) => {
  const page = await openPhone();
  const pathsByName = {
    'sign-in': `sign-in/${UNKNOWN_TOKEN}`,
    invite: 'join/ABCD2345',
    privacy: 'privacy',
    expired: `delete-account/${UNKNOWN_TOKEN}`,
    deletion: 'delete-account',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${LINK_BASE_URL}/${path}`);
    await captureState(page, `web-${name}`, { isAudited: false });
  }
  const email = createEmail();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button').click();
  await page.goto(await readMailedLink(email));
  await captureState(page, 'web-deletion-confirm', { isAudited: false });
});
