import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { KNOWN_ATTEMPT_COUNT } from '@ascentile/rules/mastery';
import { countMistakes, listMistakes } from '../../frontend/src/offline/mistakes.js';
import { startRedoSet, startTestOut } from '../../frontend/src/stores/extraSets.js';
import { openPhone } from '../support/phone.js';
import { importSampleCourse } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
await importSampleCourse(server);

const WRONG = { correct: false };

const openLearnerPhone = async (testContext) =>
  openPhone(testContext, server, await server.createLearner());

const listQuestionIds = (rows) => rows.map(({ questionId }) => questionId);

const readLog = ({ account }, topicId = null) =>
  account.database.read((sql) => listMistakes(sql, { topicId, limit: 50 }));

/** Answers the whole set that `startSet` opens, and returns the attempts. */
async function playSet(phone, startSet, topicId, options) {
  let run = await startSet(phone.account, topicId);
  while (run.current) run = await phone.answer(run, options);
  return run.answers;
}

test('Test out ends as soon as the topic is known', async (t) => {
  const answers = await playSet(await openLearnerPhone(t), startTestOut, 'sums');
  assert.equal(answers.length, KNOWN_ATTEMPT_COUNT);
});

test('Test out asks at most 16 questions', async (t) => {
  const answers = await playSet(await openLearnerPhone(t), startTestOut, 'sums', WRONG);
  assert.equal(answers.length, 16);
});

test('a wrong answer enters the log with its choice and time', async (t) => {
  const phone = await openLearnerPhone(t);
  await phone.practise('sums', 1);
  const [attempt] = await phone.practise('sums', 1, WRONG);
  const pickFields = ({ questionId, chosenIndex, secondsSpent }) => [
    questionId,
    chosenIndex,
    secondsSpent,
  ];
  assert.deepEqual((await readLog(phone)).map(pickFields), [pickFields(attempt)]);
});

test('a flagged question enters the log without an answer', async (t) => {
  const phone = await openLearnerPhone(t);
  await phone.account.practice.setFlag('sums.7', true);
  assert.deepEqual(listQuestionIds(await readLog(phone, 'sums')), ['sums.7']);
});

test('a question that is both wrong and flagged is one mistake', async (t) => {
  const phone = await openLearnerPhone(t);
  const [{ questionId }] = await phone.practise('sums', 1, WRONG);
  await phone.account.practice.setFlag(questionId, true);
  assert.deepEqual(await phone.account.database.read(countMistakes), {
    mistakeCount: 1,
    wrongCount: 1,
    flaggedCount: 1,
  });
});

test('the log filters by topic, newest first', async (t) => {
  const phone = await openLearnerPhone(t);
  const attempts = await phone.practise('verbs', 2, WRONG);
  await phone.practise('sums', 2, WRONG);
  assert.deepEqual(
    listQuestionIds(await readLog(phone, 'verbs')),
    listQuestionIds(attempts).reverse(),
  );
});

test('redoing mistakes correctly empties the log, offline too', async (t) => {
  const phone = await openLearnerPhone(t);
  await phone.practise('sums', 3, WRONG);
  phone.setOffline(true);
  await playSet(phone, startRedoSet, null);
  assert.deepEqual(await readLog(phone), []);
});

test('a second redo starts with the mistakes that the first left out', async (t) => {
  const phone = await openLearnerPhone(t);
  const attempts = await phone.practise('sums', 11, WRONG);
  await playSet(phone, startRedoSet, 'sums', WRONG);
  const run = await startRedoSet(phone.account, 'sums');
  assert.equal(run.current.questionId, attempts.at(-1).questionId);
});
