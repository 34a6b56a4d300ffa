// Mastery is derived from attempts here and is never accepted from a client.
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { advanceMastery, createMastery, replayMastery } from '@ascentile/rules/mastery';
import { selectRows } from '../../server/database.js';
import { listTopics } from '../content/service.js';
import { ATTEMPT_COLUMNS } from './columns.js';

const SELECT_TOPIC_ATTEMPTS = `
  SELECT ${ATTEMPT_COLUMNS} FROM attempts WHERE user_id = $userId AND topic_id = ANY($topicIds)`;

const getTopicId = ({ topicId }) => topicId;

/** Returns the rows that change when `attempts`, not yet stored, join the stored `masteries`. */
export async function deriveMastery({ database }, userId, { masteries, attempts }, transaction) {
  const { advanced, staleTopicIds } = advanceMastery(indexBy(masteries, getTopicId), attempts);
  if (staleTopicIds.length === 0) return advanced;
  const history = await selectRows(
    database,
    SELECT_TOPIC_ATTEMPTS,
    { userId, topicIds: staleTopicIds },
    transaction,
  );
  const attemptsByTopic = groupBy([...history, ...attempts], getTopicId);
  return [...advanced, ...staleTopicIds.map((id) => replayMastery(id, attemptsByTopic.get(id)))];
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
