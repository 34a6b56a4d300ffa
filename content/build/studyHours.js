// Sums the hours of a usual path through the course.
import { mean, sumBy } from '@ascentile/rules/collections';
import { EXAM_SECTIONS } from '@ascentile/rules/examFormat';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';

export const USUAL_TEST_COUNT = 4;
export const USUAL_QUESTION_COUNT = 1600;

// Breaks and review are not counted.
const TEST_MINUTES = sumBy(EXAM_SECTIONS, ({ minutes }) => minutes);

/** `total` is the usual path. `wholeBank` is every practice question. */
export function computeStudyHours({ topics, lessons, questions }) {
  const getStudyMinutes = ({ type }) => QUESTION_TYPES[type].studyMinutes;
  const practiceQuestions = questions.filter(({ reserved }) => !reserved);
  const hours = {
    lessons: sumBy(lessons, ({ estMinutes }) => estMinutes) / 60,
    tests: (USUAL_TEST_COUNT * TEST_MINUTES) / 60,
    practice: (USUAL_QUESTION_COUNT * mean(topics.map(getStudyMinutes))) / 60,
    wholeBank: sumBy(practiceQuestions, getStudyMinutes) / 60,
  };
  return { ...hours, total: hours.lessons + hours.tests + hours.practice };
}
