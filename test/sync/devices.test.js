import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createEstimate, updateEstimate } from '@ascentile/rules/estimate';
import { sortAttempts } from '@ascentile/rules/mastery';
import { readCatalog } from '../../frontend/src/offline/content.js';
import { readEstimate } from '../../frontend/src/offline/estimate.js';
import { assertConverged, syncPhones } from '../support/convergence.js';
import { openPhone } from '../support/phone.js';
import { buildTodayPlan, finishSet } from '../support/plan.js';
import { startServer } from '../support/server.js';
import { createAttempt, listQuestions } from '../support/study.js';

const server = await startServer();
after(server.close);

async function openTwoPhones(testContext) {
  const learner = await server.createLearner();
  return [
    await openPhone(testContext, server, learner),
    await openPhone(testContext, server, learner),
  ];
}

const findSet = (tasks) => tasks.find(({ kind }) => kind === 'set');

test('offline work on a phone and later work on a tablet merge, and the task stays finished', async (t) => {
  const [phone, tablet] = await openTwoPhones(t);
  const task = findSet(await buildTodayPlan(phone));
  await syncPhones([phone, tablet]);

  const phoneAttempts = await finishSet(phone, task);
  const tabletAttempts = await tablet.practise(task.refId, 3, { correct: false });
  await syncPhones([tablet, phone]);

  await assertConverged(server, [phone, tablet], [...phoneAttempts, ...tabletAttempts]);
  assert.deepEqual(await tablet.query('SELECT id FROM tasks WHERE done = 1'), [{ id: task.id }]);
});

test('the first plan to reach the server stands, and finished work from the other counts', async (t) => {
  const [first, second] = await openTwoPhones(t);
  const standingTasks = await buildTodayPlan(first);
  await second.practise('sc-idiom', 3, { correct: false });
  const finishedTask = findSet(await buildTodayPlan(second));
  await finishSet(second, finishedTask);
  await syncPhones([first, second]);

  const expectedIds = [...standingTasks, finishedTask].map(({ id }) => id).sort();
  for (const phone of [first, second]) {
    assert.deepEqual(
      (await phone.query('SELECT id FROM tasks ORDER BY id')).map(({ id }) => id),
      expectedIds,
    );
  }
});

test('a new phone gets a history of several pages back', async (t) => {
  const learner = await server.createLearner();
  const questions = await listQuestions(server, 'ps-rates');
  const batches = Array.from({ length: 8 }, () =>
    questions.map((question) => createAttempt(server, question)),
  );
  for (const attempts of batches) await learner.post('/sync', { attempts });

  await assertConverged(server, [await openPhone(t, server, learner)], batches.flat());
});

test('a flag that changes while its request is in flight is sent again', async (t) => {
  const [phone, tablet] = await openTwoPhones(t);
  const [{ questionId }] = await phone.practise('sc-verbs', 1);
  await phone.account.practice.setFlag(questionId, true);
  phone.conditions.interceptRequest = async (send) => {
    phone.conditions.interceptRequest = null;
    await phone.account.practice.setFlag(questionId, false);
    return send();
  };
  await syncPhones([phone, tablet]);
  assert.deepEqual(await tablet.query('SELECT flagged FROM flags'), [{ flagged: false }]);
});

test('an older attempt from another phone corrects the checkpointed estimate', async (t) => {
  const [phone, tablet] = await openTwoPhones(t);
  await tablet.practise('sc-verbs', 3, { correct: false });
  await phone.practise('cr-weaken', 3);
  await phone.account.queue.catchUp();
  await syncPhones([tablet, phone]);

  const { topics } = await phone.account.database.read(readCatalog);
  const expected = updateEstimate(
    createEstimate(topics),
    sortAttempts(await phone.query('SELECT * FROM attempts')),
  );
  assert.deepEqual(await phone.account.database.read((sql) => readEstimate(sql, topics)), expected);
});

test('the diagnostic resumes on another phone', async (t) => {
  const [phone, tablet] = await openTwoPhones(t);
  const advancedRun = await phone.answer(await phone.account.practice.startDiagnostic());
  await syncPhones([phone, tablet]);
  assert.equal(
    (await tablet.account.practice.startDiagnostic()).current.questionId,
    advancedRun.current.questionId,
  );
});
