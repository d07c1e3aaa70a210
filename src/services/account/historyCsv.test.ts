import { createEmptyTally } from '@core';

import { createI18n } from '@/i18n/createI18n';

import { formatHistoryCsv } from './historyCsv';

it('writes a byte order mark, a header and one CRLF row per active day in date order', async () => {
  const { t } = await createI18n('en-IN');
  const tallies = [
    { date: '2027-01-08', count: 125_000, minutes: 61, goalMet: true },
    createEmptyTally('2027-01-07'),
    { date: '2027-01-06', count: 107, minutes: 0, goalMet: false },
  ];
  expect(formatHistoryCsv(tallies, t)).toBe(
    '\uFEFFDate,Names,Malas,Minutes,Goal met\r\n2027-01-06,107,0,0,No\r\n2027-01-08,125000,1157,61,Yes',
  );
});
