import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  beginSection,
  createTestState,
  endSection,
  getFinalDeadline,
  getSectionEnd,
  pauseTest,
  resumeTest,
  settleTest,
} from './examClock.js';
import { MINUTE_MS } from './time.js';

const STARTED = createTestState(0);

function pauseAtMinute(state, pauseId, leftMinute, reportedMinute = leftMinute) {
  return pauseTest(state, { pauseId, leftAt: leftMinute * MINUTE_MS }, reportedMinute * MINUTE_MS);
}

const PAUSED = pauseAtMinute(STARTED, 'first', 10);
const RESUMED = resumeTest(PAUSED, 15 * MINUTE_MS);

test('a section ends exactly at its deadline', () => {
  assert.equal(settleTest(STARTED, 30 * MINUTE_MS - 1).sectionIndex, 0);
  assert.equal(settleTest(STARTED, 30 * MINUTE_MS).sectionIndex, 1);
});

test('an untouched test finishes after its four sections and three minutes of directions', () => {
  assert.equal(getFinalDeadline(STARTED), (30 + 30 + 62 + 65 + 3) * MINUTE_MS);
});

test('beginning a section again does not restart its clock', () => {
  const begun = beginSection(endSection(STARTED, 0), 0);
  assert.equal(getSectionEnd(beginSection(begun, 5 * MINUTE_MS)), 30 * MINUTE_MS);
});

test('a pause extends the section by its own length', () => {
  assert.equal(getSectionEnd(RESUMED), 35 * MINUTE_MS);
});

test('a pause of exactly eight minutes is allowed', () => {
  assert.equal(settleTest(PAUSED, 18 * MINUTE_MS).status, 'paused');
});

test('a pause one millisecond longer abandons the test', () => {
  assert.equal(settleTest(PAUSED, 18 * MINUTE_MS + 1).abandonReason, 'pause_too_long');
});

test('a second pause abandons the test', () => {
  assert.equal(pauseAtMinute(RESUMED, 'second', 16).abandonReason, 'second_pause');
});

test('a retry of the first pause is not a second pause', () => {
  assert.deepEqual(pauseAtMinute(RESUMED, 'first', 16), RESUMED);
});

test('leaving while paused is not a second pause, even when retried after the resume', () => {
  const resumed = resumeTest(pauseAtMinute(PAUSED, 'second', 11), 12 * MINUTE_MS);
  assert.equal(pauseAtMinute(resumed, 'second', 13).status, 'in_progress');
});

test('a pause that is reported late keeps its section open', () => {
  const { status, sectionIndex } = pauseAtMinute(STARTED, 'first', 28, 33);
  assert.deepEqual({ status, sectionIndex }, { status: 'paused', sectionIndex: 0 });
});

test('a pause cannot be dated in the future', () => {
  assert.equal(pauseAtMinute(STARTED, 'first', 20, 5).pausedAt, 5 * MINUTE_MS);
});

test('a leave that is reported after the clock finished the test abandons it', () => {
  const finished = settleTest(STARTED, Infinity);
  assert.equal(pauseAtMinute(finished, 'first', 10, 600).abandonReason, 'pause_too_long');
});

test('a leave is ignored if the test has since continued on another device', () => {
  assert.deepEqual(pauseAtMinute(RESUMED, 'stale', 3, 16), RESUMED);
});
