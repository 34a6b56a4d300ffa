// What other domains may use.
export {
  findLessonIds,
  findPracticeQuestionIds,
  getDiagnostic,
  getLesson,
  getQuestions,
  getTopicContent,
  listLessonSummaries,
  listQuestionsWithPassages,
  listTopics,
} from './catalog.js';
export { listDownloadedIds, recordDownload } from './downloads.js';
export { importPack } from './importer.js';
export { createMediaPath } from './media.js';
export { definePackModel } from './models.js';
export { listReports } from './reports.js';
export { graphicsSchema } from './schemas.js';
