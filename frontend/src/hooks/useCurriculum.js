import { listCurriculumTopics } from '../offline/curriculum.js';
import { useLocalQuery } from './useQueries.js';

/** Queries the topics of listCurriculumTopics. */
export const useCurriculum = () => useLocalQuery(['curriculum'], listCurriculumTopics);
