/** Lets each feature of an account register its background work in its own module. */
export function createLifecycle() {
  const startHandlers = [];
  const catchUpJobs = [];
  let cleanups = null;

  return {
    /** `handler` runs when the account starts, and returns the functions that undo its work. */
    onStart: (handler) => startHandlers.push(handler),
    /** `job` runs on start, reconnect and foreground, and periodically. If it rejects, it is retried. */
    onCatchUp: (job) => catchUpJobs.push(job),
    listCatchUpJobs: () => catchUpJobs,
    isRunning: () => cleanups !== null,
    start() {
      cleanups = [];
      for (const handler of startHandlers) cleanups.push(...handler());
    },
    stop() {
      const pending = cleanups ?? [];
      cleanups = null;
      for (const cleanup of pending) cleanup();
    },
  };
}
