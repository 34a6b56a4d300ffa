import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  countFailedTry,
  findMessageError,
  getMessagePreview,
  getThreadChanges,
} from './messages.js';

describe('findMessageError', () => {
  test('refuses an empty message', () => assert.equal(findMessageError(''), 'Write a message.'));

  test('counts an emoji as one character', () => {
    assert.equal(findMessageError('😀'.repeat(2000)), null);
  });

  test('refuses 2,001 characters', () => {
    assert.equal(
      findMessageError('x'.repeat(2001)),
      'Use at most 2,000 characters. You have 2,001.',
    );
  });
});

describe('getMessagePreview', () => {
  test('puts the text on one line', () => assert.equal(getMessagePreview('a\n\n b'), 'a b'));

  test('does not cut a surrogate pair', () => {
    assert.equal(getMessagePreview(`a${'😀'.repeat(200)}`), `a${'😀'.repeat(139)}`);
  });
});

describe('getThreadChanges', () => {
  const thread = { waitingSince: 100, learnerMessageCount: 1, tutorMessageCount: 0 };
  const message = { body: 'Hello', sentAt: 200 };

  test('keeps the waiting time when a learner writes again', () => {
    assert.equal(getThreadChanges(thread, { role: 'learner' }, message).waitingSince, 100);
  });

  test('assigns the thread to the tutor who answers it', () => {
    const { status, tutorId } = getThreadChanges(thread, { id: 'sam', role: 'tutor' }, message);
    assert.deepEqual({ status, tutorId }, { status: 'answered', tutorId: 'sam' });
  });
});

test('countFailedTry fails a message at its third try', () => {
  const states = [0, 1, 2].map((tryCount) => countFailedTry({ tryCount }).state);
  assert.deepEqual(states, ['queued', 'queued', 'failed']);
});
