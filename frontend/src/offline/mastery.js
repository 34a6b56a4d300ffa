import { indexBy } from '@ascentile/rules/collections';
import { advanceMastery, createMastery, replayMastery } from '@ascentile/rules/mastery';

async function readMasteryByTopic(sql) {
  return indexBy(await sql.all('SELECT * FROM mastery'), ({ topicId }) => topicId);
}

export async function readMastery(sql, topicId) {
  return (
    (await sql.get('SELECT * FROM mastery WHERE topicId = ?', [topicId])) ?? createMastery(topicId)
  );
}

/** Returns each of `topics` merged with its mastery. */
export async function attachMastery(sql, topics) {
  const masteryByTopic = await readMasteryByTopic(sql);
  return topics.map((topic) => ({
    ...topic,
    ...(masteryByTopic.get(topic.id) ?? createMastery(topic.id)),
  }));
}

/** Brings mastery up to date after `addedAttempts` were stored and `alteredAttempts` changed. */
export async function refreshMastery(sql, addedAttempts, alteredAttempts) {
  const { advanced, staleTopicIds } = advanceMastery(await readMasteryByTopic(sql), addedAttempts);
  await sql.upsert('mastery', advanced);
  for (const topicId of new Set([
    ...staleTopicIds,
    ...alteredAttempts.map(({ topicId }) => topicId),
  ])) {
    const attempts = await sql.all('SELECT * FROM attempts WHERE topicId = ?', [topicId]);
    await sql.upsert('mastery', [replayMastery(topicId, attempts)]);
  }
}
