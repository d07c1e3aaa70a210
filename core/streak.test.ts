import * as fc from 'fast-check';

import { addDays } from './dates';
import { addChantDate, calculateStreaks, removeChantDate } from './streak';

function getJanuaryDate(day) {
  return addDays('2026-12-31', day);
}

function createRanges(days) {
  return days.map(getJanuaryDate).reduce(addChantDate, []);
}

it.each([
  ['continues through yesterday', [1, 2, 3], 4, 3],
  ['grows with the first chant of today', [1, 2, 3, 4], 4, 4],
  ['is 0 after a missed day', [1, 2, 3], 5, 0],
  ['restarts at 1 after a missed day', [1, 2, 3, 5], 5, 1],
  ['survives westward travel', [9, 10, 9, 10], 10, 2],
  ['closes a gap that syncs late', [1, 3, 2], 3, 3],
  ['ignores a date from a clock that was ahead', [11, 1, 2], 2, 2],
])('the current streak %s', (_description, days, today, expected) => {
  expect(calculateStreaks(createRanges(days), getJanuaryDate(today)).currentStreak).toBe(expected);
});

it('keeps the longest streak after it ends', () => {
  expect(calculateStreaks(createRanges([1, 2, 3, 9]), '2027-01-09').longestStreak).toBe(3);
});

const daysArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 1 });

it('builds the same ranges from any order of dates', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      expect(createRanges(days)).toEqual(createRanges(days.toSorted((a, b) => a - b)));
    }),
    { seed: 108 },
  );
});

it('removes a date as if it had never been added', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      expect(removeChantDate(createRanges(days), getJanuaryDate(days[0]))).toEqual(
        createRanges(days.slice(1)),
      );
    }),
    { seed: 108 },
  );
});
