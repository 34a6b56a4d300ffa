// A tutor's weekly hours, in wall-clock time. The server converts them to instants.
import { SESSION_KINDS } from './bookings.js';
import { addDays, countDaysBetween, getWeekday } from './time.js';

/**
 * @typedef {object} WeeklyRange The half-open interval from `start` to `end`, both "HH:mm".
 * @property {number} weekday 1 is Monday.
 * @property {string} start
 * @property {string} end May be "24:00".
 * @property {'strategy' | 'academic'} kind
 */

export const BOOKING_HORIZON_DAYS = 28;
export const MAX_DAYS_OFF = 100;
export const DAY_MINUTES = 24 * 60;
export const TIME_OF_DAY_PATTERN = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const getWeekdayName = (weekday) => WEEKDAY_NAMES[weekday - 1];

/** "18:30" gives 1110. */
export function parseTimeOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** 1110 gives "18:30". */
export function formatTimeOfDay(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns why `range` cannot be published beside `otherRanges`, or null. */
export function findRangeError({ weekday, start, end, kind }, otherRanges) {
  const { minutes } = SESSION_KINDS[kind];
  if (end <= start) return 'Choose an end that is after the start.';
  if (parseTimeOfDay(end) - parseTimeOfDay(start) < minutes) {
    return `Allow at least ${minutes} minutes for one ${kind} session.`;
  }
  const overlapping = otherRanges.find(
    (other) => other.weekday === weekday && other.start < end && start < other.end,
  );
  if (!overlapping) return null;
  return `This clashes with ${getWeekdayName(weekday)}, ${overlapping.start}–${overlapping.end}.`;
}

function listStartMinutes({ start, end, kind }) {
  const { minutes } = SESSION_KINDS[kind];
  const slotCount = Math.floor((parseTimeOfDay(end) - parseTimeOfDay(start)) / minutes);
  return Array.from({ length: slotCount }, (_, index) => parseTimeOfDay(start) + index * minutes);
}

export const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

export const countPeriodDays = ({ firstDate, lastDate }) =>
  countDaysBetween(firstDate, lastDate) + 1;

export const removePeriod = (dates, { firstDate, lastDate }) =>
  dates.filter((date) => date < firstDate || date > lastDate);

/** Returns `dates` with every date of `period`, sorted and without duplicates. */
export const addPeriod = (dates, period) =>
  [...removePeriod(dates, period), ...listDates(period.firstDate, countPeriodDays(period))].sort();

/** Groups sorted `dates` into periods of consecutive days, each `{ firstDate, lastDate }`. */
export function listPeriods(dates) {
  const periods = [];
  for (const date of dates) {
    if (periods.at(-1)?.lastDate === addDays(date, -1)) periods.at(-1).lastDate = date;
    else periods.push({ firstDate: date, lastDate: date });
  }
  return periods;
}

/** Returns `{ date, minuteOfDay, kind }` for each whole session that fits the hours on `dates`. */
export function listWallClockSlots({ weekly, daysOff }, dates) {
  const listDateSlots = (date) =>
    weekly
      .filter(({ weekday }) => weekday === getWeekday(date))
      .flatMap((range) =>
        listStartMinutes(range).map((minuteOfDay) => ({ date, minuteOfDay, kind: range.kind })),
      );
  return dates.filter((date) => !daysOff.includes(date)).flatMap(listDateSlots);
}
