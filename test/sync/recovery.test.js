import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { saveTopic } from '../../frontend/src/offline/content.js';
import { describeError } from '../../frontend/src/utils/errors.js';
import { assertConverged } from '../support/convergence.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);

async function openPhoneWithAnswers(testContext, answerCount) {
  const learner = await server.createLearner({ minutesPerDay: null });
  const phone = await openPhone(testContext, server, learner);
  return { learner, phone, attempts: await phone.practise('sc-verbs', answerCount) };
}

async function revokeToken(phone) {
  await server.models.Session.destroy({ where: { userId: phone.account.userId } });
  await assert.rejects(phone.account.queue.sync(), { code: 'unauthorized' });
  await waitUntil(() => phone.adapters.databases.files.size === 1);
}

const isOnline = (phone) => phone.account.connection.getState().isOnline;
const countServerAttempts = ({ id }) => server.models.Attempt.count({ where: { userId: id } });

test('12 unsent answers outlive a 401 and upload when the same account signs in', async (t) => {
  const { learner, phone, attempts } = await openPhoneWithAnswers(t, 12);
  await revokeToken(phone);
  await phone.signIn(learner);
  await assertConverged(server, [phone], attempts);
});

test('another account on the same phone neither sees nor sends them', async (t) => {
  const { learner, phone } = await openPhoneWithAnswers(t, 12);
  await revokeToken(phone);
  await phone.signIn(await server.createLearner({ minutesPerDay: null }));
  await assertConverged(server, [phone], []);
  assert.equal(await countServerAttempts(learner), 0);
});

test('an answer saved while a topic import rolls back survives a restart', async (t) => {
  const { phone } = await openPhoneWithAnswers(t, 1);
  const { api, database, practice } = phone.account;
  const content = await api.content.getTopicContent('cr-weaken');
  const run = await practice.startRun('run', () =>
    practice.loadTopicSet({ topicId: 'sc-verbs' }, 1),
  );

  const failedImport = database.write(async (sql) => {
    await saveTopic(sql, 'cr-weaken', content);
    throw new Error('import failed');
  });
  await Promise.all([
    assert.rejects(failedImport),
    practice.answer(run.id, { ...run.current, chosenIndex: 0 }),
  ]);
  await phone.restart();

  assert.equal((await phone.query('SELECT id FROM attempts')).length, 2);
  assert.deepEqual(await phone.query('SELECT topicId FROM stored_topics'), [
    { topicId: 'sc-verbs' },
  ]);
});

test('a rejected answer is set aside with its reason and blocks nothing', async (t) => {
  const { phone, attempts } = await openPhoneWithAnswers(t, 3);
  await phone.account.database.write((sql) =>
    sql.run(`UPDATE attempts SET questionId = 'missing' WHERE id = ?`, [attempts[0].id]),
  );
  await phone.account.queue.sync();

  await assertConverged(server, [phone], attempts.slice(1));
  assert.deepEqual(await phone.query('SELECT id, reason FROM rejected_rows'), [
    { id: attempts[0].id, reason: 'questionId: No such question.' },
  ]);
});

test('with the network listener stuck on offline, foregrounding clears the banner and drains the queue', async (t) => {
  const { learner, phone } = await openPhoneWithAnswers(t, 3);
  phone.conditions.isOffline = true;
  phone.account.lifecycle.start();
  phone.adapters.network.emit(false);
  await phone.account.queue.catchUp();

  // No timer can fire before the first assertion, so only foregrounding can start this sync.
  const sync = t.mock.method(phone.account.api.study, 'sync');
  phone.conditions.isOffline = false;
  phone.adapters.appState.emit('active');
  await setImmediate();
  assert.equal(sync.mock.callCount(), 1);
  await waitUntil(() => phone.account.queue.store.getState().unsentCount === 0);
  assert.deepEqual([isOnline(phone), await countServerAttempts(learner)], [true, 3]);
});

test('a dead server behind live Wi-Fi raises the banner, and a retry clears it', async (t) => {
  const { learner, phone } = await openPhoneWithAnswers(t, 3);
  phone.conditions.interceptRequest = async () => ({
    status: 200,
    headers: {},
    data: '<h1>Hotel Wi-Fi</h1>',
  });
  phone.account.lifecycle.start();
  await waitUntil(() => !isOnline(phone));

  phone.conditions.interceptRequest = null;
  await waitUntil(async () => (await countServerAttempts(learner)) === 3);
  assert.equal(await waitUntil(() => isOnline(phone)), true);
});

test('on a full disk an answer fails with a message and is not half saved', async (t) => {
  const { phone } = await openPhoneWithAnswers(t, 1);
  await phone.query('PRAGMA max_page_count = 1');
  const error = await phone.practise('sc-verbs', 70).catch((thrown) => thrown);

  assert.equal(describeError(error).title, 'This phone is out of space');
  const [{ attempts }] = await phone.query('SELECT attempts FROM mastery');
  assert.equal((await phone.query('SELECT id FROM attempts')).length, attempts);
});

test('a catch-up makes no further call once the account has stopped', async (t) => {
  const { phone } = await openPhoneWithAnswers(t, 1);
  const { lifecycle, queue } = phone.account;
  const laterJob = t.mock.fn();
  lifecycle.onCatchUp(lifecycle.stop);
  lifecycle.onCatchUp(laterJob);
  lifecycle.start();
  await queue.catchUp();
  assert.deepEqual([lifecycle.isRunning(), laterJob.mock.callCount()], [false, 0]);
});
