// Reads the course. Reserved questions leave here only through getQuestions.
import { selectDiagnostic } from '@ascentile/rules/diagnostic';
import { Op } from 'sequelize';
import { selectRows } from '../../server/database.js';
import { createNotFoundError } from '../../server/errors.js';

const LESSON_SUMMARY_FIELDS = ['id', 'topicId', 'title', 'order', 'level', 'estMinutes'];

export function listTopics({ models }, transaction) {
  return models.Topic.findAll({ order: ['order'], raw: true, transaction });
}

export function listLessonSummaries({ models }) {
  return models.Lesson.findAll({
    attributes: LESSON_SUMMARY_FIELDS,
    order: ['order', 'id'],
    raw: true,
  });
}

export async function getTopic({ models }, topicId) {
  const topic = await models.Topic.findByPk(topicId, { raw: true });
  if (!topic) throw createNotFoundError('topic');
  return topic;
}

/** Returns the lesson with its steps, even if it is retired, or null. */
export function getLesson({ models }, lessonId, transaction) {
  return models.Lesson.scope('withRetired').findByPk(lessonId, { raw: true, transaction });
}

/** Returns the `version` and `byteSize` of the exam-skills lessons, which download like a topic. */
export async function getSkillsSummary({ database }) {
  const [summary] = await selectRows(
    database,
    `SELECT md5(coalesce(string_agg(concat(checksum, byte_size), '' ORDER BY id), '')) AS version,
       coalesce(sum(byte_size), 0)::integer AS "byteSize"
     FROM lessons WHERE topic_id IS NULL AND NOT retired`,
  );
  return summary;
}

async function attachPassages({ models }, questions, transaction) {
  const id = [...new Set(questions.flatMap(({ passageId }) => passageId ?? []))];
  const passages = await models.Passage.scope('withRetired').findAll({
    where: { id },
    raw: true,
    transaction,
  });
  return { questions, passages };
}

/** A null `topicId` gives the exam-skills lessons. */
export async function getTopicContent(context, topicId) {
  const { Lesson, Question } = context.models;
  const lessons = await Lesson.findAll({ where: { topicId }, order: ['order'], raw: true });
  const questions = await Question.findAll({
    where: { topicId, reserved: false },
    order: ['id'],
    raw: true,
  });
  return { lessons, ...(await attachPassages(context, questions)) };
}

/**
 * Returns `{ questions, passages }` in the order of `questionIds`, retired and reserved ones
 * included. The caller decides whether the user may see them.
 */
export async function getQuestions(context, questionIds, transaction) {
  const Question = context.models.Question.scope('withRetired');
  const rows = await Question.findAll({ where: { id: questionIds }, raw: true, transaction });
  const questions = questionIds.flatMap((id) => rows.find((row) => row.id === id) ?? []);
  return attachPassages(context, questions, transaction);
}

/** Like getQuestions, but returns the questions alone, each with its `passage` or null. */
export async function listQuestionsWithPassages(context, questionIds, transaction) {
  const { questions, passages } = await getQuestions(context, questionIds, transaction);
  return questions.map((question) => ({
    ...question,
    passage: passages.find(({ id }) => id === question.passageId) ?? null,
  }));
}

export async function getDiagnostic(context) {
  // A lesson's check would be spoiled by meeting it here first.
  const lessons = await context.models.Lesson.findAll({ attributes: ['steps'], raw: true });
  const checkIds = lessons.flatMap(({ steps }) =>
    steps.flatMap(({ questionId }) => questionId ?? []),
  );
  const candidates = await context.models.Question.findAll({
    attributes: ['id', 'topicId', 'difficulty'],
    where: { reserved: false, id: { [Op.notIn]: checkIds } },
    raw: true,
  });
  const selected = selectDiagnostic(await listTopics(context), candidates);
  return getQuestions(
    context,
    selected.map(({ id }) => id),
  );
}

async function findExistingIds(Model, where, transaction) {
  const rows = await Model.unscoped().findAll({
    attributes: ['id'],
    where,
    raw: true,
    transaction,
  });
  return new Set(rows.map(({ id }) => id));
}

/** Returns those of `ids` that are or were practice questions. */
export function findPracticeQuestionIds({ models }, ids, transaction) {
  return findExistingIds(models.Question, { id: ids, reserved: false }, transaction);
}

/** Returns those of `ids` that are or were lessons. */
export function findLessonIds({ models }, ids, transaction) {
  return findExistingIds(models.Lesson, { id: ids }, transaction);
}
