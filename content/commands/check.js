// Usage: npm run content:check -- [--print | --list | --problems | --answers] FILE_OR_DIRECTORY...
// Compiles some questions or lessons and reports their faults, without writing the pack.
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy, mean, sortBy } from '@ascentile/rules/collections';
import { convertToPlainText } from '@ascentile/rules/markup';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { compileBank, listBankFiles } from '../build/bank.js';
import { measureGiveaways } from '../build/giveaways.js';
import { formatLesson, formatLessonSummary } from '../build/lessonPrinting.js';
import { compileLessonFiles } from '../build/lessons.js';
import { getDirectoryName, listLessonFiles, readLessonSource } from '../build/lessonSource.js';
import { formatAnswer, formatProblem } from '../build/lessonText.js';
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

async function checkQuestions(filePaths, topics, options) {
  const { questions, faults } = await compileBank(filePaths, topics);
  for (const question of options.print ? questions : []) {
    console.log(`## ${question.id} (${question.difficulty})\n${formatQuestion(question)}`);
    console.log(`Key: ${CHOICE_LETTERS[question.correctIndex]}\n${question.explanation}\n`);
  }
  for (const question of options.list ? sortBy(questions, ({ difficulty }) => difficulty) : []) {
    console.log(`${question.id} (${question.difficulty}) ${convertToPlainText(question.stem)}`);
  }
  for (const [topicId, group] of groupBy(questions, ({ topicId }) => topicId)) {
    console.log(formatSummary(topicId, group));
  }
  return faults;
}

function printProblemSteps({ id, steps }, formatStep) {
  for (const [index, step] of steps.entries()) {
    if (step.problem) console.log(`## ${id}, step ${index + 1}\n${formatStep(step)}\n`);
  }
}

/** Compiles the lessons and questions of the topics of `filePaths`, and prints only `filePaths`. */
async function checkLessons(filePaths, topics, options) {
  const directoryNames = new Set(filePaths.map(getDirectoryName));
  const isInScope = (filePath) => directoryNames.has(getDirectoryName(filePath));
  const bank = await compileBank(listBankFiles().filter(isInScope), topics);
  const course = compileLessonFiles(listLessonFiles().filter(isInScope), { topics, ...bank });
  const faults = [...bank.faults, ...course.faults];
  if (faults.length > 0) return faults;
  for (const filePath of filePaths) {
    const source = readLessonSource(filePath, topics);
    const lesson = course.lessons.find(({ id }) => id === source.id);
    if (options.print) console.log(formatLesson(lesson, bank.questions));
    if (options.problems) printProblemSteps(source, formatProblem);
    if (options.answers) printProblemSteps(source, formatAnswer);
    console.log(formatLessonSummary(lesson));
  }
  return [];
}

const { values: options, positionals } = parseArgs({
  options: {
    print: { type: 'boolean' },
    list: { type: 'boolean' },
    problems: { type: 'boolean' },
    answers: { type: 'boolean' },
  },
  allowPositionals: true,
});
const filePaths = positionals.flatMap((target) =>
  statSync(target).isDirectory() ? listFiles(target) : target,
);
const allLessonPaths = new Set(listLessonFiles());
const lessonPaths = filePaths.filter((filePath) => allLessonPaths.has(path.resolve(filePath)));
const questionPaths = filePaths.filter((filePath) => !lessonPaths.includes(filePath));
const topics = readTopics();
const faults = [
  ...(await checkQuestions(questionPaths, topics, options)),
  ...(await checkLessons(lessonPaths, topics, options)),
];
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
