// Requests that are interrupted inside the database.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { deleteUser, getProfile } from '../../backend/apps/accounts/service.js';
import { selectRows } from '../../backend/server/database.js';
import { postEssay } from '../support/essays.js';
import { sendRequest } from '../support/requests/endpoints.js';
import { createBooking, createFixture, createSlot } from '../support/requests/fixture.js';
import { prepareRequest } from '../support/requests/validRequests.js';
import { startServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer({ environment: { LOG_LEVEL: 'silent' } });
const { database, realtime } = server.context;
after(server.close);

const SELECT_BLOCKED_CONNECTIONS = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/**
 * Sends the request `name` while its learner's profile is locked, runs `interrupt` once the request
 * waits for that lock, and returns the reply.
 */
async function sendInterruptedRequest(name, interrupt) {
  const fixture = await createFixture(server);
  const request = await prepareRequest(fixture, name);
  let pendingReply;
  await database.transaction(async (transaction) => {
    await getProfile(server.context, fixture.learner.id, transaction);
    pendingReply = sendRequest(server, request);
    const { pid } = await waitUntil(
      async () => (await selectRows(database, SELECT_BLOCKED_CONNECTIONS))[0],
    );
    await interrupt({ pid, learner: fixture.learner, transaction });
  });
  return pendingReply;
}

/** Until the test ends, a transaction that inserts into `table` fails at its commit. */
async function failCommits(testContext, table) {
  await database.query(`
    CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON ${table} INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION raise_error()`);
  testContext.after(() => database.query('DROP FUNCTION raise_error CASCADE'));
  // Sequelize reports a failed commit on the console.
  testContext.mock.method(console, 'warn', () => {});
}

for (const name of [
  'POST /sync',
  'POST /bookings',
  'POST /essays',
  'POST /tests',
  'message.send',
]) {
  describe(name, () => {
    test('answers "unavailable" when its database connection is cut', async (t) => {
      t.mock.method(console, 'warn', () => {});
      const { body } = await sendInterruptedRequest(name, ({ pid }) =>
        selectRows(database, 'SELECT pg_terminate_backend($pid)', { pid }),
      );
      assert.equal(body.error.code, 'unavailable');
    });

    test('answers "not_found" when the account is deleted meanwhile', async () => {
      const { body } = await sendInterruptedRequest(name, ({ learner, transaction }) =>
        deleteUser(server.context, learner, transaction),
      );
      assert.equal(body.error.code, 'not_found');
    });
  });
}

test('a tutor gets their sessions while one of the learners is being deleted', async () => {
  const fixture = await createFixture(server);
  const { Booking } = server.models;
  await createBooking(fixture);
  Booking.addHook('afterFind', 'deleteLearner', async (rows) => {
    if (rows.length === 0) return;
    Booking.removeHook('afterFind', 'deleteLearner');
    await deleteUser(server.context, fixture.learner);
  });
  const { body } = await fixture.tutor.get('/bookings');
  assert.equal(body.bookings[0].learnerName, 'A learner');
});

test('a booking whose commit fails sends no mail', async (t) => {
  const fixture = await createFixture(server);
  const { mock } = t.mock.method(server.mail, 'send');
  await failCommits(t, 'bookings');
  const { status } = await fixture.learner.post('/bookings', { slotId: await createSlot(fixture) });
  assert.equal(status, 500);
  assert.equal(mock.callCount(), 0);
});

test('an essay whose commit fails is not announced', async (t) => {
  const { mock } = t.mock.method(realtime, 'emitToUser');
  await failCommits(t, 'essays');
  assert.equal((await postEssay(await server.createLearner())).status, 500);
  assert.equal(mock.callCount(), 0);
});

test('connections tell PostgreSQL to end a transaction that stays idle', async () => {
  const sql = `SELECT current_setting('idle_in_transaction_session_timeout') AS timeout`;
  assert.deepEqual(await selectRows(database, sql), [{ timeout: '1min' }]);
});
