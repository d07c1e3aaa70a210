import { randomUUID } from 'node:crypto';

import {
  addSessionToTotals,
  calculateStreaks,
  createEmptyTally,
  DAY_MS,
  getLocalDate,
  getSessionPath,
  getUserPath,
  listDatesEndingOn,
  NO_GOAL,
  type CallableRequest,
  type Goal,
  type LocalDate,
  type Totals,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../../functions/src/platform/context';
import { saveGoal } from '../../functions/src/practice/saveGoal';
import { writeTally } from '../../functions/src/practice/tallies';
import { createProfile } from '../../functions/src/profile/createProfile';
import { setLeaderboardOptIn } from '../../functions/src/profile/leaderboard';

const NAMES_PER_MINUTE = 54;

export interface AccountSeed extends Partial<CallableRequest<'createProfile'>> {
  userId?: string;
  goal?: Goal;
  /** One count per day, oldest first. The last one is today's. */
  dailyCounts?: number[];
  leaderboardOptIn?: boolean;
}

export function getSeedEmail(userId: string): string {
  return `${userId}@example.com`;
}

/** Writes what one `syncSession` a day would have, in bulk, because five years of calls are slow. */
async function writeHistory(
  context: ServerContext,
  userId: string,
  today: LocalDate,
  { dailyCounts = [], goal = NO_GOAL }: AccountSeed,
): Promise<void> {
  const { firestore } = context;
  const batch = firestore.batch();
  let totals: Totals = { tally: createEmptyTally(today), lifetimeTotal: 0, chantDateRanges: [] };
  listDatesEndingOn(today, dailyCounts.length).forEach((date, index) => {
    const count = dailyCounts[index];
    if (count) {
      const minutes = count / NAMES_PER_MINUTE;
      const startedAt = Timestamp.fromMillis(Date.parse(date));
      totals = addSessionToTotals(
        { ...totals, tally: createEmptyTally(date) },
        { count, minutes, goal },
        [],
      );
      writeTally(context, batch, {
        ...totals.tally,
        userId,
        manualEntries: [],
        creditedCountByGroupId: {},
      });
      batch.set(firestore.doc(getSessionPath(userId, randomUUID())), {
        userId,
        date,
        mode: 'counter',
        count,
        minutes,
        startedAt,
        endedAt: startedAt,
      });
    }
  });
  const { lifetimeTotal, chantDateRanges } = totals;
  batch.update(firestore.doc(getUserPath(userId)), {
    lifetimeTotal,
    chantDateRanges,
    lastChantDate: chantDateRanges.at(-1)?.end ?? null,
    ...calculateStreaks(chantDateRanges, today),
  });
  await batch.commit();
}

/** Creates an Auth user with a profile and a history, and returns the uid. */
export async function seedAccount(context: ServerContext, seed: AccountSeed = {}): Promise<string> {
  const {
    userId = randomUUID(),
    displayName = 'Meera',
    language = 'en',
    timezone = 'Asia/Kolkata',
    customDeity,
    deityId = customDeity?.id ?? 'radha',
    dailyCounts = [],
    goal,
    leaderboardOptIn,
  } = seed;
  const now = context.clock.getNow();
  const createdAt = now - Math.max(0, dailyCounts.length - 1) * DAY_MS;
  await context.auth.createUser({ uid: userId, email: getSeedEmail(userId) });
  await createProfile({ ...context, clock: { getNow: () => createdAt } }, userId, {
    displayName,
    language,
    timezone,
    deityId,
    customDeity,
  });
  if (goal) {
    await saveGoal(context, userId, {
      requestId: randomUUID(),
      goal,
      date: getLocalDate(createdAt, timezone),
    });
  }
  await writeHistory(context, userId, getLocalDate(now, timezone), seed);
  if (leaderboardOptIn) {
    await setLeaderboardOptIn(context, userId, { leaderboardOptIn });
  }
  return userId;
}
