import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ascentile/rules/time';
import { createTaker, GRADABLE_ESSAY, startTaker } from '../support/exams.js';
import { createHttpClient } from '../support/http.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

before(async () => {
  server = await startServer();
  server.clock.freeze();
});

after(() => server.close());

const pauseTest = (taker, pauseId) => taker.callRoute('post', '/pause', { pauseId });

async function readStoredRows({ test: { id } }) {
  const { PracticeTest, TestItem } = server.models;
  return [
    await PracticeTest.findByPk(id, { raw: true }),
    await TestItem.findAll({ where: { testId: id }, order: ['sectionId', 'number'], raw: true }),
  ];
}

async function assertAnswerChangesNothing(taker, answer, expectedStatus = 409) {
  const storedRows = await readStoredRows(taker);
  assert.equal((await taker.learner.post(`${taker.path}/answers`, answer)).status, expectedStatus);
  assert.deepEqual(await readStoredRows(taker), storedRows);
}

const countDistinct = (values) => new Set(values).size;

describe('starting', () => {
  test('simultaneous starts make one test', async () => {
    const learner = await server.createLearner();
    const replies = await Promise.all([1, 2, 3, 4].map(() => learner.post('/tests')));
    assert.equal(countDistinct(replies.map(({ body }) => body.test.id)), 1);
    assert.equal((await learner.get('/tests')).body.tests.length, 1);
  });

  test('an abandoned test counts against the trial', async () => {
    const taker = await createTaker(server);
    await taker.callRoute('post', '/quit');
    const { status, body } = await taker.learner.post('/tests');
    assert.deepEqual(
      [status, body.error.code, body.error.reason],
      [403, 'subscription_required', 'trial_test_used'],
    );
  });

  test('an expired learner cannot start', async () => {
    const learner = await server.createLearner({ subscriptionStatus: 'expired' });
    assert.equal((await learner.post('/tests')).status, 403);
  });

  test('a started test continues after the trial ends', async () => {
    const learner = await server.createLearner({ trialEndsAt: server.clock.now() + MINUTE_MS });
    const taker = await startTaker(server, learner);
    server.clock.advance(2 * MINUTE_MS);
    await taker.reachSection('ir');
    assert.equal((await taker.sendAnswer()).question.number, 2);
  });

  test('a pool that cannot fill a test leaves the trial allowance unspent', async (testContext) => {
    const setRetired = (retired) =>
      server.models.ReasoningItem.unscoped().update({ retired }, { where: { type: 'TA' } });
    await setRetired(true);
    testContext.after(() => setRetired(false));
    const learner = await server.createLearner();
    assert.equal((await learner.post('/tests')).body.error.code, 'no_test_content');
    assert.equal((await learner.get('/me')).body.profile.trialTestUsed, false);
  });

  test('another learner’s test is not found', async () => {
    const { path } = await createTaker(server);
    const stranger = await server.createLearner();
    const replies = [
      await stranger.get(path),
      await stranger.post(`${path}/quit`),
      await stranger.get(`${path}/review`),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [404, 404, 404],
    );
  });
});

test('a history of 150 tests is listed whole', async () => {
  const taker = await createTaker(server);
  await taker.callRoute('post', '/quit');
  const [{ id, ...fields }] = await readStoredRows(taker);
  await server.models.PracticeTest.bulkCreate(Array(149).fill(fields));
  assert.equal((await taker.learner.get('/tests')).body.tests.length, 150);
});

describe('answering', () => {
  test('a repeated answer changes nothing', async () => {
    const taker = await createTaker(server, 'ir');
    const rightAnswer = await taker.createAnswer();
    await taker.sendAnswer({ correct: false });
    await assertAnswerChangesNothing(taker, rightAnswer);
  });

  test('simultaneous copies of an answer count once', async () => {
    const taker = await createTaker(server, 'ir');
    const answer = await taker.createAnswer();
    const replies = await Promise.all(
      [1, 2, 3].map(() => taker.learner.post(`${taker.path}/answers`, answer)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });

  test('a late answer changes nothing', async () => {
    const taker = await createTaker(server, 'ir');
    server.clock.advance(30 * MINUTE_MS);
    await assertAnswerChangesNothing(taker, await taker.createAnswer());
  });

  test('an out-of-turn answer changes nothing', async () => {
    const taker = await createTaker(server, 'ir');
    const answer = await taker.createAnswer();
    await assertAnswerChangesNothing(taker, { ...answer, number: 2 });
    await assertAnswerChangesNothing(taker, { ...answer, sectionId: 'quant' });
  });

  test('an answer during the pause changes nothing', async () => {
    const taker = await createTaker(server, 'ir');
    const answer = await taker.createAnswer();
    await pauseTest(taker, 'first');
    await assertAnswerChangesNothing(taker, answer);
  });

  test('malformed responses are refused with a 400', async () => {
    const taker = await createTaker(server, 'ir');
    const answer = await taker.createAnswer();
    for (const responses of [[0], [0, 9], [0, -1], [0, 0.5], 'AB', null]) {
      await assertAnswerChangesNothing(taker, { ...answer, responses }, 400);
    }
  });

  test('a server that is killed in mid-section loses nothing', async (testContext) => {
    const first = await startServerProcess(server.databaseUrl);
    testContext.after(first.kill);
    const taker = await startTaker(
      server,
      createHttpClient(first.url, (await server.createLearner()).token),
    );
    await taker.reachSection('ir');
    await taker.sendAnswer();
    const beforeRestart = await taker.refreshTest();

    await first.kill();
    testContext.after((await startServerProcess(server.databaseUrl, { port: first.port })).kill);

    assert.deepEqual(await taker.refreshTest(), beforeRestart);
    assert.equal((await taker.sendAnswer()).question.number, 3);
  });
});

describe('the clock', () => {
  test('a paused test withholds its question and returns the same one', async () => {
    const taker = await createTaker(server, 'ir');
    const { question } = taker.test;
    assert.equal((await pauseTest(taker, 'first')).question, undefined);
    assert.deepEqual((await taker.callRoute('post', '/resume')).question, question);
  });

  test('time on a question excludes the pause', async () => {
    const taker = await createTaker(server, 'ir');
    server.clock.advance(40 * SECOND_MS);
    await pauseTest(taker, 'first');
    server.clock.advance(8 * MINUTE_MS);
    await taker.callRoute('post', '/resume');
    server.clock.advance(20 * SECOND_MS);
    await taker.sendAnswer();
    await taker.callRoute('post', '/quit');
    assert.equal((await taker.listReviewItems())[0].secondsSpent, 60);
  });

  test('the sweep abandons an overlong pause with no call from the phone', async () => {
    const taker = await createTaker(server);
    await pauseTest(taker, 'first');
    server.clock.advance(8 * MINUTE_MS + 1);
    await server.sweep();
    assert.equal((await server.models.PracticeTest.findByPk(taker.test.id)).status, 'abandoned');
  });

  test('a test whose sections all run out gets the lowest scores', async () => {
    const taker = await createTaker(server);
    server.clock.advance(4 * HOUR_MS);
    const { status, irScore, quantScaled, verbalScaled } = await taker.refreshTest();
    assert.deepEqual([status, irScore, quantScaled, verbalScaled], ['finished', 1, 6, 6]);
  });
});

describe('the essay', () => {
  test('the last draft is sent for grading when time runs out', async () => {
    const taker = await createTaker(server);
    await taker.callRoute('put', '/essay', { body: `${GRADABLE_ESSAY} It costs $1.` });
    server.clock.advance(4 * HOUR_MS);
    const { status, body } = await server.models.Essay.findByPk(
      (await taker.refreshTest()).essayId,
    );
    assert.deepEqual([status, body], ['submitted', `${GRADABLE_ESSAY} It costs $1.`]);
  });

  test('an essay under 50 words stays a draft', async () => {
    const taker = await createTaker(server);
    await taker.reachSection('ir', { essayBody: 'Too short to grade.' });
    await taker.callRoute('post', '/quit');
    assert.equal((await taker.refreshTest()).essayStatus, 'draft');
  });

  test('an essay over the character limit is refused with its cause', async () => {
    const { learner, path } = await createTaker(server);
    const { body } = await learner.put(`${path}/essay`, { body: 'x'.repeat(20_001) });
    assert.match(body.error.fields.body, /20,000 characters/);
  });
});
