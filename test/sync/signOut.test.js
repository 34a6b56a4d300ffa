// What the end of a session leaves on the phone.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@ascentile/rules/time';
import { openPhone } from '../support/phone.js';
import { importSampleCourse, LESSON } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);
await importSampleCourse(server);

const NO_DATA = { shown: 0, scheduled: 0, sharedFiles: 0 };

const rejectCall = () => Promise.reject(new Error('the platform call failed'));

const scheduleReminder = ({ account }) =>
  account.notifications.schedule('session_reminder', server.clock.now() + HOUR_MS, {
    id: account.createId(),
  });

async function openPhoneWithPersonalData(testContext) {
  const phone = await openPhone(testContext, server, await server.createLearner());
  await phone.account.notifications.schedule('reply', null, { id: 'reply' });
  await scheduleReminder(phone);
  await phone.adapters.shareFile({ name: 'export.json' });
  return phone;
}

const countPersonalData = ({ adapters: { notifier, sharedFiles } }) => ({
  shown: notifier.shown.length,
  scheduled: notifier.scheduled.size,
  sharedFiles: sharedFiles.size,
});

for (const action of ['signOut', 'deleteAccount']) {
  test(`${action} removes notifications and the export file`, async (t) => {
    const phone = await openPhoneWithPersonalData(t);
    await phone.session[action]();
    assert.deepEqual(countPersonalData(phone), NO_DATA);
  });
}

test('a reminder that is being scheduled during sign-out is cancelled', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  const { databases, notifier } = phone.adapters;
  const { schedule } = notifier;
  const delayedSchedule = t.mock.method(notifier, 'schedule', async (...args) => {
    await waitUntil(() => databases.files.size === 1);
    await schedule(...args);
  });
  const scheduling = scheduleReminder(phone);
  await waitUntil(() => delayedSchedule.mock.callCount() === 1);
  await Promise.all([phone.session.signOut(), scheduling]);
  assert.deepEqual(countPersonalData(phone), NO_DATA);
});

test('a failing token store does not stop the other clean-up steps', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  phone.adapters.tokenStore.clear = rejectCall;
  await phone.session.signOut();
  assert.deepEqual(countPersonalData(phone), NO_DATA);
});

test('a token that could not be cleared does not reopen the account', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  phone.adapters.tokenStore.clear = rejectCall;
  phone.setOffline(true);
  await phone.session.signOut();
  await phone.restart();
  assert.equal(phone.account, null);
});

test('a failing notifier does not stop the token from being revoked', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  const { api } = phone.account;
  phone.adapters.notifier.listScheduledIds = rejectCall;
  await phone.session.signOut();
  await assert.rejects(api.accounts.getMe(), { code: 'unauthorized' });
});

test('deletion removes the media even if the database cannot be removed', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  await phone.account.downloads.download(LESSON.topicId);
  phone.adapters.databases.remove = rejectCall;
  await phone.session.deleteAccount();
  assert.equal(phone.adapters.fileStore.files.size, 0);
});

test('deletion reports that the local data was erased', async (t) => {
  const phone = await openPhoneWithPersonalData(t);
  await phone.session.deleteAccount();
  assert.equal(phone.session.store.getState().wasErasedLocally, true);
});

for (const [label, injectFailure] of [
  ['database', ({ adapters }) => (adapters.databases.remove = rejectCall)],
  ['media', ({ account }) => (account.downloads.removeAllFiles = rejectCall)],
  ['export file', ({ adapters }) => (adapters.removeSharedFiles = rejectCall)],
]) {
  test(`deletion reports a failure to remove the ${label}`, async (t) => {
    const phone = await openPhoneWithPersonalData(t);
    injectFailure(phone);
    await phone.session.deleteAccount();
    const { wasDeleted, wasErasedLocally } = phone.session.store.getState();
    assert.deepEqual([wasDeleted, wasErasedLocally], [true, false]);
  });
}
