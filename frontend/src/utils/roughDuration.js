import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';

/** Gives "5 min", "47 h" or "3 days", rounded down but never below one minute. */
export function formatRoughDuration(durationMs) {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < 3 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.floor(durationMs / DAY_MS)} days`;
}
