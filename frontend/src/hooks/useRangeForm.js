import {
  DAY_MINUTES,
  findRangeError,
  formatTimeOfDay,
  parseTimeOfDay,
} from '@ascentile/rules/availability';
import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { useState } from 'react';

const START_STEP_MINUTES = 30;
const NEW_RANGE = { kind: 'strategy', start: '18:00', end: '20:00' };

function listTimes(firstMinute, lastMinute, stepMinutes) {
  const timeCount = Math.floor((lastMinute - firstMinute) / stepMinutes) + 1;
  return Array.from({ length: timeCount }, (_, index) =>
    formatTimeOfDay(firstMinute + index * stepMinutes),
  );
}

/** Returns the first of `times` that is not before `time`, or else the last. */
const findNearestTime = (times, time) => times.find((other) => other >= time) ?? times.at(-1);

/**
 * Holds hours while they are edited: `editedRange` of `weekly`, or new ones. The times on offer
 * always span a whole number of sessions.
 */
export function useRangeForm(weekly, editedRange) {
  const [weekdays, setWeekdays] = useState(editedRange ? [editedRange.weekday] : []);
  const [requested, setRequested] = useState(editedRange ?? NEW_RANGE);

  const { kind } = requested;
  const { minutes } = SESSION_KINDS[kind];
  const startTimes = listTimes(0, DAY_MINUTES - minutes, START_STEP_MINUTES);
  const start = findNearestTime(startTimes, requested.start);
  const endTimes = listTimes(parseTimeOfDay(start) + minutes, DAY_MINUTES, minutes);
  const end = findNearestTime(endTimes, requested.end);

  const ranges = weekdays.map((weekday) => ({ weekday, start, end, kind }));
  const otherRanges = weekly.filter(
    (range) => range.weekday !== editedRange?.weekday || range.start !== editedRange.start,
  );

  /** Moves the end with the start, so that the range keeps its length. */
  function setStart(time) {
    const endMinute = parseTimeOfDay(time) + parseTimeOfDay(end) - parseTimeOfDay(start);
    setRequested({ kind, start: time, end: formatTimeOfDay(endMinute) });
  }

  return {
    values: { weekdays, kind, start, end },
    startTimes,
    endTimes,
    sessionCount: endTimes.indexOf(end) + 1,
    ranges,
    otherRanges,
    error: ranges.map((range) => findRangeError(range, otherRanges)).find(Boolean),
    setWeekdays,
    setKind: (value) => setRequested({ kind: value, start, end }),
    setStart,
    setEnd: (time) => setRequested({ kind, start, end: time }),
  };
}
