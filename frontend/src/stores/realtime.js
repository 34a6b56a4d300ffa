/** Returns the account's socket. Its events are hints: each feature also has a catch-up job. */
export function createRealtime({ adapters, lifecycle, queue }, token) {
  const socket = adapters.createSocket({ url: adapters.apiUrl, token });

  // socket.io does not retry a handshake that the server refused, even for a passing reason.
  lifecycle.onCatchUp(() => lifecycle.isRunning() && socket.connect());

  lifecycle.onStart(() => {
    socket.on('connect', queue.catchUp);
    socket.connect();
    return [() => socket.disconnect()];
  });

  /** Calls `listener` for each `event`. Returns the function that unsubscribes. */
  function subscribe(event, listener) {
    socket.on(event, listener);
    return () => socket.off(event, listener);
  }

  return { socket, subscribe };
}
