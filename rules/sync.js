// The conflict rules of sync, which the phone and the server both apply.
import { sortAttempts } from './mastery.js';
import { toEpochMs, toIsoString } from './time.js';

/** The most rows of one kind in one request. */
export const MAX_SYNC_ROWS = 200;

const pickLatest = (stored, incoming) =>
  incoming.updatedAt >= stored.updatedAt ? incoming : stored;

/** The rows that change after they are written: each kind's natural `key` and its `merge`. */
export const MUTABLE_KINDS = {
  flags: { key: 'questionId', merge: pickLatest },
  progress: {
    key: 'lessonId',
    merge: (stored, incoming) => ({
      ...pickLatest(stored, incoming),
      completed: stored.completed || incoming.completed,
    }),
  },
  tasks: {
    key: 'id',
    // A plan is fixed once built, so only `done` can change.
    merge: (stored, incoming) => ({
      ...stored,
      done: stored.done || incoming.done,
      updatedAt: pickLatest(stored, incoming).updatedAt,
    }),
  },
};

/**
 * Of two plans for one date, the first stored stands. Returns `incomingTasks` without the other
 * plan's unfinished tasks; its finished tasks join the standing plan.
 */
export function resolvePlans(storedTasks, incomingTasks) {
  const planIdByDate = new Map();
  for (const { date, planId } of [...storedTasks, ...incomingTasks]) {
    if (!planIdByDate.has(date)) planIdByDate.set(date, planId);
  }
  return incomingTasks
    .filter(({ date, planId, done }) => done || planId === planIdByDate.get(date))
    .map((task) => ({ ...task, planId: planIdByDate.get(task.date) }));
}

/** Raises ascending `times` to at least `minimum`, leaving 1 ms between those that move. */
function raiseTimes(times, minimum) {
  let floor = minimum;
  return times.map((time) => (time < floor ? floor++ : time));
}

const mirrorTimes = (times) => times.map((time) => -time).reverse();

/** Moves each `answeredAt` into [`earliest`, `latest`] and keeps the attempts' order. */
export function clampAttemptTimes(attempts, earliest, latest) {
  const sorted = sortAttempts(attempts);
  const sentTimes = sorted.map(({ answeredAt }) => toEpochMs(answeredAt));
  const raised = raiseTimes(sentTimes, earliest);
  const times = mirrorTimes(raiseTimes(mirrorTimes(raised), -latest));
  return sorted.map((attempt, index) =>
    times[index] === sentTimes[index]
      ? attempt
      : { ...attempt, answeredAt: toIsoString(times[index]) },
  );
}

/** Returns `now` as an ISO string, or 1 ms after `previous` if the clock has gone backward. */
export function getNextTimestamp(previous, now) {
  return toIsoString(previous ? Math.max(now, toEpochMs(previous) + 1) : now);
}
