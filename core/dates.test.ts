import { addMonths, getDayEnd, getIsoWeekday, getLocalDate, listDatesEndingOn } from './dates';

it.each([
  ['2027-01-10T00:30Z', 'Asia/Kolkata', '2027-01-10'],
  ['2027-01-10T00:30Z', 'America/Los_Angeles', '2027-01-09'],
  ['2027-01-09T18:29:59.999Z', 'Asia/Kolkata', '2027-01-09'],
])('dates %s in %s as %s', (instant, timezone, expected) => {
  expect(getLocalDate(Date.parse(instant), timezone)).toBe(expected);
});

it.each([
  [
    'a day that starts at that instant',
    '2027-01-10T00:00+05:30',
    'Asia/Kolkata',
    '2027-01-11T00:00+05:30',
  ],
  [
    'a day at a 45-minute offset',
    '2027-01-10T23:59+05:45',
    'Asia/Kathmandu',
    '2027-01-11T00:00+05:45',
  ],
  ['a 23-hour day', '2027-03-14T00:30-05:00', 'America/New_York', '2027-03-15T00:00-04:00'],
  ['a 25-hour day', '2026-11-01T00:30-04:00', 'America/New_York', '2026-11-02T00:00-05:00'],
])('finds the end of %s', (_description, instant, timezone, expected) => {
  expect(getDayEnd(Date.parse(instant), timezone)).toBe(Date.parse(expected));
});

it('lists 30 distinct dates across the start of daylight saving', () => {
  const today = getLocalDate(Date.parse('2027-03-15T00:30-04:00'), 'America/New_York');
  const dates = listDatesEndingOn(today, 30);
  expect(new Set(dates).size).toBe(30);
  expect(dates.slice(-2)).toEqual(['2027-03-14', '2027-03-15']);
});

it('numbers Sunday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

it('subtracts a month across a year boundary', () => {
  expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
});
