import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findReportErrors } from './questionReports.js';

const CASES = [
  ['a listed reason needs no note', { reason: 'display', note: '' }, []],
  ['a reason is required', { reason: null, note: 'Odd' }, ['reason']],
  ['"Something else" needs a note', { reason: 'other', note: '' }, ['note']],
  ['a note may have 500 code points', { reason: 'other', note: '😀'.repeat(500) }, []],
  ['a longer note is refused', { reason: 'other', note: 'x'.repeat(501) }, ['note']],
];

for (const [name, report, expectedFields] of CASES) {
  test(name, () => assert.deepEqual(Object.keys(findReportErrors(report)), expectedFields));
}
