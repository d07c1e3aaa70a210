import { expect } from '@playwright/test';

import { INBOX_URL, PORTS } from '../../dev/addresses';

/** Keeps taps below the limit of 20 per second. */
const TAP_INTERVAL_MS = 52;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function pressSheetButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function tapTimes(page, tapCount) {
  const { x, y, width, height } = await page.getByTestId('tap-area').boundingBox();
  for (let index = 0; index < tapCount; index += 1) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await new Promise((resolve) => setTimeout(resolve, TAP_INTERVAL_MS));
  }
}

export async function chantSession(page, tapCount) {
  await pressButton(page, 'Chant');
  await tapTimes(page, tapCount);
  await pressButton(page, 'End');
}

export function writeClipboard(page, text) {
  return page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

export function readHaptics(page) {
  return page.evaluate(() => globalThis.standIns.output.haptics);
}

export function isBackendUrl(url) {
  return Number(url.port) !== PORTS.preview;
}

/** Returns the link in the `mailNumber`th mail to `email`. */
export async function readMailedLink(email, mailNumber = 1) {
  let mails = [];
  await expect(async () => {
    const inbox = await (await fetch(`${INBOX_URL}/api/email`)).json();
    mails = inbox
      .filter(({ to }) => to[0].address === email)
      .sort((a, b) => a.time.localeCompare(b.time));
    expect(mails.length).toBeGreaterThanOrEqual(mailNumber);
  }).toPass({ timeout: 20_000 });
  return mails[mailNumber - 1].text.match(/http\S+/)[0];
}

export async function openLink(page, link) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open the app' }).click();
}

/** Starts on the e-mail screen. */
export async function requestSignInLink(page, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send the link');
  await getText(page, 'Check your inbox').waitFor();
}
