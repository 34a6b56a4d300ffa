// Estimates a lesson's duration from its content.
import { sumBy } from '@ascentile/rules/collections';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { countWords, formatExample, formatProblem } from './lessonText.js';
import { buildStoryboard } from './storyboard.js';

const WORDS_PER_MINUTE = 180;
const WORKED_LINE_SECONDS = 6;
const IMAGE_SECONDS = 15;
const SOLVING_SECONDS = 60;

const computeReadingSeconds = (text) => (60 * countWords(text)) / WORDS_PER_MINUTE;

const STEP_ESTIMATORS = {
  text: ({ text }) => computeReadingSeconds(text),
  image: ({ text }) => computeReadingSeconds(text) + IMAGE_SECONDS,
  example: (step) =>
    computeReadingSeconds(formatExample(step)) + step.working.length * WORKED_LINE_SECONDS,
  video: (step, topic) => buildStoryboard(step, topic).seconds,
  check: (_, topic) => 60 * QUESTION_TYPES[topic.type].studyMinutes,
  question: (step) =>
    sumBy([formatProblem(step), step.explanation], computeReadingSeconds) + SOLVING_SECONDS,
};

/**
 * Returns whole minutes for a lesson source. `passages` are the distinct passages of its checks.
 * A question's `studyMinutes` assumes one shared passage, so only further passages add time.
 */
export function estimateLessonMinutes({ topic, steps }, passages) {
  const stepSeconds = sumBy(steps, (step) => STEP_ESTIMATORS[step.kind](step, topic));
  const passageSeconds = sumBy(passages.slice(1), ({ text }) => computeReadingSeconds(text));
  return Math.round((stepSeconds + passageSeconds) / 60);
}
