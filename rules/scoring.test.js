import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sigmoid } from './mastery.js';
import { convertShareToScore } from './projection.js';
import {
  getPercentile,
  scaleAbility,
  scoreReasoning,
  scoreSection,
  scoreTest,
  totalScore,
} from './scoring.js';

const ABILITIES = Array.from({ length: 641 }, (_, index) => (index - 300) / 100);

const getProjection = (ability) => convertShareToScore(sigmoid(ability));

const MIDDLE_ABILITIES = ABILITIES.filter(
  (ability) => getProjection(ability) >= 300 && getProjection(ability) <= 760,
);

const createAnswers = (count, difficulty, isCorrect) =>
  Array.from({ length: count }, (_, index) => ({ difficulty, correct: isCorrect(index) }));

function scoreUniformTest(difficulty, isCorrect) {
  const createSection = (count) => ({
    answers: createAnswers(count, difficulty, isCorrect),
    blanks: [],
  });
  return scoreTest({ ir: createSection(12), quant: createSection(31), verbal: createSection(36) });
}

test('totalScore matches published score reports', () => {
  assert.deepEqual([totalScore(40, 27), totalScore(49, 36)], [560, 700]);
});

test('totalScore is clamped to 200 and 800', () => {
  assert.deepEqual([totalScore(6, 6), totalScore(51, 51)], [200, 800]);
});

test('both scale tables rise strictly with ability', () => {
  for (const sectionId of ['quant', 'verbal']) {
    const scores = ABILITIES.map((ability) => scaleAbility(sectionId, ability));
    assert.ok(
      scores.slice(1).every((score, index) => score > scores[index]),
      sectionId,
    );
  }
});

test('Quant scales above Verbal at equal ability', () => {
  assert.ok(
    MIDDLE_ABILITIES.every(
      (ability) => scaleAbility('quant', ability) > scaleAbility('verbal', ability),
    ),
  );
});

test('equal ability gives a total within 20 of the projection from 300 to 760', () => {
  for (const ability of MIDDLE_ABILITIES) {
    const total = totalScore(
      Math.round(scaleAbility('quant', ability)),
      Math.round(scaleAbility('verbal', ability)),
    );
    assert.ok(Math.abs(total - getProjection(ability)) <= 20, `ability ${ability} gives ${total}`);
  }
});

test('Integrated Reasoning runs from 1 to 8', () => {
  assert.deepEqual([0, 6, 12].map(scoreReasoning), [1, 5, 8]);
});

test('a percentile is interpolated between published ones', () => {
  assert.deepEqual([600, 620, 700, 800].map(getPercentile), [55, 62, 88, 99]);
});

test('answering only hard questions, all correctly, scores 800', () => {
  assert.equal(scoreUniformTest(1.6, () => true).totalScore, 800);
});

test('a guesser’s one in five on easy questions scores under 300', () => {
  assert.ok(scoreUniformTest(-1, (index) => index % 5 === 4).totalScore < 300);
});

test('the range surrounds the total', () => {
  const scores = scoreUniformTest(0, (index) => index % 3 > 0);
  assert.ok(scores.totalLow < scores.totalScore && scores.totalScore < scores.totalHigh);
});

test('each blank costs at least one scaled point', () => {
  const answers = createAnswers(26, 1, (index) => index % 4 > 0);
  const blanks = Array(5).fill({ difficulty: 1 });
  assert.ok(
    scoreSection('quant', { answers, blanks }) <=
      scoreSection('quant', { answers, blanks: [] }) - 5,
  );
});

test('a blank never scores better than a wrong answer', () => {
  const difficulty = fc.double({ min: -3, max: 3, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.record({ difficulty, correct: fc.boolean() }), { maxLength: 25 }),
      fc.array(fc.record({ difficulty }), { minLength: 1, maxLength: 10 }),
      (answers, [first, ...rest]) =>
        scoreSection('verbal', { answers, blanks: [first, ...rest] }) <=
        scoreSection('verbal', {
          answers: [...answers, { ...first, correct: false }],
          blanks: rest,
        }),
    ),
  );
});
