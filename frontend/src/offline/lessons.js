// A learner's way through a lesson.
import { getLessonTopicId } from '@ascentile/rules/curriculum';
import { getRepeatCutoff } from '@ascentile/rules/selection';
import { getLocalDateKey } from '@ascentile/rules/time';
import { recordAttempt } from './attempts.js';
import { readCatalog, readLesson, readQuestions } from './content.js';
import { saveLocalRow } from './mutableRows.js';
import { completeTask, listTasks } from './tasks.js';

export const readLessonProgress = (sql, lessonId) =>
  sql.get('SELECT * FROM progress WHERE lessonId = ?', [lessonId]);

async function attachCheckQuestions(sql, steps) {
  const questionIds = steps.flatMap(({ questionId }) => questionId ?? []);
  const questions = await readQuestions(sql, questionIds);
  return steps.map((step) =>
    step.questionId ? { ...step, question: questions.get(step.questionId) } : step,
  );
}

/**
 * Returns `{ lesson, topic, progress, nextLesson }`, or null if the lesson is not stored. Each check
 * has its `question`, unless that has been retired. An exam-skills lesson has no `topic`.
 */
export async function readLessonDetails(sql, lessonId) {
  const lesson = await readLesson(sql, lessonId);
  if (!lesson) return null;
  const { topics, lessons } = await readCatalog(sql);
  return {
    lesson: { ...lesson, steps: await attachCheckQuestions(sql, lesson.steps) },
    topic: topics.find(({ id }) => id === lesson.topicId),
    progress: await readLessonProgress(sql, lessonId),
    nextLesson: lessons.find(
      ({ topicId, order }) => topicId === lesson.topicId && order > lesson.order,
    ),
  };
}

/** Returns the id under which the lesson is stored, or undefined if it has left the course. */
export async function findLessonTopicId(sql, lessonId) {
  const summary = (await readCatalog(sql)).lessons.find(({ id }) => id === lessonId);
  return summary && getLessonTopicId(summary);
}

async function saveProgress(sql, progress, now) {
  const { lessonId, stepIndex } = progress;
  // A finished lesson's `updatedAt` dates its study minutes, so a replay leaves it alone.
  if ((await readLessonProgress(sql, lessonId))?.completed)
    await sql.run('UPDATE progress SET stepIndex = ? WHERE lessonId = ?', [stepIndex, lessonId]);
  else await saveLocalRow(sql, 'progress', progress, now);
}

export const saveLessonPosition = (sql, { lessonId, stepIndex, now }) =>
  saveProgress(sql, { lessonId, stepIndex, completed: false }, now);

/** Also completes the lesson's task in the plan, even if midnight has passed since `openedAt`. */
export async function completeLesson(sql, { lesson, openedAt, now }) {
  const progress = { lessonId: lesson.id, stepIndex: lesson.steps.length, completed: true };
  await saveProgress(sql, progress, now);
  for (const task of await listTasks(sql, getLocalDateKey(openedAt), getLocalDateKey(now))) {
    if (task.kind === 'lesson' && task.refId === lesson.id) await completeTask(sql, task, now);
  }
}

/** A check makes an attempt only the first time in 30 days, so replaying cannot raise mastery. */
export async function recordCheckAnswer(sql, answer) {
  const recentAttempt = await sql.get(
    'SELECT 1 FROM latest_attempts WHERE questionId = ? AND answeredAt > ?',
    [answer.question.id, getRepeatCutoff(answer.now)],
  );
  if (!recentAttempt) await recordAttempt(sql, { ...answer, context: 'lesson' });
}
