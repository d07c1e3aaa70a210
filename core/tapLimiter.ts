import { SECOND_MS } from './dates';
import { MAX_TAPS_PER_SECOND } from './limits';

/**
 * Returns a function that records a touch at a monotonic `timestamp` and returns whether it counts.
 * Ignored touches are recorded too, so a chattering stuck touch adds 20 in total, not 20 a second.
 */
export function createTapLimiter(): (timestamp: number) => boolean {
  const recentTimestamps: number[] = [];
  return (timestamp) => {
    recentTimestamps.push(timestamp);
    const oldestTimestamp =
      recentTimestamps.length > MAX_TAPS_PER_SECOND ? recentTimestamps.shift() : undefined;
    // The UI and JS threads both supply timestamps, and their clocks can have different origins.
    return oldestTimestamp === undefined || Math.abs(timestamp - oldestTimestamp) >= SECOND_MS;
  };
}
