import type { Change } from '@/services/account/changes';
import { getSankalpProgress } from '@/services/account/sankalpProgress';
import type { AppServices } from '@/services/appServices';
import type { UserGateway } from '@/services/backend/backend';

import type { EnvironmentStore } from '../environmentStore';
import { enqueueChange, requeueRefusedChanges, type AccountState } from './accountState';
import type { StoredAccount } from './accountStorage';
import { createAccountStore, type AccountStore } from './accountStore';
import { closeActiveSession } from './activeSession';
import { createSessionRecorder, type SessionRecorder } from './sessionRecorder';
import { createSyncWorker, type AccessLossReason, type SyncWorker } from './syncWorker';

/** The signed-in user's data and the processes that keep it stored and synced. */
export interface Account {
  userId: string;
  services: AppServices;
  environment: EnvironmentStore;
  gateway: UserGateway;
  store: AccountStore;
  recorder: SessionRecorder;
  worker: SyncWorker;
  /** Shows `change` at once, stores it and sends it when possible. */
  submitChange(change: Change): void;
  /** Stops syncing and writing. Flush the store first to keep unsaved data. */
  closeAccount(): Promise<void>;
}

interface OpenAccountOptions {
  services: AppServices;
  environment: EnvironmentStore;
  userId: string;
  stored: StoredAccount & { state: AccountState };
  onAccessLost: (reason: AccessLossReason) => Promise<void>;
}

export function openAccount({
  services,
  environment,
  userId,
  stored,
  onAccessLost,
}: OpenAccountOptions): Account {
  const gateway = services.backend.createUserGateway(userId);
  const store = createAccountStore(services.storage, userId, stored.state, stored.groupCache);

  function submitChange(change: Change): void {
    store.updateState((state) => enqueueChange(state, change));
  }

  /** The server needs the zone to know when the user's group row rolls over. */
  function reportTimezone(): void {
    const { timezone } = environment.getState();
    if (store.getState().view.profile.timezone !== timezone) {
      submitChange({ kind: 'timezone', value: timezone });
    }
  }

  /** Stores the completion date, which cannot be derived once its tallies are archived. */
  function recordSankalpCompletion(): void {
    const progress = getSankalpProgress(store.getState().view, environment.getState().today);
    if (progress && progress.completedDate !== progress.sankalp.completedDate) {
      const sankalp = { ...progress.sankalp, completedDate: progress.completedDate };
      submitChange({ kind: 'sankalp', sankalp });
    }
  }

  const { activeSession: interruptedSession } = stored;
  if (interruptedSession) {
    const { goalHistory } = store.getState().view;
    store.updateState((state) => closeActiveSession(state, interruptedSession, goalHistory));
  }
  store.updateState(requeueRefusedChanges);
  reportTimezone();

  const recorder = createSessionRecorder(services, environment, store);
  const worker = createSyncWorker({ gateway, environment, store, onAccessLost });
  const unsubscribeFromEnvironment = environment.subscribe(reportTimezone);
  const unsubscribeFromStore = store.subscribe((current, previous) => {
    if (current.view !== previous.view) {
      recordSankalpCompletion();
    }
  });
  void worker.refreshSnapshot();

  return {
    userId,
    services,
    environment,
    gateway,
    store,
    recorder,
    worker,
    submitChange,
    closeAccount() {
      unsubscribeFromEnvironment();
      unsubscribeFromStore();
      worker.stopWorker();
      recorder.stopRecorder();
      return store.stopWriting();
    },
  };
}
