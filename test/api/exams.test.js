import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { groupBy, mean } from '@ascentile/rules/collections';
import { totalScore } from '@ascentile/rules/scoring';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@ascentile/rules/time';
import { GRADABLE_ESSAY, startTaker } from '../support/exams.js';
import { createHttpClient } from '../support/http.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createAttempt } from '../support/study.js';

let server;

before(async () => {
  server = await startServer();
  server.clock.freeze();
});

after(() => server.close());

async function createTaker(sectionId) {
  const taker = await startTaker(server, await server.createLearner());
  if (sectionId) await taker.reachSection(sectionId);
  return taker;
}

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
    const taker = await createTaker();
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
    const { path } = await createTaker();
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

describe('answering', () => {
  test('a repeated answer changes nothing', async () => {
    const taker = await createTaker('ir');
    const rightAnswer = await taker.createAnswer();
    await taker.sendAnswer({ correct: false });
    await assertAnswerChangesNothing(taker, rightAnswer);
  });

  test('simultaneous copies of an answer count once', async () => {
    const taker = await createTaker('ir');
    const answer = await taker.createAnswer();
    const replies = await Promise.all(
      [1, 2, 3].map(() => taker.learner.post(`${taker.path}/answers`, answer)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });

  test('a late answer changes nothing', async () => {
    const taker = await createTaker('ir');
    server.clock.advance(30 * MINUTE_MS);
    await assertAnswerChangesNothing(taker, await taker.createAnswer());
  });

  test('an out-of-turn answer changes nothing', async () => {
    const taker = await createTaker('ir');
    const answer = await taker.createAnswer();
    await assertAnswerChangesNothing(taker, { ...answer, number: 2 });
    await assertAnswerChangesNothing(taker, { ...answer, sectionId: 'quant' });
  });

  test('an answer during the pause changes nothing', async () => {
    const taker = await createTaker('ir');
    const answer = await taker.createAnswer();
    await pauseTest(taker, 'first');
    await assertAnswerChangesNothing(taker, answer);
  });

  test('malformed responses are refused with a 400', async () => {
    const taker = await createTaker('ir');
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
    const taker = await createTaker('ir');
    const { question } = taker.test;
    assert.equal((await pauseTest(taker, 'first')).question, undefined);
    assert.deepEqual((await taker.callRoute('post', '/resume')).question, question);
  });

  test('time on a question excludes the pause', async () => {
    const taker = await createTaker('ir');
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
    const taker = await createTaker();
    await pauseTest(taker, 'first');
    server.clock.advance(8 * MINUTE_MS + 1);
    await server.sweep();
    assert.equal((await server.models.PracticeTest.findByPk(taker.test.id)).status, 'abandoned');
  });

  test('a test whose sections all run out gets the lowest scores', async () => {
    const taker = await createTaker();
    server.clock.advance(4 * HOUR_MS);
    const { status, irScore, quantScaled, verbalScaled } = await taker.refreshTest();
    assert.deepEqual([status, irScore, quantScaled, verbalScaled], ['finished', 1, 6, 6]);
  });
});

describe('the essay', () => {
  test('the last draft is sent for grading when time runs out', async () => {
    const taker = await createTaker();
    await taker.callRoute('put', '/essay', { body: `${GRADABLE_ESSAY} It costs $1.` });
    server.clock.advance(4 * HOUR_MS);
    const { status, body } = await server.models.Essay.findByPk(
      (await taker.refreshTest()).essayId,
    );
    assert.deepEqual([status, body], ['submitted', `${GRADABLE_ESSAY} It costs $1.`]);
  });

  test('an essay under 50 words stays a draft', async () => {
    const taker = await createTaker();
    await taker.reachSection('ir', { essayBody: 'Too short to grade.' });
    await taker.callRoute('post', '/quit');
    assert.equal((await taker.refreshTest()).essayStatus, 'draft');
  });

  test('an essay over the character limit is refused with its cause', async () => {
    const { learner, path } = await createTaker();
    const { body } = await learner.put(`${path}/essay`, { body: 'x'.repeat(20_001) });
    assert.match(body.error.fields.body, /20,000 characters/);
  });
});

describe('before a test ends', () => {
  let taker;
  let question;

  before(async () => {
    taker = await createTaker('quant');
    question = await server.models.Question.findByPk((await taker.readKey()).questionId);
    await taker.sendAnswer();
  });

  test('its replies hold no key, explanation, verdict or difficulty', async () => {
    const replies = [];
    await (
      await createTaker()
    ).advanceUntil((reply) => {
      replies.push(reply);
      return reply.question?.type === 'RC';
    });
    assert.doesNotMatch(
      JSON.stringify(replies),
      /"(correct|correctIndex|explanation|difficulty|questionId|familyId)":/,
    );
  });

  test('it cannot be reviewed', async () => {
    assert.equal((await taker.learner.get(`${taker.path}/review`)).status, 409);
  });

  test('sync carries none of its answers', async () => {
    const { attempts, mastery } = (await taker.learner.post('/sync', {})).body.changes;
    assert.deepEqual([attempts, mastery], [[], []]);
  });

  test('sync neither marks nor flags a reserved question', async () => {
    const flag = {
      questionId: question.id,
      flagged: true,
      updatedAt: toIsoString(server.clock.now()),
    };
    const { body } = await taker.learner.post('/sync', {
      attempts: [createAttempt(server, question)],
      flags: [flag],
    });
    assert.equal(body.rejected.length, 2);
  });

  test('no download, lookup or export holds its question', async () => {
    const { learner } = taker;
    const replies = [
      await learner.get(`/topics/${question.topicId}/content`),
      await learner.get('/diagnostic'),
      await learner.post('/me/questions/lookup', { ids: [question.id] }),
      await learner.get('/me/export'),
    ];
    for (const { status, body } of replies) {
      assert.equal(status, 200);
      assert.ok(!JSON.stringify(body).includes(question.id));
    }
  });
});

describe('after a test ends', () => {
  test('an abandoned test’s answers reach mastery', async () => {
    const taker = await createTaker('quant');
    await taker.sendAnswer();
    await taker.callRoute('post', '/quit');
    const { attempts, mastery } = (await taker.learner.post('/sync', {})).body.changes;
    assert.deepEqual(
      attempts.map(({ context, correct }) => [context, correct]),
      [['test', true]],
    );
    assert.ok(mastery[0].theta > 0);
  });

  test('an abandoned test’s review explains every question that it showed', async () => {
    const taker = await createTaker('ir');
    await taker.sendAnswer();
    await taker.callRoute('post', '/quit');
    const items = await taker.listReviewItems();
    assert.deepEqual(
      items.map(({ correct }) => correct),
      [true, null],
    );
    assert.ok(items.every(({ question }) => question.explanation.length > 0));
  });

  test('an Integrated Reasoning item with one wrong part is wrong', async () => {
    const taker = await createTaker('ir');
    const { rightResponses, wrongResponses } = await taker.readKey();
    await taker.callRoute('post', '/answers', {
      sectionId: 'ir',
      number: 1,
      responses: [rightResponses[0], wrongResponses[1]],
    });
    await taker.callRoute('post', '/quit');
    assert.equal((await taker.listReviewItems())[0].correct, false);
  });
});

describe('four tests by one subscriber', () => {
  const ANSWER_PATTERNS = [
    () => true,
    () => false,
    ({ number }) => number % 2 > 0,
    ({ number }) => number % 3 > 0,
  ];
  const sittings = [];
  let learner;

  before(async () => {
    learner = await server.createLearner({ subscriptionStatus: 'active' });
    for (const isCorrect of ANSWER_PATTERNS) {
      const taker = await startTaker(server, learner);
      sittings.push({
        taker,
        result: await taker.finishTest({ isCorrect }),
        items: await taker.listReviewItems(),
      });
      server.clock.advance(HOUR_MS);
    }
  });

  test('each has the exam’s mix of types', () => {
    for (const { items } of sittings) {
      const counts = [...groupBy(items, ({ type }) => type)].map(([type, { length }]) => [
        type,
        length,
      ]);
      assert.deepEqual(Object.fromEntries(counts), {
        MSR: 3,
        TA: 3,
        GI: 3,
        TPA: 3,
        PS: 18,
        DS: 13,
        RC: 13,
        CR: 10,
        SC: 13,
      });
    }
  });

  test('each covers all 36 topics', () => {
    assert.deepEqual(
      sittings.map(({ items }) =>
        countDistinct(items.flatMap(({ question }) => question.topicId ?? [])),
      ),
      [36, 36, 36, 36],
    );
  });

  test('none uses a family twice', () => {
    assert.deepEqual(
      sittings.map(({ items }) =>
        countDistinct(items.flatMap(({ question }) => question.familyId ?? [])),
      ),
      [67, 67, 67, 67],
    );
  });

  test('no question or passage is repeated', () => {
    const items = sittings.flatMap((sitting) => sitting.items);
    assert.equal(countDistinct(items.map(({ questionId }) => questionId)), 4 * 79);
    assert.equal(countDistinct(items.flatMap(({ question }) => question.passageId ?? [])), 4 * 4);
  });

  test('right answers draw harder questions than wrong ones', () => {
    const [allRight, allWrong] = sittings.map(({ items }) =>
      mean(items.map(({ question }) => question.difficulty)),
    );
    assert.ok(allRight - allWrong > 1, `mean difficulties are ${allRight} and ${allWrong}`);
  });

  test('all right scores 800 and all wrong scores 200', () => {
    assert.deepEqual(
      sittings.slice(0, 2).map(({ result }) => result.totalScore),
      [800, 200],
    );
  });

  test('each total follows from its scaled scores', () => {
    for (const { result } of sittings)
      assert.equal(result.totalScore, totalScore(result.quantScaled, result.verbalScaled));
  });

  test('a fifth test avoids the questions of the test that was just reviewed', async () => {
    const reviewedIds = (await sittings[0].taker.listReviewItems()).map(
      ({ questionId }) => questionId,
    );
    const taker = await startTaker(server, learner);
    await taker.finishTest();
    const repeats = (await taker.listReviewItems()).filter(({ questionId }) =>
      reviewedIds.includes(questionId),
    );
    assert.deepEqual(repeats, []);
  });
});
