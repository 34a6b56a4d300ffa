// What a tutor does with essays. Repeating a call whose reply was lost changes nothing.
import { isDeepStrictEqual } from 'node:util';
import { CLAIM_DURATION_MS, UNCLAIMED } from '@ascentile/rules/essays';
import { Op } from 'sequelize';
import { createConflictError, createNotFoundError } from '../../server/errors.js';
import { changeEssay } from './changes.js';
import { assertVisible } from './queries.js';

const createReturnedError = () =>
  createConflictError('already_returned', 'This essay has already been returned.');

export function claimEssay(context, tutor, essayId) {
  return changeEssay(context, essayId, ({ status, tutorId }) => {
    if (status === 'draft') throw createNotFoundError('essay');
    if (status === 'returned') throw createReturnedError();
    if (status === 'grading') {
      if (tutorId === tutor.id) return {};
      throw createConflictError('already_claimed', 'Another tutor has claimed this essay.');
    }
    const claimExpiresAt = context.clock.now() + CLAIM_DURATION_MS;
    return { status: 'grading', tutorId: tutor.id, claimExpiresAt };
  });
}

export function releaseEssay(context, tutor, essayId) {
  return changeEssay(context, essayId, (essay) => {
    assertVisible(essay, tutor);
    if (essay.status === 'returned') throw createReturnedError();
    return UNCLAIMED;
  });
}

/** `grade` is `{ score, feedback, tips }`. */
export function returnEssay(context, tutor, essayId, grade) {
  return changeEssay(context, essayId, (essay) => {
    assertVisible(essay, tutor);
    const { status, score, feedback, tips } = essay;
    if (status === 'submitted') {
      throw createConflictError(
        'not_claimed',
        'This essay is in the queue. Claim it before you return it.',
      );
    }
    if (status === 'returned') {
      if (isDeepStrictEqual({ score, feedback, tips }, grade)) return {};
      throw createReturnedError();
    }
    return { ...grade, status: 'returned', claimExpiresAt: null, returnedAt: context.clock.now() };
  });
}

export async function releaseExpiredClaims(context) {
  const expired = await context.models.Essay.findAll({
    attributes: ['id'],
    where: { status: 'grading', claimExpiresAt: { [Op.lt]: context.clock.now() } },
  });
  // changeEssay settles the claim before any other change.
  for (const { id } of expired) await changeEssay(context, id, () => ({}));
}
