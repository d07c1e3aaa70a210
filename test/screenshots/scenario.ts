import { LANGUAGES } from '@core';
import { expect } from '@playwright/test';

import { createI18n, getLocaleTag } from '@/i18n/createI18n';

import { applyFontScale, findLayoutProblems } from '../support/pageAudit';
import { test } from '../support/playwright';

const LARGE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const SMALL = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const TINY = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  '320-light': { ...TINY, colorScheme: 'light' },
  '320-dark': { ...TINY, colorScheme: 'dark' },
  '320-large-text': { ...TINY, colorScheme: 'light', fontScale: 2 },
  '360-light': { ...SMALL, colorScheme: 'light' },
  '390-dark': { ...LARGE, colorScheme: 'dark' },
  '390-light': { ...LARGE, colorScheme: 'light' },
};

const ANIMATION_DURATION_MS = 400;
const LAYOUT_DURATION_MS = 150;

async function applyVariant(page, devTools, { width, height, insets, colorScheme, fontScale = 1 }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(applyFontScale, fontScale);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

/**
 * Defines one test per language. `captureState(page, name)` saves and audits every variant of the
 * page as it is; `prepareVariant` recreates a short-lived state before each one.
 */
export function defineScenario(title, runScenario) {
  for (const language of LANGUAGES) {
    async function captureState(page, name, { prepareVariant, isAudited = true } = {}) {
      const devTools = await page.context().newCDPSession(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.evaluate(() => document.activeElement.blur());
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        await applyVariant(page, devTools, variant);
        await prepareVariant?.();
        await page.screenshot({
          path: `screenshots/${language}-${variantName}/${name}.png`,
          style: '* { outline: none }',
        });
        if (isAudited) {
          expect
            .soft(await page.evaluate(findLayoutProblems), `${name} ${variantName}`)
            .toEqual([]);
        }
      }
      // In a browser the toast library pads an empty view by the insets, and that view takes clicks.
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }

    test(`${title} (${language})`, async ({ openPhone }) => {
      const { t } = await createI18n(getLocaleTag(language, 'IN'));
      await runScenario({
        t,
        language,
        captureState,
        openPhone: (userId, options) => openPhone(userId, { language, ...options }),
      });
    });
  }
}

export const LONG_NAME = 'Shrimati Annapurna Devi Venkataraman Rao';
export const LONG_GROUP_NAME = 'Shri Radha Madhav Sankirtan Mandal, Vrindavan Dham';
export const LONG_MANTRAS = {
  en: 'Om Tryambakam Yajamahe Sugandhim Pushtivardhanam Urvarukamiva Bandhanan Mrityoh.',
  hi: 'ॐ त्र्यम्बकं यजामहे सुगन्धिं पुष्टिवर्धनम् उर्वारुकमिव बन्धनान् मृत्योर्मुक्षीय मामृतात्',
};

export function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}
