// The questions that only tests use.
import { indexBy } from '@ascentile/rules/collections';
import { selectRows } from '../../server/database.js';
import { listQuestionsWithPassages } from '../content/service.js';

const POOLS = {
  adaptive: `
    SELECT id, type, topic_id AS "topicId", family_id AS "familyId", passage_id AS "setId", difficulty
    FROM questions WHERE reserved AND NOT retired`,
  reasoning: `
    SELECT id, type, NULL AS "topicId", id AS "familyId", set_id AS "setId", difficulty
    FROM reasoning_items WHERE NOT retired`,
};

// A review shows the keys again, so it counts as meeting that test's questions.
const selectCandidates = (pool) => `
  SELECT pool.*, coalesce(1000 * extract(epoch FROM met_at), 0)::double precision AS "lastMetAt"
  FROM (${pool}) pool LEFT JOIN (
    SELECT question_id, max(greatest(started_at, reviewed_at)) AS met_at
    FROM practice_tests JOIN test_items ON test_id = id
    WHERE user_id = $userId AND id <> $testId GROUP BY question_id
  ) history ON question_id = pool.id
  WHERE type = ANY($types) ORDER BY pool.id`;

/** @returns {Promise<import('@ascentile/rules/examSelection').Candidate[]>} */
export function listCandidates({ database }, test, { kind, slots }, transaction) {
  const types = [...new Set(slots.map(({ type }) => type))];
  const bind = { userId: test.userId, testId: test.id, types };
  return selectRows(database, selectCandidates(POOLS[kind]), bind, transaction);
}

function listQuestions(context, { kind }, questionIds, transaction) {
  if (kind === 'reasoning') {
    const ReasoningItem = context.models.ReasoningItem.scope('withRetired');
    return ReasoningItem.findAll({ where: { id: questionIds }, raw: true, transaction });
  }
  return listQuestionsWithPassages(context, questionIds, transaction);
}

/** Returns `items` of `section`, each with its whole `question`, key included. */
export async function attachQuestions(context, section, items, transaction) {
  const questionIds = items.map(({ questionId }) => questionId);
  const questions = await listQuestions(context, section, questionIds, transaction);
  const questionsById = indexBy(questions, ({ id }) => id);
  return items.map((item) => ({ ...item, question: questionsById.get(item.questionId) }));
}

/** Treats a Quant or Verbal question as one part, so that all questions are marked alike. */
export const listParts = ({ parts, choices, correctIndex }) =>
  parts ?? [{ options: choices, correctIndex }];
