// The topics that the learner keeps on this phone, video included.
import { deleteTopic, readCatalog } from './content.js';
import { findTaskTopic } from './plan.js';
import { listTasks } from './tasks.js';

/** Returns `{ topicId, version, mediaIds }` rows. */
export async function listDownloads(sql) {
  const rows = await sql.all('SELECT * FROM downloads');
  return rows.map((row) => ({ ...row, mediaIds: JSON.parse(row.mediaIds) }));
}

export const saveDownload = (sql, download) =>
  sql.upsert('downloads', [{ ...download, mediaIds: JSON.stringify(download.mediaIds) }]);

export const deleteDownload = (sql, topicId) =>
  sql.run('DELETE FROM downloads WHERE topicId = ?', [topicId]);

async function listUnfinishedRunSources(sql) {
  const rows = await sql.all(
    `SELECT value -> 'source' AS source FROM documents
     WHERE key GLOB 'run:*' AND value ->> 'current' IS NOT NULL`,
  );
  return rows.map(({ source }) => JSON.parse(source));
}

/** Deletes a topic's text, unless an unfinished set or a task of the plan for `date` needs it. */
export async function deleteTopicIfUnused(sql, topicId, date) {
  const catalog = await readCatalog(sql);
  const tasks = await listTasks(sql, date);
  const sources = await listUnfinishedRunSources(sql);
  if (tasks.some((task) => !task.done && findTaskTopic(catalog, task)?.id === topicId)) return;
  if (sources.some((source) => source.topicId === topicId)) return;
  const keptQuestionIds = sources.flatMap(({ questionIds = [] }) => questionIds);
  await deleteTopic(sql, topicId, keptQuestionIds);
}
