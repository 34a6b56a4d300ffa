// Decides when the phone talks to the server in the background, and holds the state of that.
import { MINUTE_MS } from '@ascentile/rules/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { isOfflineError } from '../api/client.js';
import { countOutbox } from '../offline/outbox.js';
import { synchronize } from '../offline/sync.js';
import { getRetryDelay } from '../utils/backoff.js';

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
  const catchUpMutex = new Mutex();
  let timer = null;
  let failureCount = 0;
  let queuedCatchUp = null;

  function schedule(action, delayMs) {
    clearTimeout(timer);
    if (lifecycle.isRunning()) timer = setTimeout(action, delayMs);
  }

  async function refreshCounts() {
    const counts = await database.read(countOutbox);
    const hasNewRows = counts.unsentCount > store.getState().unsentCount;
    store.setState(counts);
    // During an outage the pending retry will carry the new rows.
    if (hasNewRows && failureCount === 0) schedule(() => runJobs([sync]), PUSH_DELAY_MS);
  }

  /** Pushes and pulls the learner's rows now. Rejects on failure. */
  async function sync() {
    if (account.role !== 'learner') return;
    await syncMutex.runExclusive(() => synchronize(account));
    store.setState({ lastSyncedAt: account.clock.now() });
    await refreshCounts();
  }

  /** Runs `jobs` in order and schedules the next run. One job's failure does not stop the rest. */
  async function runJobs(jobs) {
    let firstError = null;
    for (const job of jobs) {
      try {
        await job();
      } catch (error) {
        firstError ??= error;
        if (isOfflineError(error)) break;
      }
    }
    store.setState({ error: firstError });
    if (firstError) {
      schedule(catchUp, getRetryDelay(failureCount++));
    } else {
      failureCount = 0;
      schedule(catchUp, store.getState().unsentCount > 0 ? PUSH_DELAY_MS : POLL_INTERVAL_MS);
    }
  }

  /** Syncs, then runs every feature's catch-up job. Never rejects: see `error` in the store. */
  function catchUp() {
    queuedCatchUp ??= catchUpMutex.runExclusive(() => {
      queuedCatchUp = null;
      return runJobs([sync, ...lifecycle.listCatchUpJobs()]);
    });
    return queuedCatchUp;
  }

  lifecycle.onStart(() => {
    const { network, appState } = account.adapters;
    // A failed count only delays the push until the next poll.
    const handleWrite = () => refreshCounts().catch((error) => store.setState({ error }));
    handleWrite();
    catchUp();
    return [
      () => clearTimeout(timer),
      database.subscribe(handleWrite),
      // The network listener can stick on "offline", so foregrounding always tries the server.
      appState.subscribe((state) => state === 'active' && catchUp()),
      network.subscribe((isConnected) =>
        isConnected ? catchUp() : account.connection.setState({ isOnline: false }),
      ),
      account.connection.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline)
          schedule(catchUp, isOnline ? 0 : getRetryDelay(failureCount));
      }),
    ];
  });

  return { store, sync, catchUp };
}
