import { clamp } from '@ascentile/rules/collections';
import { canAccessThread } from '@ascentile/rules/messages';
import { createNotFoundError } from '../../server/errors.js';
import { beginChange } from '../study/service.js';
import { getThread } from './queries.js';
import { attachNames, serializeThread } from './serializers.js';

/** Sends `thread` and `fields` to the side with `role`. An unassigned thread goes to every tutor. */
export function emitToSide({ realtime }, role, event, { thread, ...fields }) {
  const payload = { ...fields, thread: serializeThread(thread, role) };
  const userId = role === 'learner' ? thread.learnerId : thread.tutorId;
  if (userId) realtime.emitToUser(userId, event, payload);
  else realtime.emitToTutors(event, payload);
}

/**
 * Locks the learner's row, which orders all writes to their threads. Returns the `changeId` and the
 * thread's model instance as `row`, which is null if `user` is a learner and the id is unused.
 */
export async function lockThread(context, user, threadId, transaction) {
  const learnerId =
    user.role === 'learner'
      ? user.id
      : (await getThread(context, user, threadId, transaction)).learnerId;
  const { changeId } = await beginChange(context, learnerId, transaction);
  const row = await context.models.Thread.findByPk(threadId, { transaction });
  if (row && !canAccessThread(row, user)) throw createNotFoundError('conversation');
  return { row, changeId };
}

/** Writes `changes` to `row` and returns the thread with its names. */
export async function saveThread(context, row, changes, transaction) {
  await row.set(changes).save({ transaction });
  const [thread] = await attachNames(context, [row.get({ plain: true })], transaction);
  return thread;
}

function changeThread(context, user, threadId, getChanges) {
  return context.database.transaction(async (transaction) => {
    const { row, changeId } = await lockThread(context, user, threadId, transaction);
    if (!row) throw createNotFoundError('conversation');
    return saveThread(context, row, { ...getChanges(row.get()), changeId }, transaction);
  });
}

/** The stored count never falls, and never exceeds the number of messages received. */
export async function markThreadRead(context, user, threadId, requestedCount) {
  const thread = await changeThread(context, user, threadId, (stored) => {
    const { readCount, receivedCount } = serializeThread(stored, user.role);
    const field = user.role === 'learner' ? 'learnerReadCount' : 'tutorReadCount';
    return { [field]: clamp(requestedCount, readCount, receivedCount) };
  });
  const serialized = serializeThread(thread, user.role);
  // Announcing a count that was not accepted would prompt the phone to report it again.
  if (serialized.readCount === requestedCount) {
    emitToSide(context, user.role, 'thread.updated', { thread });
  }
  return serialized;
}

export async function closeThread(context, user, threadId) {
  const thread = await changeThread(context, user, threadId, () => ({
    status: 'closed',
    waitingSince: null,
  }));
  for (const role of ['learner', 'tutor']) emitToSide(context, role, 'thread.updated', { thread });
  return serializeThread(thread, user.role);
}
