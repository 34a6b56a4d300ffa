import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPlan, findNextLesson } from './plan.js';

const LESSONS = [
  { id: 'basic', level: -0.5 },
  { id: 'core', level: 0.25 },
];

test('a lesson just below the learner’s ability is skipped in an attempted topic', () => {
  assert.equal(findNextLesson({ lessons: LESSONS, ability: -0.2, attempts: 5 }).id, 'core');
});

test('a lesson just below the learner’s ability is kept in an untried topic', () => {
  assert.equal(findNextLesson({ lessons: LESSONS, ability: -0.2, attempts: 0 }).id, 'basic');
});

test('the other 30% prefers a topic whose questions will be near the learner’s ability', () => {
  const shared = { type: 'PS', section: 'quant', attempts: 5, availableCount: 100, lessons: [] };
  const topics = [
    { ...shared, id: 'weakest', order: 1, theta: -2, ability: -2 },
    { ...shared, id: 'inflated', order: 2, theta: 0.5, ability: -0.5 },
    { ...shared, id: 'matched', order: 3, theta: 0.6, ability: 0.9 },
  ];
  const tasks = buildPlan({ date: '2027-03-01', minutesPerDay: 20, topics });
  assert.equal(tasks.find(({ reason }) => reason === 'breadth').refId, 'matched');
});
