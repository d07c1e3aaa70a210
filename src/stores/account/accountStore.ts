import type { LocalDate } from '@core';
import { createStore, type StoreApi } from 'zustand';

import type { Snapshot } from '@/services/account/snapshot';
import { createStorageWriter, type StorageWriter } from '@/services/storage/storageWriter';
import type { KeyValueStorage } from '@/services/storage/storedValue';

import { listUnsyncedChanges, projectView, type AccountState } from './accountState';
import { getAccountKeys, type GroupCache } from './accountStorage';
import type { ActiveSession } from './activeSession';

export interface AccountData {
  state: AccountState;
  /** `projectView(state)`. It excludes `activeSession`, so a tap does not change it. */
  view: Snapshot;
  activeSession: ActiveSession | null;
  groupCache: GroupCache;
  isSyncing: boolean;
  hasStorageFailure: boolean;
}

export interface AccountStore
  extends StoreApi<AccountData>, Pick<StorageWriter, 'flushWrites' | 'stopWriting'> {
  /** Persists the result of `update`, and publishes it in the same update as `otherData`. */
  updateState(
    update: (state: AccountState) => AccountState,
    otherData?: Partial<AccountData>,
  ): void;
  /** Queues a write of the current value of `name`. */
  persistValue(name: 'state' | 'activeSession' | 'groupCache'): void;
  isStateSaved(): boolean;
}

export function createAccountStore(
  storage: KeyValueStorage,
  userId: string,
  initialState: AccountState,
  groupCache: GroupCache | null,
): AccountStore {
  const store = createStore<AccountData>(() => ({
    state: initialState,
    view: projectView(initialState),
    activeSession: null,
    groupCache: groupCache ?? { schemaVersion: 1, summaries: null, details: [] },
    isSyncing: false,
    hasStorageFailure: false,
  }));
  const keys = getAccountKeys(userId);
  const writer = createStorageWriter({
    storage,
    // `state` goes first: until it is saved, the stored `activeSession` is the only stored copy of
    // the session that just closed, and the next session must not overwrite it.
    keys: [keys.state, keys.activeSession, keys.groupCache],
    onFailureChange: (hasStorageFailure) => store.setState({ hasStorageFailure }),
  });

  return {
    ...store,
    updateState(update, otherData) {
      const previousState = store.getState().state;
      const state = update(previousState);
      if (state !== previousState) {
        writer.queueWrite(keys.state, state);
        store.setState({ ...otherData, state, view: projectView(state) });
      }
    },
    persistValue(name) {
      const value = store.getState()[name];
      if (value) {
        writer.queueWrite(keys[name], value);
      }
    },
    isStateSaved: () => writer.isSaved(keys.state),
    flushWrites: writer.flushWrites,
    stopWriting: writer.stopWriting,
  };
}

/** Returns the `count` or `seconds` of `date`, the open session included. */
export function getLiveAmount(
  { view, activeSession }: AccountData,
  date: LocalDate,
  field: 'count' | 'seconds',
): number {
  const openAmount = activeSession?.date === date ? activeSession[field] : 0;
  return (view.tallies[date]?.[field] ?? 0) + openAmount;
}

export function hasLocalOnlyData({ state, activeSession }: AccountData): boolean {
  return (
    activeSession !== null || listUnsyncedChanges(state).length > 0 || state.reminders.length > 0
  );
}
