// Every route and socket event, sent by four callers who have no part in the rows that it names.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listEndpoints, sendRequest } from '../support/requests/endpoints.js';
import { createFixture } from '../support/requests/fixture.js';
import { getEndpoint, prepareRequest, REQUEST_NAMES } from '../support/requests/validRequests.js';
import { startServer } from '../support/server.js';
import { SUBSCRIBER } from '../support/tutoring.js';

// With one connection, a query that omits its transaction times out here instead of under load.
const server = await startServer({ environment: { DATABASE_POOL_SIZE: '1' } });
after(server.close);

// An outcome is OK or an error code.
const OK = 'ok';
const NOT_FOUND = 'not_found';
const PAYWALL = 'subscription_required';

const PUBLIC = { nobody: OK, learner: OK, tutor: OK, expired: OK };
const SIGNED_IN = { ...PUBLIC, nobody: 'unauthorized' };
const WITH_ACCESS = { ...SIGNED_IN, expired: PAYWALL };
const LEARNERS = { ...SIGNED_IN, tutor: NOT_FOUND };
const LEARNERS_WITH_ACCESS = { ...LEARNERS, expired: PAYWALL };
const TUTORS = { ...SIGNED_IN, learner: NOT_FOUND, expired: NOT_FOUND };
const PARTICIPANTS = { ...TUTORS, tutor: NOT_FOUND };

const EXPECTED_OUTCOMES = {
  'GET /health': PUBLIC,
  'POST /auth/code': PUBLIC,
  // The first caller uses up the code.
  'POST /auth/verify': {
    nobody: OK,
    learner: 'invalid_code',
    tutor: 'invalid_code',
    expired: 'invalid_code',
  },
  'POST /auth/sign-out': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'PUT /me/goal': LEARNERS,
  'GET /me/export': LEARNERS,
  'DELETE /me': LEARNERS,
  'POST /subscription/refresh': LEARNERS,

  'GET /topics': SIGNED_IN,
  'GET /topics/:id/content': WITH_ACCESS,
  'GET /skills/content': WITH_ACCESS,
  'GET /diagnostic': WITH_ACCESS,
  'PUT /questions/:id/report': LEARNERS,
  'POST /media/links': WITH_ACCESS,
  'GET /media/:id': WITH_ACCESS,
  'GET /media/:id, by signed link': PUBLIC,
  'POST /me/questions/lookup': LEARNERS,
  'POST /sync': LEARNERS,
  'POST /sync, of progress': LEARNERS,
  'POST /sync, of a flag': LEARNERS,
  'POST /sync, of a task': LEARNERS,

  'GET /tutor/profile': TUTORS,
  'PUT /tutor/profile': TUTORS,
  'GET /tutor/availability': TUTORS,
  'PUT /tutor/availability': TUTORS,
  'GET /slots': SIGNED_IN,
  'GET /bookings': SIGNED_IN,
  'GET /bookings, by the tutor': SIGNED_IN,
  'GET /bookings/history': PARTICIPANTS,
  'POST /bookings': LEARNERS_WITH_ACCESS,
  'GET /bookings/:id': PARTICIPANTS,
  'POST /bookings/:id/cancel': PARTICIPANTS,
  'POST /bookings/:id/cancel, by the tutor': PARTICIPANTS,
  'POST /bookings/:id/reschedule': PARTICIPANTS,
  'POST /bookings/:id/join': PARTICIPANTS,
  'GET /bookings/:id/brief': PARTICIPANTS,
  'PUT /bookings/:id/follow-up': PARTICIPANTS,
  'PUT /bookings/:id/rating': PARTICIPANTS,

  'GET /threads': LEARNERS,
  'GET /tutor/threads': TUTORS,
  'GET /tutor/threads, own': TUTORS,
  'GET /threads/:id': PARTICIPANTS,
  'GET /threads/:id/subject': PARTICIPANTS,
  'POST /threads/:id/read': PARTICIPANTS,
  'POST /threads/:id/close': PARTICIPANTS,
  'message.send': PARTICIPANTS,
  'message.send, about a lesson': LEARNERS_WITH_ACCESS,
  'message.send, about a question': LEARNERS_WITH_ACCESS,

  'GET /essay-prompts': SIGNED_IN,
  'GET /essays': LEARNERS,
  'POST /essays': LEARNERS_WITH_ACCESS,
  'POST /essays, repeated': { ...LEARNERS_WITH_ACCESS, learner: 'id_in_use' },
  'GET /essays/:id': PARTICIPANTS,
  'POST /essays/:id/read': PARTICIPANTS,
  'GET /tutor/essays': TUTORS,
  'POST /essays/:id/claim, repeated': { ...TUTORS, tutor: 'already_claimed' },
  'POST /essays/:id/release': PARTICIPANTS,
  'POST /essays/:id/return': PARTICIPANTS,

  'GET /tests': LEARNERS,
  'POST /tests': LEARNERS_WITH_ACCESS,
  'GET /tests/:id': PARTICIPANTS,
  'PUT /tests/:id/essay': PARTICIPANTS,
  'POST /tests/:id/begin': PARTICIPANTS,
  'POST /tests/:id/answers': PARTICIPANTS,
  'POST /tests/:id/pause': PARTICIPANTS,
  'POST /tests/:id/resume': PARTICIPANTS,
  'POST /tests/:id/quit': PARTICIPANTS,
  'GET /tests/:id/review': PARTICIPANTS,
};

// The subscriber is last, because an accepted request can take a slot or an id.
const createOutsiders = async () => ({
  nobody: {},
  tutor: await server.createTutor(),
  expired: await server.createLearner({ subscriptionStatus: 'expired' }),
  learner: await server.createLearner(SUBSCRIBER),
});

const getOutcome = ({ body }) => body.error?.code ?? OK;

async function readRecords({ learner, tutor }) {
  const { exportedAt, ...records } = (await learner.get('/me/export')).body;
  return { ...records, tutor: (await tutor.get('/tutor/profile')).body };
}

test('every route and socket event has a valid request', () => {
  assert.deepEqual(new Set(REQUEST_NAMES.map(getEndpoint)), new Set(listEndpoints(server)));
});

for (const name of REQUEST_NAMES) {
  test(name, async (t) => {
    const fixture = await createFixture(server);
    const request = await prepareRequest(fixture, name);
    const expectedRecords = await readRecords(fixture);
    const replies = [];
    for (const [callerName, caller] of Object.entries(await createOutsiders())) {
      replies.push([callerName, await sendRequest(server, { ...request, caller })]);
    }

    await t.test('gives each outsider the expected outcome', () => {
      const outcomes = replies.map(([callerName, reply]) => [callerName, getOutcome(reply)]);
      assert.deepEqual(Object.fromEntries(outcomes), EXPECTED_OUTCOMES[name]);
    });
    await t.test('shows outsiders no row of the learner', () => {
      assert.equal(JSON.stringify(replies).includes(fixture.learner.id), false);
    });
    await t.test('lets outsiders change no record', async () => {
      assert.deepEqual(await readRecords(fixture), expectedRecords);
    });
    await t.test('accepts its own caller', async () => {
      assert.equal(getOutcome(await sendRequest(server, await prepareRequest(fixture, name))), OK);
    });
  });
}
