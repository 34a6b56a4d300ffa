import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateLessonMinutes } from './lessonTime.js';

const repeatWord = (count) => Array(count).fill('word').join(' ');

function estimateSteps(steps, passages = []) {
  return estimateLessonMinutes({ topic: { type: 'RC' }, steps }, passages);
}

test('text is read at 180 words a minute', () => {
  assert.equal(estimateSteps([{ kind: 'text', text: repeatWord(1800) }]), 10);
});

test('a worked line adds 6 seconds to its reading time', () => {
  const working = Array(30).fill(repeatWord(6));
  assert.equal(estimateSteps([{ kind: 'example', problem: 'Add.', working, answer: '5' }]), 4);
});

test('a check takes as long as a practice question', () => {
  assert.equal(estimateSteps(Array(4).fill({ kind: 'check' })), 10);
});

test('only passages after the first add reading time', () => {
  assert.equal(estimateSteps([], Array(3).fill({ text: repeatWord(360) })), 4);
});
