import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { cutConnections } from '../support/cutConnections.js';
import { createHttpClient } from '../support/http.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, openSocket } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer({ environment: { LOG_LEVEL: 'silent' } });
const otherProcess = await startServerProcess(server.databaseUrl);
after(async () => {
  await otherProcess.kill();
  await server.close();
});

const openLearnerSocket = async (t) => openSocket(t, server, await server.createLearner());

async function assertServerAcceptsMessages(t) {
  const { sendMessage } = await openLearnerSocket(t);
  assert.equal((await sendMessage()).message.position, 1);
}

describe('a token', () => {
  test('that is unknown fails the handshake', async () => {
    await assert.rejects(connectSocket(server, { token: 'unknown' }), { message: 'unauthorized' });
  });

  test('that is revoked loses its socket on another process', async (t) => {
    const learner = await server.createLearner();
    const { socket } = await openSocket(t, otherProcess, learner);
    await learner.post('/auth/sign-out');
    await waitUntil(() => socket.disconnected);
    await assert.rejects(connectSocket(otherProcess, learner), { message: 'unauthorized' });
  });

  test('whose revocation was not relayed cannot send', async (t) => {
    const learner = await server.createLearner();
    const { sendMessage } = await openSocket(t, server, learner);
    await server.models.Session.destroy({ where: { userId: learner.id } });
    assert.equal((await sendMessage()).error.code, 'unauthorized');
  });

  test('whose revocation was not relayed loses its socket at the sweep, and others stay', async (t) => {
    const learner = await server.createLearner();
    const valid = await openLearnerSocket(t);
    const revoked = await openSocket(t, server, learner);
    await server.models.Session.destroy({ where: { userId: learner.id } });
    await server.sweep();
    await waitUntil(() => revoked.socket.disconnected);
    assert.equal(valid.socket.connected, true);
  });
});

describe('a frame', () => {
  for (const payload of [null, 'text', 7, [], { body: { length: 1 } }]) {
    test(`with the payload ${JSON.stringify(payload)} is refused`, async (t) => {
      const { socket } = await openLearnerSocket(t);
      assert.equal((await socket.emitWithAck('message.send', payload)).error.code, 'invalid_input');
    });
  }

  test('with no payload or with an unknown event leaves the socket usable', async (t) => {
    const { socket, sendMessage } = await openLearnerSocket(t);
    for (const event of ['message.send', 'unknown', 'error', 'constructor']) socket.emit(event);
    assert.equal((await sendMessage()).message.position, 1);
  });

  for (const [description, frame] of [
    ['that is not JSON', '2["message.send",{'],
    ['that is unexpected binary', Buffer.from([255, 0, 255])],
    ['over 64 KB', `2["message.send",{"body":"${'x'.repeat(70_000)}"}]`],
  ]) {
    test(`${description} closes only its own socket`, async (t) => {
      const { socket } = await openLearnerSocket(t);
      socket.io.engine.send(frame);
      await waitUntil(() => socket.disconnected);
      await assertServerAcceptsMessages(t);
    });
  }

  test('beyond the limit of pending events is refused', async (t) => {
    const { socket } = await openLearnerSocket(t);
    const replies = await Promise.all(
      Array.from({ length: 400 }, () => socket.emitWithAck('message.send', null)),
    );
    assert.ok(replies.some(({ error }) => error.code === 'rate_limited'));
  });
});

describe('between processes', () => {
  test('a message too large for one PostgreSQL notification is relayed', async (t) => {
    const tutor = await openSocket(t, otherProcess, await server.createTutor());
    const body = '😀'.repeat(2000);
    await (await openLearnerSocket(t)).sendMessage({ body });
    const { message } = await waitUntil(() => tutor.listEvents('message.new')[0]);
    assert.equal(message.body, body);
  });

  test('relaying resumes each time that PostgreSQL drops every connection', async (t) => {
    const tutor = await openSocket(t, otherProcess, await server.createTutor());
    const learner = await openLearnerSocket(t);
    for (const outageCount of [1, 2]) {
      await cutConnections(server);
      await waitUntil(() => tutor.listEvents('events.missed').length === outageCount);
      await learner.sendMessage();
      await waitUntil(() => tutor.listEvents('message.new').length === outageCount);
    }
    assert.equal((await createHttpClient(otherProcess.url).get('/health')).status, 200);
  });
});

test('a server that is closed as soon as it starts shuts down', { timeout: 20_000 }, async () => {
  const newServer = await startServer({ databaseUrl: server.databaseUrl });
  await newServer.close();
  await assert.rejects(newServer.anonymous.get('/health'), { message: 'fetch failed' });
});
