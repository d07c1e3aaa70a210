import { once } from 'node:events';

import express, { urlencoded } from 'express';

import { getSeedEmail, seedAccount } from '../../dev/seed/seedAccount';
import { createLinkToken } from '../../functions/src/mail/linkTokens';
import { createLinkApp } from '../../functions/src/pages/createLinkApp';
import { readUser } from '../support/seeds';
import { context, setServerTime } from '../support/serverContext';

let httpServer;

beforeAll(async () => {
  httpServer = express().use(urlencoded(), createLinkApp(context)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});
afterAll(() => httpServer.close());

async function requestPage(path, form) {
  const options = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}${path}`, options);
  return { status: response.status, body: await response.text() };
}

it.each(['ABCD-2345', '/join/ABCD2345"', 'Google Play', 'ऐप खोलें'])(
  'shows %s on the invite page',
  async (expected) => {
    expect((await requestPage('/join/abcd2345')).body).toContain(expected);
  },
);

it.each(['/join/%3Cscript%3E', '/sign-in/abc', '/'])(
  'answers %s with the not-found page',
  async (path) => {
    expect(await requestPage(path)).toEqual({
      status: 404,
      body: expect.stringContaining('This link is not complete'),
    });
  },
);

it.each(['Privacy policy', 'निजता नीति'])('serves the heading %s', async (expected) => {
  expect((await requestPage('/privacy')).body).toContain(`<h1>${expected}</h1>`);
});

it.each(['assetlinks.json', 'apple-app-site-association'])(
  'names the app in %s',
  async (fileName) => {
    expect((await requestPage(`/.well-known/${fileName}`)).body).toContain('app.sumiran.counter"');
  },
);

describe('the deletion page', () => {
  let userId;
  let confirmationPath;

  beforeEach(async () => {
    userId = await seedAccount(context);
    await requestPage('/delete-account', { email: ` ${getSeedEmail(userId).toUpperCase()}` });
    confirmationPath = `/delete-account/${context.mailSender.getLastToken()}`;
  });

  it('deletes nothing when the mailed link is only fetched', async () => {
    expect((await requestPage(confirmationPath)).status).toBe(200);
    expect(await readUser(context, userId)).toBeDefined();
  });

  it('deletes the account on the confirming POST', async () => {
    await requestPage(confirmationPath, {});
    expect(await readUser(context, userId)).toBeUndefined();
  });

  it('accepts a link once', async () => {
    await requestPage(confirmationPath, {});
    expect((await requestPage(confirmationPath, {})).status).toBe(410);
  });

  it('refuses an expired link', async () => {
    setServerTime('2027-01-08T06:15+05:30');
    expect((await requestPage(confirmationPath, {})).status).toBe(410);
  });

  it('refuses a sign-in token', async () => {
    const token = await createLinkToken(context, 'signIn', getSeedEmail(userId));
    expect((await requestPage(`/delete-account/${token}`, {})).status).toBe(410);
  });

  it('answers an unknown address like a known one', async () => {
    const expected = await requestPage('/delete-account', { email: getSeedEmail(userId) });
    expect(await requestPage('/delete-account', { email: 'nobody@example.com' })).toEqual(expected);
  });

  it('returns an invalid address in the field as text', async () => {
    const { body } = await requestPage('/delete-account', { email: '"><b>=1+1</b>' });
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;=1+1&lt;/b&gt;"');
  });
});
