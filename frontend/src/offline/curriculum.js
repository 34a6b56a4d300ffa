// The course with the learner's standing in it, read from local data.
import { groupBy, indexBy } from '@ascentile/rules/collections';
import { getLessonTopicId } from '@ascentile/rules/curriculum';
import { listStorableTopics, readCatalog, readTopicVersions } from './content.js';
import { listDownloads } from './downloads.js';
import { attachMastery } from './mastery.js';

/**
 * Returns every topic, then the exam skills, with mastery, `isStored` (its text is on the phone),
 * `isDownloaded`, and `lessons` that each have their `progress` if they were started.
 */
export async function listCurriculumTopics(sql) {
  const catalog = await readCatalog(sql);
  const versions = await readTopicVersions(sql);
  const downloads = indexBy(await listDownloads(sql), ({ topicId }) => topicId);
  const progress = indexBy(await sql.all('SELECT * FROM progress'), ({ lessonId }) => lessonId);
  const lessons = catalog.lessons.map((lesson) => ({
    ...lesson,
    progress: progress.get(lesson.id),
  }));
  const lessonsByTopic = groupBy(lessons, getLessonTopicId);
  return (await attachMastery(sql, listStorableTopics(catalog))).map((topic) => ({
    ...topic,
    lessons: lessonsByTopic.get(topic.id) ?? [],
    isStored: versions.has(topic.id),
    isDownloaded: downloads.has(topic.id),
  }));
}
