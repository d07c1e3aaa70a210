import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export interface Haptics {
  /** One light pulse. */
  playTap(): void;
  /** One strong burst. */
  playMala(): void;
  /** Three strong bursts. */
  playGoal(): void;
  playSelection(): void;
}

/** Android's heavy impact lasts 60 ms, so pulses at this interval merge into one burst. */
const PULSE_INTERVAL_MS = 70;
const MALA_PULSE_OFFSETS_MS = [0, 70, 140, 210, 280];
const GOAL_PULSE_OFFSETS_MS = [0, 70, 140, 420, 490, 560, 840, 910, 980];

export function createDeviceHaptics(): Haptics {
  let activePatternCount = 0;

  function playPattern(offsetsMs: number[]): void {
    activePatternCount += 1;
    for (const offsetMs of offsetsMs) {
      setTimeout(() => void impactAsync(ImpactFeedbackStyle.Heavy), offsetMs);
    }
    const durationMs = Math.max(...offsetsMs) + PULSE_INTERVAL_MS;
    setTimeout(() => {
      activePatternCount -= 1;
    }, durationMs);
  }

  return {
    playTap() {
      // On Android a new vibration cancels the current one, which would cut a pattern short.
      if (activePatternCount === 0) {
        void impactAsync(ImpactFeedbackStyle.Light);
      }
    },
    playMala: () => playPattern(MALA_PULSE_OFFSETS_MS),
    playGoal: () => playPattern(GOAL_PULSE_OFFSETS_MS),
    playSelection: () => void selectionAsync(),
  };
}
