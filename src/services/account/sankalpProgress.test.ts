import { createEmptyTally } from '@core';

import { getSankalpProgress } from './sankalpProgress';
import { indexTalliesByDate } from './snapshot';
import { createSnapshot } from '../../../test/fakes/memoryServer';

function getProgress(vow, countsByDate, snapshotOverrides) {
  const sankalp = {
    id: 'vow',
    unit: 'names',
    targetCount: 1_000,
    startDate: '2027-01-05',
    endDate: null,
    completedDate: null,
    sequenceNumber: 1,
    ...vow,
  };
  const tallies = Object.entries(countsByDate).map(([date, count]) => ({
    ...createEmptyTally(date),
    count,
  }));
  const snapshot = createSnapshot({
    sankalps: [sankalp],
    tallies: indexTalliesByDate(tallies),
    ...snapshotOverrides,
  });
  return getSankalpProgress(snapshot, '2027-01-08');
}

it('counts only the dates within the vow', () => {
  const counts = { '2027-01-04': 1, '2027-01-05': 10, '2027-01-06': 100, '2027-01-07': 500 };
  expect(getProgress({ endDate: '2027-01-06' }, counts).count).toBe(110);
});

it('adds the archived sum, and not an archived tally on top of it', () => {
  const archivedSankalpSum = { start: '2026-01-01', end: '2026-10-10', count: 600 };
  const counts = { '2026-10-10': 50, '2026-10-11': 7 };
  expect(getProgress({ startDate: '2026-01-01' }, counts, { archivedSankalpSum }).count).toBe(607);
});

it('spreads what remained this morning over the days to the end date', () => {
  const counts = { '2027-01-05': 400, '2027-01-08': 50 };
  expect(getProgress({ endDate: '2027-01-10' }, counts).requiredDailyCount).toBe(200);
});

it('projects the finish date from the average pace', () => {
  expect(getProgress({}, { '2027-01-05': 400 }).projectedDate).toBe('2027-01-14');
});

it('projects no date before the first name', () => {
  expect(getProgress({}, {}).projectedDate).toBeNull();
});

it('completes on the date that reaches the target', () => {
  const counts = { '2027-01-05': 600, '2027-01-06': 600, '2027-01-07': 600 };
  expect(getProgress({}, counts)).toMatchObject({
    status: 'completed',
    completedDate: '2027-01-06',
    count: 1_000,
  });
});

it.each([
  ['2027-01-08', 'active'],
  ['2027-01-07', 'overdue'],
])('with the end date %s is %s', (endDate, expected) => {
  expect(getProgress({ endDate }, {}).status).toBe(expected);
});

it('keeps a recent completion while the archived sum is not loaded', () => {
  const vow = { startDate: '2026-01-01', completedDate: '2027-01-07' };
  expect(getProgress(vow, {}).status).toBe('completed');
});
