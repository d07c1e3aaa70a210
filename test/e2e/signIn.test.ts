import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { LINK_BASE_URL } from '../../dev/addresses';
import { getSeedEmail, seedAccount } from '../../dev/seed/seedAccount';
import { seedGroup } from '../../dev/seed/seedGroup';
import {
  chantSession,
  fillField,
  getText,
  openLink,
  pressButton,
  readMailedLink,
  requestSignInLink,
  selectOption,
  writeClipboard,
} from '../support/pageActions';
import { server, test } from '../support/playwright';

async function startSignIn(openPhone, email) {
  const page = await openPhone();
  await pressButton(page, 'Continue');
  await requestSignInLink(page, email);
  return page;
}

async function signUpToDeityChoice(openPhone) {
  const email = getSeedEmail(randomUUID());
  const page = await startSignIn(openPhone, email);
  await openLink(page, await readMailedLink(email));
  await fillField(page, 'Your name', 'Meera');
  await pressButton(page, 'Continue');
  return page;
}

test('acceptance 1, from a real e-mail: a new user chants one mala', async ({ openPhone }) => {
  const page = await signUpToDeityChoice(openPhone);
  await selectOption(page, 'Ram');
  await pressButton(page, 'Begin');
  await chantSession(page, 108);

  await expect(getText(page, 'Jai Siya Ram')).toBeVisible();
  await expect(page.getByTestId('today-count')).toHaveText('108');
  await expect(getText(page, '1 mala')).toBeVisible();
});

test('a new user begins with a custom deity', async ({ openPhone }) => {
  const page = await signUpToDeityChoice(openPhone);
  await pressButton(page, 'Add your own');
  await fillField(page, 'Deity’s name', 'Hanuman');
  await fillField(page, 'Name or mantra you chant', 'Jai Bajrangbali');
  await pressButton(page, 'Save');
  await pressButton(page, 'Begin');
  await expect(page.getByRole('heading', { name: 'Jai Bajrangbali' })).toBeVisible();
});

test('a returning user pastes the link and skips to Home with their data', async ({
  openPhone,
}) => {
  const email = getSeedEmail(await seedAccount(server, { dailyCounts: [500, 8] }));
  const page = await startSignIn(openPhone, email);
  await writeClipboard(page, await readMailedLink(email));
  await pressButton(page, 'Paste the link');
  await expect(page.getByTestId('lifetime-total')).toHaveText('508');
});

test('a link still signs in after a mail scanner fetched it twice', async ({ openPhone }) => {
  const email = getSeedEmail(await seedAccount(server));
  const page = await startSignIn(openPhone, email);
  const link = await readMailedLink(email);
  await fetch(link);
  await fetch(link);
  await openLink(page, link);
  await expect(getText(page, 'Radhe Radhe')).toBeVisible();
});

test('an expired link offers a new one', async ({ openPhone }) => {
  const email = getSeedEmail(await seedAccount(server));
  const page = await startSignIn(openPhone, email);
  const { docs } = await server.firestore
    .collection('linkTokens')
    .where('email', '==', email)
    .get();
  await docs[0].ref.update({ expiresAt: new Date() });
  await openLink(page, await readMailedLink(email));
  await expect(getText(page, 'Link expired, send again')).toBeVisible();

  await pressButton(page, 'Send again');
  await openLink(page, await readMailedLink(email, 2));
  await expect(getText(page, 'Radhe Radhe')).toBeVisible();
});

test('a failed request keeps the address for the retry', async ({ openPhone }) => {
  const email = getSeedEmail(randomUUID());
  const page = await openPhone();
  await pressButton(page, 'Continue');
  await page.route('**/sendSignInLink', (route) => route.abort(), { times: 1 });
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send the link');
  await pressButton(page, 'Try again');
  await expect(page.getByText(`We sent a link to ${email}`)).toBeVisible();
});

test('a Hindi-only parent joins from an invite opened before sign-in', async ({ openPhone }) => {
  const { inviteCode } = await seedGroup(server, [
    await seedAccount(server, { dailyCounts: [108] }),
  ]);
  const email = getSeedEmail(randomUUID());
  const page = await openPhone();
  await openLink(page, `${LINK_BASE_URL}/join/${inviteCode}`);
  await selectOption(page, 'हिन्दी');
  await pressButton(page, 'आगे बढ़ें');
  await fillField(page, 'ईमेल', email);
  await pressButton(page, 'लिंक भेजें');
  await getText(page, 'अपना ईमेल देखें').waitFor();
  // Leaving the page ends the app's process, as when a phone kills it behind the mail app.
  await openLink(page, await readMailedLink(email));
  await fillField(page, 'आपका नाम', 'श्रीमती शर्मा');
  await pressButton(page, 'आगे बढ़ें');
  await pressButton(page, 'आरंभ करें');
  await pressButton(page, 'समूह में जुड़ें');
  await expect(page.getByTestId('member-row')).toHaveText([/Meera108/, /श्रीमती शर्मा \(आप\)0/]);
});
