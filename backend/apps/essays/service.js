// What other domains may use.
export { claimEssay, returnEssay } from './grading.js';
export { pickEssayPrompt } from './prompts.js';
export { getEssay } from './queries.js';
export { saveTestEssay, submitEssay } from './submissions.js';
