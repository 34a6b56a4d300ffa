// What other domains may use.
export { answerQuestion, beginNextSection, saveEssay, startTest } from './taking.js';
