import { Server } from 'socket.io';
import { createSocketAdapter } from './socketAdapter.js';

const MAX_FRAME_BYTES = 64 * 1024;

// The adapter listens again 1 to 3 seconds after it loses its connection.
const RELAY_RECOVERY_MS = 4000;

export const getUserRoom = (userId) => `user:${userId}`;
export const getRoleRoom = (role) => `role:${role}`;
export const getSessionRoom = (tokenHash) => `session:${tokenHash}`;

/** Events are hints that reach sockets on every process. Emit them only after the commit. */
export function createRealtime({ settings, logger }) {
  let recoveryTimer = null;
  function onConnectionLost() {
    clearTimeout(recoveryTimer);
    recoveryTimer = setTimeout(() => io.local.emit('events.missed'), RELAY_RECOVERY_MS);
  }

  const { adapter, pool, waitForListener } = createSocketAdapter({
    settings,
    logger,
    onConnectionLost,
  });
  const io = new Server({
    adapter,
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    cors: { origin: '*' },
  });
  return {
    io,
    emitToUser: (userId, event, payload) => io.to(getUserRoom(userId)).emit(event, payload),
    emitToTutors: (event, payload) => io.to(getRoleRoom('tutor')).emit(event, payload),
    disconnectSession: (tokenHash) => io.in(getSessionRoom(tokenHash)).disconnectSockets(true),
    disconnectUser: (userId) => io.in(getUserRoom(userId)).disconnectSockets(true),
    /** Returns the token hash of each socket on this process. */
    listLocalSessions: () => Array.from(io.sockets.sockets.values(), ({ data }) => data.tokenHash),
    /** Also closes the HTTP server that `io` is attached to. */
    async close() {
      await waitForListener();
      await io.close();
      await pool.end();
      clearTimeout(recoveryTimer);
    },
  };
}
