// A checkpoint of the pooled estimate, so that reading it costs only the attempts since.
import { createEstimate, updateEstimate } from '@ascentile/rules/estimate';
import { deleteDocument, readDocument, writeDocument } from './documents.js';

const ESTIMATE_KEY = 'estimate';
const POSITION_KEY = 'estimatePosition';
const START_POSITION = { answeredAt: '', id: '' };

// A repeat measures memory and not ability, so only a question's first attempt is used.
const SELECT_ATTEMPTS_AFTER = `
  SELECT id, answeredAt, topicId, difficulty, correct,
    EXISTS (
      SELECT 1 FROM attempts earlier WHERE earlier.questionId = attempts.questionId
        AND (earlier.answeredAt, earlier.id) < (attempts.answeredAt, attempts.id)
    ) AS isRepeat
  FROM attempts WHERE (answeredAt, id) > (?, ?) ORDER BY answeredAt, id`;

async function readCheckpoint(sql, topics) {
  const position = await readDocument(sql, POSITION_KEY);
  const estimate = position && (await readDocument(sql, ESTIMATE_KEY));
  const isUsable = estimate?.topicIds.join() === topics.map(({ id }) => id).join();
  return isUsable
    ? { estimate, position }
    : { estimate: createEstimate(topics), position: START_POSITION };
}

async function computeEstimate(sql, topics) {
  const { estimate, position } = await readCheckpoint(sql, topics);
  const attempts = await sql.all(SELECT_ATTEMPTS_AFTER, [position.answeredAt, position.id]);
  const firstAttempts = attempts.filter(({ isRepeat }) => !isRepeat);
  return { estimate: updateEstimate(estimate, firstAttempts), lastAttempt: attempts.at(-1) };
}

/** `topics` is the catalog's whole list. */
export async function readEstimate(sql, topics) {
  return (await computeEstimate(sql, topics)).estimate;
}

export async function checkpointEstimate(sql, topics) {
  const { estimate, lastAttempt } = await computeEstimate(sql, topics);
  if (!lastAttempt) return;
  await writeDocument(sql, ESTIMATE_KEY, estimate);
  await writeDocument(sql, POSITION_KEY, {
    answeredAt: lastAttempt.answeredAt,
    id: lastAttempt.id,
  });
}

/** Discards the checkpoint if any of `changedAttempts` falls within the history that it covers. */
export async function invalidateEstimate(sql, changedAttempts) {
  const position = await readDocument(sql, POSITION_KEY);
  if (position && changedAttempts.some(({ answeredAt }) => answeredAt <= position.answeredAt)) {
    await deleteDocument(sql, POSITION_KEY);
  }
}
