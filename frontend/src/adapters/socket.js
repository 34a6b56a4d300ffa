import { io } from 'socket.io-client';

const ACK_TIMEOUT_MS = 10_000;

/** @returns {import('../ports/index.js').RealtimeSocket} */
export function createSocket({ url, token, transports = ['websocket'] }) {
  // socket.io would read a path in `url` as a namespace.
  const { origin, pathname } = new URL(url);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports,
    extraHeaders: { Authorization: `Bearer ${token}` },
    ackTimeout: ACK_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
  });
}
