import { countCodePoints } from './text.js';

/** How many of a learner's threads may await a first reply. */
export const MAX_WAITING_THREADS = 20;

/** How many messages a learner may send in any 24 hours. */
export const MAX_DAILY_MESSAGES = 300;

const MAX_MESSAGE_LENGTH = 2000;
const MAX_SEND_TRIES = 3;
const PREVIEW_LENGTH = 140;

/** Returns a message for the user, or null when the normalized `body` is valid. */
export function findMessageError(body) {
  if (body === '') return 'Write a message.';
  const length = countCodePoints(body);
  if (length <= MAX_MESSAGE_LENGTH) return null;
  const [limit, actual] = [MAX_MESSAGE_LENGTH, length].map((count) =>
    count.toLocaleString('en-US'),
  );
  return `Use at most ${limit} characters. You have ${actual}.`;
}

export const getMessagePreview = (body) =>
  Array.from(body.replace(/\s+/g, ' ')).slice(0, PREVIEW_LENGTH).join('');

/** A thread is named after its `lesson`, or the `topic` of its question. Both are optional. */
export const getThreadTitle = ({ lesson, topic }) =>
  lesson?.title ?? topic?.name ?? 'General question';

/** A learner has their own threads. A tutor has the unassigned ones and their own. */
export function canAccessThread(thread, user) {
  if (user.role === 'learner') return thread.learnerId === user.id;
  return thread.tutorId === null || thread.tutorId === user.id;
}

/** Returns the fields of `thread` that a message from `sender` changes. */
export function getThreadChanges(thread, sender, { body, sentAt }) {
  const latest = {
    lastMessageAt: sentAt,
    lastSenderRole: sender.role,
    preview: getMessagePreview(body),
  };
  if (sender.role === 'tutor') {
    return {
      ...latest,
      status: 'answered',
      tutorId: sender.id,
      waitingSince: null,
      tutorMessageCount: thread.tutorMessageCount + 1,
    };
  }
  return {
    ...latest,
    status: 'open',
    // A follow-up does not move the thread to the back of the inbox.
    waitingSince: thread.waitingSince ?? sentAt,
    learnerMessageCount: thread.learnerMessageCount + 1,
  };
}

/** Returns the `tryCount` and `state` of a queued message after one more failed try. */
export function countFailedTry(message) {
  const tryCount = message.tryCount + 1;
  return { tryCount, state: tryCount >= MAX_SEND_TRIES ? 'failed' : 'queued' };
}
