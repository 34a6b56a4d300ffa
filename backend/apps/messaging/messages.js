import { getThreadChanges } from '@ascentile/rules/messages';
import { UniqueConstraintError } from 'sequelize';
import { createNotFoundError } from '../../server/errors.js';
import { assertAccess } from '../accounts/service.js';
import { assertBelowLimits } from './limits.js';
import { attachNames, serializeMessage, serializeThread } from './serializers.js';
import { resolveSubject } from './subjects.js';
import { emitToSide, lockThread, saveThread } from './threads.js';

async function buildThread(context, learnerId, input, transaction) {
  const subject = await resolveSubject(context, learnerId, input, transaction);
  return context.models.Thread.build({ id: input.threadId, learnerId, ...subject });
}

async function storeMessage(context, sender, input, transaction) {
  const { Message } = context.models;
  const { threadId, clientId, body } = input;
  const { row: storedRow, changeId } = await lockThread(context, sender, threadId, transaction);

  const key = { senderId: sender.id, threadId, clientId };
  const duplicate = await Message.findOne({ where: key, raw: true, transaction });
  if (duplicate) {
    const [thread] = await attachNames(context, [storedRow.get()], transaction);
    return { thread, message: duplicate, isDuplicate: true };
  }

  await assertAccess(context, sender.id, 'study', transaction);
  const row = storedRow ?? (await buildThread(context, sender.id, input, transaction));
  if (sender.role === 'learner') await assertBelowLimits(context, row, transaction);
  const position = row.learnerMessageCount + row.tutorMessageCount + 1;
  const fields = { ...key, position, body, sentAt: context.clock.now() };
  const changes = { ...getThreadChanges(row, sender, fields), changeId };
  const thread = await saveThread(context, row, changes, transaction);
  const message = await Message.create(fields, { transaction });
  return { thread, message: message.get(), isDuplicate: false };
}

function announceMessage(context, sender, payload) {
  const { id: threadId, tutorId, tutorMessageCount } = payload.thread;
  emitToSide(context, sender.role === 'learner' ? 'tutor' : 'learner', 'message.new', payload);
  if (sender.role === 'tutor' && tutorMessageCount === 1) {
    context.realtime.emitToTutors('thread.taken', { threadId, tutorId });
  }
}

/**
 * Stores a message and returns `{ clientId, message, thread }`. A learner's first message creates the
 * thread. A repeat of `input.clientId` returns the stored message and delivers nothing.
 */
export async function sendMessage(context, sender, input) {
  const { thread, message, isDuplicate } = await context.database
    .transaction((transaction) => storeMessage(context, sender, input, transaction))
    .catch((error) => {
      // Another learner created a thread with this id at the same moment.
      throw error instanceof UniqueConstraintError ? createNotFoundError('conversation') : error;
    });
  const payload = { clientId: input.clientId, message: serializeMessage(message), thread };
  if (!isDuplicate) announceMessage(context, sender, payload);
  emitToSide(context, sender.role, 'message.sent', payload);
  return { ...payload, thread: serializeThread(thread, sender.role) };
}
