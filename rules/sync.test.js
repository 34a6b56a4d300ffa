import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sortAttempts } from './mastery.js';
import { clampAttemptTimes, getNextTimestamp } from './sync.js';
import { toEpochMs, toIsoString } from './time.js';

const [EARLIEST, LATEST] = [100, 200];

function checkClamping(assertRule, timeRange = { min: 0, max: 300 }) {
  const attemptArbitrary = fc.record(
    { id: fc.uuid(), answeredAt: fc.integer(timeRange).map(toIsoString) },
    { noNullPrototype: true },
  );
  const property = fc.property(
    fc.uniqueArray(attemptArbitrary, { selector: ({ id }) => id }),
    (attempts) => assertRule(clampAttemptTimes(attempts, EARLIEST, LATEST), attempts),
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
}

test('clamped times are in range', () => {
  checkClamping((clamped) =>
    assert.ok(
      clamped
        .map(({ answeredAt }) => toEpochMs(answeredAt))
        .every((time) => time >= EARLIEST && time <= LATEST),
    ),
  );
});

test('clamping keeps the replay order', () => {
  const listIds = (attempts) => sortAttempts(attempts).map(({ id }) => id);
  checkClamping((clamped, attempts) => assert.deepEqual(listIds(clamped), listIds(attempts)));
});

test('times that are all in range do not move', () => {
  checkClamping((clamped, attempts) => assert.deepEqual(clamped, sortAttempts(attempts)), {
    min: EARLIEST,
    max: LATEST,
  });
});

test('timestamps rise even when the clock goes backward', () => {
  assert.equal(getNextTimestamp(toIsoString(500), 100), toIsoString(501));
});
