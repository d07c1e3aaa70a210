import { CALLABLE_REQUEST_SCHEMAS } from '@core';

import { redeemSignInLink, sendSignInLink } from '../../functions/src/signIn/signInLinks';
import { dumpDatabase } from '../support/database';
import { context, countOutcomes, getOutcome, setServerTime } from '../support/serverContext';

const EMAIL = 'meera@example.com';

async function requestToken(email = EMAIL, language = 'en') {
  await sendSignInLink(
    context,
    CALLABLE_REQUEST_SCHEMAS.sendSignInLink.parse({ email, language }),
    '127.0.0.1',
  );
  return context.mailSender.getLastToken();
}

/** Returns the uid in the custom token. */
async function redeemToken(token, email = EMAIL) {
  const { customToken } = await redeemSignInLink(
    context,
    CALLABLE_REQUEST_SCHEMAS.redeemSignInLink.parse({ email, token }),
  );
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

it('signs a differently typed address into the same account', async () => {
  const typedEmail = ' Meera@Example.com ';
  const userId = await redeemToken(await requestToken(typedEmail), typedEmail);
  expect(userId).toBe((await context.auth.getUserByEmail(EMAIL)).uid);
});

it('redeems a token once, even concurrently', async () => {
  const token = await requestToken();
  expect(await countOutcomes([redeemToken(token), redeemToken(token)])).toEqual({
    ok: 1,
    'link-expired': 1,
  });
});

it.each([
  ['06:14:59', 'ok'],
  ['06:15:00', 'link-expired'],
])('answers a token from 06:00 at %s with %s', async (time, expected) => {
  const token = await requestToken();
  setServerTime(`2027-01-08T${time}+05:30`);
  expect(await getOutcome(redeemToken(token))).toBe(expected);
});

it("refuses a stranger's token", async () => {
  expect(await getOutcome(redeemToken(await requestToken('stranger@example.com')))).toBe(
    'link-expired',
  );
});

it('does not store the token itself', async () => {
  const token = await requestToken();
  expect(await dumpDatabase(context)).not.toContain(token);
});

it('writes the mail in the requested language', async () => {
  await requestToken(EMAIL, 'hi');
  expect(context.mailSender.mails[0].subject).toBe('सुमिरन में साइन इन करने का लिंक');
});

it.each([
  ['06:59', 'rate-limited'],
  ['07:00', 'ok'],
])('answers a sixth request at %s with %s', async (time, expected) => {
  for (let index = 0; index < 5; index += 1) await requestToken();
  setServerTime(`2027-01-08T${time}+05:30`);
  expect(await getOutcome(requestToken())).toBe(expected);
});

it('limits one IP address to 300 mails an hour', async () => {
  for (let index = 0; index < 300; index += 1) await requestToken(`user${index}@example.com`);
  expect(await getOutcome(requestToken())).toBe('rate-limited');
});
