import { isDeepStrictEqual } from 'node:util';

import { createEmptyTally } from '@core';

import { applyChange } from '@/services/account/changes';
import { getTotals } from '@/services/account/snapshot';
import { BackendError } from '@/services/backend/backendError';

export function createSnapshot({ profile, ...overrides } = {}) {
  return {
    profile: {
      displayName: 'Meera',
      language: 'en',
      deityId: 'radha',
      timezone: 'Asia/Kolkata',
      leaderboardOptIn: false,
      ...profile,
    },
    createdDate: '2027-01-01',
    lifetimeTotal: 0,
    chantDateRanges: [],
    goalHistory: [],
    deities: [],
    sankalps: [],
    manualEntries: [],
    tallies: {},
    talliesStartDate: '2026-10-11',
    tallyCursor: null,
    archivedSankalpSum: null,
    ...overrides,
  };
}

/** Returns snapshot fields for `count` names on the tests' current date. */
export function createTodaySnapshot(count, goal) {
  const date = '2027-01-08';
  return {
    lifetimeTotal: count,
    tallies: { [date]: { ...createEmptyTally(date), count } },
    goalHistory: goal ? [{ goal, date }] : [],
  };
}

/**
 * The account side of the server in memory, with injectable faults. The real handlers run against
 * the emulators in test/functions.
 */
export function createMemoryServer(snapshotOverrides) {
  const heldDeliveries = [];
  const server = {
    snapshots: new Map([['meera', createSnapshot(snapshotOverrides)]]),
    appliedIds: new Set(),
    sentChanges: [],
    readCount: 0,
    /** One entry per coming request: unreachable, refused, lost, late, slow or duplicated. */
    faults: [],
    groups: [],
    groupObservers: new Set(),
    nudgeObservers: new Set(),
    /** Delivers the oldest late request or slow response. */
    deliverNext: () => heldDeliveries.shift()?.(),
    deliverAll: () => heldDeliveries.splice(0).forEach((deliverMessage) => deliverMessage()),
  };

  async function sendRequest(handleRequest, canRefuse = true) {
    const fault = server.faults.shift();
    if (fault === 'refused' && canRefuse) throw new BackendError(fault, fault);
    if (fault === 'unreachable' || fault === 'signed-out') throw new BackendError(fault, fault);
    if (fault === 'late' || fault === 'duplicated') heldDeliveries.push(handleRequest);
    if (fault === 'late') throw new BackendError('unreachable', 'the request timed out');
    const response = handleRequest();
    if (fault === 'lost') throw new BackendError('unreachable', 'the response was lost');
    if (fault === 'slow') await new Promise((resolve) => heldDeliveries.push(resolve));
    return response;
  }

  function applyOnce(userId, change) {
    if (!server.snapshots.has(userId)) throw new BackendError('account-deleted', userId);
    const id = change.session?.sessionId ?? change.requestId;
    if (!id || !server.appliedIds.has(id)) {
      server.appliedIds.add(id);
      server.snapshots.set(userId, applyChange(server.snapshots.get(userId), change));
    }
    const date = (change.session ?? change.removal ?? change.datedGoal)?.date;
    return date ? getTotals(server.snapshots.get(userId), date) : null;
  }

  function addObserver(observers, observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  }

  server.createUserGateway = (userId) => ({
    sendChange(change) {
      // Validation is deterministic: the server does not refuse a repeat of a change it accepts.
      const isRepeat = server.sentChanges.some((sent) => isDeepStrictEqual(sent, change));
      server.sentChanges.push(change);
      return sendRequest(() => applyOnce(userId, change), !isRepeat);
    },
    fetchSnapshot() {
      server.readCount += 1;
      return sendRequest(() => server.snapshots.get(userId) ?? null);
    },
    callFunction: (name, request) =>
      sendRequest(() => {
        if (name === 'deleteAccount') server.snapshots.delete(userId);
        if (name === 'createProfile')
          server.snapshots.set(userId, createSnapshot({ profile: request }));
      }),
    fetchGroups: async () => server.groups,
    listenToGroup: (_groupId, _today, observer) => addObserver(server.groupObservers, observer),
    listenToReceivedNudges: (_since, observer) => addObserver(server.nudgeObservers, observer),
  });
  return server;
}
