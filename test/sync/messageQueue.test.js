import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_WAITING_THREADS } from '@ascentile/rules/messages';
import { MINUTE_MS } from '@ascentile/rules/time';
import { createEmitterSocket } from '../support/emitterSocket.js';
import {
  listShownBodies,
  listShownMessages,
  listStoredBodies,
  openRunningPhone,
  queueMessages,
  waitForEmptyOutbox,
} from '../support/messages.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { openSocket } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);

const REFUSAL = { error: { code: 'internal', message: 'Something went wrong on our side.' } };

/** Opens a phone on the in-process emitter. `respond(payload, deliver)` decides each reply. */
async function openEmitterPhone(t, respond) {
  const learner = await server.createLearner();
  const { sendMessage: deliver } = await openSocket(t, server, learner);
  const socket = createEmitterSocket((payload) => respond(payload, deliver));
  const phone = await openRunningPhone(t, server, learner, { createSocket: () => socket });
  return { phone, socket, deliver };
}

const readOutbox = (phone) => phone.query('SELECT state, tryCount FROM message_outbox');

const waitForFailure = (phone) =>
  waitUntil(
    async () => (await phone.query(`SELECT * FROM message_outbox WHERE state = 'failed'`))[0],
  );

/** Returns a phone whose `thread` holds the `failed` message "Refused" and then "Behind". */
async function openPhoneWithFailure(t) {
  const setup = await openEmitterPhone(t, (payload, deliver) =>
    payload.body === 'Refused' ? REFUSAL : deliver(payload),
  );
  const thread = await queueMessages(setup.phone, ['Refused', 'Behind']);
  return { ...setup, thread, failed: await waitForFailure(setup.phone) };
}

// These tests spend most of their time in retry backoff.
describe('the message queue', { concurrency: true }, () => {
  test('holds two messages for 30 minutes without signal, then sends them in order', async (t) => {
    const phone = await openRunningPhone(t, server, await server.createLearner());
    phone.setOffline(true);
    const thread = await queueMessages(phone, ['First', 'Second']);
    for (let minute = 0; minute < 30; minute++) {
      server.clock.advance(MINUTE_MS);
      await phone.account.queue.catchUp();
    }
    assert.deepEqual(await readOutbox(phone), Array(2).fill({ state: 'queued', tryCount: 0 }));

    phone.setOffline(false);
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, thread.id), ['First', 'Second']);
  });

  test('survives a restart', async (t) => {
    const phone = await openRunningPhone(t, server, await server.createLearner());
    phone.setOffline(true);
    const thread = await queueMessages(phone, ['First', 'Second']);
    await phone.restart();
    phone.setOffline(false);
    phone.account.lifecycle.start();
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, thread.id), ['First', 'Second']);
  });

  test('leaves one message when the server stores it and the acknowledgement is lost', async (t) => {
    const { phone, socket } = await openEmitterPhone(t, async (payload, deliver) => {
      const reply = await deliver(payload);
      if (socket.sent.length === 1) throw new Error('operation has timed out');
      return reply;
    });
    const thread = await queueMessages(phone, ['Only once']);
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, thread.id), ['Only once']);
    assert.deepEqual(await listShownBodies(phone, thread.id), ['Only once']);
  });

  test('does not count a timeout on a socket that has not noticed the lost signal', async (t) => {
    const { phone } = await openEmitterPhone(t, () => {
      phone.conditions.isOffline = true;
      throw new Error('operation has timed out');
    });
    await queueMessages(phone, ['In a tunnel']);
    await waitUntil(() => !phone.account.connection.getState().isOnline);
    assert.deepEqual(await readOutbox(phone), [{ state: 'queued', tryCount: 0 }]);
  });

  test('does not count tries while the server’s database is down', async (t) => {
    const { phone, socket } = await openEmitterPhone(t, () => ({ error: { code: 'unavailable' } }));
    await queueMessages(phone, ['During an outage']);
    await waitUntil(() => socket.sent.length >= 2);
    assert.deepEqual(await readOutbox(phone), [{ state: 'queued', tryCount: 0 }]);
  });

  test('fails a message after three timeouts on a live connection', async (t) => {
    const { phone, socket } = await openEmitterPhone(t, () => {
      throw new Error('operation has timed out');
    });
    await queueMessages(phone, ['Unanswered']);
    const { clientId } = await waitForFailure(phone);
    assert.deepEqual(
      socket.sent.map((payload) => payload.clientId),
      Array(3).fill(clientId),
    );
  });

  test('holds back only the thread of a failed message', async (t) => {
    const { phone, thread } = await openPhoneWithFailure(t);
    const otherThread = await queueMessages(phone, ['Elsewhere']);
    await waitUntil(async () => (await listStoredBodies(server, otherThread.id)).length === 1);
    const states = (await listShownMessages(phone, thread.id)).map(({ state }) => state);
    assert.deepEqual(states, ['failed', 'queued']);
  });

  test('sends a retried message before those behind it', async (t) => {
    const { phone, socket, deliver, thread, failed } = await openPhoneWithFailure(t);
    socket.respond = deliver;
    await phone.account.messaging.retryMessage(failed.clientId);
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, thread.id), ['Refused', 'Behind']);
  });

  test('keeps a message that is over the thread limit until there is room for it', async (t) => {
    const phone = await openRunningPhone(t, server, await server.createLearner());
    const threads = [];
    while (threads.length <= MAX_WAITING_THREADS)
      threads.push(await queueMessages(phone, ['Why?']));
    const { clientId, failure } = await waitForFailure(phone);
    assert.match(failure, /^You have 20 questions waiting for a tutor/);

    await phone.account.messaging.closeThread(threads[0].id);
    await phone.account.messaging.retryMessage(clientId);
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, threads.at(-1).id), ['Why?']);
  });

  test('moves on when a failed message is deleted', async (t) => {
    const { phone, thread, failed } = await openPhoneWithFailure(t);
    await phone.account.messaging.deleteMessage(failed.clientId);
    await waitForEmptyOutbox(phone);
    assert.deepEqual(await listStoredBodies(server, thread.id), ['Behind']);
  });
});

describe('with learner and tutor on different server processes', () => {
  const TIMEOUT_MS = 90_000;

  /** Starts a process whose `crash()` kills it and starts another on the same port. */
  async function startRestartableProcess(t) {
    let current = await startServerProcess(server.databaseUrl);
    t.after(() => current.kill());
    async function crash() {
      await current.kill();
      current = await startServerProcess(server.databaseUrl, { port: current.port });
    }
    return { apiUrl: current.url, crash };
  }

  test('200 messages arrive once each and in order, though each process is killed', async (t) => {
    const [learnerProcess, tutorProcess] = await Promise.all([
      startRestartableProcess(t),
      startRestartableProcess(t),
    ]);
    const learner = await openRunningPhone(t, server, await server.createLearner(), {
      apiUrl: learnerProcess.apiUrl,
    });
    const tutor = await openRunningPhone(t, server, await server.createTutor(), {
      apiUrl: tutorProcess.apiUrl,
    });
    const bodies = Array.from({ length: 200 }, (_, index) => `Message ${index + 1}`);
    const { id: threadId } = await queueMessages(learner, bodies);
    tutor.account.messaging.viewThread(threadId);
    const waitForDelivery = (count) =>
      waitUntil(async () => (await listShownBodies(tutor, threadId)).length >= count, TIMEOUT_MS);

    await waitForDelivery(60);
    await learnerProcess.crash();
    await waitForDelivery(120);
    await tutorProcess.crash();
    await waitForDelivery(200);
    await waitForEmptyOutbox(learner);

    assert.deepEqual(await listShownBodies(tutor, threadId), bodies);
    assert.deepEqual(await listShownBodies(learner, threadId), bodies);
    assert.deepEqual(await listStoredBodies(server, threadId), bodies);
  });
});
