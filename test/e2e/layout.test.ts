import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { seedAccount } from '../../dev/seed/seedAccount';
import { getButton } from '../support/pageActions';
import { applyFontScale, findLayoutProblems } from '../support/pageAudit';
import { server, test } from '../support/playwright';

const CHANT_TEXT = 'Hare Krishna Hare Rama '.repeat(4).slice(0, 80);

for (const name of ['Home', 'Chant', 'Altar', 'Stats']) {
  test(`${name} holds the longest values at 320 wide with doubled text`, async ({ openPhone }) => {
    const customDeity = { id: randomUUID(), name: 'Hari', chantText: CHANT_TEXT, themeKey: 'gold' };
    const userId = await seedAccount(server, { customDeity, dailyCounts: [9_975_000, 25_000] });
    const page = await openPhone(userId, { viewport: { width: 320, height: 568 } });
    await getButton(page, name).or(page.getByRole('tab', { name })).click();
    await page
      .getByText(/25,000|1,00,00,000/)
      .filter({ visible: true })
      .first()
      .waitFor();
    await page.evaluate(applyFontScale, 2);
    expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  });
}
