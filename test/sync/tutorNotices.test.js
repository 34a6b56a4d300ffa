// How a tutor's replies and grades reach the learner's phone.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { countUnreadMessages } from '../../frontend/src/offline/conversations.js';
import { gradeEssay, submitEssay } from '../support/essays.js';
import { listShownBodies, openRunningPhone } from '../support/messages.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);

const listNoticeTargets = (phone) => phone.adapters.notifier.shown.map(({ target }) => target);

const waitForNotice = (phone) => waitUntil(() => phone.adapters.notifier.shown[0]);

const countUnread = (phone) => phone.account.database.read(countUnreadMessages);

async function relaunchApp(phone) {
  await phone.restart();
  await phone.account.queue.catchUp();
}

async function startThread(t) {
  const learner = await server.createLearner();
  const tutor = await server.createTutor();
  const learnerSocket = await openSocket(t, server, learner);
  const tutorSocket = await openSocket(t, server, tutor);
  const threadId = (await learnerSocket.sendMessage({ body: 'Why?' })).thread.id;
  return {
    learner,
    tutor,
    threadId,
    sendReply: () => tutorSocket.sendMessage({ threadId, body: 'Because.' }),
    sendFollowUp: () => learnerSocket.sendMessage({ threadId, body: 'And then?' }),
  };
}

describe('a reply', () => {
  test('raises a notice that opens its thread', async (t) => {
    const { learner, threadId, sendReply } = await startThread(t);
    const phone = await openRunningPhone(t, server, learner);
    await sendReply();
    const { title, body, target } = await waitForNotice(phone);
    assert.deepEqual(
      [title, body, target],
      ['Sam Carter replied', 'Because.', { screen: 'Thread', params: { threadId } }],
    );
  });

  test('that came while the app was closed raises one notice, on return', async (t) => {
    const { learner, sendReply } = await startThread(t);
    const phone = await openPhone(t, server, learner);
    await sendReply();
    await relaunchApp(phone);
    await relaunchApp(phone);
    assert.equal(listNoticeTargets(phone).length, 1);
  });

  test('in the open thread is read without a notice', async (t) => {
    const { learner, threadId, sendReply } = await startThread(t);
    const phone = await openRunningPhone(t, server, learner);
    phone.account.messaging.viewThread(threadId);
    await sendReply();
    await waitUntil(async () => (await server.models.Thread.findByPk(threadId)).learnerReadCount);
    assert.deepEqual(listNoticeTargets(phone), []);
  });

  test('in the open thread stays unread while the app is in the background', async (t) => {
    const { learner, threadId, sendReply } = await startThread(t);
    const phone = await openRunningPhone(t, server, learner);
    phone.account.messaging.viewThread(threadId);
    phone.adapters.appState.emit('background');
    await sendReply();
    await waitForNotice(phone);
    assert.equal(await countUnread(phone), 1);
  });

  test('that is read on one phone stops being unread on another', async (t) => {
    const { learner, threadId, sendReply } = await startThread(t);
    await sendReply();
    const phone = await openRunningPhone(t, server, learner);
    const tablet = await openRunningPhone(t, server, learner);
    assert.equal(await countUnread(tablet), 1);
    phone.account.messaging.viewThread(threadId);
    await waitUntil(async () => (await countUnread(tablet)) === 0);
  });

  test('is on a new phone, with its history, before the thread is opened', async (t) => {
    const { learner, threadId, sendReply } = await startThread(t);
    await sendReply();
    const phone = await openPhone(t, server, learner);
    assert.deepEqual(await listShownBodies(phone, threadId), ['Why?', 'Because.']);
  });
});

describe('on a tutor’s phone', () => {
  test('a follow-up in their own thread raises a notice', async (t) => {
    const { tutor, threadId, sendReply, sendFollowUp } = await startThread(t);
    await sendReply();
    await tutor.post(`/threads/${threadId}/read`, { readCount: 1 });
    const phone = await openRunningPhone(t, server, tutor);
    await sendFollowUp();
    assert.equal((await waitForNotice(phone)).body, 'And then?');
  });

  test('a thread that another tutor takes is marked as unavailable', async (t) => {
    const { threadId, sendReply } = await startThread(t);
    const phone = await openRunningPhone(t, server, await server.createTutor());
    assert.equal((await phone.account.messaging.pullThread(threadId)).isUnavailable, 0);
    await sendReply();
    await waitUntil(async () => (await phone.query('SELECT * FROM threads'))[0].isUnavailable);
  });
});

describe('a returned essay', () => {
  const returnEssayOf = async (learner) =>
    gradeEssay(await server.createTutor(), (await submitEssay(learner)).id);

  test('raises a notice that opens it', async (t) => {
    const learner = await server.createLearner();
    const phone = await openRunningPhone(t, server, learner);
    const { id: essayId } = await returnEssayOf(learner);
    const { body, target } = await waitForNotice(phone);
    assert.deepEqual(
      [body, target],
      ['4.5 out of 6 for “City bus fares”', { screen: 'Essay', params: { essayId } }],
    );
  });

  test('that came while the app was closed raises one notice, on return', async (t) => {
    const learner = await server.createLearner();
    const phone = await openPhone(t, server, learner);
    await returnEssayOf(learner);
    await relaunchApp(phone);
    await relaunchApp(phone);
    assert.equal(listNoticeTargets(phone).length, 1);
  });

  test('that has been read raises no notice on a new phone', async (t) => {
    const learner = await server.createLearner();
    const { id } = await returnEssayOf(learner);
    await (await openPhone(t, server, learner)).account.essays.markSeen(id);
    assert.deepEqual(listNoticeTargets(await openPhone(t, server, learner)), []);
  });

  test('can be read offline', async (t) => {
    const learner = await server.createLearner();
    const { id } = await returnEssayOf(learner);
    const phone = await openPhone(t, server, learner);
    phone.setOffline(true);
    assert.equal((await phone.account.essays.getEssay(id)).score, 4.5);
  });
});

test('a phone follows a server that was restored to before its latest message', async (t) => {
  const { learner, threadId, sendReply, sendFollowUp } = await startThread(t);
  const backup = await server.models.Thread.findByPk(threadId, { raw: true });
  await sendFollowUp();
  const phone = await openPhone(t, server, learner);
  await server.models.Message.destroy({ where: { threadId, position: 2 } });
  await server.models.Thread.update(backup, { where: { id: threadId } });
  await phone.account.queue.catchUp();

  await sendReply();
  await phone.account.queue.catchUp();
  assert.deepEqual(await listShownBodies(phone, threadId), ['Why?', 'Because.']);
});

test('a phone whose token is revoked loses its socket and signs out', async (t) => {
  const learner = await server.createLearner();
  const phone = await openRunningPhone(t, server, learner);
  await server.models.Session.destroy({ where: { userId: learner.id } });
  await server.sweep();
  await waitUntil(() => phone.account === null);
  assert.equal(phone.session.store.getState().wasRevoked, true);
});
