// Arithmetic in named time zones, which is unreliable on phones and so stays out of the rules.
import { DAY_MS, MINUTE_MS } from '@ascentile/rules/time';
import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const formatInZone = (instant, pattern, timezone) =>
  format(instant, pattern, { in: tz(timezone) });

export const getDateKeyInZone = (instant, timezone) =>
  formatInZone(instant, 'yyyy-MM-dd', timezone);

/**
 * Returns the instant at which clocks in `timezone` show `minuteOfDay` on `date`: null if a clock
 * change skips that time, and the first occurrence if one repeats it.
 */
export function findInstant({ date, minuteOfDay }, timezone) {
  const getOffsetMs = (instant) => tzOffset(timezone, new Date(instant)) * MINUTE_MS;
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (nearbyInstant) => wallClockMs - getOffsetMs(nearbyInstant),
  );
  return candidates.find((instant) => instant + getOffsetMs(instant) === wallClockMs) ?? null;
}
