import { findAccessDenial } from '@ascentile/rules/access';
import { selectRows } from '../../server/database.js';
import { getProfile } from '../accounts/service.js';
import { getQuestions, listDownloadedIds } from '../content/service.js';

const SELECT_SEEN_IDS = `
  SELECT question_id AS id FROM attempts
  WHERE user_id = $userId AND question_id = ANY($questionIds) AND context <> 'test'
  UNION SELECT question_id FROM flags WHERE user_id = $userId AND question_id = ANY($questionIds)`;

/**
 * Returns those of `questionIds` that the learner has answered or flagged, with their passages.
 * Without access, a question must also have been downloaded.
 */
export async function getSeenQuestions(context, userId, questionIds) {
  const rows = await selectRows(context.database, SELECT_SEEN_IDS, { userId, questionIds });
  const seenIds = rows.map(({ id }) => id);
  const profile = await getProfile(context, userId);
  const hasAccess = profile && !findAccessDenial(profile, 'study', context.clock.now());
  const readableIds = hasAccess ? seenIds : await listDownloadedIds(context, userId, seenIds);
  return getQuestions(context, readableIds);
}
