import { sumBy } from '@ascentile/rules/collections';
import { readCatalog } from '../offline/content.js';
import { useLocalQuery } from './useQueries.js';

/** Queries the course's `lessonCount` and `questionCount`. */
export function useCourseSize() {
  return useLocalQuery(['courseSize'], async (sql) => {
    const { topics, lessons } = await readCatalog(sql);
    return {
      lessonCount: lessons.length,
      questionCount: sumBy(topics, ({ questionCount }) => questionCount),
    };
  });
}
