// Starts and advances question sets. Each `start…` resolves to the run, resumed if it is unfinished.
import { REVIEW_REF_ID } from '@ascentile/rules/planTasks';
import { getLocalDateKey } from '@ascentile/rules/time';
import { listDiagnosticAttempts } from '../offline/attempts.js';
import { readCatalog, saveQuestions } from '../offline/content.js';
import { saveLocalRow } from '../offline/mutableRows.js';
import { MAX_REVIEW_QUESTIONS } from '../offline/plan.js';
import { listReviewQuestions } from '../offline/review.js';
import { answerRun, createRun, readRun, saveDraft } from '../offline/runs.js';
import { readTask } from '../offline/tasks.js';

const DIAGNOSTIC_RUN_ID = 'diagnostic';

export function createPractice({ api, database, clock, course, createId }) {
  const getEnvironment = () => ({ now: clock.now(), createId });

  /** `loadDefinition` resolves to the fields of a Run that do not change. */
  async function startRun(id, loadDefinition) {
    const existing = await database.read((sql) => readRun(sql, id));
    if (existing?.current) return existing;
    const definition = await loadDefinition();
    return database.write((sql) => createRun(sql, { id, ...definition }, getEnvironment()));
  }

  /** Resolves to the definition of a set whose `source` is a topic. */
  async function loadTopicSet(source, questionCount) {
    await course.ensureTopic(source.topicId);
    const { topics } = await database.read(readCatalog);
    return { title: topics.find(({ id }) => id === source.topicId).name, source, questionCount };
  }

  async function loadReviewSet({ date, questionCount }) {
    const candidates = await database.read((sql) => listReviewQuestions(sql, MAX_REVIEW_QUESTIONS));
    const questionIds = candidates
      .filter(
        ({ isStored, answeredAt }) =>
          isStored && (!answeredAt || getLocalDateKey(answeredAt) < date),
      )
      .slice(0, questionCount)
      .map(({ questionId }) => questionId);
    return { title: 'Review', source: { questionIds }, questionCount: questionIds.length };
  }

  async function loadTaskSet(taskId) {
    const task = await database.read((sql) => readTask(sql, taskId));
    if (task.refId === REVIEW_REF_ID) return { ...(await loadReviewSet(task)), task };
    const source = { topicId: task.refId, allowRepeats: task.reason === 'sharp' };
    return { ...(await loadTopicSet(source, task.questionCount)), task };
  }

  // Answers given on another phone count, so the diagnostic resumes there too.
  async function loadDiagnostic() {
    const content = await api.content.getDiagnostic();
    await database.write((sql) => saveQuestions(sql, content));
    const answers = await database.read(listDiagnosticAttempts);
    const questionIds = content.questions
      .filter(({ topicId }) => !answers.some((answer) => answer.topicId === topicId))
      .map(({ id }) => id);
    return {
      title: 'Diagnostic',
      context: 'diagnostic',
      source: { questionIds },
      questionCount: content.questions.length,
      answers,
    };
  }

  return {
    startRun,
    loadTopicSet,
    startTask: (taskId) => startRun(taskId, () => loadTaskSet(taskId)),
    startDiagnostic: () => startRun(DIAGNOSTIC_RUN_ID, loadDiagnostic),
    saveDraft: (runId, draft) => database.write((sql) => saveDraft(sql, runId, draft)),
    answer: (runId, draft) =>
      database.write((sql) => answerRun(sql, runId, draft, getEnvironment())),
    setFlag: (questionId, flagged) =>
      database.write((sql) => saveLocalRow(sql, 'flags', { questionId, flagged }, clock.now())),
  };
}
