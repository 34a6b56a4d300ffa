// Practice tests: their history, and the one that this phone is taking.
import { getPauseEnd, isLive, MAX_PAUSE_MINUTES } from '@ascentile/rules/examClock';
import { MINUTE_MS, toEpochMs } from '@ascentile/rules/time';
import { saveTestSummary, writeTestHistory } from '../offline/exams.js';
import { catchUpOnFailure } from './background.js';
import { createLiveTest } from './liveTest.js';
import { createTestSync } from './testSync.js';

const PAUSE_WARNING_ID = 'test-pause';
const PAUSE_WARNING_MINUTES = 2;

export function createExams(account) {
  const { adapters, api, clock, database, lifecycle, notifications, queue } = account;

  const cancelPauseWarning = () => adapters.notifier.cancel(PAUSE_WARNING_ID);

  function updatePauseWarning({ id, pauseEndsAt }) {
    const warnAt = pauseEndsAt && toEpochMs(pauseEndsAt) - PAUSE_WARNING_MINUTES * MINUTE_MS;
    if (!warnAt || warnAt <= clock.now()) return cancelPauseWarning();
    return notifications.schedule('test_pause', warnAt, {
      id: PAUSE_WARNING_ID,
      title: `${PAUSE_WARNING_MINUTES} minutes left to resume your test`,
      body: `A pause of more than ${MAX_PAUSE_MINUTES} minutes ends it without a score.`,
      target: { screen: 'Test', params: { testId: id } },
    });
  }

  async function handleStatusChange(test) {
    await database.write((sql) => saveTestSummary(sql, test));
    // An ended test has produced attempts and an essay.
    if (!isLive(test)) queue.catchUp();
    await updatePauseWarning(test);
  }

  const testSync = createTestSync(account, handleStatusChange);

  // The warning cannot wait for the server's reply to a leave: iOS may suspend the app before it.
  testSync.store.subscribe(
    catchUpOnFailure(account, async ({ test, leave }, previous) => {
      if (!test || test.pauseUsed || !leave || previous.leave) return;
      const pauseEndsAt = getPauseEnd({ pausedAt: toEpochMs(leave.leftAt) });
      await updatePauseWarning({ id: test.id, pauseEndsAt });
    }),
  );

  // A leave that the server ignores as stale starts no pause and changes no status.
  testSync.store.subscribe(
    catchUpOnFailure(account, async ({ test, leave }, previous) => {
      if (previous.leave && !leave && !test?.pauseEndsAt) await cancelPauseWarning();
    }),
  );

  /** Returns the new test, or the learner's live one if there is one. */
  async function startTest() {
    const { test } = await testSync.runAfterOutbox(api.exams.startTest);
    await handleStatusChange(test);
    // The profile now shows the trial's test as used.
    queue.catchUp();
    return test;
  }

  function refreshHistory() {
    return testSync.runAfterOutbox(async () => {
      const { tests } = await api.exams.listTests();
      await database.write((sql) => writeTestHistory(sql, tests));
    });
  }

  lifecycle.onCatchUp(refreshHistory);
  lifecycle.onCatchUp(testSync.savePendingDrafts);

  // Catch-up jobs do not run offline, and saving a draft needs no connection.
  const retryPendingDrafts = catchUpOnFailure(account, testSync.savePendingDrafts);
  lifecycle.onStart(() => [
    adapters.appState.subscribe((state) => state === 'active' && retryPendingDrafts()),
  ]);

  return { startTest, refreshHistory, liveTest: createLiveTest(account, testSync) };
}
