import { calculateStreaks, getCurrentGoal, type Goal, type Streaks, type Tally } from '@core';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getTally, type Snapshot } from '@/services/account/snapshot';
import { getLiveAmount, type AccountData } from '@/stores/account/accountStore';
import type { Account } from '@/stores/account/openAccount';

import { useEnvironment } from './useAppStores';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires an AccountContext provider');
  }
  return account;
}

export function useAccountData<Value>(selectValue: (data: AccountData) => Value): Value {
  return useStore(useAccount().store, selectValue);
}

/** Returns the user's data with unsynced changes applied. A tap does not change it. */
export function useView(): Snapshot {
  return useAccountData(({ view }) => view);
}

export function useGoal(): Goal {
  return useAccountData(({ view }) => getCurrentGoal(view.goalHistory));
}

export function useTodayTally(): Tally {
  return getTally(useView(), useEnvironment('today'));
}

export function useStreaks(): Streaks {
  return calculateStreaks(useView().chantDateRanges, useEnvironment('today'));
}

/** Returns today's count including the open session, so the caller renders on each tap. */
export function useLiveCount(): number {
  const today = useEnvironment('today');
  return useAccountData((data) => getLiveAmount(data, today, 'count'));
}
