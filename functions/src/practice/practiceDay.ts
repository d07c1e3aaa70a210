import {
  calculateStreaks,
  getGoalPath,
  type GoalDocument,
  type LocalDate,
  type Totals,
} from '@core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readTally, type StoredTally } from './tallies';
import { writeMemberRows } from '../groups/memberRows';
import type { ServerContext } from '../platform/context';
import { readActiveUser, type ActiveUser } from '../profile/activeUser';
import { writeLeaderboardEntry } from '../profile/leaderboard';

/** The documents that a change to one of a user's dates depends on. */
interface PracticeDay {
  user: ActiveUser;
  goal: Pick<GoalDocument, 'history' | 'appliedRequestIds'>;
  storedTally: StoredTally;
  totals: Totals;
}

export async function readPracticeDay(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  date: LocalDate,
): Promise<PracticeDay> {
  const user = await readActiveUser(context, userId, transaction);
  const [goalSnapshot, storedTally] = await Promise.all([
    transaction.get(context.firestore.doc(getGoalPath(userId))),
    readTally(context, userId, date, transaction),
  ]);
  const goal = goalSnapshot.data() as GoalDocument | undefined;
  const { count, seconds, minutes, goalMet } = storedTally;
  return {
    user,
    goal: goal ?? { history: [], appliedRequestIds: [] },
    storedTally,
    totals: {
      tally: { date, count, seconds, minutes, goalMet },
      lifetimeTotal: user.lifetimeTotal,
      chantDateRanges: user.chantDateRanges,
    },
  };
}

/** Writes `totals` to the user document, the leaderboard entry and the user's group rows. */
export function writeUserTotals(
  context: ServerContext,
  transaction: Transaction,
  user: ActiveUser,
  { tally, lifetimeTotal, chantDateRanges }: Totals,
): void {
  transaction.update(user.reference, {
    lifetimeTotal: FieldValue.increment(lifetimeTotal - user.lifetimeTotal),
    chantDateRanges,
    lastChantDate: chantDateRanges.at(-1)?.end ?? null,
    ...calculateStreaks(chantDateRanges, user.today),
  });
  writeLeaderboardEntry(context, transaction, { ...user, lifetimeTotal });
  if (tally.date === user.today) {
    writeMemberRows(context, transaction, user, tally.count);
  }
}
