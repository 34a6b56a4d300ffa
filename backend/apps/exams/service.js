// What other domains may use.
export { findReasoningAnswer } from './results.js';
export { answerQuestion, beginNextSection, saveEssay, startTest } from './taking.js';
