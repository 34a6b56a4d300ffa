// What other domains may use.
export {
  findLessonIds,
  findPracticeQuestionIds,
  getQuestions,
  getTopicContent,
  listLessonSummaries,
  listTopics,
} from './catalog.js';
export { importPack } from './importer.js';
export { definePackModel } from './models.js';
export { graphicsSchema } from './schemas.js';
