import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { advanceMastery, isKnown, replayMastery, updateTheta } from './mastery.js';
import { toIsoString } from './time.js';

const attemptsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    topicId: fc.constant('topic'),
    difficulty: fc.double({ min: -3, max: 3, noNaN: true }),
    correct: fc.boolean(),
    secondsSpent: fc.nat(600),
    answeredAt: fc.nat(30).map(toIsoString),
  }),
  { selector: ({ id }) => id, minLength: 2 },
);

test('acceptance 2, mastery update: a right answer at theta 0 and difficulty 0 gives 0.15', () => {
  assert.equal(updateTheta(0, 0, true), 0.15);
});

test('a wrong answer at theta 0 and difficulty 0 gives -0.15', () => {
  assert.equal(updateTheta(0, 0, false), -0.15);
});

test('theta is clamped to [-3, 3]', () => {
  assert.equal(updateTheta(2.95, 3, true), 3);
  assert.equal(updateTheta(-2.95, -3, false), -3);
});

test('a topic is known from theta 1.5 with 12 attempts', () => {
  assert.equal(isKnown({ theta: 1.5, attempts: 12 }), true);
  assert.equal(isKnown({ theta: 1.49, attempts: 12 }), false);
  assert.equal(isKnown({ theta: 3, attempts: 11 }), false);
});

test('replay does not depend on the order of arrival', () => {
  const property = fc.property(attemptsArbitrary, (attempts) => {
    assert.deepEqual(
      replayMastery('topic', [...attempts].reverse()),
      replayMastery('topic', attempts),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('advancing either equals a full replay or asks for one', () => {
  const property = fc.property(attemptsArbitrary, (attempts) => {
    const stored = new Map([['topic', replayMastery('topic', attempts.slice(0, 1))]]);
    const { advanced, staleTopicIds } = advanceMastery(stored, attempts.slice(1));
    assert.deepEqual(advanced, staleTopicIds.length > 0 ? [] : [replayMastery('topic', attempts)]);
  });
  fc.assert(property, { seed: 2 });
});
