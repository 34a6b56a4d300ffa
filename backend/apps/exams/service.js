// What other domains may use.
export { findReasoningAnswer } from './results.js';
export { startTest } from './starting.js';
export { answerQuestion, beginNextSection, saveEssay } from './taking.js';
