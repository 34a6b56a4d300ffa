import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEstimate, estimateScore, getAbility, updateEstimate } from './estimate.js';

const PRIOR = createEstimate([
  { id: 'rates', section: 'quant' },
  { id: 'ratios', section: 'quant' },
  { id: 'verbs', section: 'verbal' },
]);

const createAttempts = (results) =>
  results.map((correct) => ({ topicId: 'rates', difficulty: 0, correct }));

test('right answers raise their topic most, then their section, then the other section', () => {
  const estimate = updateEstimate(PRIOR, createAttempts([true, true, true]));
  const [rates, ratios, verbs] = PRIOR.topicIds.map((id) => getAbility(estimate, id));
  assert.ok(rates > ratios && ratios > verbs && verbs > 0);
});

test('the range narrows as answers accumulate', () => {
  const getWidth = (estimate) => estimateScore(estimate).high - estimateScore(estimate).low;
  const results = Array.from({ length: 40 }, (_, index) => index % 2 === 0);
  assert.ok(getWidth(updateEstimate(PRIOR, createAttempts(results))) < getWidth(PRIOR));
});

test('resuming from a JSON checkpoint equals one pass', () => {
  const attempts = createAttempts([true, false, true, true]);
  const checkpoint = JSON.parse(JSON.stringify(updateEstimate(PRIOR, attempts.slice(0, 2))));
  assert.deepEqual(updateEstimate(checkpoint, attempts.slice(2)), updateEstimate(PRIOR, attempts));
});
