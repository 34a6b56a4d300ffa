import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectTestQuestion } from './examSelection.js';

const SINGLES = { slots: Array(3).fill({ type: 'PS' }) };
const PASSAGE = { slots: [0, 1].map((setIndex) => ({ type: 'RC', setSize: 2, setIndex })) };

const createCandidate = (id, fields) => ({
  id,
  type: 'PS',
  familyId: id,
  topicId: id,
  setId: null,
  difficulty: 0,
  lastMetAt: 0,
  ...fields,
});

const createPassage = (setId, lastMetTimes) =>
  lastMetTimes.map((lastMetAt, index) =>
    createCandidate(`${setId}${index}`, { type: 'RC', setId, lastMetAt }),
  );

const createAnswer = (correct) => ({ ...createCandidate('asked'), correct });

const EASY = createCandidate('easy', { difficulty: -1.2 });
const HARD = createCandidate('hard', { difficulty: 0.6 });

test('a right answer leads to a harder question than a wrong one', () => {
  const selectAfter = (correct) =>
    selectTestQuestion(SINGLES, [EASY, HARD], [createAnswer(correct)]);
  assert.deepEqual([selectAfter(true), selectAfter(false)], [HARD, EASY]);
});

test('a slot with a target difficulty ignores the answers', () => {
  const section = { slots: Array(2).fill({ type: 'PS', targetDifficulty: -1 }) };
  assert.equal(selectTestQuestion(section, [EASY, HARD], [createAnswer(true)]), EASY);
});

test('a family is never used twice', () => {
  const variant = createCandidate('variant', { familyId: 'asked' });
  assert.equal(selectTestQuestion(SINGLES, [variant], [createAnswer(true)]), null);
});

test('an uncovered topic outranks a better difficulty', () => {
  const sameTopic = { ...HARD, topicId: 'asked' };
  assert.equal(selectTestQuestion(SINGLES, [sameTopic, EASY], [createAnswer(true)]), EASY);
});

test('a new family outranks a new variant of a family met before', () => {
  const met = createCandidate('met', { lastMetAt: 1 });
  const variant = createCandidate('variant', { familyId: 'met' });
  assert.equal(selectTestQuestion(SINGLES, [met, variant, EASY], []), EASY);
});

test('an exhausted pool repeats the question met longest ago', () => {
  const candidates = [createCandidate('recent', { lastMetAt: 2 }), { ...EASY, lastMetAt: 1 }];
  assert.equal(selectTestQuestion(SINGLES, candidates, []).id, 'easy');
});

test('a passage counts as met if any of its questions was', () => {
  const candidates = [...createPassage('met', [0, 0, 1]), ...createPassage('new', [0, 0])];
  assert.equal(selectTestQuestion(PASSAGE, candidates, []).setId, 'new');
});

test('a passage with too few questions is not used', () => {
  assert.equal(selectTestQuestion(PASSAGE, createPassage('short', [0]), []), null);
});
