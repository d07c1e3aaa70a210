import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { chantSession, getText, openTab, pressButton } from '../support/pageActions';
import { server, test } from '../support/playwright';
import { readUser } from '../support/seeds';

function reviveTimestamp(_key, value) {
  return typeof value === 'string' && /^\d{4}-.+Z$/.test(value) ? new Date(value) : value;
}

test('an account stored in Firestore at format version 1 opens and keeps counting', async ({
  openPhone,
}) => {
  const documents = JSON.parse(
    readFileSync('test/fixtures/firestoreVersion1.json', 'utf8'),
    reviveTimestamp,
  );
  await Promise.all(
    Object.entries(documents).map(([path, data]) => server.firestore.doc(path).set(data)),
  );
  const page = await openPhone('stored-user');
  await chantSession(page, 1);

  await expect.poll(() => readUser(server, 'stored-user')).toMatchObject({ lifetimeTotal: 1_325 });
  await expect(getText(page, 'ॐ नमः शिवाय')).toBeVisible();
  await expect(getText(page, '1,325 of 11,000 names')).toBeVisible();
  await openTab(page, 'Groups');
  await pressButton(page, /^Parivar/);
  await expect(getText(page, '325 all time')).toBeVisible();
});
