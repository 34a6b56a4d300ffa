// Dates and times in the device's time zone.
import { countDaysBetween, getLocalDateKey } from '@ascentile/rules/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "2027-03-14" gives "14 March 2027", unless another date-fns `pattern` is given. */
export const formatDateKey = (dateKey, pattern = 'd MMMM yyyy') =>
  format(parseISO(dateKey), pattern);

export const formatTime = (instant) => format(instant, 'HH:mm');

/** Gives "Today", "Tomorrow", "Yesterday", "Sun 14 Mar" or, in an earlier year, "14 Mar 2026". */
export function formatDay(instant, now) {
  const dayCount = countDaysBetween(getLocalDateKey(now), getLocalDateKey(instant));
  const isEarlierYear = new Date(instant).getFullYear() < new Date(now).getFullYear();
  return (
    RELATIVE_DAY_NAMES[dayCount] ?? format(instant, isEarlierYear ? 'd MMM yyyy' : 'EEE d MMM')
  );
}

export const formatDayAndTime = (instant, now) =>
  `${formatDay(instant, now)}, ${formatTime(instant)}`;
