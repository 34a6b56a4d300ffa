import { PENDING_STATUSES, settleClaim } from '@ascentile/rules/essays';
import { Op } from 'sequelize';
import { createNotFoundError } from '../../server/errors.js';
import { findChangePage, findListPage } from '../../server/paging.js';
import { getUsersById } from '../accounts/service.js';
import { getPrompt } from './prompts.js';

const SUMMARY_ATTRIBUTES = { exclude: ['prompt', 'body', 'feedback', 'tips'] };

/** A learner sees their own essays. A tutor sees the unclaimed ones and their own. */
export function assertVisible(essay, user) {
  const isOwn = essay?.userId === user.id || essay?.tutorId === user.id;
  const isInQueue = user.role === 'tutor' && essay?.status === 'submitted';
  if (!isOwn && !isInQueue) throw createNotFoundError('essay');
}

/** Returns null for an unknown `essayId`. The caller decides whether the user may see the essay. */
export async function getEssay({ models, clock }, essayId, transaction) {
  const essay = await models.Essay.findByPk(essayId, { raw: true, transaction });
  return essay && settleClaim(essay, clock.now());
}

async function serializeEssays(context, rows) {
  const userIds = rows.flatMap(({ userId, tutorId }) => [userId, tutorId]);
  const users = await getUsersById(context, userIds);
  return rows.map((row) => {
    const essay = settleClaim(row, context.clock.now());
    return {
      ...essay,
      learnerName: users.get(essay.userId)?.displayName ?? null,
      tutorName: users.get(essay.tutorId)?.displayName ?? null,
    };
  });
}

/** Returns `row` in its API shape. Only a tutor gets the prompt's `graderNotes`. */
export async function describeEssay(context, row, user) {
  const [essay] = await serializeEssays(context, [row]);
  if (user.role !== 'tutor') return essay;
  const { graderNotes } = await getPrompt(context, essay.promptId);
  return { ...essay, graderNotes };
}

export async function listChangedEssays(context, userId, cursor) {
  const { rows, ...page } = await findChangePage(context.models.Essay, { userId }, cursor);
  return { essays: await serializeEssays(context, rows), ...page };
}

function defineTutorViews(tutorId, now) {
  const oldestFirst = { timeField: 'submittedAt', direction: 'ASC' };
  const isAvailable = [{ status: 'submitted' }, { tutorId }, { claimExpiresAt: { [Op.lt]: now } }];
  return {
    queue: { ...oldestFirst, where: { status: PENDING_STATUSES, [Op.or]: isAvailable } },
    claimed: {
      ...oldestFirst,
      where: { status: 'grading', tutorId, claimExpiresAt: { [Op.gte]: now } },
    },
    returned: {
      timeField: 'returnedAt',
      direction: 'DESC',
      where: { status: 'returned', tutorId },
    },
  };
}

/** Returns a page of summaries, and how many essays the tutor's whole queue holds. */
export async function listTutorEssays(context, tutorId, { view, ...position }) {
  const { Essay } = context.models;
  const views = defineTutorViews(tutorId, context.clock.now());
  const options = { ...views[view], attributes: SUMMARY_ATTRIBUTES };
  const { rows, next } = await findListPage(Essay, options, position);
  return {
    essays: await serializeEssays(context, rows),
    next,
    waitingCount: await Essay.count({ where: views.queue.where }),
  };
}

export async function exportUserData({ models }, userId) {
  const essays = await models.Essay.findAll({
    attributes: { exclude: ['changeId', 'claimExpiresAt'] },
    where: { userId },
    order: ['createdAt'],
    raw: true,
  });
  return { essays };
}
