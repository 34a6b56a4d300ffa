// Usage: npm run content:build
import { sumBy } from '@ascentile/rules/collections';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { buildPack } from '../build/pack.js';
import { computeStudyHours, USUAL_QUESTION_COUNT, USUAL_TEST_COUNT } from '../build/studyHours.js';

function formatCounts(questions) {
  const [practice, reserved] = [false, true].map((isReserved) => {
    const pool = questions.filter((question) => question.reserved === isReserved);
    return {
      questionCount: pool.length,
      problemCount: new Set(pool.map(({ familyId }) => familyId)).size,
    };
  });
  return (
    `${practice.questionCount} practice questions from ${practice.problemCount} problems, ` +
    `${reserved.questionCount} reserved from ${reserved.problemCount}`
  );
}

function printQuestionCounts({ topics, questions }) {
  for (const [type, { name }] of Object.entries(QUESTION_TYPES)) {
    console.log(`${name}: ${formatCounts(questions.filter((question) => question.type === type))}`);
    for (const { id } of topics.filter((topic) => topic.type === type)) {
      console.log(`  ${id}: ${formatCounts(questions.filter(({ topicId }) => topicId === id))}`);
    }
  }
  console.log(`Total: ${formatCounts(questions)}`);
}

function printLessonCounts({ topics, lessons, media }) {
  const steps = lessons.flatMap((lesson) => lesson.steps);
  const countSteps = (kind) => steps.filter((step) => step.kind === kind).length;
  const megabytes = sumBy(media, ({ byteSize }) => byteSize) / 1_000_000;
  const taughtTopics = topics.filter(({ id }) => lessons.some(({ topicId }) => topicId === id));
  console.log(
    `Lessons: ${lessons.length}, covering ${taughtTopics.length} of ${topics.length} topics`,
  );
  console.log(`  ${steps.length} steps, of which ${countSteps('check')} are checks`);
  console.log(
    `  ${countSteps('video')} videos and ${countSteps('image')} images, ${megabytes.toFixed(1)} MB`,
  );
}

function printStudyHours(pack) {
  const hours = computeStudyHours(pack);
  const formatHours = (value) => `${value.toFixed(1)} hours`;
  console.log(`A usual path: ${formatHours(hours.total)}`);
  console.log(`  ${pack.lessons.length} lessons: ${formatHours(hours.lessons)}`);
  console.log(`  ${USUAL_TEST_COUNT} tests: ${formatHours(hours.tests)}`);
  console.log(`  ${USUAL_QUESTION_COUNT} practice questions: ${formatHours(hours.practice)}`);
  console.log(`Every practice question: ${formatHours(hours.wholeBank)}`);
}

try {
  const pack = await buildPack();
  printQuestionCounts(pack);
  printLessonCounts(pack);
  printStudyHours(pack);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
