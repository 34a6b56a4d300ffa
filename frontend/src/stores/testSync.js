// Keeps the phone's copy of a live test in step with the server. Calls go one at a time, and a leave
// always goes first, so that nothing sent later can hide how long the learner was away.
import { isLive } from '@ascentile/rules/examClock';
import { toIsoString } from '@ascentile/rules/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { appendEssayDraft, readTestOutbox, writeTestOutbox } from '../offline/exams.js';
import { coalesceRuns } from './background.js';

const EMPTY_OUTBOX = { leave: null, answer: null, essayBody: null };

export function createTestSync({ api: { exams: api }, clock, createId, database }, onStatusChange) {
  const store = createStore(() => ({
    testId: null,
    test: null,
    essayPrompt: null,
    isOpen: false,
    appState: 'active',
    error: null,
    ...EMPTY_OUTBOX,
  }));
  const { getState, setState } = store;
  const mutex = new Mutex();
  // Essay text that has left the outbox and is not yet stored as a draft.
  const pendingDrafts = [];
  const storeError = (error) => setState({ error });

  const isInProgress = () => getState().test?.status === 'in_progress';
  const createLeave = () => ({ pauseId: createId(), leftAt: toIsoString(clock.now()) });

  /** Whether the test's clock is running on this phone's screen. */
  function isRunning() {
    const { isOpen, test, leave } = getState();
    return isOpen && test?.status === 'in_progress' && !leave;
  }

  /**
   * While the test runs, the stored copy holds a leave dated now. If the app is killed without
   * warning, the next start finds that leave and reports it.
   */
  function getStorableOutbox() {
    const { testId, leave, answer, essayBody, essayPrompt } = getState();
    return { testId, leave: isRunning() ? createLeave() : leave, answer, essayBody, essayPrompt };
  }

  /** One transaction, so that the stored outbox keeps its essay text until that text is a draft. */
  const writeOutboxAndDrafts = coalesceRuns(async () => {
    const drafts = [...pendingDrafts];
    const outbox = getStorableOutbox();
    await database.write(async (sql) => {
      for (const draft of drafts) await appendEssayDraft(sql, draft);
      await writeTestOutbox(sql, outbox);
    });
    pendingDrafts.splice(0, drafts.length);
  });

  /** A failed write does not stop the test. */
  const saveOutbox = () => writeOutboxAndDrafts().catch(storeError);

  async function savePendingDrafts() {
    if (pendingDrafts.length > 0) await writeOutboxAndDrafts();
  }

  /** Call it before the outbox drops essay text that the server did not accept. */
  function queueEssayDraft() {
    const { testId, essayBody: body, essayPrompt: prompt } = getState();
    if (body) pendingDrafts.push({ id: createId(), testId, prompt, body });
  }

  async function discardOutbox() {
    queueEssayDraft();
    setState(EMPTY_OUTBOX);
    await saveOutbox();
  }

  /** Stores the server's `test`. `sentField` names the outbox entry that the server has dealt with. */
  async function receiveTest({ test }, sentField) {
    const previousStatus = getState().test?.status;
    const isEssayRefused = sentField === 'essayBody' && !test.essayDraft;
    if (isEssayRefused || !isLive(test)) queueEssayDraft();
    setState({
      test,
      error: null,
      ...(test.essayDraft && { essayPrompt: test.essayDraft.prompt }),
      ...(sentField && { [sentField]: null }),
      ...(!isLive(test) && EMPTY_OUTBOX),
    });
    await saveOutbox();
    if (test.status !== previousStatus) await onStatusChange(test);
  }

  /** After a lost reply or a deadline the server has moved on, and its current test is returned. */
  async function fetchReply(sendRequest) {
    const { testId } = getState();
    try {
      return await sendRequest(testId);
    } catch (error) {
      if (error.code === 'out_of_turn') return api.getTest(testId);
      if (error.code === 'not_found') await discardOutbox();
      setState({ error });
      throw error;
    }
  }

  async function sendEntry(field, sendValue) {
    const value = getState()[field];
    if (value === null) return;
    const reply = await fetchReply((testId) => sendValue(testId, value));
    await receiveTest(reply, getState()[field] === value ? field : null);
  }

  async function sendOutbox() {
    await sendEntry('leave', api.pauseTest);
    // Essay text waits through a pause, which may have ended the test by now.
    if (getState().essayBody !== null && !isInProgress())
      await receiveTest(await fetchReply(api.getTest));
    if (!isInProgress()) return;
    await sendEntry('answer', api.sendAnswer);
    await sendEntry('essayBody', (testId, body) => api.saveEssay(testId, { body }));
  }

  function runAfterOutbox(task) {
    return mutex.runExclusive(async () => {
      await sendOutbox();
      return task();
    });
  }

  /** Sends the outbox, then `sendRequest(testId)`, and stores the test in its reply. */
  const callServer = (sendRequest) =>
    runAfterOutbox(async () => receiveTest(await fetchReply(sendRequest)));

  function selectTest(testId) {
    return mutex.runExclusive(async () => {
      if (getState().testId === testId) return;
      queueEssayDraft();
      setState({ testId, test: null, ...EMPTY_OUTBOX });
      await savePendingDrafts().catch(storeError);
    });
  }

  mutex
    .runExclusive(async () => setState({ ...(await database.read(readTestOutbox)) }))
    .catch(storeError);

  return {
    store,
    callServer,
    createLeave,
    isRunning,
    isSending: () => mutex.isLocked(),
    runAfterOutbox,
    saveOutbox,
    savePendingDrafts,
    selectTest,
    /** These two never reject: see `error` in the store. */
    flushOutbox: () => mutex.runExclusive(sendOutbox).catch(storeError),
    refreshTest: () => callServer(api.getTest).catch(storeError),
  };
}
