// The part of the course that is stored on this phone.
import { indexBy } from '@ascentile/rules/collections';
import { SKILLS_TOPIC_ID } from '@ascentile/rules/curriculum';
import { formatPlaceholders } from './database.js';
import { readDocument, writeDocument } from './documents.js';

export const CATALOG_KEY = 'catalog';

/** Returns `{ topics, lessons }`, where lessons are summaries, or null before the first fetch. */
export const readCatalog = (sql) => readDocument(sql, CATALOG_KEY);

export const writeCatalog = (sql, catalog) => writeDocument(sql, CATALOG_KEY, catalog);

/** Returns the catalog's topics followed by the exam-skills lessons, which are stored like one. */
export function listStorableTopics({ topics, skills }) {
  return [...topics, { id: SKILLS_TOPIC_ID, name: 'Exam skills', ...skills }];
}

/** Stores questions so that they can be shown, without offering them in their topics' sets. */
export async function saveQuestions(sql, { questions, passages }) {
  await sql.upsert(
    'passages',
    passages.map((passage) => ({ id: passage.id, body: JSON.stringify(passage) })),
  );
  await sql.upsert(
    'questions',
    questions.map((question) => {
      const { id, topicId, familyId, passageId, difficulty } = question;
      return { id, topicId, familyId, passageId, difficulty, body: JSON.stringify(question) };
    }),
  );
}

/** Replaces a topic's lessons and its pool of questions with the server's `content`. */
export async function saveTopic(sql, topicId, content) {
  const questionIds = content.questions.map(({ id }) => id);
  await saveQuestions(sql, content);
  await sql.run(
    `UPDATE questions SET inPool = id IN ${formatPlaceholders(questionIds)} WHERE topicId = ?`,
    [...questionIds, topicId],
  );
  await sql.run('DELETE FROM lessons WHERE topicId = ?', [topicId]);
  await sql.upsert(
    'lessons',
    content.lessons.map((lesson) => ({ id: lesson.id, topicId, body: JSON.stringify(lesson) })),
  );
  await sql.upsert('stored_topics', [{ topicId, version: content.version }]);
}

/** Deletes a topic's text, except `keptQuestionIds` and the questions in the learner's records. */
export async function deleteTopic(sql, topicId, keptQuestionIds) {
  await sql.run('DELETE FROM stored_topics WHERE topicId = ?', [topicId]);
  await sql.run('DELETE FROM lessons WHERE topicId = ?', [topicId]);
  await sql.run(
    `DELETE FROM questions WHERE topicId = ? AND id NOT IN ${formatPlaceholders(keptQuestionIds)}
       AND id NOT IN (SELECT questionId FROM latest_attempts UNION SELECT questionId FROM flags)`,
    [topicId, ...keptQuestionIds],
  );
  await sql.run('UPDATE questions SET inPool = 0 WHERE topicId = ?', [topicId]);
  await sql.run(
    'DELETE FROM passages WHERE id NOT IN (SELECT passageId FROM questions WHERE passageId IS NOT NULL)',
  );
}

/** Returns the stored version of each stored topic, by topic id. */
export async function readTopicVersions(sql) {
  const rows = await sql.all('SELECT topicId, version FROM stored_topics');
  return new Map(rows.map(({ topicId, version }) => [topicId, version]));
}

/** Returns the stored ones of `questionIds` by id, each with its `passage` and `flagged`. */
export async function readQuestions(sql, questionIds) {
  const rows = await sql.all(
    `SELECT questions.body, passages.body AS passage, flagged FROM questions
     LEFT JOIN passages ON passages.id = passageId
     LEFT JOIN flags ON questionId = questions.id
     WHERE questions.id IN ${formatPlaceholders(questionIds)}`,
    questionIds,
  );
  const questions = rows.map(({ body, passage, flagged }) => ({
    ...JSON.parse(body),
    passage: JSON.parse(passage),
    flagged,
  }));
  return indexBy(questions, ({ id }) => id);
}

/** Returns a topic's pool in the shape that selectQuestion takes. */
export function listCandidates(sql, topicId) {
  return sql.all(
    `SELECT id, familyId, passageId, difficulty, answeredAt AS lastAnsweredAt FROM questions
     LEFT JOIN latest_attempts ON questionId = id
     WHERE questions.topicId = ? AND inPool = 1`,
    [topicId],
  );
}

export async function readLesson(sql, lessonId) {
  const row = await sql.get('SELECT body FROM lessons WHERE id = ?', [lessonId]);
  return row && JSON.parse(row.body);
}

/** Returns `{ topicId, kind, mediaId }` for each image and video step of the stored lessons. */
export function listMediaSteps(sql) {
  return sql.all(
    `SELECT topicId, step.value ->> 'kind' AS kind, step.value ->> 'mediaId' AS mediaId
     FROM lessons, json_each(body, '$.steps') step WHERE mediaId IS NOT NULL`,
  );
}
