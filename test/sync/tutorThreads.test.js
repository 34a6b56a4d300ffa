// What a tutor's phone keeps of a learner's threads.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listShownBodies } from '../support/messages.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';

const server = await startServer();
after(server.close);

/** Returns a tutor's `phone` that has stored a thread of `learner`. */
async function storeThread(t, { isAnswered }) {
  const learner = await server.createLearner();
  const tutor = await server.createTutor();
  await learner.patch('/me', { displayName: 'Ada Byron' });
  const { thread } = await (await openSocket(t, server, learner)).sendMessage({ body: 'Why?' });
  if (isAnswered) {
    const tutorSocket = await openSocket(t, server, tutor);
    await tutorSocket.sendMessage({ threadId: thread.id, body: 'Because.' });
  }
  const phone = await openPhone(t, server, tutor);
  await phone.account.messaging.pullThread(thread.id);
  assert.equal((await listShownBodies(phone, thread.id))[0], 'Why?');
  return { learner, phone, thread };
}

async function deleteLearner(learner, tutorPhone) {
  await learner.delete('/me');
  await tutorPhone.account.queue.catchUp();
}

const listStoredRows = (phone) =>
  phone.query('SELECT id FROM threads UNION ALL SELECT threadId FROM messages');

test('a thread of the tutor stays through a catch-up', async (t) => {
  const { phone, thread } = await storeThread(t, { isAnswered: true });
  await phone.account.queue.catchUp();
  assert.deepEqual(await listShownBodies(phone, thread.id), ['Why?', 'Because.']);
});

test('an answered thread is removed when its learner deletes their account', async (t) => {
  const { learner, phone } = await storeThread(t, { isAnswered: true });
  await deleteLearner(learner, phone);
  assert.deepEqual(await listStoredRows(phone), []);
});

test('an unassigned thread is removed when its learner deletes their account', async (t) => {
  const { learner, phone } = await storeThread(t, { isAnswered: false });
  await deleteLearner(learner, phone);
  assert.deepEqual(await listStoredRows(phone), []);
});

test('of a deleted thread with an unsent reply, only the reply stays', async (t) => {
  const { learner, phone, thread } = await storeThread(t, { isAnswered: true });
  await phone.account.messaging.sendMessage(thread, 'One more thing.');
  await deleteLearner(learner, phone);
  assert.deepEqual(await listShownBodies(phone, thread.id), ['One more thing.']);
  assert.deepEqual(await phone.query('SELECT learnerName, preview FROM threads'), [
    { learnerName: null, preview: null },
  ]);
});
