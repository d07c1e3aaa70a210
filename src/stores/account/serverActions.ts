import {
  addDays,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type DateRange,
  type Tally,
} from '@core';

import { getFirstDate, indexTalliesByDate, type Snapshot } from '@/services/account/snapshot';
import { BackendError } from '@/services/backend/backendError';

import { projectView, requeueRefusedChanges, type AccountState } from './accountState';
import type { Account } from './openAccount';

/** Fails at once while offline, so that the user does not wait for a timeout. */
export function requireConnection({ environment }: Account): void {
  if (!environment.getState().isOnline) {
    throw new BackendError('unreachable', 'the device is offline');
  }
}

export async function callServer<Name extends CallableName>(
  account: Account,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  requireConnection(account);
  return account.gateway.callFunction(name, request);
}

export function retrySync(account: Account): Promise<void> {
  account.store.updateState(requeueRefusedChanges);
  return account.worker.refreshSnapshot();
}

/** Bypasses the outbox: the switch must not show "private" while the entry is still public. */
export async function setLeaderboardOptIn(
  account: Account,
  leaderboardOptIn: boolean,
): Promise<void> {
  try {
    await callServer(account, 'setLeaderboardOptIn', { leaderboardOptIn });
    account.store.updateState((state) => ({
      ...state,
      snapshot: { ...state.snapshot, profile: { ...state.snapshot.profile, leaderboardOptIn } },
    }));
  } finally {
    // A request without an answer may have been applied.
    void account.worker.refreshSnapshot();
  }
}

export async function fetchArchivedTallies(account: Account, range: DateRange): Promise<Tally[]> {
  requireConnection(account);
  return account.gateway.fetchTallies(range);
}

/** Returns `archivedTallies` and the phone's tallies by date, with unsynced changes applied. */
export function mergeArchivedTallies(
  state: AccountState,
  archivedTallies: Tally[],
): Snapshot['tallies'] {
  const { snapshot } = state;
  // A fetched tally that the phone also holds could include a change that is still in the outbox.
  const olderTallies = archivedTallies.filter(({ date }) => date < snapshot.talliesStartDate);
  const tallies = { ...snapshot.tallies, ...indexTalliesByDate(olderTallies) };
  return projectView({ ...state, snapshot: { ...snapshot, tallies } }).tallies;
}

/** Needs a connection only if the history is older than the tallies on the phone. */
export async function loadAllTallies(account: Account): Promise<Tally[]> {
  const { state, view } = account.store.getState();
  const range = { start: getFirstDate(view), end: addDays(view.talliesStartDate, -1) };
  const archivedTallies =
    range.start <= range.end ? await fetchArchivedTallies(account, range) : [];
  return Object.values(mergeArchivedTallies(state, archivedTallies));
}
