import assert from 'node:assert/strict';
import { test } from 'node:test';
import graphic from '../ir/graphic/museum-visitors.js';
import table from '../ir/table/bakery-branches.js';
import twoPart from '../ir/two-part/delivery-vans.js';
import { compileReasoningSource, findReasoningGiveaways } from './integratedReasoning.js';
import { formatReasoningKey, formatReasoningQuestion } from './reasoningPrinting.js';
import { listReasoningSolveItems } from './solveLedger.js';

const compileItem = (source, formatName) => compileReasoningSource(source, formatName, 'sample')[0];

const changeParts = (item, changes) => ({
  ...item,
  parts: item.parts.map((part) => ({ ...part, ...changes })),
});

test('a key that its computation contradicts is a fault', () => {
  assert.throws(
    () => compileItem(changeParts(table, { answer: 'Yes' }), 'table'),
    /compute gives "No"/,
  );
});

test('a table statement without a computation is a fault', () => {
  assert.throws(
    () => compileItem(changeParts(table, { compute: undefined }), 'table'),
    /parts\.0\.compute/,
  );
});

test('a two-part item with a second valid pair is a fault', () => {
  const ambiguous = { ...twoPart, holds: (large, small) => large + small === 11 };
  assert.throws(() => compileItem(ambiguous, 'two-part'), /true for: 3 and 8; 4 and 7/);
});

test('a chart value beyond its axis is a fault', () => {
  const clipped = { ...graphic, chart: { ...graphic.chart, yTicks: [0, 100, 200] } };
  assert.throws(() => compileItem(clipped, 'graphic'), /within yTicks/);
});

test('keys that favour one answer are a fault', () => {
  const alwaysYes = changeParts(compileItem(table, 'table'), { correctIndex: 0 });
  assert.match(findReasoningGiveaways([alwaysYes])[0], /100% of statements/);
});

test('the printed question does not depend on the key', () => {
  const item = compileItem(table, 'table');
  assert.equal(
    formatReasoningQuestion(item),
    formatReasoningQuestion(changeParts(item, { correctIndex: 0 })),
  );
});

test('the key for a blind solve is one letter for each part', () => {
  assert.equal(formatReasoningKey(compileItem(table, 'table')), 'BAA');
});

test('changing a key changes the blind-solve fingerprint', () => {
  const item = compileItem(table, 'table');
  const [original, edited] = listReasoningSolveItems([
    item,
    changeParts(item, { correctIndex: 0 }),
  ]);
  assert.notEqual(original.fingerprint, edited.fingerprint);
});
