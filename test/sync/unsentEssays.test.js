import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';
import { listDrafts } from '../../frontend/src/offline/drafts.js';
import { findTestEssayDraft } from '../../frontend/src/offline/exams.js';
import { startServer } from '../support/server.js';
import { openSitting } from '../support/sitting.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);

async function listDraftBodies({ account: { database } }) {
  return (await database.read((sql) => listDrafts(sql, 'essay'))).map(({ body }) => body);
}

test('essay text that is unsent when its section ends becomes a draft', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext, server);
  await taker.callRoute('put', '/essay', { body: 'Sent.', isFinal: true });
  getLiveTest().editEssay('Sent. Typed with no signal.');
  await getLiveTest().refreshTest();
  assert.deepEqual(await listDraftBodies(phone), ['Sent. Typed with no signal.']);
});

test('essay text that is unsent when a pause runs out becomes a draft', async (testContext) => {
  const { phone, getLiveTest, closeScreen } = await openSitting(testContext, server);
  getLiveTest().editEssay('Typed just before leaving.');
  await getLiveTest().leaveTest();
  closeScreen();
  server.clock.advance(HOUR_MS);
  await phone.account.queue.catchUp();
  assert.deepEqual(await listDraftBodies(phone), ['Typed just before leaving.']);
});

test('the draft of unsent essay text is found by its test', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext, server);
  await taker.callRoute('post', '/quit');
  getLiveTest().editEssay('Typed with no signal.');
  await getLiveTest().refreshTest();
  const draft = await phone.account.database.read((sql) => findTestEssayDraft(sql, taker.test.id));
  assert.equal(draft.body, 'Typed with no signal.');
});

test('essay text of a test that the server has lost is drafted once across restarts', async (testContext) => {
  const { phone, taker, getLiveTest, emitAppStates, restartAfter } = await openSitting(
    testContext,
    server,
  );
  phone.setOffline(true);
  getLiveTest().editEssay('Typed with no signal.');
  await emitAppStates('background');
  await server.models.PracticeTest.destroy({ where: { id: taker.test.id } });
  await restartAfter(MINUTE_MS);
  await restartAfter(MINUTE_MS);
  assert.deepEqual(await listDraftBodies(phone), ['Typed with no signal.']);
});

test('unsent essay text becomes a draft when another test is opened', async (testContext) => {
  const { phone, getLiveTest, closeScreen } = await openSitting(testContext, server);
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
  const { phone, taker, getLiveTest, closeScreen } = await openSitting(testContext, server);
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
  const { phone, taker, getLiveTest, restartAfter } = await openSitting(testContext, server);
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
  const { phone, taker, getLiveTest, closeScreen } = await openSitting(testContext, server);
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
  const { phone, taker, getLiveTest } = await openSitting(testContext, server);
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
  const { phone, taker, getLiveTest } = await openSitting(testContext, server);
  await failDraftWrites(phone);
  await taker.callRoute('put', '/essay', { body: 'Sent.', isFinal: true });
  getLiveTest().editEssay('Typed on a full disk.');
  await getLiveTest().beginSection('ir');
  assert.equal(getLiveTest().store.getState().test.question.number, 1);
});

test('essay text that the server received leaves no draft', async (testContext) => {
  const { phone, getLiveTest } = await openSitting(testContext, server);
  getLiveTest().editEssay('Sent in time.');
  await getLiveTest().finishEssay('Sent in time.');
  assert.deepEqual(await listDraftBodies(phone), []);
});

test('essay text typed offline survives a restart', async (testContext) => {
  const { phone, taker, emitAppStates, getLiveTest, restartAfter, openScreen } = await openSitting(
    testContext,
    server,
  );
  phone.setOffline(true);
  getLiveTest().editEssay('Typed with no signal.');
  await emitAppStates('background');
  await restartAfter(MINUTE_MS);
  await openScreen();
  await getLiveTest().resumeTest();
  await getLiveTest().refreshTest();
  assert.equal((await taker.refreshTest()).essayDraft.body, 'Typed with no signal.');
});
