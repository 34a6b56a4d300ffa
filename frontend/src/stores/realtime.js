import { getRetryDelay } from '../utils/backoff.js';

/** Returns the account's socket. Its events are hints: each feature also has a catch-up job. */
export function createRealtime({ adapters, lifecycle, queue }, token) {
  const socket = adapters.createSocket({ url: adapters.apiUrl, token });
  let timer = null;
  let retryCount = 0;

  /** Calls `listener` for each `event`. Returns the function that unsubscribes. */
  function subscribe(event, listener) {
    socket.on(event, listener);
    return () => socket.off(event, listener);
  }

  function handleConnect() {
    retryCount = 0;
    queue.catchUp();
  }

  function scheduleCatchUp() {
    clearTimeout(timer);
    timer = setTimeout(queue.catchUp, getRetryDelay(retryCount++));
  }

  // socket.io does not reconnect after the server refuses or closes a socket. Catching up does, or
  // else finds that the token was revoked.
  lifecycle.onCatchUp(() => lifecycle.isRunning() && socket.connect());

  lifecycle.onStart(() => {
    const cleanups = [
      subscribe('connect', handleConnect),
      subscribe('connect_error', () => !socket.active && scheduleCatchUp()),
      subscribe('disconnect', (reason) => reason === 'io server disconnect' && scheduleCatchUp()),
      subscribe('events.missed', scheduleCatchUp),
      () => clearTimeout(timer),
      () => socket.disconnect(),
    ];
    socket.connect();
    return cleanups;
  });

  return { socket, subscribe };
}
