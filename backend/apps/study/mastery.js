// Mastery is derived from attempts here and is never accepted from a client.
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { advanceMastery, createMastery, replayMastery } from '@ascentile/rules/mastery';
import { selectRows } from '../../server/database.js';
import { markPrepared } from '../../server/driver.js';
import { listTopics } from '../content/service.js';
import { ATTEMPT_COLUMNS } from './columns.js';

const SELECT_TOPIC_ATTEMPTS = `
  SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE user_id = $userId AND topic_id = ANY($topicIds)`;

const UPSERT_MASTERY = markPrepared(`
  INSERT INTO mastery (user_id, change_id, topic_id, theta, attempts, correct_count, seconds_spent,
    updated_at, last_attempt_id)
  SELECT $userId, $changeId, * FROM json_to_recordset($rows) AS item ("topicId" text,
    theta double precision, attempts integer, "correctCount" integer, "secondsSpent" integer,
    "updatedAt" timestamptz, "lastAttemptId" text)
  ON CONFLICT (user_id, topic_id) DO UPDATE SET change_id = excluded.change_id,
    theta = excluded.theta, attempts = excluded.attempts, correct_count = excluded.correct_count,
    seconds_spent = excluded.seconds_spent, updated_at = excluded.updated_at,
    last_attempt_id = excluded.last_attempt_id`);

const getTopicId = ({ topicId }) => topicId;

async function replayTopics(database, { userId, transaction }, topicIds) {
  if (topicIds.length === 0) return [];
  const history = await selectRows(
    database,
    SELECT_TOPIC_ATTEMPTS,
    { userId, topicIds },
    transaction,
  );
  return [...groupBy(history, getTopicId)].map(([topicId, attempts]) =>
    replayMastery(topicId, attempts),
  );
}

/** Updates `storedMasteries` for `newAttempts`, which are already inserted. */
export async function updateMastery({ database }, change, storedMasteries, newAttempts) {
  const { userId, changeId, transaction } = change;
  const { advanced, staleTopicIds } = advanceMastery(
    indexBy(storedMasteries, getTopicId),
    newAttempts,
  );
  const rows = [...advanced, ...(await replayTopics(database, change, staleTopicIds))];
  await selectRows(
    database,
    UPSERT_MASTERY,
    { userId, changeId, rows: JSON.stringify(rows) },
    transaction,
  );
}

/** Returns every topic of the course merged with the learner's mastery of it. */
export async function listTopicMasteries(context, userId) {
  const stored = indexBy(
    await context.models.Mastery.findAll({ where: { userId }, raw: true }),
    getTopicId,
  );
  const topics = await listTopics(context);
  return topics.map((topic) => ({
    ...topic,
    ...(stored.get(topic.id) ?? createMastery(topic.id)),
  }));
}
