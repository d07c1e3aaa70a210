import { test as baseTest, expect } from '@playwright/test';

import { findMissingIndexes } from './indexCheck';
import { createEmulatorContext } from '../../dev/seed/emulatorContext';

export const server = createEmulatorContext();

export const test = baseTest.extend({
  /** Opens the app in a browser context of its own, signed in as `userId` if one is given. */
  async openPhone({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    const missingIndexes = [];
    await provideFixture(
      async (userId, { language = 'en', preparePage, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        page.on('request', (request) => missingIndexes.push(...findMissingIndexes(request)));
        await preparePage?.(page);
        await page.goto(userId ? `/?user=${userId}&language=${language}` : '/');
        if (userId) {
          await page.getByTestId('today-count').waitFor();
        }
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
    expect(missingIndexes).toEqual([]);
  },
});
