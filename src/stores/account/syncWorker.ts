import { MINUTE_MS, SECOND_MS } from '@core';

import type { Change } from '@/services/account/changes';
import type { AccountGateway } from '@/services/backend/accountGateway';
import { BackendError, getFailureReason } from '@/services/backend/backendError';

import type { EnvironmentStore } from '../environmentStore';
import { acknowledgeChange, refuseChange } from './accountState';
import type { AccountStore } from './accountStore';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type AccessLossReason = 'account-deleted' | 'signed-out';

export function isAccessLossReason(reason: string): reason is AccessLossReason {
  return reason === 'account-deleted' || reason === 'signed-out';
}

export interface SyncWorker {
  /** Sends the outbox. Resolves when the attempt ends, whether or not it succeeded. */
  syncOutbox(): Promise<void>;
  /** Like `syncOutbox`, and then rereads the user's data from the server. */
  refreshSnapshot(): Promise<void>;
  stopWorker(): void;
}

interface SyncWorkerOptions {
  gateway: AccountGateway;
  environment: EnvironmentStore;
  store: AccountStore;
  /** If it rejects, the worker backs off and reports the loss again. */
  onAccessLost: (reason: AccessLossReason) => Promise<void>;
}

/** Returns the only sender of the outbox. It has one request in flight at a time. */
export function createSyncWorker({
  gateway,
  environment,
  store,
  onAccessLost,
}: SyncWorkerOptions): SyncWorker {
  let activeRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let requestedRefreshCount = 0;
  let completedRefreshCount = 0;
  let isStopped = false;

  async function sendChange(change: Change): Promise<void> {
    try {
      const totals = await gateway.sendChange(change);
      store.updateState((state) => acknowledgeChange(state, change, totals));
    } catch (error) {
      if (getFailureReason(error) !== 'refused') {
        throw error;
      }
      store.updateState((state) => refuseChange(state, change));
    }
  }

  async function fetchSnapshot(): Promise<void> {
    const refreshCount = requestedRefreshCount;
    const previous = store.getState().state.snapshot;
    const snapshot = await gateway.fetchSnapshot(environment.getState().today, previous);
    if (!snapshot) {
      throw new BackendError('account-deleted', 'the user document no longer exists');
    }
    store.updateState((state) => ({ ...state, snapshot }));
    completedRefreshCount = refreshCount;
  }

  function hasWork(): boolean {
    const hasChanges = store.getState().state.outbox.length > 0;
    const needsRefresh = completedRefreshCount < requestedRefreshCount;
    return !isStopped && environment.getState().isOnline && (hasChanges || needsRefresh);
  }

  function runNextStep(): Promise<void> {
    // If the server ran ahead of storage, a relaunch would count its changes a second time.
    if (!store.isStateSaved()) {
      return store.flushWrites();
    }
    // A read waits for an empty outbox, because the server may already include the first change.
    const change = store.getState().state.outbox[0];
    return change ? sendChange(change) : fetchSnapshot();
  }

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimer = setTimeout(() => void syncOutbox(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  async function runSteps(): Promise<void> {
    store.setState({ isSyncing: true });
    try {
      while (hasWork()) {
        await runNextStep();
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      const reason = getFailureReason(error);
      if (!isStopped && isAccessLossReason(reason)) {
        await onAccessLost(reason).catch(scheduleRetry);
      } else {
        scheduleRetry();
      }
    }
    store.setState({ isSyncing: false });
  }

  function syncOutbox(): Promise<void> {
    if (!store.getState().isSyncing && hasWork()) {
      clearTimeout(retryTimer);
      activeRun = runSteps();
    }
    return activeRun;
  }

  function refreshSnapshot(): Promise<void> {
    requestedRefreshCount += 1;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    return syncOutbox();
  }

  const unsubscribeFromStore = store.subscribe((current, previous) => {
    if (current.state.outbox.length > previous.state.outbox.length) {
      void syncOutbox();
    }
  });
  const unsubscribeFromEnvironment = environment.subscribe((current, previous) => {
    if (
      (current.isOnline && !previous.isOnline) ||
      (current.isForeground && !previous.isForeground)
    ) {
      void refreshSnapshot();
    }
  });

  return {
    syncOutbox,
    refreshSnapshot,
    stopWorker() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromStore();
      unsubscribeFromEnvironment();
    },
  };
}
