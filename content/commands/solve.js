// Usage: npm run content:solve -- print TOPIC    lists the unsolved items, without keys
//        npm run content:solve -- record TOPIC   reads "CODE LETTER [objection]" lines from stdin
//        npm run content:solve -- status         counts verdicts for each topic
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { indexBy } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { compileBank, listBankFiles } from '../build/bank.js';
import { formatQuestion } from '../build/printing.js';
import { getSolveStatus, listSolveItems, readLedger, writeLedger } from '../build/solveLedger.js';
import { readTopics } from '../build/topics.js';

const topics = readTopics();

async function loadTopic(topicId) {
  const filePaths = listBankFiles().filter((file) => path.basename(path.dirname(file)) === topicId);
  if (filePaths.length === 0) throw new Error(`topic "${topicId}" has no questions`);
  const bank = await compileBank(filePaths, topics);
  if (bank.faults.length > 0) throw new Error(bank.faults.join('\n'));
  const ledger = readLedger(topicId);
  const items = listSolveItems(bank);
  const listByStatus = (status) => items.filter((item) => getSolveStatus(ledger, item) === status);
  return { ledger, listByStatus };
}

async function printUnsolved(topicId) {
  let previousPassage;
  for (const item of (await loadTopic(topicId)).listByStatus('unsolved')) {
    const { question, passage, fingerprint } = item;
    if (passage && passage !== previousPassage) console.log(`# Passage\n${passage.text}\n`);
    previousPassage = passage;
    console.log(
      `## ${fingerprint}\n${question.type === 'DS' ? question.stem : formatQuestion(question)}\n`,
    );
  }
}

async function recordAnswers(topicId) {
  const { ledger, listByStatus } = await loadTopic(topicId);
  const itemsByCode = indexBy(listByStatus('unsolved'), ({ fingerprint }) => fingerprint);
  const lines = (await text(process.stdin)).split('\n').filter((line) => line.trim());
  for (const line of lines) {
    const [code, letter = '', ...objection] = line.trim().split(/\s+/);
    const { question, fingerprint } = itemsByCode.get(code.toLowerCase()) ?? {};
    if (!question) throw new Error(`"${code}" is not the code of an unsolved item`);
    const key = CHOICE_LETTERS[question.correctIndex];
    const verdict = letter.toUpperCase() === key && objection.length === 0 ? 'agreed' : 'disputed';
    const firstVerdict = ledger.get(question.id)?.firstVerdict ?? verdict;
    ledger.set(question.id, { fingerprint, firstVerdict, verdict });
  }
  writeLedger(topicId, ledger);
  for (const { question, fingerprint } of listByStatus('disputed')) {
    console.log(
      `disputed: ${fingerprint} ${question.id}, key ${CHOICE_LETTERS[question.correctIndex]}`,
    );
  }
  console.log(`${lines.length} recorded, ${listByStatus('unsolved').length} unsolved`);
}

async function printStatus() {
  const firstVerdicts = [];
  for (const { id } of topics) {
    const { ledger, listByStatus } = await loadTopic(id);
    const counts = ['agreed', 'disputed', 'unsolved'].map(
      (status) => `${listByStatus(status).length} ${status}`,
    );
    console.log(`${id}: ${counts.join(', ')}`);
    firstVerdicts.push(...[...ledger.values()].map(({ firstVerdict }) => firstVerdict));
  }
  const agreedCount = firstVerdicts.filter((verdict) => verdict === 'agreed').length;
  console.log(`First pass: ${agreedCount} of ${firstVerdicts.length} agreed`);
}

const [action, topicId] = process.argv.slice(2);
const actions = { print: printUnsolved, record: recordAnswers, status: printStatus };
if (!actions[action]) throw new Error('expected print TOPIC, record TOPIC or status');
await actions[action](topicId);
