import { randomUUID } from 'node:crypto';
import { createSocket } from '../../frontend/src/adapters/socket.js';

/** Connects `caller` to `server`, or rejects with the reason that the handshake was refused. */
export async function connectSocket(server, caller) {
  const socket = createSocket({ url: server.url, token: caller.token });
  socket.io.reconnection(false);
  const received = [];
  socket.onAny((event, payload) => received.push({ event, payload }));
  await new Promise((resolve, reject) => {
    socket.on('disconnect', (reason) => reject(new Error(reason)));
    socket.on('connect', resolve).on('connect_error', reject).connect();
  });
  return {
    socket,
    listEvents: (name) =>
      received.filter(({ event }) => event === name).map(({ payload }) => payload),
    /** Sends a valid first message unless `fields` say otherwise, and resolves to the reply. */
    sendMessage: (fields) =>
      socket.emitWithAck('message.send', {
        threadId: randomUUID(),
        clientId: randomUUID(),
        body: 'Why is it not B?',
        ...fields,
      }),
  };
}

/** Like connectSocket, and disconnects when `testContext` ends. */
export async function openSocket(testContext, server, caller) {
  const connection = await connectSocket(server, caller);
  testContext.after(() => connection.socket.disconnect());
  return connection;
}
