// Decides when the phone talks to the server in the background, and holds the state of that.
import { MINUTE_MS } from '@ascentile/rules/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isOfflineError } from '../api/client.js';
import { countOutbox } from '../offline/outbox.js';
import { synchronize } from '../offline/sync.js';
import { getRetryDelay } from '../utils/backoff.js';
import { coalesceRuns } from './background.js';

const PUSH_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

export function createQueue(account) {
  const { database, lifecycle } = account;
  const store = createStore(() => ({
    unsentCount: 0,
    unsentAnswerCount: 0,
    rejectedCount: 0,
    lastSyncedAt: null,
    error: null,
  }));
  const syncMutex = new Mutex();
  let catchUpTimer = null;
  let pushTimer = null;
  let failureCount = 0;

  function scheduleCatchUp(delayMs) {
    clearTimeout(catchUpTimer);
    if (lifecycle.isRunning()) catchUpTimer = setTimeout(catchUp, delayMs);
  }

  function scheduleRetry(error) {
    store.setState({ error });
    scheduleCatchUp(getRetryDelay(failureCount++));
  }

  function schedulePush() {
    clearTimeout(pushTimer);
    // During an outage the pending retry will carry the unsent rows.
    if (!lifecycle.isRunning() || failureCount > 0 || store.getState().unsentCount === 0) return;
    pushTimer = setTimeout(() => sync().then(schedulePush, scheduleRetry), PUSH_DELAY_MS);
  }

  async function refreshCounts() {
    const counts = await database.read(countOutbox);
    const hasNewRows = counts.unsentCount > store.getState().unsentCount;
    store.setState(counts);
    if (hasNewRows) schedulePush();
  }

  /** Pushes and pulls the learner's rows now. Rejects on failure. */
  async function sync() {
    if (account.role !== 'learner') return;
    await syncMutex.runExclusive(() => synchronize(account));
    store.setState({ lastSyncedAt: account.clock.now() });
    await refreshCounts();
  }

  /** Runs `jobs` in order and returns any first error. An outage or a sign-out stops the rest. */
  async function runJobs(jobs) {
    const wasRunning = lifecycle.isRunning();
    let firstError = null;
    for (const job of jobs) {
      if (wasRunning && !lifecycle.isRunning()) break;
      try {
        await job();
      } catch (error) {
        firstError ??= error;
        if (isOfflineError(error)) break;
      }
    }
    return firstError;
  }

  /** Syncs, then runs every feature's catch-up job. Never rejects: see `error` in the store. */
  const catchUp = coalesceRuns(async () => {
    const error = await runJobs([sync, ...lifecycle.listCatchUpJobs()]);
    if (error) return scheduleRetry(error);
    failureCount = 0;
    store.setState({ error: null });
    scheduleCatchUp(POLL_INTERVAL_MS);
    schedulePush();
  });

  lifecycle.onStart(() => {
    const { network, appState } = account.adapters;
    // A failed count only delays the push until the next poll.
    const handleWrite = () => refreshCounts().catch((error) => store.setState({ error }));
    handleWrite();
    catchUp();
    return [
      () => clearTimeout(catchUpTimer),
      () => clearTimeout(pushTimer),
      database.subscribe(handleWrite),
      // The network listener can stick on "offline", so foregrounding always tries the server.
      appState.subscribe((state) => state === 'active' && catchUp()),
      network.subscribe((isConnected) =>
        isConnected ? catchUp() : account.connection.setState({ isOnline: false }),
      ),
      account.connection.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline)
          scheduleCatchUp(isOnline ? 0 : getRetryDelay(failureCount));
      }),
    ];
  });

  return { store, sync, catchUp };
}
