import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMediaSizeFaults, findSequenceFaults } from './lessonChecks.js';

const FIRST = { id: 'first', topicId: 'ps-rates', order: 1, level: 0, steps: [{ kind: 'video' }] };
const SECOND = { id: 'second', topicId: 'ps-rates', order: 2, level: 1, steps: [] };

const listCauses = (lessons) => findSequenceFaults(lessons).map(({ cause }) => cause);

test("accepts a topic's lessons in any file order", () => {
  assert.deepEqual(listCauses([SECOND, FIRST]), []);
});

test('rejects a level that does not rise', () => {
  assert.deepEqual(listCauses([FIRST, { ...SECOND, level: 0 }]), [
    'level 0 must exceed level 0 of first',
  ]);
});

test('rejects a repeated order', () => {
  assert.deepEqual(listCauses([FIRST, { ...SECOND, order: 1 }]), ['has the same order as first']);
});

test('media may total 25 MB and no more', () => {
  assert.equal(findMediaSizeFaults([{ byteSize: 25_000_000 }]).length, 0);
  assert.equal(findMediaSizeFaults([{ byteSize: 25_000_000 }, { byteSize: 1 }]).length, 1);
});
