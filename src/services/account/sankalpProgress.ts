import {
  addDays,
  countDaysBetween,
  getLatestSankalp,
  getRequiredDailyCount,
  MAX_MANUAL_ENTRY_AGE_DAYS,
  sumCounts,
  type LocalDate,
  type Sankalp,
  type Tally,
} from '@core';

import type { Snapshot } from './snapshot';

/** A finish date further away than this is not projected. */
const MAX_PROJECTED_DAYS = 100 * 365;

export interface SankalpProgress {
  sankalp: Sankalp;
  status: 'active' | 'overdue' | 'completed';
  /** At most `sankalp.targetCount`. */
  count: number;
  completedDate: LocalDate | null;
  /** Names a day, today included, that finish on the end date. Null without a coming end date. */
  requiredDailyCount: number | null;
  /** The finish date at the average pace so far. Null until there is a pace. */
  projectedDate: LocalDate | null;
}

function listTalliesWithin(snapshot: Snapshot, { startDate, endDate }: Sankalp): Tally[] {
  return Object.values(snapshot.tallies)
    .filter(({ date }) => date >= snapshot.talliesStartDate && date >= startDate)
    .filter(({ date }) => endDate === null || date <= endDate)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

function findDateReaching(tallies: Tally[], requiredCount: number): LocalDate | undefined {
  let count = 0;
  for (const tally of tallies) {
    count += tally.count;
    if (count >= requiredCount) {
      return tally.date;
    }
  }
  return undefined;
}

function projectFinishDate(sankalp: Sankalp, count: number, today: LocalDate): LocalDate | null {
  const elapsedDayCount = Math.max(1, countDaysBetween(sankalp.startDate, today) + 1);
  const remainingDayCount = Math.ceil(((sankalp.targetCount - count) * elapsedDayCount) / count);
  return remainingDayCount <= MAX_PROJECTED_DAYS ? addDays(today, remainingDayCount) : null;
}

/** Derives the progress of the latest vow from the tallies dated within it. */
export function getSankalpProgress(snapshot: Snapshot, today: LocalDate): SankalpProgress | null {
  const sankalp = getLatestSankalp(snapshot.sankalps);
  if (!sankalp) {
    return null;
  }
  const { targetCount, startDate, endDate } = sankalp;
  const archivedSum =
    snapshot.archivedSankalpSum?.start === startDate ? snapshot.archivedSankalpSum : null;
  const archivedCount = archivedSum?.count ?? 0;
  const tallies = listTalliesWithin(snapshot, sankalp);
  const count = archivedCount + sumCounts(tallies);
  const progress = {
    sankalp,
    count,
    completedDate: null,
    requiredDailyCount: null,
    projectedDate: null,
  };

  // A recent completion can still be reversed by removing a manual entry, so it is derived again.
  const isCountComplete = archivedSum !== null || startDate >= snapshot.talliesStartDate;
  const isSettled =
    sankalp.completedDate !== null &&
    (!isCountComplete ||
      countDaysBetween(sankalp.completedDate, today) > MAX_MANUAL_ENTRY_AGE_DAYS);
  if (isSettled || count >= targetCount) {
    const completedDate =
      sankalp.completedDate ?? findDateReaching(tallies, targetCount - archivedCount) ?? today;
    return { ...progress, status: 'completed', count: targetCount, completedDate };
  }
  if (endDate === null) {
    return {
      ...progress,
      status: 'active',
      projectedDate: projectFinishDate(sankalp, count, today),
    };
  }
  if (endDate < today) {
    return { ...progress, status: 'overdue' };
  }
  const earlierCount = count - (snapshot.tallies[today]?.count ?? 0);
  const requiredDailyCount = getRequiredDailyCount(targetCount - earlierCount, today, endDate);
  return { ...progress, status: 'active', requiredDailyCount };
}
