// Usage: npm run content:build
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { buildPack } from '../build/pack.js';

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

try {
  printQuestionCounts(await buildPack());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
