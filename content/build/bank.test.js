import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { compileBank } from './bank.js';
import { findGiveaways } from './giveaways.js';
import { readTopics } from './topics.js';

const createChoice = (text) => ({ text, reason: 'is explained.' });
const ITEM = {
  id: 'sample',
  difficulty: 0,
  stem: 'First paragraph.\n\nWhich is right?',
  key: createChoice('Right'),
  distractors: ['One', 'Two', 'Three', 'Four'].map(createChoice),
  solution: 'Read it.',
};

function compileSource(testContext, relativePath, text) {
  const directory = mkdtempSync(path.join(tmpdir(), 'bank-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'practice', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(path.join(directory, 'package.json'), '{ "type": "module" }');
  writeFileSync(filePath, text);
  return compileBank([filePath], readTopics());
}

test('a Verbal key is the choice that was marked as the key', async (t) => {
  const [{ choices, correctIndex }] = (
    await compileSource(t, 'cr-weaken/01.yaml', stringify([ITEM]))
  ).questions;
  assert.equal(choices[correctIndex], 'Right');
});

test('a source with a byte-order mark and CRLF compiles the same', async (t) => {
  const source = stringify([ITEM]);
  assert.deepEqual(
    await compileSource(t, 'cr-weaken/01.yaml', `\ufeff${source.replaceAll('\n', '\r\n')}`),
    await compileSource(t, 'cr-weaken/01.yaml', source),
  );
});

test('a faulty item is reported with its file, id and cause', async (t) => {
  const { faults } = await compileSource(
    t,
    'cr-weaken/01.yaml',
    stringify([{ ...ITEM, solution: 'An **unclosed mark.' }]),
  );
  assert.match(faults[0], /01\.yaml: sample: text has raw markup/);
});

test('a Problem Solving key that the second method contradicts is a fault', async (t) => {
  const source = `export default {
    difficulty: 0, variants: [{}], verify: () => 4,
    build: () => ({ stem: '2 + 2?', answer: 5, solution: 'Add.', distractors: [1, 2, 3, 6].map((n) => [n, 'slips.']) }),
  };`;
  const { faults } = await compileSource(t, 'ps-rates/sum.js', source);
  assert.match(faults[0], /sum\.js: ps-rates\.sum\.1: answer is 5 but verify\(\) returned 4/);
});

test('a Data Sufficiency key that enumeration contradicts is a fault', async (t) => {
  const source = `export default {
    difficulty: 0, stem: 'What is x?', approach: 'Test both signs.',
    listCases: () => [-2, 1, 2].map((x) => ({ x })), getAnswer: ({ x }) => x, describeCase: () => 'a case',
    statements: {
      square: { text: 'x² = 4', holds: ({ x }) => x * x === 4, reason: 'Take the root.' },
      sign: { text: 'x > 0', holds: ({ x }) => x > 0, reason: 'Many fit.' },
    },
    variants: [{ pair: ['square', 'sign'], key: 'A' }],
  };`;
  const { faults } = await compileSource(t, 'ds-equations/root.js', source);
  assert.match(faults[0], /key is A but enumeration gives C/);
});

test('a bank in which the longest choice is always right is a fault', () => {
  const questions = Array.from({ length: 100 }, (_, index) => ({
    type: 'CR',
    choices: ['a', 'bb', 'ccc', 'dddd'].toSpliced(index % 5, 0, 'the longest'),
    correctIndex: index % 5,
  }));
  assert.ok(findGiveaways(questions).includes('CR: always picking "longest" scores 100%'));
});
