// Fetches the course onto the phone.
import { findAccessDenial } from '@ascentile/rules/access';
import { chunk } from '@ascentile/rules/collections';
import { MAX_SYNC_ROWS } from '@ascentile/rules/sync';
import { RequestError } from '../api/client.js';
import {
  listStorableTopics,
  readCatalog,
  readQuestions,
  readTopicVersions,
  saveQuestions,
  saveTopic,
  writeCatalog,
} from '../offline/content.js';
import { createQuestionReports } from './questionReports.js';

export function createCourse(account) {
  const { api, clock, database, identity, lifecycle } = account;
  const pendingDownloads = new Map();

  async function refreshCatalog() {
    const catalog = await api.content.getCatalog();
    await database.write((sql) => writeCatalog(sql, catalog));
  }

  async function downloadTopic(topicId) {
    try {
      const content = await api.content.getTopicContent(topicId);
      await database.write((sql) => saveTopic(sql, topicId, content));
    } finally {
      pendingDownloads.delete(topicId);
    }
  }

  /** Stores the text and figures of a topic, unless its current version is stored already. */
  async function storeTopic(topicId) {
    const isCurrent = await database.read(async (sql) => {
      const topic = listStorableTopics(await readCatalog(sql)).find(({ id }) => id === topicId);
      return (await readTopicVersions(sql)).get(topicId) === topic?.version;
    });
    if (isCurrent) return;
    if (!pendingDownloads.has(topicId)) pendingDownloads.set(topicId, downloadTopic(topicId));
    await pendingDownloads.get(topicId);
  }

  /** Like storeTopic, but any stored version will do, so that study never waits for an update. */
  async function ensureTopic(topicId) {
    if (!(await database.read(readTopicVersions)).has(topicId)) await storeTopic(topicId);
  }

  /**
   * Fetches those of `questionIds` that are not stored. The server leaves out any that is not in its
   * records of the learner or, once access has ended, that it has no record of sending.
   */
  async function ensureSeenQuestions(questionIds) {
    const stored = await database.read((sql) => readQuestions(sql, questionIds));
    for (const ids of chunk(
      questionIds.filter((id) => !stored.has(id)),
      MAX_SYNC_ROWS,
    )) {
      const content = await api.study.getSeenQuestions(ids);
      await database.write((sql) => saveQuestions(sql, content));
    }
  }

  /** Returns the error that explains a question that ensureSeenQuestions could not get. */
  function createMissingQuestionError() {
    const message = findAccessDenial(identity.getProfile(), 'study', clock.now())
      ? 'This question is not on this phone, and getting it again needs a subscription.'
      : 'This phone could not get the question. Try again once your work has synced.';
    return new RequestError({ code: 'not_found', message });
  }

  /** Resolves to `{ question, topic }` for a question that the learner has seen, on any phone. */
  async function loadSeenQuestion(questionId) {
    await ensureSeenQuestions([questionId]);
    return database.read(async (sql) => {
      const question = (await readQuestions(sql, [questionId])).get(questionId);
      if (!question) throw createMissingQuestionError();
      const { topics } = await readCatalog(sql);
      return { question, topic: topics.find(({ id }) => id === question.topicId) };
    });
  }

  lifecycle.onCatchUp(refreshCatalog);

  return {
    storeTopic,
    ensureTopic,
    ensureSeenQuestions,
    createMissingQuestionError,
    loadSeenQuestion,
    reports: createQuestionReports(account),
  };
}
