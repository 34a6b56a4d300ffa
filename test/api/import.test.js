import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importPack } from '../../backend/apps/content/service.js';
import { startServer } from '../support/server.js';
import { createAttempt } from '../support/study.js';

const server = await startServer();
const directory = mkdtempSync(path.join(tmpdir(), 'pack-'));
after(server.close);
after(() => rmSync(directory, { recursive: true }));

const TOPIC = { id: 'sums', section: 'quant', type: 'PS', name: 'Sums', order: 1 };
const QUESTION = {
  id: 'sums.1',
  topicId: 'sums',
  type: 'PS',
  stem: 'What is $1 + $2?',
  choices: ['$1', '$2', '$3', '$4', '$5'],
  correctIndex: 2,
  explanation: 'Add.',
  difficulty: 0,
};

const formatLines = (rows) => rows.map((row) => JSON.stringify(row)).join('\n');

/** Imports a pack with `questions` and returns how many rows it wrote or retired. */
async function importQuestions(questions, transformText = (text) => text) {
  for (const [name, rows] of Object.entries({
    topics: [TOPIC],
    questions,
    passages: [],
    lessons: [],
  })) {
    writeFileSync(path.join(directory, `${name}.jsonl`), transformText(formatLines(rows)));
  }
  const results = await importPack(
    server.context,
    directory,
    server.context.listDomainParts('packTables'),
  );
  return results.reduce(
    (total, { writtenCount, retiredCount }) => total + writtenCount + retiredCount,
    0,
  );
}

test('a repeated import changes nothing', async () => {
  await importQuestions([QUESTION]);
  assert.equal(await importQuestions([QUESTION]), 0);
});

test('a byte-order mark, CRLF and blank lines import the same', async () => {
  const questions = [QUESTION, { ...QUESTION, id: 'sums.2' }];
  await importQuestions(questions);
  assert.equal(
    await importQuestions(questions, (text) => `\ufeff${text.replaceAll('\n', '\r\n \r\n')}\r\n`),
    0,
  );
});

test('a broken pack names its file, line, id and cause, and changes nothing', async () => {
  await importQuestions([QUESTION]);
  const questions = [
    { ...QUESTION, stem: 'Changed' },
    { ...QUESTION, id: 'sums.2', topicId: 'missing' },
  ];
  await assert.rejects(
    importQuestions(questions),
    /questions\.jsonl:2: sums\.2: topicId: "missing" is not in the pack/,
  );
  assert.equal((await server.models.Question.findByPk(QUESTION.id)).stem, QUESTION.stem);
});

const REVISIONS = {
  correcting: { ...QUESTION, correctIndex: 0, difficulty: 2 },
  retiring: { ...QUESTION, id: 'sums.replacement' },
};

for (const [action, revision] of Object.entries(REVISIONS)) {
  test(`${action} a question leaves past attempts and mastery whole`, async () => {
    await importQuestions([QUESTION]);
    const learner = await server.createLearner();
    const before = await learner.post('/sync', { attempts: [createAttempt(server, QUESTION)] });
    await importQuestions([revision]);
    assert.deepEqual((await learner.post('/sync', {})).body.changes, before.body.changes);
  });
}

test('an answer given offline to a question since retired still counts', async () => {
  await importQuestions([QUESTION]);
  await importQuestions([REVISIONS.retiring]);
  const learner = await server.createLearner();
  assert.equal(
    (await learner.post('/sync', { attempts: [createAttempt(server, QUESTION)] })).body
      .attemptCount,
    1,
  );
});
