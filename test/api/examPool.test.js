import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { groupBy, mean } from '@ascentile/rules/collections';
import { totalScore } from '@ascentile/rules/scoring';
import { HOUR_MS, toIsoString } from '@ascentile/rules/time';
import { createTaker, startTaker } from '../support/exams.js';
import { startServer } from '../support/server.js';
import { createAttempt } from '../support/study.js';

let server;

before(async () => {
  server = await startServer();
  server.clock.freeze();
});

after(() => server.close());

const countDistinct = (values) => new Set(values).size;

describe('before a test ends', () => {
  let taker;
  let question;

  before(async () => {
    taker = await createTaker(server, 'quant');
    question = await server.models.Question.findByPk((await taker.readKey()).questionId);
    await taker.sendAnswer();
  });

  test('its replies hold no key, explanation, verdict or difficulty', async () => {
    const replies = [];
    await (
      await createTaker(server)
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
    const taker = await createTaker(server, 'quant');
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
    const taker = await createTaker(server, 'ir');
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
    const taker = await createTaker(server, 'ir');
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
