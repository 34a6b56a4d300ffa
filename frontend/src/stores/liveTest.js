// What the learner, the timers and the app's state do to the test that is on this phone's screen.
import { isLive } from '@ascentile/rules/examClock';
import { SECOND_MS, toEpochMs } from '@ascentile/rules/time';

const SYNC_INTERVAL_MS = 2 * SECOND_MS;
const SAVE_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the instant at which the server will change a live `test` by itself. */
function getNextDeadline({ pauseEndsAt, sectionStartsAt, sectionEndsAt, question, essayDraft }) {
  return toEpochMs(pauseEndsAt ?? (question || essayDraft ? sectionEndsAt : sectionStartsAt));
}

export function createLiveTest({ adapters, api: { exams: api }, clock }, testSync) {
  const { store, callServer, flushOutbox, refreshTest, saveOutbox } = testSync;

  async function queueEntry(entry) {
    store.setState(entry);
    await saveOutbox();
    await flushOutbox();
  }

  /** Uses the pause, or abandons the test if the pause is spent. Works offline. */
  async function leaveTest() {
    if (testSync.isRunning()) await queueEntry({ leave: testSync.createLeave() });
  }

  function syncIfDue() {
    const { test, error } = store.getState();
    if (testSync.isSending() || (test && !isLive(test))) return;
    // A call that failed here may still have changed the test on the server.
    if (!test || error || clock.now() >= getNextDeadline(test)) refreshTest();
    else flushOutbox();
  }

  /** Call it when the test's screen appears. Returns the function to call when it goes. */
  function openTest(testId) {
    store.setState({ isOpen: true, appState: 'active', error: null });
    testSync.selectTest(testId).then(refreshTest);
    const timers = [
      setInterval(syncIfDue, SYNC_INTERVAL_MS),
      setInterval(saveOutbox, SAVE_INTERVAL_MS),
    ];
    const subscriptions = [
      adapters.appState.subscribe((appState) => store.setState({ appState })),
      // This also covers a test whose resume is answered after the app has gone to the background.
      store.subscribe(({ appState }) => appState === 'background' && leaveTest()),
    ];
    return () => {
      timers.forEach((timer) => clearInterval(timer));
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.setState({ isOpen: false });
    };
  }

  return {
    store,
    openTest,
    leaveTest,
    refreshTest,
    /** `answer` is `{ sectionId, number, responses }`. It is retried until the server replies. */
    submitAnswer: (answer) => queueEntry({ answer }),
    editEssay: (essayBody) => store.setState({ essayBody }),
    finishEssay: (body) => callServer((testId) => api.saveEssay(testId, { body, isFinal: true })),
    beginSection: (sectionId) => callServer((testId) => api.beginSection(testId, sectionId)),
    resumeTest: () => callServer(api.resumeTest),
    quitTest: () => callServer(api.quitTest),
  };
}
