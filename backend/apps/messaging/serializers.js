import { getUsersById } from '../accounts/service.js';

export async function attachNames(context, threads, transaction) {
  const userIds = threads.flatMap(({ learnerId, tutorId }) => [learnerId, tutorId]);
  const users = await getUsersById(context, userIds, transaction);
  return threads.map((thread) => ({
    ...thread,
    learnerName: users.get(thread.learnerId)?.displayName ?? null,
    tutorName: users.get(thread.tutorId)?.displayName ?? null,
  }));
}

/** `receivedCount` and `readCount` count the other side's messages, as `role` sees them. */
export function serializeThread(thread, role) {
  const { learnerMessageCount, tutorMessageCount, learnerReadCount, tutorReadCount, ...shared } =
    thread;
  return {
    ...shared,
    messageCount: learnerMessageCount + tutorMessageCount,
    receivedCount: role === 'learner' ? tutorMessageCount : learnerMessageCount,
    readCount: role === 'learner' ? learnerReadCount : tutorReadCount,
  };
}

export const serializeMessage = (message) => ({ ...message, state: 'sent' });
