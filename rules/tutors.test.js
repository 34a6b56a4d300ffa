import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankTutors } from './tutors.js';

const TUTORS = [
  { displayName: 'Ada', specialities: ['SC'], rating: 4 },
  { displayName: 'Ben', specialities: ['CR'], rating: 5 },
  { displayName: 'Cy', specialities: ['PS'], rating: null },
];

const listRankedNames = (weakTopics) =>
  rankTutors(TUTORS, weakTopics).map(({ displayName }) => displayName);

test('teaching a weaker topic outranks a higher rating', () => {
  assert.deepEqual(listRankedNames([{ type: 'PS' }, { type: 'SC' }]), ['Cy', 'Ada', 'Ben']);
});

test('without weak topics, tutors are ordered by rating', () => {
  assert.deepEqual(listRankedNames([]), ['Ben', 'Ada', 'Cy']);
});
