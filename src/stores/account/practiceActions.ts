import {
  getGoalOnDate,
  getLatestSankalp,
  type Goal,
  type LocalDate,
  type ManualEntry,
  type Sankalp,
} from '@core';

import type { Account } from './openAccount';

export function saveGoal(account: Account, goal: Goal): void {
  account.submitChange({
    kind: 'goal',
    requestId: account.services.system.createId(),
    datedGoal: { goal, date: account.environment.getState().today },
  });
}

export function addManualEntry(account: Account, date: LocalDate, count: number): void {
  const { clock, system } = account.services;
  const now = clock.getNow();
  account.submitChange({
    kind: 'session',
    session: {
      sessionId: system.createId(),
      date,
      count,
      minutes: 0,
      mode: 'manual',
      startedAt: now,
      endedAt: now,
      goal: getGoalOnDate(account.store.getState().view.goalHistory, date),
    },
  });
}

/** An unsynced entry may have reached the server unanswered, so its removal is always sent. */
export function removeManualEntry(account: Account, { sessionId, date }: ManualEntry): void {
  const goal = getGoalOnDate(account.store.getState().view.goalHistory, date);
  account.submitChange({ kind: 'manualRemoval', removal: { sessionId, date, goal } });
}

export function takeSankalp(
  account: Account,
  vow: Pick<Sankalp, 'unit' | 'targetCount' | 'endDate'>,
): void {
  const previous = getLatestSankalp(account.store.getState().view.sankalps);
  account.submitChange({
    kind: 'sankalp',
    sankalp: {
      ...vow,
      id: account.services.system.createId(),
      startDate: account.environment.getState().today,
      completedDate: null,
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
    },
  });
}

export function changeSankalpEndDate(
  account: Account,
  sankalp: Sankalp,
  endDate: LocalDate | null,
): void {
  account.submitChange({ kind: 'sankalp', sankalp: { ...sankalp, endDate } });
  // The vow may now cover more archived dates.
  void account.worker.refreshSnapshot();
}
