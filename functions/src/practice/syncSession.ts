import {
  addSessionToTotals,
  DAY_MS,
  getRemainingManualCount,
  getSessionPath,
  MAX_COUNT_PER_ACCOUNT_DAY,
  type Session,
  type SessionDocument,
  type Totals,
} from '@core';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readPracticeDay, writeUserTotals } from './practiceDay';
import { writeTally, type StoredTally } from './tallies';
import { creditGroups } from '../groups/groupCredits';
import type { ServerContext } from '../platform/context';
import type { ActiveUser } from '../profile/activeUser';

function checkLifetimeLimit(user: ActiveUser, lifetimeTotal: number): void {
  const startedDayCount = Math.max(
    1,
    Math.ceil((user.readAt - user.createdAt.toMillis()) / DAY_MS),
  );
  const maxLifetimeTotal = startedDayCount * MAX_COUNT_PER_ACCOUNT_DAY;
  if (lifetimeTotal > maxLifetimeTotal) {
    throw new HttpsError(
      'invalid-argument',
      `lifetimeTotal must be at most ${maxLifetimeTotal}, would be ${lifetimeTotal}`,
    );
  }
}

function addManualEntry(
  tally: StoredTally,
  { sessionId, date, count }: Session,
  creditedGroupIds: string[],
): StoredTally {
  const maxCount = getRemainingManualCount(tally.manualEntries);
  if (count > maxCount) {
    throw new HttpsError(
      'invalid-argument',
      `count of a manual session on ${date} must be at most ${maxCount}, received ${count}`,
    );
  }
  const entry = { sessionId, date, count, creditedGroupIds };
  return { ...tally, manualEntries: [...tally.manualEntries, entry] };
}

function createSessionDocument(userId: string, session: Session): SessionDocument {
  return {
    userId,
    date: session.date,
    mode: session.mode,
    count: session.count,
    minutes: session.minutes,
    startedAt: Timestamp.fromMillis(session.startedAt),
    endedAt: Timestamp.fromMillis(session.endedAt),
  };
}

/** Applies `session` once. A repeated `sessionId` returns the current totals and writes nothing. */
export function syncSession(
  context: ServerContext,
  userId: string,
  session: Session,
): Promise<Totals> {
  const { firestore } = context;
  const sessionReference = firestore.doc(getSessionPath(userId, session.sessionId));
  return firestore.runTransaction(async (transaction) => {
    const day = await readPracticeDay(context, transaction, userId, session.date);
    if ((await transaction.get(sessionReference)).exists) {
      return day.totals;
    }
    const { user } = day;
    const totals = addSessionToTotals(day.totals, session, day.goal.history);
    checkLifetimeLimit(user, totals.lifetimeTotal);

    let tally = { ...day.storedTally, ...totals.tally };
    if (session.mode === 'manual') {
      tally = addManualEntry(tally, session, user.groupIds);
    }
    tally = creditGroups(context, transaction, tally, user.groupIds, session.count);
    writeTally(context, transaction, tally);
    writeUserTotals(context, transaction, user, totals);
    transaction.create(sessionReference, createSessionDocument(userId, session));
    return totals;
  });
}
