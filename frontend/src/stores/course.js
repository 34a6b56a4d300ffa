// Fetches the course onto the phone.
import { chunk } from '@ascentile/rules/collections';
import { MAX_SYNC_ROWS } from '@ascentile/rules/sync';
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
  const { api, database, lifecycle } = account;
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

  /** Fetches those of `questionIds` that are not stored. The learner must have seen them before. */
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

  lifecycle.onCatchUp(refreshCatalog);

  return { storeTopic, ensureTopic, ensureSeenQuestions, reports: createQuestionReports(account) };
}
