import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectScore, rankMasteries } from './projection.js';

test('the projection needs 40 attempts', () => {
  assert.equal(projectScore([{ theta: 0, attempts: 39 }]), null);
  assert.equal(projectScore([{ theta: 0, attempts: 40 }]), 500);
});

test('the projection averages over all topics, attempted or not', () => {
  // 200 + 600 × (0.8808 + 0.5) / 2 = 614.2
  assert.equal(
    projectScore([
      { theta: 2, attempts: 40 },
      { theta: 0, attempts: 0 },
    ]),
    610,
  );
});

test('strongest and weakest hold only attempted topics and never overlap', () => {
  const attempted = [0.4, -1, 1, 0.1].map((theta) => ({ theta, attempts: 1 }));
  const { weakest, strongest } = rankMasteries([...attempted, { theta: 0, attempts: 0 }]);
  assert.deepEqual(
    weakest.map(({ theta }) => theta),
    [-1, 0.1],
  );
  assert.deepEqual(
    strongest.map(({ theta }) => theta),
    [1, 0.4],
  );
});
