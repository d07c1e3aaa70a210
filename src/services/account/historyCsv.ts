import { countCompletedMalas, type Tally } from '@core';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

/** Without it, Excel reads UTF-8 in the system code page and garbles Hindi. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns one row, in date order, for each of `tallies` that has names or minutes. */
export function formatHistoryCsv(tallies: Tally[], t: TFunction): string {
  const fields = [
    t('csv.date'),
    t('units.names'),
    t('units.malas'),
    t('units.minutes'),
    t('csv.goalMet'),
  ];
  const yes = t('csv.yes');
  const no = t('csv.no');
  const data = tallies
    .filter(({ count, minutes }) => count > 0 || minutes > 0)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map(({ date, count, minutes, goalMet }) => [
      date,
      count,
      countCompletedMalas(count),
      minutes,
      goalMet ? yes : no,
    ]);
  return BYTE_ORDER_MARK + unparse({ fields, data });
}
