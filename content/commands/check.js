// Usage: npm run content:check -- [--print] FILE_OR_DIRECTORY...
// Compiles part of the bank and reports its faults and balance, without writing the pack.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { groupBy, mean } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { compileBank } from '../build/bank.js';
import { measureGiveaways } from '../build/giveaways.js';
import { formatQuestion } from '../build/printing.js';
import { listFiles } from '../build/sources.js';
import { readTopics } from '../build/topics.js';

const formatShare = (share) => `${Math.round(100 * share)}%`;

function formatSummary(topicId, questions) {
  const problemCount = new Set(questions.map(({ familyId }) => familyId)).size;
  const easyShare = mean(questions.map(({ difficulty }) => Number(difficulty <= -0.5)));
  const hardShare = mean(questions.map(({ difficulty }) => Number(difficulty >= 1)));
  const scores = measureGiveaways(questions).map(
    ([name, score]) => `${name} ${formatShare(score)}`,
  );
  return [
    `${topicId}: ${questions.length} questions from ${problemCount} problems`,
    `easy ${formatShare(easyShare)}, hard ${formatShare(hardShare)}`,
    `key is ${scores.join(', ')}`,
  ].join('; ');
}

const { values, positionals } = parseArgs({
  options: { print: { type: 'boolean' } },
  allowPositionals: true,
});
const filePaths = positionals.flatMap((target) =>
  statSync(target).isDirectory() ? listFiles(target) : target,
);
const { questions, faults } = await compileBank(filePaths, readTopics());

for (const question of values.print ? questions : []) {
  console.log(`## ${question.id} (${question.difficulty})\n${formatQuestion(question)}`);
  console.log(`Key: ${CHOICE_LETTERS[question.correctIndex]}\n${question.explanation}\n`);
}
for (const [topicId, group] of groupBy(questions, ({ topicId }) => topicId)) {
  console.log(formatSummary(topicId, group));
}
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
