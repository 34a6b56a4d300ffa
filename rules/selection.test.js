import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectQuestion } from './selection.js';
import { DAY_MS, toIsoString } from './time.js';

const NOW = Date.parse('2027-03-01T12:00:00Z');

function createCandidate(id, difficulty, { ageMs, ...fields } = {}) {
  return {
    id,
    difficulty,
    familyId: id,
    passageId: null,
    lastAnsweredAt: ageMs ? toIsoString(NOW - ageMs) : null,
    ...fields,
  };
}

const selectId = (candidates, options) =>
  selectQuestion({ candidates, theta: 0, now: NOW, ...options })?.id;

test('picks the difficulty nearest to theta + 0.3', () => {
  const candidates = [
    createCandidate('level', 1),
    createCandidate('above', 1.4),
    createCandidate('far', 2),
  ];
  assert.equal(selectId(candidates, { theta: 1 }), 'above');
});

test('an answered question returns after exactly 30 days', () => {
  assert.equal(selectId([createCandidate('old', 0, { ageMs: 30 * DAY_MS - 1 })]), undefined);
  assert.equal(selectId([createCandidate('old', 0, { ageMs: 30 * DAY_MS })]), 'old');
});

const RECENT_FAMILY = [
  createCandidate('seen', 0.3, { familyId: 'family', ageMs: DAY_MS }),
  createCandidate('variant', 0.3, { familyId: 'family' }),
];

test('the 30-day rule covers the whole family', () => {
  assert.equal(selectId([...RECENT_FAMILY, createCandidate('other', 2)]), 'other');
});

test('an unseen variant is used when every family is recent', () => {
  assert.equal(selectId(RECENT_FAMILY), 'variant');
});

test('a reading set finishes its passage first', () => {
  const candidates = [
    createCandidate('first', 0.3, { passageId: 'open' }),
    createCandidate('second', 2, { passageId: 'open' }),
    createCandidate('nearer', 0.3, { passageId: 'other' }),
  ];
  assert.equal(selectId(candidates, { askedIds: ['first'] }), 'second');
});

test('with repeats allowed, a dry topic gives its oldest question', () => {
  const candidates = [
    createCandidate('newer', 0.3, { ageMs: DAY_MS }),
    createCandidate('older', 2, { ageMs: 9 * DAY_MS }),
  ];
  assert.equal(selectId(candidates, { allowRepeats: true }), 'older');
});
