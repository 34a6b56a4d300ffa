import { canAccessThread } from '@ascentile/rules/messages';
import { Op } from 'sequelize';
import { createNotFoundError } from '../../server/errors.js';
import { findChangePage, findListPage } from '../../server/paging.js';
import { attachNames, serializeMessage, serializeThread } from './serializers.js';

const MESSAGE_PAGE_SIZE = 200;

export async function getThread({ models }, user, threadId, transaction) {
  const thread = await models.Thread.findByPk(threadId, { raw: true, transaction });
  if (!thread || !canAccessThread(thread, user)) throw createNotFoundError('conversation');
  return thread;
}

async function serializeThreads(context, rows, role) {
  return (await attachNames(context, rows)).map((thread) => serializeThread(thread, role));
}

/** Returns the `thread`, its next `messages` after the position `after`, and `more`. */
export async function getThreadPage(context, user, threadId, after) {
  const row = await getThread(context, user, threadId);
  const [thread] = await serializeThreads(context, [row], user.role);
  const lastPosition = Math.min(after + MESSAGE_PAGE_SIZE, thread.messageCount);
  const messages = await context.models.Message.findAll({
    where: { threadId, position: { [Op.gt]: after, [Op.lte]: lastPosition } },
    order: ['position'],
    raw: true,
  });
  return {
    thread,
    messages: messages.map(serializeMessage),
    more: lastPosition < thread.messageCount,
  };
}

export async function listChangedThreads(context, learnerId, cursor) {
  const { rows, ...page } = await findChangePage(context.models.Thread, { learnerId }, cursor);
  return { threads: await serializeThreads(context, rows, 'learner'), ...page };
}

const defineInboxViews = (tutorId) => ({
  unanswered: {
    where: { status: 'open', [Op.or]: [{ tutorId: null }, { tutorId }] },
    timeField: 'waitingSince',
    direction: 'ASC',
  },
  mine: { where: { tutorId }, timeField: 'lastMessageAt', direction: 'DESC' },
});

/** Returns a page of threads, and how many in the tutor's whole inbox are unanswered. */
export async function listTutorThreads(context, tutorId, { view, ...position }) {
  const { Thread } = context.models;
  const views = defineInboxViews(tutorId);
  const { rows, next } = await findListPage(Thread, views[view], position);
  return {
    threads: await serializeThreads(context, rows, 'tutor'),
    next,
    waitingCount: await Thread.count({ where: views.unanswered.where }),
  };
}

export async function exportUserData(context, learnerId) {
  const { Thread, Message } = context.models;
  const rows = await Thread.findAll({ where: { learnerId }, order: ['lastMessageAt'], raw: true });
  const messages = await Message.findAll({
    where: { threadId: rows.map(({ id }) => id) },
    order: ['threadId', 'position'],
    raw: true,
  });
  return { threads: await serializeThreads(context, rows, 'learner'), messages };
}
