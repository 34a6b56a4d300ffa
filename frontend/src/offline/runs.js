// A run is one pass through a set of questions. It is stored after every step, so it resumes.
import { isKnown } from '@ascentile/rules/mastery';
import { selectQuestion } from '@ascentile/rules/selection';
import { DAY_MS, toIsoString } from '@ascentile/rules/time';
import { recordAttempt } from './attempts.js';
import { listCandidates, readQuestions } from './content.js';
import { readDocument, writeDocument } from './documents.js';
import { readMastery } from './mastery.js';
import { completeTask } from './tasks.js';

const RETENTION_MS = 14 * DAY_MS;

/**
 * @typedef {object} Run
 * @property {string} id
 * @property {string} title
 * @property {'practice' | 'diagnostic'} context
 * @property {number} questionCount
 * @property {{ questionIds: string[] } | { topicId, allowRepeats?, stopWhenKnown? }} source A fixed
 *   list, or a topic from which each question is picked by live theta.
 * @property {object} [task] The plan task that finishing this run completes.
 * @property {object[]} answers The attempts so far.
 * @property {Record<string, number>} startThetas By topic id, from before this run's answers.
 * @property {{ attemptId, questionId, elapsedMs, chosenIndex, crossedIndexes } | null} current The
 *   unanswered question; null once the run is finished.
 */

export const getRunKey = (runId) => `run:${runId}`;

export const readRun = (sql, runId) => readDocument(sql, getRunKey(runId));

async function writeRun(sql, run) {
  await writeDocument(sql, getRunKey(run.id), run);
  return run;
}

async function findNextQuestionId(sql, { source, answers, questionCount }, now) {
  if (answers.length >= questionCount) return undefined;
  const askedIds = answers.map(({ questionId }) => questionId);
  if (source.questionIds) return source.questionIds.find((id) => !askedIds.includes(id));
  const mastery = await readMastery(sql, source.topicId);
  if (source.stopWhenKnown && isKnown(mastery)) return undefined;
  const candidates = await listCandidates(sql, source.topicId);
  return selectQuestion({
    candidates,
    theta: mastery.theta,
    now,
    askedIds,
    allowRepeats: source.allowRepeats,
  })?.id;
}

async function advanceRun(sql, run, { now, createId }) {
  const questionId = await findNextQuestionId(sql, run, now);
  if (!questionId && run.task) await completeTask(sql, run.task, now);
  const current = questionId
    ? { attemptId: createId(), questionId, elapsedMs: 0, chosenIndex: null, crossedIndexes: [] }
    : null;
  return writeRun(sql, { ...run, current, updatedAt: toIsoString(now) });
}

/** Starts a run from `definition`, replacing any with the same id. */
export async function createRun(sql, definition, environment) {
  await sql.run(
    `DELETE FROM documents WHERE key GLOB 'run:*' AND json_extract(value, '$.updatedAt') < ?`,
    [toIsoString(environment.now - RETENTION_MS)],
  );
  return advanceRun(
    sql,
    { context: 'practice', answers: [], startThetas: {}, ...definition },
    environment,
  );
}

/** Saves the timer, selection and crossed-out choices of the question that `draft` belongs to. */
export async function saveDraft(sql, runId, draft) {
  const run = await readRun(sql, runId);
  if (run?.current?.attemptId === draft.attemptId) await writeRun(sql, { ...run, current: draft });
}

/** Records the answer in `draft` and moves on. Repeating a call changes nothing. */
export async function answerRun(sql, runId, draft, environment) {
  const run = await readRun(sql, runId);
  if (run.current?.attemptId !== draft.attemptId) return run;
  const question = (await readQuestions(sql, [draft.questionId])).get(draft.questionId);
  const { theta } = await readMastery(sql, question.topicId);
  const attempt = await recordAttempt(sql, {
    ...draft,
    id: draft.attemptId,
    question,
    context: run.context,
    now: environment.now,
  });
  const startThetas = { [question.topicId]: theta, ...run.startThetas };
  return advanceRun(sql, { ...run, startThetas, answers: [...run.answers, attempt] }, environment);
}
