// Keeps the phone's copy of a live test in step with the server. Calls go one at a time, and a leave
// always goes first, so that nothing sent later can hide how long the learner was away.
import { isLive } from '@ascentile/rules/examClock';
import { toIsoString } from '@ascentile/rules/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { appendEssayDraft, readTestOutbox, writeTestOutbox } from '../offline/exams.js';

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

  /** A failed write does not stop the test. */
  const saveOutbox = () =>
    database.write((sql) => writeTestOutbox(sql, getStorableOutbox())).catch(storeError);

  /** Call it before the outbox drops essay text that the server did not accept. */
  async function keepUnsentEssay() {
    const { testId, essayBody: body, essayPrompt: prompt } = getState();
    if (!body) return;
    async function moveToDrafts(sql) {
      await appendEssayDraft(sql, { id: createId(), testId, prompt, body });
      await writeTestOutbox(sql, { ...getStorableOutbox(), essayBody: null });
    }
    await database.write(moveToDrafts).catch(storeError);
  }

  async function discardOutbox() {
    await keepUnsentEssay();
    setState(EMPTY_OUTBOX);
    await saveOutbox();
  }

  /** Stores the server's `test`. `sentField` names the outbox entry that the server has dealt with. */
  async function receiveTest({ test }, sentField) {
    const previousStatus = getState().test?.status;
    const isEssayRefused = sentField === 'essayBody' && !test.essayDraft;
    if (isEssayRefused || !isLive(test)) await keepUnsentEssay();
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
      await keepUnsentEssay();
      setState({ testId, test: null, ...EMPTY_OUTBOX });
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
    selectTest,
    /** These two never reject: see `error` in the store. */
    flushOutbox: () => mutex.runExclusive(sendOutbox).catch(storeError),
    refreshTest: () => callServer(api.getTest).catch(storeError),
  };
}
