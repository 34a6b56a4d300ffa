import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, beforeEach, describe, test } from 'node:test';
import { MAX_DAILY_MESSAGES, MAX_WAITING_THREADS } from '@ascentile/rules/messages';
import { DAY_MS, HOUR_MS } from '@ascentile/rules/time';
import { appendAttempts } from '../../backend/apps/study/service.js';
import { importSampleCourse, LESSON, QUESTIONS } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createAttempt } from '../support/study.js';
import { waitUntil } from '../support/waitUntil.js';

const RESERVED_QUESTION = { ...QUESTIONS[0], id: 'sums.reserved', reserved: true };

const server = await startServer();
after(server.close);
server.clock.freeze();
await importSampleCourse(server, { questions: [...QUESTIONS, RESERVED_QUESTION] });

const connections = [];

/** Returns `caller` with the methods of an open socket. */
async function connectCaller(caller) {
  const connection = await connectSocket(server, caller);
  connections.push(connection);
  return { ...caller, ...connection };
}

const connectLearner = async () => connectCaller(await server.createLearner());
const connectTutor = async () => connectCaller(await server.createTutor());

let learner;
let tutor;
beforeEach(async () => {
  await server.models.Thread.destroy({ where: {} });
  [learner, tutor] = await Promise.all([connectLearner(), connectTutor()]);
});
afterEach(() => connections.splice(0).forEach(({ socket }) => socket.disconnect()));

const startThread = async (fields) => (await learner.sendMessage(fields)).thread.id;

const getThread = async (threadId) => (await learner.get(`/threads/${threadId}`)).body;

const listInboxIds = async (caller, view = 'unanswered') =>
  (await caller.get(`/tutor/threads?view=${view}`)).body.threads.map(({ id }) => id);

const getOutcome = ({ error }) => error?.code ?? 'sent';

const waitForEvent = (caller, event) => waitUntil(() => caller.listEvents(event)[0]);

async function startAnsweredThread() {
  const threadId = await startThread();
  await tutor.sendMessage({ threadId });
  return threadId;
}

const expireAccess = () =>
  server.models.LearnerProfile.update(
    { subscriptionStatus: 'expired' },
    { where: { userId: learner.id } },
  );

describe('message.send', () => {
  test('is confirmed to the sender by message.sent', async () => {
    await learner.sendMessage({ clientId: 'first' });
    assert.equal((await waitForEvent(learner, 'message.sent')).clientId, 'first');
  });

  test('reaches tutors as message.new, with the lesson and step', async () => {
    await learner.sendMessage({ lessonId: LESSON.id, stepIndex: 3 });
    const { lessonId, stepIndex, title } = (await waitForEvent(tutor, 'message.new')).thread;
    assert.deepEqual([lessonId, stepIndex, title], [LESSON.id, 3, LESSON.title]);
  });

  test('keeps pasted text, apart from its line ends and outer spaces', async () => {
    const text = `“Why” <img src=x> $1 :id '; -- 👩‍💻 为什么\u00a0لماذا`;
    const threadId = await startThread({ body: ` ${text}\r\n${text}\0 ` });
    assert.equal((await getThread(threadId)).messages[0].body, `${text}\n${text}`);
  });

  test('accepts 2,000 emoji', async () => {
    const body = '😀'.repeat(2000);
    assert.equal((await learner.sendMessage({ body })).message.body, body);
  });

  test('stores one message for a clientId sent from two sockets at once', async () => {
    const fields = { threadId: randomUUID(), clientId: 'repeated' };
    const senders = [learner, await connectCaller(learner)];
    const replies = await Promise.all(senders.map(({ sendMessage }) => sendMessage(fields)));
    assert.equal(replies[0].message.id, replies[1].message.id);
    assert.equal(await server.models.Message.count(), 1);
  });

  test('keeps the order of messages that were sent without waiting', async () => {
    const threadId = randomUUID();
    const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    await Promise.all(bodies.map((body) => learner.sendMessage({ threadId, body })));
    assert.deepEqual(
      (await getThread(threadId)).messages.map(({ body }) => body),
      bodies,
    );
  });

  for (const [description, field, value] of [
    ['a blank body', 'body', ' \n\u00a0'],
    ['2,001 characters', 'body', 'x'.repeat(2001)],
    ['a binary body', 'body', Buffer.from('text')],
    ['a malformed thread id', 'threadId', 'seven'],
    ['a missing client id', 'clientId', undefined],
    ['an unknown lesson', 'lessonId', 'missing'],
    ['a step beyond 32 bits', 'stepIndex', 2 ** 40],
    ['an unknown question', 'questionId', 'missing'],
  ]) {
    test(`refuses ${description} and names the field`, async () => {
      const { error } = await learner.sendMessage({ [field]: value });
      assert.deepEqual(Object.keys(error.fields), [field]);
    });
  }
});

describe('a reserved question', () => {
  test('cannot be named by a learner who has not answered it', async () => {
    const { error } = await learner.sendMessage({ questionId: RESERVED_QUESTION.id });
    assert.deepEqual(Object.keys(error.fields), ['questionId']);
  });

  test('can be named after it was answered in a test', async () => {
    const { context } = server;
    const attempt = createAttempt(server, RESERVED_QUESTION, { context: 'test' });
    await appendAttempts(context, learner.id, [attempt]);
    const { thread } = await learner.sendMessage({ questionId: RESERVED_QUESTION.id });
    assert.equal(thread.questionId, RESERVED_QUESTION.id);
  });
});

describe('the subject of a thread', () => {
  const getSubject = async (threadId) => (await tutor.get(`/threads/${threadId}/subject`)).body;

  test('is the step that the learner saw', async () => {
    const { step } = await getSubject(await startThread({ lessonId: LESSON.id, stepIndex: 2 }));
    assert.equal(step.title, LESSON.steps[1].title);
  });

  test('links to the media of that step', async () => {
    const { mediaPath } = await getSubject(
      await startThread({ lessonId: LESSON.id, stepIndex: 3 }),
    );
    assert.equal((await server.anonymous.get(mediaPath)).status, 200);
  });

  test('includes the answer that the learner chose', async () => {
    const [question] = QUESTIONS;
    await learner.post('/sync', {
      attempts: [createAttempt(server, question, { chosenIndex: 4 })],
    });
    const subject = await getSubject(await startThread({ questionId: question.id }));
    assert.deepEqual([subject.question.id, subject.attempt.chosenIndex], [question.id, 4]);
  });
});

describe('the inbox', () => {
  test('is oldest first, and a follow-up does not reorder it', async () => {
    const olderId = await startThread();
    server.clock.advance(HOUR_MS);
    const newerId = await startThread();
    server.clock.advance(HOUR_MS);
    await learner.sendMessage({ threadId: olderId });
    assert.deepEqual(await listInboxIds(tutor), [olderId, newerId]);
  });

  test('moves an answered thread to the tutor’s own', async () => {
    const threadId = await startAnsweredThread();
    assert.deepEqual(await listInboxIds(tutor), []);
    assert.deepEqual(await listInboxIds(tutor, 'mine'), [threadId]);
  });

  test('shows a reopened thread to its own tutor alone', async () => {
    const threadId = await startAnsweredThread();
    await learner.post(`/threads/${threadId}/close`);
    await learner.sendMessage({ threadId });
    assert.deepEqual(await listInboxIds(tutor), [threadId]);
    assert.deepEqual(await listInboxIds(await server.createTutor()), []);
  });

  test('drops a closed thread', async () => {
    await learner.post(`/threads/${await startThread()}/close`);
    assert.deepEqual(await listInboxIds(tutor), []);
  });

  test('gives a thread to one of two tutors who reply at once', async () => {
    const threadId = await startThread();
    const tutors = [tutor, await connectTutor()];
    const replies = await Promise.all(tutors.map(({ sendMessage }) => sendMessage({ threadId })));
    assert.deepEqual(replies.map(getOutcome).sort(), ['not_found', 'sent']);
  });
});

describe('with 20 threads that await a first reply', () => {
  let threadId;
  beforeEach(async () => {
    for (let count = 0; count < MAX_WAITING_THREADS; count++) threadId = await startThread();
  });

  test('another thread is refused', async () => {
    assert.equal(getOutcome(await learner.sendMessage()), 'too_many_threads');
  });

  test('a follow-up is accepted', async () => {
    assert.equal(getOutcome(await learner.sendMessage({ threadId })), 'sent');
  });

  test('a reply makes room for one of two threads that are sent at once', async () => {
    await tutor.sendMessage({ threadId });
    const senders = [learner, await connectCaller(learner)];
    const replies = await Promise.all(senders.map(({ sendMessage }) => sendMessage()));
    assert.deepEqual(replies.map(getOutcome).sort(), ['sent', 'too_many_threads']);
  });

  test('a resolved thread that was never answered cannot be reopened', async () => {
    await learner.post(`/threads/${threadId}/close`);
    await startThread();
    assert.equal(getOutcome(await learner.sendMessage({ threadId })), 'too_many_threads');
  });
});

describe('after 300 messages', () => {
  /** Returns the fields of the last message. The others are inserted directly, which is faster. */
  async function reachDailyLimit(sender) {
    const fields = { threadId: await startThread(), senderId: sender.id, body: 'And this?' };
    const sentCount = await server.models.Message.count({ where: { senderId: sender.id } });
    await server.models.Message.bulkCreate(
      Array.from({ length: MAX_DAILY_MESSAGES - sentCount - 1 }, (_, index) => ({
        ...fields,
        clientId: randomUUID(),
        position: MAX_DAILY_MESSAGES + index,
        sentAt: server.clock.now(),
      })),
    );
    const { thread, clientId } = await sender.sendMessage({ threadId: fields.threadId });
    return { threadId: thread.id, clientId };
  }

  test('a learner is refused until 24 hours have passed', async () => {
    const { threadId } = await reachDailyLimit(learner);
    server.clock.advance(DAY_MS - 1);
    assert.equal(getOutcome(await learner.sendMessage({ threadId })), 'rate_limited');
    server.clock.advance(1);
    assert.equal(getOutcome(await learner.sendMessage({ threadId })), 'sent');
  });

  test('a repeat of the last one is still acknowledged', async () => {
    assert.equal(getOutcome(await learner.sendMessage(await reachDailyLimit(learner))), 'sent');
  });

  test('a tutor can go on', async () => {
    const { threadId } = await reachDailyLimit(tutor);
    assert.equal(getOutcome(await tutor.sendMessage({ threadId })), 'sent');
  });
});

describe('a read count', () => {
  const markRead = async (threadId, readCount) =>
    (await learner.post(`/threads/${threadId}/read`, { readCount })).body.thread.readCount;

  test('cannot exceed the messages received', async () => {
    assert.equal(await markRead(await startAnsweredThread(), 9), 1);
  });

  test('is not lowered by a phone that is behind', async () => {
    const threadId = await startAnsweredThread();
    await markRead(threadId, 1);
    assert.equal(await markRead(threadId, 0), 1);
  });
});

describe('the learner’s feed', () => {
  test('holds only the threads that changed after the cursor', async () => {
    const threadId = await startThread();
    await startThread();
    const { cursor } = (await learner.get('/threads')).body;
    await tutor.sendMessage({ threadId });
    const { threads } = (await learner.get(`/threads?cursor=${cursor}`)).body;
    assert.deepEqual(
      threads.map(({ id }) => id),
      [threadId],
    );
  });

  test('starts again for a cursor that is ahead of the server', async () => {
    await startThread();
    assert.equal((await learner.get('/threads?cursor=9999')).body.threads.length, 1);
  });
});

describe('after access ends', () => {
  test('sending is refused', async () => {
    await expireAccess();
    assert.equal((await learner.sendMessage()).error.code, 'subscription_required');
  });

  test('a reply still arrives and can be read', async () => {
    const threadId = await startThread();
    await expireAccess();
    await tutor.sendMessage({ threadId });
    assert.equal((await getThread(threadId)).messages.length, 2);
  });
});

for (const [description, connectOutsider] of [
  ['another learner', connectLearner],
  ['another tutor', connectTutor],
]) {
  describe(description, () => {
    test('gets a 404 from every route of a thread', async () => {
      const path = `/threads/${await startAnsweredThread()}`;
      const { get, post } = await connectOutsider();
      const responses = await Promise.all([
        get(path),
        get(`${path}/subject`),
        post(`${path}/read`, { readCount: 1 }),
        post(`${path}/close`),
      ]);
      assert.deepEqual(
        responses.map(({ status }) => status),
        [404, 404, 404, 404],
      );
    });

    test('cannot post in a thread', async () => {
      const threadId = await startAnsweredThread();
      const outsider = await connectOutsider();
      assert.equal((await outsider.sendMessage({ threadId })).error.code, 'not_found');
    });

    test('receives none of a thread’s messages', async () => {
      const threadId = await startAnsweredThread();
      await waitForEvent(tutor, 'message.sent');
      const outsider = await connectOutsider();
      await learner.sendMessage({ threadId });
      await tutor.sendMessage({ threadId });
      // Events are delivered in order, so a leaked one would precede this marker.
      server.context.realtime.emitToUser(outsider.id, 'marker', {});
      await waitForEvent(outsider, 'marker');
      assert.deepEqual(['message.new', 'message.sent'].flatMap(outsider.listEvents), []);
    });
  });
}
