// Usage: npm run content:solve -- print TOPIC    lists the unsolved items, without keys
//        npm run content:solve -- record TOPIC   reads "CODE LETTER [objection]" lines from stdin
//        npm run content:solve -- status         counts verdicts for each topic
// The TOPIC "ir" is Integrated Reasoning, where LETTER is one letter for each part, such as BAB.
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { indexBy } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { compileBank, listBankFiles } from '../build/bank.js';
import { compileIntegratedReasoning } from '../build/integratedReasoning.js';
import { formatQuestion } from '../build/printing.js';
import {
  formatExhibits,
  formatReasoningKey,
  formatReasoningQuestion,
} from '../build/reasoningPrinting.js';
import {
  getSolveStatus,
  listReasoningSolveItems,
  listSolveItems,
  readLedger,
  writeLedger,
} from '../build/solveLedger.js';
import { readTopics } from '../build/topics.js';

const REASONING_ID = 'ir';

const topics = readTopics();

async function loadBankItems(topicId) {
  const filePaths = listBankFiles().filter((file) => path.basename(path.dirname(file)) === topicId);
  if (filePaths.length === 0) throw new Error(`topic "${topicId}" has no questions`);
  const bank = await compileBank(filePaths, topics);
  if (bank.faults.length > 0) throw new Error(bank.faults.join('\n'));
  return listSolveItems(bank).map(({ question, passage, fingerprint }) => ({
    question,
    fingerprint,
    preamble: passage && `# Passage\n${passage.text}`,
    body: question.type === 'DS' ? question.stem : formatQuestion(question),
    key: CHOICE_LETTERS[question.correctIndex],
  }));
}

async function loadReasoningItems() {
  const { items, faults } = await compileIntegratedReasoning();
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return listReasoningSolveItems(items).map(({ question, fingerprint }) => ({
    question,
    fingerprint,
    preamble: `# Exhibits\n${formatExhibits(question)}`,
    body: formatReasoningQuestion(question),
    key: formatReasoningKey(question),
  }));
}

async function loadTopic(topicId) {
  const items = await (topicId === REASONING_ID ? loadReasoningItems() : loadBankItems(topicId));
  const ledger = readLedger(topicId);
  const listByStatus = (status) => items.filter((item) => getSolveStatus(ledger, item) === status);
  return { ledger, listByStatus };
}

async function printUnsolved(topicId) {
  let previousPreamble;
  for (const item of (await loadTopic(topicId)).listByStatus('unsolved')) {
    const { preamble, body, fingerprint } = item;
    if (preamble && preamble !== previousPreamble) console.log(`${preamble}\n`);
    previousPreamble = preamble;
    console.log(`## ${fingerprint}\n${body}\n`);
  }
}

async function recordAnswers(topicId) {
  const { ledger, listByStatus } = await loadTopic(topicId);
  const itemsByCode = indexBy(listByStatus('unsolved'), ({ fingerprint }) => fingerprint);
  const lines = (await text(process.stdin)).split('\n').filter((line) => line.trim());
  for (const line of lines) {
    const [code, letter = '', ...objection] = line.trim().split(/\s+/);
    const { question, fingerprint, key } = itemsByCode.get(code.toLowerCase()) ?? {};
    if (!question) throw new Error(`"${code}" is not the code of an unsolved item`);
    const verdict = letter.toUpperCase() === key && objection.length === 0 ? 'agreed' : 'disputed';
    const firstVerdict = ledger.get(question.id)?.firstVerdict ?? verdict;
    ledger.set(question.id, { fingerprint, firstVerdict, verdict });
  }
  writeLedger(topicId, ledger);
  for (const { question, fingerprint, key } of listByStatus('disputed')) {
    console.log(`disputed: ${fingerprint} ${question.id}, key ${key}`);
  }
  console.log(`${lines.length} recorded, ${listByStatus('unsolved').length} unsolved`);
}

async function printStatus() {
  const firstVerdicts = [];
  for (const id of [...topics.map((topic) => topic.id), REASONING_ID]) {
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
