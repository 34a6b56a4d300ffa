// Helpers for work that no screen waits for.
import { Mutex } from 'async-mutex';

/** Returns `task` limited to one run at a time. Calls during a run share one further run. */
export function coalesceRuns(task) {
  const mutex = new Mutex();
  let queuedRun = null;
  return function run() {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}

/** Returns `task` made never to reject. A failure starts a catch-up, which retries with backoff. */
export function catchUpOnFailure({ lifecycle, queue }, task) {
  return async function run(...args) {
    try {
      await task(...args);
    } catch {
      if (lifecycle.isRunning()) queue.catchUp();
    }
  };
}
