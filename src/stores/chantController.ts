import {
  countCompletedMalas,
  createTapLimiter,
  getCurrentGoal,
  getMalaPosition,
  isGoalMet,
  MALA_SIZE,
  MINUTE_MS,
  SECOND_MS,
  type Goal,
} from '@core';

import { getLiveAmount } from './account/accountStore';
import type { ActiveSession } from './account/activeSession';
import type { Account } from './account/openAccount';
import type { DeviceStore } from './deviceStore';

/** The screen may sleep after this long without a tap, unless a minutes goal is unmet. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export interface Milestone {
  /** Today's number of malas if one was just completed. */
  malaCount: number | null;
  isGoalReached: boolean;
}

export interface ChantController {
  /** `timestamp` is monotonic. Returns whether the touch was counted. */
  handleTouch(timestamp: number): boolean;
  stopChanting(): void;
}

interface ChantOptions {
  account: Account;
  device: DeviceStore;
  mode: ActiveSession['mode'];
  onMilestone: (milestone: Milestone) => void;
}

/** Turns touches and time into counts, feedback and milestones, for the Counter and the Altar. */
export function startChanting({
  account,
  device,
  mode,
  onMilestone,
}: ChantOptions): ChantController {
  const { environment, recorder, store } = account;
  const { clock, haptics, sound, system } = account.services;
  const acceptTouch = createTapLimiter();
  const celebratedKeys = new Set<string>();
  let lastActivityAt = clock.getMonotonicTime();
  let isKeptAwake = false;

  function readProgress(): { count: number; goal: Goal; isMet: boolean } {
    const data = store.getState();
    const { today } = environment.getState();
    const goal = getCurrentGoal(data.view.goalHistory);
    const count = getLiveAmount(data, today, 'count');
    const minutes = Math.floor(getLiveAmount(data, today, 'seconds') / 60);
    return { count, goal, isMet: isGoalMet(goal, { count, minutes }) };
  }

  /** Returns true once per date and `name`, so that an undo and a repeated tap celebrate once. */
  function claimCelebration(name: string): boolean {
    const key = `${environment.getState().today} ${name}`;
    const isFirst = !celebratedKeys.has(key);
    celebratedKeys.add(key);
    return isFirst;
  }

  function findMilestone(wasGoalMet: boolean, isTap: boolean): Milestone | null {
    const { count, goal, isMet } = readProgress();
    const isMalaCompleted =
      isTap && getMalaPosition(count) === MALA_SIZE && claimCelebration(`count ${count}`);
    const isGoalReached = isMet && !wasGoalMet && claimCelebration(`${goal.type} ${goal.target}`);
    if (!isMalaCompleted && !isGoalReached) {
      return null;
    }
    return { malaCount: isMalaCompleted ? countCompletedMalas(count) : null, isGoalReached };
  }

  function celebrateMilestone(milestone: Milestone): void {
    if (milestone.isGoalReached) {
      haptics.playGoal();
    } else {
      haptics.playMala();
    }
    if (device.getState().isMalaBellEnabled) {
      sound.playBell();
    }
    onMilestone(milestone);
  }

  function playTapFeedback(): void {
    const { isTapHapticEnabled, isTapSoundEnabled } = device.getState();
    if (isTapHapticEnabled) {
      haptics.playTap();
    }
    if (isTapSoundEnabled) {
      sound.playTick();
    }
  }

  function setKeepAwake(isEnabled: boolean): void {
    if (isKeptAwake !== isEnabled) {
      isKeptAwake = isEnabled;
      system.setKeepAwake(isEnabled);
    }
  }

  function handleTick(): void {
    const { goal, isMet } = readProgress();
    recorder.updateElapsedTime();
    const milestone = findMilestone(isMet, false);
    if (milestone) {
      celebrateMilestone(milestone);
    }
    const isIdle = clock.getMonotonicTime() - lastActivityAt >= IDLE_TIMEOUT_MS;
    setKeepAwake(!isIdle || (goal.type === 'minutes' && !isMet));
  }

  const stopRecording = recorder.startRecording(mode);
  const tickTimer = setInterval(handleTick, SECOND_MS);
  const unsubscribe = environment.subscribe((current, previous) => {
    if (current.isForeground !== previous.isForeground) {
      lastActivityAt = clock.getMonotonicTime();
    }
  });
  setKeepAwake(true);

  return {
    handleTouch(timestamp) {
      const wasGoalMet = readProgress().isMet;
      if (!acceptTouch(timestamp) || !recorder.addTap()) {
        return false;
      }
      lastActivityAt = clock.getMonotonicTime();
      const milestone = findMilestone(wasGoalMet, true);
      if (milestone) {
        celebrateMilestone(milestone);
      } else {
        playTapFeedback();
      }
      return true;
    },
    stopChanting() {
      clearInterval(tickTimer);
      unsubscribe();
      stopRecording();
      setKeepAwake(false);
    },
  };
}
