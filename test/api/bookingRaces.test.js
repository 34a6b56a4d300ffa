// Two server processes share one database. Both follow the system clock.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createSocket } from '../../frontend/src/adapters/socket.js';
import { createHttpClient } from '../support/http.js';
import { startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import {
  createBookableTutor,
  isTrialSessionUsed,
  listSlots,
  SUBSCRIBER,
} from '../support/tutoring.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
const secondProcess = await startServerProcess(server.databaseUrl);
after(async () => {
  await secondProcess.kill();
  await server.close();
});

const SERVER_URLS = [server.url, secondProcess.url];

/** Sends each `[caller, path, body]` at once, alternating processes. Returns the sorted statuses. */
async function postConcurrently(requests) {
  const responses = await Promise.all(
    requests.map(([{ token }, path, body], index) =>
      createHttpClient(SERVER_URLS[index % 2], token).post(path, body),
    ),
  );
  return responses.map(({ status }) => status).sort();
}

/** Returns the ids of a new tutor's last slots, which are far enough ahead to be cancelled. */
async function createSlotIds(slotCount) {
  const slots = await listSlots(await createBookableTutor(server));
  return slots.slice(-slotCount).map(({ id }) => id);
}

test('of 50 learners racing for one slot, one books it and 49 keep their allowance', async () => {
  const [slotId] = await createSlotIds(1);
  const learners = [];
  while (learners.length < 50) learners.push(await server.createLearner());

  const statuses = await postConcurrently(
    learners.map((learner) => [learner, '/bookings', { slotId }]),
  );

  assert.deepEqual(statuses, [201, ...Array(49).fill(409)]);
  assert.equal(await server.models.Booking.count({ where: { slotId } }), 1);
  assert.equal((await Promise.all(learners.map(isTrialSessionUsed))).filter(Boolean).length, 1);
});

test('a trial learner racing for two slots gets one', async () => {
  const learner = await server.createLearner();
  const requests = (await createSlotIds(2)).map((slotId) => [learner, '/bookings', { slotId }]);
  assert.deepEqual(await postConcurrently(requests), [201, 403]);
});

test('a subscriber racing for six slots gets three', async () => {
  const learner = await server.createLearner(SUBSCRIBER);
  const requests = (await createSlotIds(6)).map((slotId) => [learner, '/bookings', { slotId }]);
  assert.deepEqual(await postConcurrently(requests), [201, 201, 201, 409, 409, 409]);
});

test('a booking that is rescheduled to two slots at once moves to one', async () => {
  const learner = await server.createLearner();
  const [firstSlotId, ...otherSlotIds] = await createSlotIds(3);
  const { booking } = (await learner.post('/bookings', { slotId: firstSlotId })).body;
  const requests = otherSlotIds.map((slotId) => [
    learner,
    `/bookings/${booking.id}/reschedule`,
    { slotId },
  ]);
  assert.deepEqual(await postConcurrently(requests), [200, 409]);
});

test('booking.updated reaches a socket on another process', async (testContext) => {
  const tutor = await createBookableTutor(server);
  const events = [];
  const socket = createSocket({ url: secondProcess.url, token: tutor.token });
  testContext.after(() => socket.disconnect());
  socket.on('booking.updated', (event) => events.push(event));
  await once(socket.connect(), 'connect');

  const [slot] = await listSlots(tutor);
  const { booking } = (await (await server.createLearner()).post('/bookings', { slotId: slot.id }))
    .body;

  assert.deepEqual((await waitUntil(() => events[0])).booking, booking);
});
