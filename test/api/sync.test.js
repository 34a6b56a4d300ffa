import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, toIsoString } from '@ascentile/rules/time';
import { startServer } from '../support/server.js';
import { countStatements } from '../support/statements.js';
import { createAttempt, getWrongIndex, listQuestions } from '../support/study.js';

const server = await startServer();
after(server.close);
const questions = await listQuestions(server, 'ps-rates');
const [question] = questions;

const createAttempts = (count) =>
  Array.from({ length: count }, (_, index) =>
    createAttempt(server, questions[index % questions.length]),
  );
const postSync = async (learner, request) => (await learner.post('/sync', request)).body;
const syncNewLearner = async (request, profile) =>
  postSync(await server.createLearner(profile), request);

test('acceptance 2, mastery update: the server derives theta 0.15 from one right answer', async () => {
  const levelQuestion = await server.models.Question.findOne({
    where: { difficulty: 0, reserved: false },
  });
  const { changes } = await syncNewLearner({ attempts: [createAttempt(server, levelQuestion)] });
  assert.deepEqual(
    changes.mastery.map(({ theta }) => theta),
    [0.15],
  );
});

test('the server marks answers itself', async () => {
  const attempt = createAttempt(server, question, {
    chosenIndex: getWrongIndex(question),
    correct: true,
    difficulty: 3,
  });
  const [stored] = (await syncNewLearner({ attempts: [attempt] })).changes.attempts;
  assert.deepEqual([stored.correct, stored.difficulty], [false, question.difficulty]);
});

test('a repeated attempt is acknowledged and changes nothing', async () => {
  const learner = await server.createLearner();
  const attempt = createAttempt(server, question);
  const first = await postSync(learner, { attempts: [attempt, attempt] });
  const second = await postSync(learner, {
    attempts: [{ ...attempt, chosenIndex: getWrongIndex(question) }],
  });
  assert.deepEqual([second.rejected, second.attemptCount, second.changes], [[], 1, first.changes]);
});

test('each bad row gets its own reason and blocks nothing', async () => {
  const faults = [
    { questionId: 'missing' },
    { chosenIndex: 5 },
    { context: 'test' },
    { answeredAt: 'today' },
  ];
  const attempts = [
    ...faults.map((fault) => createAttempt(server, question, fault)),
    null,
    ...createAttempts(1),
  ];
  const { rejected, attemptCount } = await syncNewLearner({ attempts });
  assert.deepEqual(rejected.map(({ reason }) => reason.split(':')[0]).sort(), [
    'answeredAt',
    'chosenIndex',
    'context',
    'id',
    'questionId',
  ]);
  assert.equal(attemptCount, 1);
});

test('more than 200 rows of a kind are refused', async () => {
  assert.match(
    (await syncNewLearner({ attempts: createAttempts(201) })).error.message,
    /attempts: .*200/,
  );
});

test('an expired learner can still sync', async () => {
  assert.equal(
    (await syncNewLearner({ attempts: createAttempts(2) }, { subscriptionStatus: 'expired' }))
      .attemptCount,
    2,
  );
});

test('a time in the future is pulled back and returned', async () => {
  const answeredAt = toIsoString(server.clock.now() + 400 * DAY_MS);
  const { changes } = await syncNewLearner({
    attempts: [createAttempt(server, question, { answeredAt })],
  });
  assert.ok(Date.parse(changes.attempts[0].answeredAt) <= server.clock.now());
});

test('an older flag loses, and its sender gets the newer one back', async () => {
  const learner = await server.createLearner();
  const olderFlag = {
    questionId: question.id,
    flagged: true,
    updatedAt: toIsoString(server.clock.now()),
  };
  server.clock.advance(HOUR_MS);
  const newerFlag = { ...olderFlag, flagged: false, updatedAt: toIsoString(server.clock.now()) };
  const { cursor } = await postSync(learner, { flags: [newerFlag] });
  assert.deepEqual((await postSync(learner, { cursor, flags: [olderFlag] })).changes.flags, [
    newerFlag,
  ]);
});

test('a reader that follows the cursor misses nothing from parallel writers', async () => {
  const learner = await server.createLearner();
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 40 }, () => postSync(learner, { attempts: createAttempts(20) })),
  );
  writes.finally(() => (isWriting = false));

  const pulledIds = [];
  let page = { cursor: 0 };
  for (let isLastPull = false; !isLastPull || page.more;) {
    isLastPull = !isWriting;
    page = await postSync(learner, { cursor: page.cursor });
    pulledIds.push(...page.changes.attempts.map(({ id }) => id));
  }
  assert.deepEqual([pulledIds.length, new Set(pulledIds).size], [800, 800]);
});

test('1 attempt and 200 take the same number of statements', async () => {
  const counts = [];
  for (const attemptCount of [1, 200]) {
    const learner = await server.createLearner();
    counts.push(
      await countStatements(server, () =>
        postSync(learner, { attempts: createAttempts(attemptCount) }),
      ),
    );
  }
  assert.equal(counts[0], counts[1]);
});
