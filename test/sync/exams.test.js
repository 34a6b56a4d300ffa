import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';
import { readTestHistory } from '../../frontend/src/offline/exams.js';
import { startServer } from '../support/server.js';
import { openSitting } from '../support/sitting.js';

const server = await startServer();
after(server.close);

async function readPauseState(taker) {
  const { status, pauseUsed } = await taker.refreshTest();
  return { status, pauseUsed };
}

test('going inactive and back uses no pause', async (testContext) => {
  const { taker, emitAppStates } = await openSitting(testContext, server);
  await emitAppStates('active', 'inactive', 'active');
  assert.deepEqual(await readPauseState(taker), { status: 'in_progress', pauseUsed: false });
});

test('going inactive and then to the background uses exactly one pause', async (testContext) => {
  const { taker, emitAppStates } = await openSitting(testContext, server);
  await emitAppStates('active', 'inactive', 'background');
  assert.deepEqual(await readPauseState(taker), { status: 'paused', pauseUsed: true });
});

test('backgrounding while paused is not a second pause', async (testContext) => {
  const { taker, emitAppStates, getLiveTest } = await openSitting(testContext, server);
  await emitAppStates('background', 'active');
  await emitAppStates('background', 'active');
  await getLiveTest().resumeTest();
  assert.equal((await taker.refreshTest()).status, 'in_progress');
});

test('a phone that is not showing the test does not pause it', async (testContext) => {
  const { taker, emitAppStates, closeScreen } = await openSitting(testContext, server);
  closeScreen();
  await emitAppStates('background');
  assert.equal((await taker.refreshTest()).pauseUsed, false);
});

test('the warning that a pause is ending is cancelled on resume', async (testContext) => {
  const { phone, emitAppStates, getLiveTest } = await openSitting(testContext, server);
  const { scheduled } = phone.adapters.notifier;
  await emitAppStates('background', 'active');
  assert.ok(scheduled.has('test-pause'));
  await getLiveTest().resumeTest();
  assert.ok(!scheduled.has('test-pause'));
});

test('the warning that a pause is ending needs no reply from the server', async (testContext) => {
  const { phone, emitAppStates } = await openSitting(testContext, server);
  phone.setOffline(true);
  await emitAppStates('background');
  const { at } = phone.adapters.notifier.scheduled.get('test-pause');
  assert.equal(Math.round((at - server.clock.now()) / MINUTE_MS), 6);
});

test('the warning that a pause is ending is cancelled when the leave is stale', async (testContext) => {
  const { phone, taker, emitAppStates, getLiveTest } = await openSitting(testContext, server);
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
  const { phone, taker, emitAppStates, getLiveTest, restartAfter } = await openSitting(
    testContext,
    server,
  );
  await emitAppStates('background', 'active');
  await getLiveTest().resumeTest();
  phone.setOffline(true);
  await emitAppStates('background');
  await restartAfter(MINUTE_MS);
  assert.equal((await taker.refreshTest()).abandonReason, 'second_pause');
});

test('an app that is killed without warning uses the pause', async (testContext) => {
  const { taker, restartAfter } = await openSitting(testContext, server);
  await restartAfter(3 * MINUTE_MS);
  assert.deepEqual(await readPauseState(taker), { status: 'paused', pauseUsed: true });
});

for (const [label, delayMs] of [
  ['nine minutes', 9 * MINUTE_MS],
  ['five hours', 5 * HOUR_MS],
]) {
  test(`an app that stays killed for ${label} abandons the test`, async (testContext) => {
    const { taker, restartAfter } = await openSitting(testContext, server);
    await restartAfter(delayMs);
    const { abandonReason, totalScore } = await taker.refreshTest();
    assert.deepEqual([abandonReason, totalScore], ['pause_too_long', null]);
  });
}

test('an answer whose reply is lost is retried and counts once', async (testContext) => {
  const { phone, taker, getLiveTest } = await openSitting(testContext, server, 'ir');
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
  const { taker, getLiveTest } = await openSitting(testContext, server);
  await taker.callRoute('put', '/essay', { body: 'Sent once.', isFinal: true });
  await getLiveTest().finishEssay('Sent once.');
  assert.equal(getLiveTest().store.getState().test.sectionId, 'ir');
});

test('an ended test is in the history that the phone stores', async (testContext) => {
  const { phone, getLiveTest } = await openSitting(testContext, server);
  await getLiveTest().quitTest();
  const history = await phone.account.database.read(readTestHistory);
  assert.deepEqual(
    history.map(({ status }) => status),
    ['abandoned'],
  );
});

test('the open question is not written to the phone’s database', async (testContext) => {
  const { phone } = await openSitting(testContext, server, 'ir');
  assert.deepEqual(
    await phone.query(`SELECT key FROM documents WHERE value LIKE '%"exhibits"%'`),
    [],
  );
});
