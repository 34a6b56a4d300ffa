// Which questions each user was sent. Attempts and flags cannot show that, because sync accepts them
// for any question at any time.
import { selectRows } from '../../server/database.js';

// ORDER BY makes concurrent statements lock their rows in the same order.
const UPSERT_DOWNLOADS = `
  INSERT INTO question_downloads AS stored
  SELECT $userId, topic_id, array_agg(id) FROM questions WHERE id = ANY($questionIds)
  GROUP BY topic_id ORDER BY topic_id
  ON CONFLICT (user_id, topic_id) DO UPDATE
  SET question_ids = ARRAY(SELECT DISTINCT unnest(stored.question_ids || excluded.question_ids))`;

const SELECT_DOWNLOADED_IDS = `
  SELECT id FROM questions JOIN question_downloads USING (topic_id)
  WHERE user_id = $userId AND id = ANY($questionIds) AND id = ANY(question_ids)`;

const SELECT_DOWNLOADS = `
  SELECT topic_id AS "topicId", question_ids AS "questionIds" FROM question_downloads
  WHERE user_id = $userId ORDER BY topic_id`;

export async function recordDownload({ database }, userId, questions) {
  const questionIds = questions.map(({ id }) => id);
  await database.query(UPSERT_DOWNLOADS, { bind: { userId, questionIds } });
}

/** Returns those of `questionIds` that `userId` has downloaded. */
export async function listDownloadedIds({ database }, userId, questionIds) {
  const rows = await selectRows(database, SELECT_DOWNLOADED_IDS, { userId, questionIds });
  return rows.map(({ id }) => id);
}

export async function exportDownloads({ database }, userId) {
  return { questionDownloads: await selectRows(database, SELECT_DOWNLOADS, { userId }) };
}
