import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { selectRows } from '../../backend/server/database.js';
import { createEssayBody, submitEssay } from '../support/essays.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createAttempt, listQuestions } from '../support/study.js';
import {
  bookSession,
  createBookableTutor,
  createBookedPair,
  listSlots,
  START_TIME,
} from '../support/tutoring.js';

const server = await startServer();
after(server.close);
server.clock.set(START_TIME);

const [question] = await listQuestions(server, 'ps-fractions');

/** Returns a learner with a record in every domain. `marker` is in every text that they wrote. */
async function createLearnerWithRecords(testContext, marker) {
  const learner = await server.createLearner({ displayName: `${marker}-name` });
  await learner.post('/sync', {
    attempts: [createAttempt(server, question, { id: `${marker}-attempt` })],
  });
  await bookSession(learner, await createBookableTutor(server), { note: `${marker}-note` });
  await submitEssay(learner, { body: `${marker}-essay ${createEssayBody(60)}` });
  await (await openSocket(testContext, server, learner)).sendMessage({ body: `${marker}-message` });
  const { test: practiceTest } = (await learner.post('/tests')).body;
  return { ...learner, testId: practiceTest.id };
}

async function listTablesMatching(pattern) {
  const { database } = server.context;
  const matches = [];
  for (const table of await database.getQueryInterface().showAllTables()) {
    const rows = await selectRows(
      database,
      `SELECT 1 FROM ${table} item WHERE item::text ~ $pattern`,
      { pattern },
    );
    if (rows.length > 0) matches.push(table);
  }
  return matches;
}

const exportText = async (learner) => JSON.stringify((await learner.get('/me/export')).body);

test('the export holds the records of every domain', async (testContext) => {
  const learner = await createLearnerWithRecords(testContext, 'mine');
  const text = await exportText(learner);
  const expectedParts = [
    learner.email,
    learner.testId,
    'mine-name',
    'mine-attempt',
    'mine-note',
    'mine-essay',
    'mine-message',
  ];
  assert.deepEqual(
    expectedParts.filter((part) => !text.includes(part)),
    [],
  );
});

test('the export lists the questions that the learner downloaded', async () => {
  const learner = await server.createLearner();
  await (await server.createLearner()).get('/diagnostic');
  const { questions } = (await learner.get('/topics/ps-fractions/content')).body;
  const { questionDownloads } = (await learner.get('/me/export')).body;
  assert.deepEqual(
    questionDownloads.flatMap(({ questionIds }) => questionIds).sort(),
    questions.map(({ id }) => id).sort(),
  );
});

test('the export holds nothing of another learner', async (testContext) => {
  const other = await createLearnerWithRecords(testContext, 'theirs');
  assert.doesNotMatch(
    await exportText(await server.createLearner()),
    new RegExp(`theirs-|${other.id}|${other.testId}`),
  );
});

test('deletion leaves the learner’s id, address and text in no table', async (testContext) => {
  const learner = await createLearnerWithRecords(testContext, 'erasable');
  await server.anonymous.post('/auth/code', { email: learner.email });
  const pattern = `erasable-|${learner.id}|${learner.email}|${learner.testId}`;
  assert.notDeepEqual(await listTablesMatching(pattern), []);

  await learner.delete('/me');
  assert.deepEqual(await listTablesMatching(pattern), []);
});

test('deletion frees the learner’s booked slot', async () => {
  const { learner, tutor, booking } = await createBookedPair(server);
  await learner.delete('/me');
  assert.ok((await listSlots(tutor)).some(({ id }) => id === booking.slotId));
});

test('deletion ends the sessions on other devices', async (testContext) => {
  const learner = await server.createLearner();
  const otherDevice = await server.createCaller(learner);
  const { socket } = await openSocket(testContext, server, otherDevice);
  await Promise.all([once(socket, 'disconnect'), learner.delete('/me')]);
  assert.equal((await otherDevice.get('/me')).status, 401);
});

test('signing up again after deletion gives no second trial', async () => {
  const original = await server.createLearner();
  await original.delete('/me');
  const learner = await server.createLearner({ email: original.email });
  assert.equal((await learner.get('/me')).body.profile.subscriptionStatus, 'expired');
});

test('a tutor cannot delete their own account', async () => {
  assert.equal((await (await server.createTutor()).delete('/me')).status, 404);
});
