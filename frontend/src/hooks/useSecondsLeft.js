import { SECOND_MS, toEpochMs } from '@ascentile/rules/time';
import { useNow } from './useNow.js';

/** Counts down to `deadline`, an instant on the server's clock, and stops at zero. */
export function useSecondsLeft(deadline) {
  return Math.max(0, Math.round((toEpochMs(deadline) - useNow(SECOND_MS / 2)) / SECOND_MS));
}
