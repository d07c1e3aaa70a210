import { MINUTE_MS, SECOND_MS } from '@core';

import type { DeviceServices } from '@/services/appServices';

import type { EnvironmentStore } from '../environmentStore';
import type { AccountStore } from './accountStore';
import { closeActiveSession, type ActiveSession } from './activeSession';

/** An older session is closed before the next tap, so that groups see progress. */
const MAX_SESSION_AGE_MS = 10 * MINUTE_MS;
/** Without taps, elapsed time is written this often. */
const IDLE_WRITE_INTERVAL_SECONDS = 15;

export interface SessionRecorder {
  /** Records consecutive sessions until the returned function or the next `startRecording` call. */
  startRecording(mode: ActiveSession['mode']): () => void;
  /** Returns false if no session is open. */
  addTap(): boolean;
  undoTap(): void;
  updateElapsedTime(): void;
  /** Closes the open session and stops following the environment. */
  stopRecorder(): void;
}

export function createSessionRecorder(
  { clock, system }: DeviceServices,
  environment: EnvironmentStore,
  store: AccountStore,
): SessionRecorder {
  let recording: { mode: ActiveSession['mode'] } | null = null;
  let openedAt = 0;
  let persistedSeconds = 0;

  function getElapsedMs(): number {
    return clock.getMonotonicTime() - openedAt;
  }

  function closeSession(): void {
    const { activeSession, view } = store.getState();
    if (activeSession) {
      const session = { ...activeSession, seconds: Math.round(getElapsedMs() / SECOND_MS) };
      store.updateState((state) => closeActiveSession(state, session, view.goalHistory), {
        activeSession: null,
      });
    }
  }

  /** Closes the open session, and opens the next one while recording in the foreground. */
  function rotateSession(): void {
    closeSession();
    const { today, isForeground } = environment.getState();
    if (!recording || !isForeground) {
      return;
    }
    openedAt = clock.getMonotonicTime();
    persistedSeconds = 0;
    store.setState({
      activeSession: {
        schemaVersion: 1,
        sessionId: system.createId(),
        sequenceNumber: store.getState().state.lastClosedSequenceNumber + 1,
        date: today,
        mode: recording.mode,
        count: 0,
        seconds: 0,
        startedAt: clock.getNow(),
      },
    });
  }

  function updateSession(countChange: number): boolean {
    const session = store.getState().activeSession;
    if (!session || session.count + countChange < 0) {
      return false;
    }
    const seconds = Math.floor(getElapsedMs() / SECOND_MS);
    store.setState({ activeSession: { ...session, count: session.count + countChange, seconds } });
    if (countChange !== 0 || seconds - persistedSeconds >= IDLE_WRITE_INTERVAL_SECONDS) {
      persistedSeconds = seconds;
      store.persistValue('activeSession');
    }
    return true;
  }

  function stopRecording(): void {
    recording = null;
    closeSession();
  }

  const unsubscribe = environment.subscribe((current, previous) => {
    if (current.today !== previous.today || current.isForeground !== previous.isForeground) {
      rotateSession();
    }
  });

  return {
    startRecording(mode) {
      environment.refreshClock();
      const ownRecording = { mode };
      recording = ownRecording;
      rotateSession();
      // A pushed screen starts before the screen below it stops.
      return () => {
        if (recording === ownRecording) {
          stopRecording();
        }
      };
    },
    addTap() {
      environment.refreshDate();
      if (getElapsedMs() >= MAX_SESSION_AGE_MS) {
        rotateSession();
      }
      return updateSession(1);
    },
    undoTap() {
      updateSession(-1);
    },
    updateElapsedTime() {
      updateSession(0);
    },
    stopRecorder() {
      unsubscribe();
      stopRecording();
    },
  };
}
