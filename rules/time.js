// Instants are epoch milliseconds in the rules and ISO strings in records. Calendar dates are
// "YYYY-MM-DD" keys, which sort and compare as text.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Accepts an ISO string, a Date or epoch milliseconds. */
export const toEpochMs = (instant) => new Date(instant).getTime();

export const toIsoString = (instant) => new Date(instant).toISOString();

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDateKey(instant) {
  const date = new Date(instant);
  return toIsoString(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).slice(0, 10);
}

export function isDateKey(text) {
  if (typeof text !== 'string' || !/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  // Date.parse rolls 30 February over to March, so the round trip is compared.
  return !Number.isNaN(Date.parse(text)) && toIsoString(text).startsWith(text);
}

export function addDays(dateKey, dayCount) {
  return toIsoString(Date.parse(dateKey) + dayCount * DAY_MS).slice(0, 10);
}

export const countDaysBetween = (fromKey, toKey) =>
  (Date.parse(toKey) - Date.parse(fromKey)) / DAY_MS;

/** Returns 1 for Monday through 7 for Sunday. */
export const getWeekday = (dateKey) => new Date(dateKey).getUTCDay() || 7;

export const getWeekStart = (dateKey) => addDays(dateKey, 1 - getWeekday(dateKey));
