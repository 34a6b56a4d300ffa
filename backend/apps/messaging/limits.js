// Keeps one learner from flooding the tutors' inbox.
import { MAX_DAILY_MESSAGES, MAX_WAITING_THREADS } from '@ascentile/rules/messages';
import { DAY_MS } from '@ascentile/rules/time';
import { Op } from 'sequelize';
import { ApiError, createConflictError } from '../../server/errors.js';

async function assertBelowThreadLimit({ models }, learnerId, transaction) {
  const where = { learnerId, tutorId: null, status: 'open' };
  if ((await models.Thread.count({ where, transaction })) < MAX_WAITING_THREADS) return;
  throw createConflictError(
    'too_many_threads',
    `You have ${MAX_WAITING_THREADS} questions waiting for a tutor. Retry once one is answered or resolved.`,
  );
}

async function assertBelowDailyLimit({ models, clock }, senderId, transaction) {
  const where = { senderId, sentAt: { [Op.gt]: clock.now() - DAY_MS } };
  if ((await models.Message.count({ where, transaction })) < MAX_DAILY_MESSAGES) return;
  throw new ApiError(
    429,
    'rate_limited',
    `You can send up to ${MAX_DAILY_MESSAGES} messages in 24 hours. Retry this one tomorrow.`,
  );
}

/** Throws unless the learner, whose row `transaction` must have locked, may post in `thread`. */
export async function assertBelowLimits(context, thread, transaction) {
  const joinsSharedInbox = !thread.tutorId && thread.status !== 'open';
  if (joinsSharedInbox) await assertBelowThreadLimit(context, thread.learnerId, transaction);
  await assertBelowDailyLimit(context, thread.learnerId, transaction);
}
