// Sends the outbox over the socket, one message at a time.
import { RequestError } from '../api/client.js';
import { readNextMessage, recordFailedTry } from '../offline/messageOutbox.js';
import { getRetryDelay } from '../utils/backoff.js';
import { describeError } from '../utils/errors.js';
import { coalesceRuns } from './background.js';

// These refusals describe the connection or the session, so they do not count against a message.
const UNCOUNTED_CODES = ['unavailable', 'unauthorized'];

const TIMEOUT_REPLY = { error: { code: 'timeout', message: 'The server did not answer.' } };

/** `onSent` stores the server's `{ thread, message }`, which removes the message from the outbox. */
export function createMessageSender({ api, connection, database, lifecycle, realtime }, onSent) {
  const { socket } = realtime;
  let retryTimer = null;
  let retryCount = 0;

  const isLive = () => lifecycle.isRunning() && socket.connected && connection.getState().isOnline;

  /** Resolves to the server's reply, or rejects if the connection was not live. */
  async function emitMessage(payload) {
    try {
      return await socket.emitWithAck('message.send', payload);
    } catch (error) {
      if (!socket.connected) throw error;
      // A socket reports `connected` for up to 45 seconds after the signal has gone.
      await api.messaging.checkHealth();
      // The server is reachable, so this socket may belong to a network that the phone has left.
      socket.disconnect();
      if (lifecycle.isRunning()) socket.connect();
      return TIMEOUT_REPLY;
    }
  }

  /** Resolves to whether the server accepted `message`. Rejects if the try does not count. */
  async function trySend(message) {
    const { tryCount, ...payload } = message;
    const reply = await emitMessage(payload);
    if (!reply.error) {
      await onSent(reply);
      return true;
    }
    const error = new RequestError(reply.error);
    if (UNCOUNTED_CODES.includes(error.code)) throw error;
    await database.write((sql) => recordFailedTry(sql, message, describeError(error).message));
    return false;
  }

  /** Resolves to whether every try succeeded. A failed try skips the rest of its thread. */
  async function sendQueued() {
    const skippedThreadIds = [];
    for (;;) {
      const message = await database.read((sql) => readNextMessage(sql, skippedThreadIds));
      if (!message || !isLive()) return skippedThreadIds.length === 0;
      if (!(await trySend(message))) skippedThreadIds.push(message.threadId);
    }
  }

  /** Never rejects: whatever could not be sent is tried again later. */
  const flushOutbox = coalesceRuns(async () => {
    clearTimeout(retryTimer);
    const isComplete = await sendQueued().catch(() => false);
    if (isComplete) retryCount = 0;
    else if (lifecycle.isRunning())
      retryTimer = setTimeout(flushOutbox, getRetryDelay(retryCount++));
  });

  lifecycle.onStart(() => {
    flushOutbox();
    return [
      realtime.subscribe('connect', flushOutbox),
      connection.subscribe(
        ({ isOnline }, previous) => isOnline && !previous.isOnline && flushOutbox(),
      ),
      () => clearTimeout(retryTimer),
    ];
  });

  return { flushOutbox };
}
