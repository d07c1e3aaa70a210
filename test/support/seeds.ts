import { randomUUID } from 'node:crypto';

import {
  addDays,
  getGroupPath,
  getLeaderboardEntryPath,
  getLocalDate,
  getSankalpPath,
  getUserPath,
  NO_GOAL,
} from '@core';

import { seedAccount } from '../../dev/seed/seedAccount';

/** Returns the date in the seeded accounts' time zone, `dayOffset` days from now. */
export function getSeedDate(context, dayOffset = 0) {
  return addDays(getLocalDate(context.clock.getNow(), 'Asia/Kolkata'), dayOffset);
}

export function createSession(context, overrides = {}) {
  const now = context.clock.getNow();
  return {
    sessionId: randomUUID(),
    date: getSeedDate(context),
    count: 108,
    minutes: 0,
    mode: 'counter',
    startedAt: now,
    endedAt: now,
    goal: NO_GOAL,
    ...overrides,
  };
}

export async function readDocument(context, path) {
  return (await context.firestore.doc(path).get()).data();
}

export function readUser(context, userId) {
  return readDocument(context, getUserPath(userId));
}

export function readGroup(context, groupId) {
  return readDocument(context, getGroupPath(groupId));
}

export function seedAccounts(context, accountCount, createSeed = () => ({})) {
  return Promise.all(
    Array.from({ length: accountCount }, (_, index) => seedAccount(context, createSeed(index))),
  );
}

export function seedSankalp(context, ownerId, overrides = {}) {
  const id = randomUUID();
  return context.firestore.doc(getSankalpPath(id)).set({
    id,
    ownerId,
    unit: 'names',
    targetCount: 125_000,
    startDate: getSeedDate(context),
    endDate: null,
    completedDate: null,
    sequenceNumber: 1,
    ...overrides,
  });
}

/** Writes `entries` to the leaderboard, and returns a function that deletes them. */
export async function seedLeaderboard({ firestore }, entries) {
  const creation = firestore.batch();
  const deletion = firestore.batch();
  for (const entry of entries) {
    const userId = randomUUID();
    creation.set(firestore.doc(getLeaderboardEntryPath(userId)), { userId, ...entry });
    deletion.delete(firestore.doc(getLeaderboardEntryPath(userId)));
  }
  await creation.commit();
  return () => deletion.commit();
}
