import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createMastery, replayMastery } from './mastery.js';
import {
  getStudiedMinutes,
  listPaces,
  projectScoreBefore,
  suggestNextSteps,
  summarizeAttempts,
} from './progress.js';
import { projectScore } from './projection.js';
import { toIsoString } from './time.js';

function createTopic(id, fields) {
  const defaults = { id, type: 'PS', section: 'quant', order: 1, ability: 0, lessons: [] };
  return { ...defaults, ...createMastery(id), ...fields };
}

function suggestSteps(topics, overrides) {
  const defaults = { diagnosticQuestionsLeft: 0, recentWrongCount: 0, hasRecentTest: false };
  return suggestNextSteps({ topics, ...defaults, ...overrides });
}

const listKinds = (steps) => steps.map(({ kind }) => kind);

test('totals weigh each topic by its attempts', () => {
  const topics = [
    createTopic('a', { attempts: 3, correctCount: 3, secondsSpent: 180 }),
    createTopic('b', { attempts: 1, correctCount: 0, secondsSpent: 220 }),
  ];
  assert.deepEqual(summarizeAttempts(topics), {
    attemptCount: 4,
    correctShare: 0.75,
    meanSeconds: 100,
  });
});

test('pace is judged against the exam pace of each attempted type', () => {
  const topics = [
    createTopic('a', { type: 'PS', attempts: 1, secondsSpent: 125 }),
    createTopic('b', { type: 'SC', attempts: 1, secondsSpent: 125 }),
    createTopic('c', { type: 'CR' }),
  ];
  assert.deepEqual(listPaces(topics), [
    { type: 'PS', meanSeconds: 125, examSeconds: 120, isSlow: false },
    { type: 'SC', meanSeconds: 125, examSeconds: 85, isSlow: true },
  ]);
});

test('a plan finished quickly counts at its planned length', () => {
  assert.equal(getStudiedMinutes({ taskMinutes: 45, answerSeconds: 600, lessonMinutes: 12 }), 45);
});

test('work beyond the plan counts at its recorded time', () => {
  assert.equal(getStudiedMinutes({ taskMinutes: 15, answerSeconds: 1800, lessonMinutes: 12 }), 42);
});

test('undoing the latest attempts gives the projection that replaying the earlier ones gives', () => {
  const topicIds = ['a', 'b', 'c', 'd', 'e', 'f'];
  const replayTopics = (attempts) =>
    topicIds.map((id) =>
      replayMastery(
        id,
        attempts.filter(({ topicId }) => topicId === id),
      ),
    );
  const answerArbitrary = fc.record({
    difficulty: fc.double({ min: -1, max: 1, noNaN: true }),
    correct: fc.boolean(),
  });

  fc.assert(
    fc.property(
      fc.array(answerArbitrary, { minLength: 80, maxLength: 80 }),
      fc.nat(80),
      (answers, splitIndex) => {
        const attempts = answers.map((answer, index) => ({
          ...answer,
          topicId: topicIds[index % topicIds.length],
          answeredAt: toIsoString(index),
        }));
        assert.equal(
          projectScoreBefore(replayTopics(attempts), attempts.slice(splitIndex)),
          projectScore(replayTopics(attempts.slice(0, splitIndex))),
        );
      },
    ),
  );
});

test('an unfinished diagnostic is the first step while there is no projection', () => {
  const steps = suggestSteps([createTopic('a', { attempts: 5 })], { diagnosticQuestionsLeft: 15 });
  assert.deepEqual(steps[0], { kind: 'diagnostic', questionCount: 15 });
});

test('the practice step takes the lowest theta', () => {
  const [step] = suggestSteps([
    createTopic('a', { theta: 0.4 }),
    createTopic('b', { theta: -0.6 }),
  ]);
  assert.equal(step.topic.id, 'b');
});

test('a practice test is suggested once there is a projection', () => {
  assert.ok(!listKinds(suggestSteps([createTopic('a', { attempts: 39 })])).includes('test'));
  assert.ok(listKinds(suggestSteps([createTopic('a', { attempts: 40 })])).includes('test'));
});

test('a learner who knows every topic and has just taken a test still gets three steps', () => {
  const steps = suggestSteps([createTopic('a', { theta: 2, attempts: 50 })], {
    hasRecentTest: true,
  });
  assert.deepEqual(listKinds(steps), ['practice', 'tutor', 'plan']);
});
