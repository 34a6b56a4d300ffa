import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const ACK_DELAY_MS = 5;

/**
 * An in-process RealtimeSocket. After a short delay it acknowledges each send with the result of
 * `socket.respond(payload)`, which may reject to imitate a timeout. `sent` lists the payloads.
 */
export function createEmitterSocket(respond) {
  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    sent: [],
    respond,
    connect() {
      if (socket.connected) return;
      socket.connected = true;
      socket.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      socket.emit('disconnect', 'io client disconnect');
    },
    async emitWithAck(_event, payload) {
      socket.sent.push(payload);
      await sleep(ACK_DELAY_MS);
      return socket.respond(payload);
    },
  });
  return socket;
}
