import assert from 'node:assert/strict';
import { after, beforeEach, mock, test } from 'node:test';
import { getStartTime } from '@ascentile/rules/bookings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';
import { readAgenda } from '../../frontend/src/offline/agenda.js';
import { readFocusTopics } from '../../frontend/src/offline/plan.js';
import { createCall } from '../../frontend/src/stores/call.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { bookSession, completeSession, createBookedPair, START_TIME } from '../support/tutoring.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.clock.freeze(START_TIME));

const listReminderTimes = ({ adapters }) =>
  [...adapters.notifier.scheduled.values()]
    .filter(({ kind }) => kind === 'session_reminder')
    .map(({ at }) => at);

async function openPhoneWithFocusTopic(testContext, topicId) {
  const pair = await createBookedPair(server);
  await completeSession(server, pair);
  await pair.tutor.put(`${pair.path}/follow-up`, { tutorNotes: '', focusTopicIds: [topicId] });
  return openPhone(testContext, server, pair.learner);
}

/** Returns a learner's `call` at its start time, with a mock provider. `grants` may be changed. */
async function openCall(testContext, grants) {
  const { learner, booking } = await createBookedPair(server);
  server.clock.set(booking.startsAt);
  const room = { leave: mock.fn(), setTracks: mock.fn() };
  const connect = mock.fn(async () => room);
  const getGrants = async () => ({ ...grants });
  const phone = await openPhone(testContext, server, learner, {
    videoCall: { connect },
    mediaPermissions: { get: getGrants, request: getGrants },
  });
  const getRoomOptions = () => connect.mock.calls.at(-1).arguments[0];
  return { call: createCall(phone.account, booking.id), room, connect, getRoomOptions };
}

test('a session 30 hours ahead gets both reminders', async (testContext) => {
  const { learner, booking } = await createBookedPair(server, { hoursAhead: 30 });
  const phone = await openPhone(testContext, server, learner);
  const startTime = getStartTime(booking);
  assert.deepEqual(listReminderTimes(phone), [
    startTime - 24 * HOUR_MS,
    startTime - 15 * MINUTE_MS,
  ]);
});

test('cancelling at 30 hours and booking at 20 leaves one 15-minute reminder', async (testContext) => {
  const { tutor, learner, booking } = await createBookedPair(server, { hoursAhead: 30 });
  const phone = await openPhone(testContext, server, learner);
  await phone.account.tutoring.cancelBooking(booking.id);
  const secondBooking = await bookSession(learner, tutor, { hoursAhead: 20 });
  await phone.account.queue.catchUp();
  assert.deepEqual(listReminderTimes(phone), [getStartTime(secondBooking) - 15 * MINUTE_MS]);
});

test('muted notifications schedule no reminders', async (testContext) => {
  const phone = await openPhone(testContext, server, (await createBookedPair(server)).learner);
  await phone.account.notifications.setMuted(true);
  await phone.account.queue.catchUp();
  assert.deepEqual(listReminderTimes(phone), []);
});

test('an open app hears that the tutor cancelled, and regains the trial session', async (testContext) => {
  const { tutor, learner, path } = await createBookedPair(server);
  const { account, adapters } = await openPhone(testContext, server, learner);
  account.lifecycle.start();
  await waitUntil(() => account.realtime.socket.connected);
  await account.queue.catchUp();

  await tutor.post(`${path}/cancel`, { reason: 'I am ill.' });

  assert.equal((await waitUntil(() => adapters.notifier.shown[0])).title, 'Session cancelled');
  await waitUntil(() => !account.identity.getProfile().trialSessionUsed);
});

test('bookings can be read offline after a restart', async (testContext) => {
  const { learner, booking } = await createBookedPair(server);
  const phone = await openPhone(testContext, server, learner);
  phone.setOffline(true);
  await phone.restart();
  assert.deepEqual((await phone.account.database.read(readAgenda)).bookings, [booking]);
});

test('a focus topic enters the next plan, marked as from the tutor', async (testContext) => {
  const phone = await openPhoneWithFocusTopic(testContext, 'cr-plans');
  await phone.account.plan.buildToday();
  const [task] = await phone.query(`SELECT refId FROM tasks WHERE reason = 'tutor'`);
  assert.match(task.refId, /^cr-plans/);
});

test('a lapsed focus topic is withdrawn from the planner', async (testContext) => {
  const { account } = await openPhoneWithFocusTopic(testContext, 'cr-plans');
  server.clock.advance(14 * DAY_MS);
  await account.queue.catchUp();
  assert.deepEqual(await account.database.read(readFocusTopics), []);
});

test('without the microphone, a learner can join to listen', async (testContext) => {
  const { call, getRoomOptions } = await openCall(testContext, {
    camera: false,
    microphone: false,
  });
  await call.join();
  assert.equal(call.store.getState().phase, 'needs_permission');
  await call.enterRoom();
  assert.deepEqual(getRoomOptions().tracks, { isMicrophoneOn: false, isCameraOn: false });
});

test('granting the camera in settings continues into the call', async (testContext) => {
  const grants = { camera: false, microphone: true };
  const { call } = await openCall(testContext, grants);
  await call.join();
  grants.camera = true;
  await call.refreshPermissions();
  assert.equal(call.store.getState().phase, 'connected');
});

test('a muted learner is still muted after rejoining a dropped call', async (testContext) => {
  const { call, getRoomOptions } = await openCall(testContext, { camera: true, microphone: true });
  await call.join();
  call.setTracks({ isMicrophoneOn: false });
  getRoomOptions().onDisconnect();
  await call.join();
  assert.equal(getRoomOptions().tracks.isMicrophoneOn, false);
});

test('a room that connects after the learner has left is released', async (testContext) => {
  const { call, room, connect } = await openCall(testContext, { camera: true, microphone: true });
  connect.mock.mockImplementation(async () => {
    call.leave();
    return room;
  });
  await call.join();
  assert.equal(room.leave.mock.callCount(), 1);
});
