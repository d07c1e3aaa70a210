import type { CallableRequest } from '@core';
import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/services/appServices';
import { getFailureReason } from '@/services/backend/backendError';

import { createAccountState } from './account/accountState';
import {
  eraseStoredAccount,
  readStoredAccount,
  type StoredAccount,
} from './account/accountStorage';
import { hasLocalOnlyData } from './account/accountStore';
import { openAccount, type Account } from './account/openAccount';
import { isAccessLossReason, type AccessLossReason } from './account/syncWorker';
import type { DeviceStore } from './deviceStore';
import type { EnvironmentStore } from './environmentStore';

export interface AuthState {
  /** Null until the user is signed in and has a profile. */
  account: Account | null;
  /** The token of an opened sign-in link that has not been redeemed. */
  signInToken: string | null;
}

export type NewProfile = Omit<CallableRequest<'createProfile'>, 'language' | 'timezone'>;

export interface AuthStore extends StoreApi<AuthState> {
  sendSignInLink(email: string): Promise<void>;
  signInWithLink(email: string, token: string): Promise<void>;
  /** Opens the account from the phone or the server. Returns false if it has no profile yet. */
  loadAccount(userId: string): Promise<boolean>;
  createProfile(userId: string, profile: NewProfile): Promise<void>;
  /** Keeps the account's data on the phone for its next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(userId: string): Promise<void>;
}

/** Opens the stored account, if there is one, without waiting for Auth or the network. */
export async function loadAuthStore(
  services: AppServices,
  environment: EnvironmentStore,
  device: DeviceStore,
): Promise<AuthStore> {
  const { backend, sharing, storage } = services;
  const store = createStore<AuthState>(() => ({ account: null, signInToken: null }));

  function openStoredAccount(
    userId: string,
    { state, ...otherValues }: StoredAccount,
  ): Account | null {
    const account =
      state &&
      openAccount({
        services,
        environment,
        userId,
        stored: { ...otherValues, state },
        onAccessLost: (reason) => handleAccessLoss(userId, reason),
      });
    store.setState({ account });
    return account;
  }

  /** Closes the account and, if `erasedUserId` is given, removes that user's data from the phone. */
  async function endSignIn(erasedUserId?: string): Promise<void> {
    await store.getState().account?.closeAccount();
    // Auth queues this behind its start-up requests, which can take minutes on a bad connection.
    void backend.signOut();
    device.setState({ userId: null, pendingEmail: null, pendingInviteCode: null });
    store.setState({ account: null, signInToken: null });
    if (erasedUserId) {
      await eraseStoredAccount(storage, erasedUserId);
    }
    sharing.deleteHistoryCsv();
  }

  async function signOut(): Promise<void> {
    await store.getState().account?.store.flushWrites();
    await endSignIn();
  }

  async function deleteAccount(userId: string): Promise<void> {
    await backend.createUserGateway(userId).callFunction('deleteAccount', {});
    await endSignIn(userId);
  }

  function handleAccessLoss(userId: string, reason: AccessLossReason): Promise<void> {
    if (reason === 'account-deleted') {
      // The callable is idempotent, and completes a deletion that failed midway.
      return deleteAccount(userId);
    }
    // Auth does not say whether the account still exists, so data without a server copy is kept.
    const data = store.getState().account?.store.getState();
    return data && !hasLocalOnlyData(data) ? endSignIn(userId) : signOut();
  }

  async function guardAccess<Result>(userId: string, request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      const reason = getFailureReason(error);
      if (isAccessLossReason(reason)) {
        await handleAccessLoss(userId, reason);
      }
      throw error;
    }
  }

  async function loadAccount(userId: string): Promise<boolean> {
    const stored = await readStoredAccount(storage, userId);
    if (!stored.state) {
      const gateway = backend.createUserGateway(userId);
      const { today } = environment.getState();
      const snapshot = await guardAccess(userId, gateway.fetchSnapshot(today, null));
      stored.state = snapshot && createAccountState(snapshot);
    }
    if (device.getState().userId !== userId || store.getState().account) {
      throw new Error(`the sign-in of user ${userId} changed while the account was loading`);
    }
    const account = openStoredAccount(userId, stored);
    account?.store.persistValue('state');
    const { language } = device.getState();
    if (account && account.store.getState().view.profile.language !== language) {
      account.submitChange({ kind: 'language', value: language });
    }
    return account !== null;
  }

  const { userId: storedUserId } = device.getState();
  if (storedUserId) {
    openStoredAccount(storedUserId, await readStoredAccount(storage, storedUserId));
  }

  return {
    ...store,
    async sendSignInLink(email) {
      await backend.sendSignInLink({ email, language: device.getState().language });
      store.setState({ signInToken: null });
      device.setState({ pendingEmail: email });
    },
    async signInWithLink(email, token) {
      const userId = await backend.signInWithLink({ email, token });
      device.setState({ userId, pendingEmail: null });
    },
    loadAccount,
    async createProfile(userId, profile) {
      const { language } = device.getState();
      const { timezone } = environment.getState();
      const gateway = backend.createUserGateway(userId);
      await guardAccess(
        userId,
        gateway.callFunction('createProfile', { ...profile, language, timezone }),
      );
      await loadAccount(userId);
    },
    signOut,
    deleteAccount,
  };
}
