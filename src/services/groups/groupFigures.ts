import { listDatesEndingOn, sumCounts, type LocalDate } from '@core';

import { GROUP_HISTORY_DAYS, type GroupDetail, type Member } from './groupModels';

export interface MemberRow extends Pick<Member, 'id' | 'displayName' | 'count'> {
  isOwn: boolean;
  isNudged: boolean;
}

export interface GroupFigures {
  /** Sorted by count, and by order of joining among equal counts. */
  rows: MemberRow[];
  todayTotal: number;
  allTimeTotal: number;
  cheerCount: number;
  hasCheered: boolean;
  days: { date: LocalDate; total: number }[];
}

interface Viewer {
  userId: string;
  /** Today's count on the phone, unsynced taps included. */
  ownCount: number;
  today: LocalDate;
  now: number;
}

export function calculateGroupFigures(
  group: GroupDetail,
  { userId, ownCount, today, now }: Viewer,
): GroupFigures {
  const isCurrent = group.date === today;
  const syncedRows = group.members.map(({ id, displayName, count, dayEndsAt }) => ({
    id,
    displayName,
    count: now < dayEndsAt ? count : 0,
    isOwn: id === userId,
    isNudged: isCurrent && group.nudgedIds.includes(id),
  }));
  const rows = syncedRows
    .map((row) => (row.isOwn ? { ...row, count: Math.max(row.count, ownCount) } : row))
    .sort((a, b) => b.count - a.count);
  const unsyncedCount = sumCounts(rows) - sumCounts(syncedRows);
  const daysByDate = new Map(group.days.map((day) => [day.date, day]));

  return {
    rows,
    todayTotal: sumCounts(rows),
    allTimeTotal: group.totalAllTime + unsyncedCount,
    cheerCount: daysByDate.get(today)?.cheers ?? 0,
    hasCheered: isCurrent && group.hasCheered,
    days: listDatesEndingOn(today, GROUP_HISTORY_DAYS).map((date) => ({
      date,
      total: (daysByDate.get(date)?.total ?? 0) + (date === today ? unsyncedCount : 0),
    })),
  };
}
