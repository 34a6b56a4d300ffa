import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';
import { listDrafts } from '../../frontend/src/offline/drafts.js';
import { findTestEssayDraft, readTestHistory } from '../../frontend/src/offline/exams.js';
import { startTaker } from '../support/exams.js';
import { createPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

let server;

before(async () => {
  server = await startServer();
});

after(() => server.close());

/** Returns a phone that shows a test in `sectionId`, and a taker that reads the server's copy. */
async function openSitting(testContext, sectionId = 'essay') {
  const learner = await server.createLearner();
  const taker = await startTaker(server, learner);
  if (sectionId !== 'essay') await taker.reachSection(sectionId);
  const phone = createPhone(server);
  await phone.signIn(learner);
  const getLiveTest = () => phone.account.exams.liveTest;
  let closeScreen;

  async function openScreen() {
    closeScreen = getLiveTest().openTest(taker.test.id);
    await waitUntil(() => getLiveTest().store.getState().test);
    await getLiveTest().refreshTest();
  }

  testContext.after(async () => {
    closeScreen();
    await phone.account.queue.catchUp();
    await phone.close();
  });
  await openScreen();

  return {
    phone,
    taker,
    getLiveTest,
    closeScreen: () => closeScreen(),
    async emitAppStates(...states) {
      for (const state of states) phone.adapters.appState.emit(state);
      await getLiveTest().refreshTest();
    },
    /** Restarts the app `delayMs` after it was killed. */
    async restartAfter(delayMs) {
      closeScreen();
      server.clock.advance(delayMs);
      await server.sweep();
      await phone.restart();
      phone.setOffline(false);
      await phone.account.queue.catchUp();
    },
    openScreen,
  };
}

async function readPauseState(taker) {
  const { status, pauseUsed } = await taker.refreshTest();
  return { status, pauseUsed };
}

test('going inactive and back uses no pause', async (testContext) => {
  const { taker, emitAppStates } = await openSitting(testContext);
  await emitAppStates('active', 'inactive', 'active');
  assert.deepEqual(await readPauseState(taker), { status: 'in_progress', pauseUsed: false });
});

test('going inactive and then to the background uses exactly one pause', async (testContext) => {
  const { taker, emitAppStates } = await openSitting(testContext);
  await emitAppStates('active', 'inactive', 'background');
  assert.deepEqual(await readPauseState(taker), { status: 'paused', pauseUsed: true });
});

test('backgrounding while paused is not a second pause', async (testContext) => {
  const { taker, emitAppStates, getLiveTest } = await openSitting(testContext);
  await emitAppStates('background', 'active');
  await emitAppStates('background', 'active');
  await getLiveTest().resumeTest();
  assert.equal((await taker.refreshTest()).status, 'in_progress');
});

test('a phone that is not showing the test does not pause it', async (testContext) => {
  const { taker, emitAppStates, closeScreen } = await openSitting(testContext);
  closeScreen();
  await emitAppStates('background');
  assert.equal((await taker.refreshTest()).pauseUsed, false);
});

test('the warning that a pause is ending is cancelled on resume', async (testContext) => {
  const { phone, emitAppStates, getLiveTest } = await openSitting(testContext);
  const { scheduled } = phone.adapters.notifier;
  await emitAppStates('background', 'active');
  assert.ok(scheduled.has('test-pause'));
  await getLiveTest().resumeTest();
  assert.ok(!scheduled.has('test-pause'));
});

test('the warning that a pause is ending needs no reply from the server', async (testContext) => {
  const { phone, emitAppStates } = await openSitting(testContext);
  phone.setOffline(true);
  await emitAppStates('background');
  const { at } = phone.adapters.notifier.scheduled.get('test-pause');
  assert.equal(Math.round((at - server.clock.now()) / MINUTE_MS), 6);
});

test('the warning that a pause is ending is cancelled when the leave is stale', async (testContext) => {
  const { phone, taker, emitAppStates, getLiveTest } = await openSitting(testContext);
  const { scheduled } = phone.adapters.notifier;
  phone.setOffline(true);
  await emitAppStates('background', 'active');
  assert.ok(scheduled.has('test-pause'));

  server.clock.advance(2 * MINUTE_MS);
  await taker.callRoute('put', '/essay', { body: 'Continued on another device.' });
  phone.setOffline(false);
  await getLiveTest().refreshTest();
  assert.deepEqual(await readPauseState(taker), { status: 'in_progress', pauseUsed: false });
  assert.ok(!scheduled.has('test-pause'));
});

test('a second leave that was never sent abandons the test after a restart', async (testContext) => {
  const { phone, taker, emitAppStates, getLiveTest, restartAfter } = await openSitting(testContext);
  await emitAppStates('background', 'active');
  await getLiveTest().resumeTest();
  phone.setOffline(true);
  await emitAppStates('background');
  await restartAfter(MINUTE_MS);
  assert.equal((await taker.refreshTest()).abandonReason, 'second_pause');
});

test('an app that is killed without warning uses the pause', async (testContext) => {
  const { taker, restartAfter } = await openSitting(testContext);
  await restartAfter(3 * MINUTE_MS);
  assert.deepEqual(await readPauseState(taker), { status: 'paused', pauseUsed: true });
});

for (const [label, delayMs] of [
  ['nine minutes', 9 * MINUTE_MS],
  ['five hours', 5 * HOUR_MS],
]) {
  test(`an app that stays killed for ${label} abandons the test`, async (testContext) => {
    const { taker, restartAfter } = await openSitting(testContext);
    await restartAfter(delayMs);
    const { abandonReason, totalScore } = await taker.refreshTest();
    assert.deepEqual([abandonReason, totalScore], ['pause_too_long', null]);
  });
}

test('an answer whose reply is lost is retried and counts once', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext, 'ir');
  phone.conditions.interceptRequest = async (send) => {
    await send();
    throw new Error('the reply was dropped');
  };
  await getLiveTest().submitAnswer(await taker.createAnswer());
  phone.conditions.interceptRequest = null;
  await getLiveTest().refreshTest();
  const state = getLiveTest().store.getState();
  assert.deepEqual([state.test.question.number, state.answer, state.error], [2, null, null]);
});

test('finishing an essay that the server has already closed moves on', async (testContext) => {
  const { taker, getLiveTest } = await openSitting(testContext);
  await taker.callRoute('put', '/essay', { body: 'Sent once.', isFinal: true });
  await getLiveTest().finishEssay('Sent once.');
  assert.equal(getLiveTest().store.getState().test.sectionId, 'ir');
});

async function listDraftBodies({ account: { database } }) {
  return (await database.read((sql) => listDrafts(sql, 'essay'))).map(({ body }) => body);
}

test('essay text that is unsent when its section ends becomes a draft', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext);
  await taker.callRoute('put', '/essay', { body: 'Sent.', isFinal: true });
  getLiveTest().editEssay('Sent. Typed with no signal.');
  await getLiveTest().refreshTest();
  assert.deepEqual(await listDraftBodies(phone), ['Sent. Typed with no signal.']);
});

test('essay text that is unsent when a pause runs out becomes a draft', async (testContext) => {
  const { phone, getLiveTest, closeScreen } = await openSitting(testContext);
  getLiveTest().editEssay('Typed just before leaving.');
  await getLiveTest().leaveTest();
  closeScreen();
  server.clock.advance(HOUR_MS);
  await phone.account.queue.catchUp();
  assert.deepEqual(await listDraftBodies(phone), ['Typed just before leaving.']);
});

test('the draft of unsent essay text is found by its test', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext);
  await taker.callRoute('post', '/quit');
  getLiveTest().editEssay('Typed with no signal.');
  await getLiveTest().refreshTest();
  const draft = await phone.account.database.read((sql) => findTestEssayDraft(sql, taker.test.id));
  assert.equal(draft.body, 'Typed with no signal.');
});

test('essay text of a test that the server has lost is drafted once across restarts', async (testContext) => {
  const { phone, taker, getLiveTest, emitAppStates, restartAfter } = await openSitting(testContext);
  phone.setOffline(true);
  getLiveTest().editEssay('Typed with no signal.');
  await emitAppStates('background');
  await server.models.PracticeTest.destroy({ where: { id: taker.test.id } });
  await restartAfter(MINUTE_MS);
  await restartAfter(MINUTE_MS);
  assert.deepEqual(await listDraftBodies(phone), ['Typed with no signal.']);
});

test('unsent essay text becomes a draft when another test is opened', async (testContext) => {
  const { phone, getLiveTest, closeScreen } = await openSitting(testContext);
  phone.setOffline(true);
  getLiveTest().editEssay('Typed with no signal.');
  closeScreen();
  const closeOtherScreen = getLiveTest().openTest(phone.adapters.createId());
  await getLiveTest().refreshTest();
  closeOtherScreen();
  assert.deepEqual(await listDraftBodies(phone), ['Typed with no signal.']);
});

/** Makes every write of a draft fail. Returns the function that undoes this. */
async function failDraftWrites(phone) {
  const runStatement = (statement) => phone.account.database.write((sql) => sql.run(statement));
  await runStatement(`
    CREATE TRIGGER full_disk BEFORE INSERT ON drafts
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
  return () => runStatement('DROP TRIGGER full_disk');
}

test('refused essay text becomes a draft once a full disk has space', async (testContext) => {
  const { phone, taker, getLiveTest, closeScreen } = await openSitting(testContext);
  const multiPageBody = 'Typed on a full disk. '.repeat(800);
  await taker.callRoute('post', '/quit');
  await phone.query('PRAGMA max_page_count = 1');
  getLiveTest().editEssay(multiPageBody);
  await getLiveTest().refreshTest();
  closeScreen();
  await phone.account.queue.catchUp();
  assert.deepEqual(await listDraftBodies(phone), []);

  await phone.query('PRAGMA max_page_count = 1000000');
  await phone.account.queue.catchUp();
  assert.deepEqual(await listDraftBodies(phone), [multiPageBody]);
});

test('refused essay text whose draft write failed survives a restart', async (testContext) => {
  const { phone, taker, getLiveTest, restartAfter } = await openSitting(testContext);
  const restoreDraftWrites = await failDraftWrites(phone);
  await taker.callRoute('post', '/quit');
  getLiveTest().editEssay('Typed on a full disk.');
  await getLiveTest().leaveTest();
  await restartAfter(MINUTE_MS);
  await restoreDraftWrites();
  await phone.account.queue.catchUp();
  assert.deepEqual(await listDraftBodies(phone), ['Typed on a full disk.']);
});

test('a failed draft write is retried on foreground while offline', async (testContext) => {
  const { phone, taker, getLiveTest, closeScreen } = await openSitting(testContext);
  const restoreDraftWrites = await failDraftWrites(phone);
  await taker.callRoute('post', '/quit');
  getLiveTest().editEssay('Typed on a full disk.');
  await getLiveTest().refreshTest();
  closeScreen();
  phone.setOffline(true);
  phone.account.lifecycle.start();
  await phone.account.queue.catchUp();
  await restoreDraftWrites();

  phone.adapters.appState.emit('active');
  await waitUntil(async () => (await listDraftBodies(phone)).length > 0);
  assert.deepEqual(await listDraftBodies(phone), ['Typed on a full disk.']);
});

test('concurrent retries of a failed draft write store the text once', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext);
  const restoreDraftWrites = await failDraftWrites(phone);
  await taker.callRoute('put', '/essay', { body: 'Sent.', isFinal: true });
  getLiveTest().editEssay('Typed on a full disk.');
  await getLiveTest().refreshTest();
  await restoreDraftWrites();
  await Promise.all([
    getLiveTest().submitAnswer({ sectionId: 'ir', number: 1, responses: [0, 0] }),
    getLiveTest().leaveTest(),
  ]);
  assert.deepEqual(await listDraftBodies(phone), ['Typed on a full disk.']);
});

test('a failed draft write does not stop the test', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext);
  await failDraftWrites(phone);
  await taker.callRoute('put', '/essay', { body: 'Sent.', isFinal: true });
  getLiveTest().editEssay('Typed on a full disk.');
  await getLiveTest().beginSection('ir');
  assert.equal(getLiveTest().store.getState().test.question.number, 1);
});

test('essay text that the server received leaves no draft', async (testContext) => {
  const { phone, getLiveTest } = await openSitting(testContext);
  getLiveTest().editEssay('Sent in time.');
  await getLiveTest().finishEssay('Sent in time.');
  assert.deepEqual(await listDraftBodies(phone), []);
});

test('essay text typed offline survives a restart', async (testContext) => {
  const { phone, taker, emitAppStates, getLiveTest, restartAfter, openScreen } =
    await openSitting(testContext);
  phone.setOffline(true);
  getLiveTest().editEssay('Typed with no signal.');
  await emitAppStates('background');
  await restartAfter(MINUTE_MS);
  await openScreen();
  await getLiveTest().resumeTest();
  await getLiveTest().refreshTest();
  assert.equal((await taker.refreshTest()).essayDraft.body, 'Typed with no signal.');
});

test('an ended test is in the history that the phone stores', async (testContext) => {
  const { phone, getLiveTest } = await openSitting(testContext);
  await getLiveTest().quitTest();
  const history = await phone.account.database.read(readTestHistory);
  assert.deepEqual(
    history.map(({ status }) => status),
    ['abandoned'],
  );
});

test('the open question is not written to the phone’s database', async (testContext) => {
  const { phone } = await openSitting(testContext, 'ir');
  assert.deepEqual(
    await phone.query(`SELECT key FROM documents WHERE value LIKE '%"exhibits"%'`),
    [],
  );
});
