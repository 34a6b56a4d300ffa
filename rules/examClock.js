// A practice test's status and clocks. Each step takes the state and an instant, and returns the
// next state. Instants are epoch milliseconds.
import { clamp } from './collections.js';
import { EXAM_SECTIONS } from './examFormat.js';
import { MINUTE_MS } from './time.js';

export const MAX_PAUSE_MINUTES = 8;
export const MAX_PAUSE_MS = MAX_PAUSE_MINUTES * MINUTE_MS;

/** A section's directions show for at most this long, so they cannot serve as another pause. */
const DIRECTIONS_MS = MINUTE_MS;

// A leave this much older than the last action means that the test continued on another device.
const STALE_LEAVE_MS = MINUTE_MS;
const MAX_PAUSE_ID_COUNT = 20;

export function createTestState(now) {
  return {
    status: 'in_progress',
    startedAt: now,
    sectionIndex: 0,
    sectionStartsAt: now,
    lastActiveAt: now,
    pauseUsed: false,
    pauseIds: [],
    pausedAt: null,
    endedAt: null,
    abandonReason: null,
  };
}

export const LIVE_STATUSES = ['in_progress', 'paused'];

export const isLive = ({ status }) => LIVE_STATUSES.includes(status);

export const getCurrentSection = ({ sectionIndex }) => EXAM_SECTIONS[sectionIndex];

export const getSectionEnd = (test) =>
  test.sectionStartsAt + getCurrentSection(test).minutes * MINUTE_MS;

export const getPauseEnd = ({ pausedAt }) => pausedAt + MAX_PAUSE_MS;

export const isSectionRunning = (test, now) =>
  test.status === 'in_progress' && now >= test.sectionStartsAt;

/** @param {'second_pause' | 'pause_too_long' | 'quit'} abandonReason */
export function abandonTest(test, abandonReason, now) {
  return { ...test, status: 'abandoned', abandonReason, endedAt: now };
}

/** Ends the directions early. */
export function beginSection(test, now) {
  return { ...test, sectionStartsAt: Math.min(test.sectionStartsAt, now), lastActiveAt: now };
}

export function endSection(test, now) {
  const sectionIndex = test.sectionIndex + 1;
  if (sectionIndex === EXAM_SECTIONS.length) return { ...test, status: 'finished', endedAt: now };
  return { ...test, sectionIndex, sectionStartsAt: now + DIRECTIONS_MS };
}

/** Applies every deadline that has passed by `now`. */
export function settleTest(test, now) {
  if (test.status === 'paused' && now > getPauseEnd(test)) {
    return abandonTest(test, 'pause_too_long', getPauseEnd(test));
  }
  if (test.status === 'in_progress' && now >= getSectionEnd(test)) {
    return settleTest(endSection(test, getSectionEnd(test)), now);
  }
  return test;
}

/** Returns the instant at which the test ends if the learner does nothing more. */
export const getFinalDeadline = (test) => settleTest(test, Infinity).endedAt;

function applyLeave(test, leftAt) {
  if (test.status !== 'in_progress') return test;
  if (test.pauseUsed) return abandonTest(test, 'second_pause', leftAt);
  return { ...test, status: 'paused', pauseUsed: true, pausedAt: leftAt };
}

/** The clock can finish a test before the phone manages to report that the learner had left it. */
function applyLeaveAfterFinish(test, leftAt) {
  if (leftAt >= test.endedAt) return test;
  if (test.pauseUsed) return abandonTest(test, 'second_pause', leftAt);
  const pauseEnd = getPauseEnd({ pausedAt: leftAt });
  return test.endedAt > pauseEnd ? abandonTest(test, 'pause_too_long', pauseEnd) : test;
}

/**
 * Applies a pause that began at `leftAt`, which precedes `now` when the phone was offline or the app
 * was killed. Pass `test` unsettled, so that a section does not expire during that pause.
 */
export function pauseTest(test, { pauseId, leftAt }, now) {
  const isStale = leftAt < test.lastActiveAt - STALE_LEAVE_MS;
  if (isStale || test.pauseIds.includes(pauseId)) return settleTest(test, now);

  const pausedAt = clamp(leftAt, test.lastActiveAt, now);
  if (test.status === 'finished') return applyLeaveAfterFinish(test, pausedAt);
  const pauseIds = [...test.pauseIds, pauseId].slice(0, MAX_PAUSE_ID_COUNT);
  return settleTest(applyLeave(settleTest({ ...test, pauseIds }, pausedAt), pausedAt), now);
}

export function resumeTest(test, now) {
  if (test.status !== 'paused') return test;
  return {
    ...test,
    status: 'in_progress',
    sectionStartsAt: test.sectionStartsAt + (now - test.pausedAt),
    pausedAt: null,
    lastActiveAt: now,
  };
}
