import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOpeningStepIndex } from './curriculum.js';

const CASES = [
  ['a new lesson opens at step 1', {}, 1],
  ['a started lesson opens at its saved step', { progress: { stepIndex: 3 } }, 3],
  ['an unfinished lesson can open at its last step', { progress: { stepIndex: 8 } }, 8],
  ['a finished lesson starts again', { progress: { stepIndex: 8, completed: true } }, 1],
  ['a replay resumes', { progress: { stepIndex: 4, completed: true } }, 4],
  ['a shortened lesson opens at its last step', { progress: { stepIndex: 12 } }, 8],
  ['a requested step outranks the saved one', { requestedIndex: 2, progress: { stepIndex: 5 } }, 2],
];

for (const [name, input, expectedIndex] of CASES) {
  test(name, () => assert.equal(getOpeningStepIndex({ stepCount: 8, ...input }), expectedIndex));
}
