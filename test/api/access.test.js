// Every subscription status against every gated call, 1 ms before each time limit and at it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, toIsoString } from '@ascentile/rules/time';
import { updateProfile } from '../../backend/apps/accounts/service.js';
import { postEssay } from '../support/essays.js';
import { DEFAULT_GOAL, startServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createBookableTutor, listSlots, START_TIME } from '../support/tutoring.js';

const NOW = START_TIME;
const ALLOWED = 'allowed';

const server = await startServer();
after(server.close);
server.clock.freeze(NOW);

const tutor = await createBookableTutor(server);
const { id: mediaId } = await server.models.MediaFile.findOne({ attributes: ['id'] });
const { id: lessonId } = await server.models.Lesson.findOne();

async function bookSlot(learner, kind, path = '/bookings') {
  const slot = (await listSlots(tutor, kind)).at(-1);
  return learner.post(path, { slotId: slot.id });
}

/** Gives the socket's reply the shape of an HTTP response. */
async function sendMessage(learner) {
  const connection = await connectSocket(server, learner);
  const body = await connection.sendMessage({ lessonId, stepIndex: 1 });
  connection.socket.disconnect();
  return { status: body.error ? 403 : 200, body };
}

/** Returns a learner with `profile`, who made a `booking` and a lesson's `thread` as a subscriber. */
async function createLearnerWithRecords(profile) {
  const learner = await server.createLearner({ subscriptionStatus: 'active' });
  const { booking } = (await bookSlot(learner, 'academic')).body;
  const { thread } = (await sendMessage(learner)).body;
  await updateProfile(server.context, learner.id, profile);
  return { ...learner, booking, thread };
}

// Calls by the access that they need. `records` calls need none.
const CALLS = {
  study: {
    'GET /topics/:id/content': (learner) => learner.get('/topics/ps-fractions/content'),
    'GET /skills/content': (learner) => learner.get('/skills/content'),
    'GET /diagnostic': (learner) => learner.get('/diagnostic'),
    'GET /media/:id': (learner) => learner.get(`/media/${mediaId}`),
    'POST /media/links': (learner) => learner.post('/media/links', { ids: [mediaId] }),
    'POST /essays': postEssay,
    'message.send': sendMessage,
    'GET /threads/:id/subject': (learner) => learner.get(`/threads/${learner.thread.id}/subject`),
  },
  test: { 'POST /tests': (learner) => learner.post('/tests') },
  strategy: { 'POST /bookings, strategy': (learner) => bookSlot(learner, 'strategy') },
  academic: {
    'POST /bookings, academic': (learner) => bookSlot(learner, 'academic'),
    'POST /bookings/:id/reschedule': (learner) =>
      bookSlot(learner, 'academic', `/bookings/${learner.booking.id}/reschedule`),
  },
  records: {
    'POST /sync': (learner) => learner.post('/sync', {}),
    'PUT /me/goal': (learner) => learner.put('/me/goal', DEFAULT_GOAL),
    'GET /topics': (learner) => learner.get('/topics'),
    'GET /tests': (learner) => learner.get('/tests'),
    'GET /essays': (learner) => learner.get('/essays'),
    'GET /threads': (learner) => learner.get('/threads'),
    'GET /bookings': (learner) => learner.get('/bookings'),
    'GET /me/export': (learner) => learner.get('/me/export'),
    'DELETE /me': (learner) => learner.delete('/me'),
  },
};

const NO_ACADEMIC = { academic: 'subscribers_only' };
const NO_ACCESS = { study: 'expired', test: 'expired', strategy: 'expired', academic: 'expired' };
const GRACE_START = NOW - 72 * HOUR_MS;

// A row is [status, case, profile fields, expected denial reasons by access].
const CASES = [
  ['trialing', '1 ms before its end', { trialEndsAt: NOW + 1 }, NO_ACADEMIC],
  ['trialing', 'at its end', { trialEndsAt: NOW }, NO_ACCESS],
  [
    'trialing',
    'with the test used',
    { trialTestUsed: true },
    { ...NO_ACADEMIC, test: 'trial_test_used' },
  ],
  [
    'trialing',
    'with the session used',
    { trialSessionUsed: true },
    { ...NO_ACADEMIC, strategy: 'trial_session_used' },
  ],
  [
    'active',
    'after a spent trial',
    { trialEndsAt: NOW, trialTestUsed: true, trialSessionUsed: true },
    {},
  ],
  ['active', 'at its renewal', { periodEndsAt: NOW }, {}],
  ['past_due', '1 ms before 72 hours', { pastDueSince: GRACE_START + 1 }, {}],
  ['past_due', 'at 72 hours', { pastDueSince: GRACE_START }, NO_ACCESS],
  ['canceled', '1 ms before the period ends', { periodEndsAt: NOW + 1 }, NO_ACADEMIC],
  ['canceled', 'as the period ends', { periodEndsAt: NOW }, NO_ACCESS],
  ['expired', 'whatever its dates', { periodEndsAt: NOW + HOUR_MS }, NO_ACCESS],
];

function getVerdict({ status, body }) {
  if (status < 300) return ALLOWED;
  const isPaywall = status === 403 && body.error.code === 'subscription_required';
  return isPaywall ? body.error.reason : `${status} ${body.error.code}`;
}

for (const [subscriptionStatus, description, fields, denials] of CASES) {
  test(`access while ${subscriptionStatus}, ${description}`, async () => {
    const learner = await createLearnerWithRecords({ subscriptionStatus, ...fields });
    const actual = {};
    const expected = {};
    for (const [access, calls] of Object.entries(CALLS)) {
      for (const [name, sendCall] of Object.entries(calls)) {
        actual[name] = getVerdict(await sendCall(learner));
        expected[name] = denials[access] ?? ALLOWED;
      }
    }
    assert.deepEqual(actual, expected);
  });
}

const SERVER_OWNED_FIELDS = {
  role: 'tutor',
  status: 'active',
  subscriptionStatus: 'active',
  trialEndsAt: toIsoString(NOW + HOUR_MS),
  periodEndsAt: toIsoString(NOW + HOUR_MS),
  trialTestUsed: false,
  trialSessionUsed: false,
};

const ACCOUNT_WRITES = {
  'PATCH /me': (learner, fields) => learner.patch('/me', { timezone: 'UTC', ...fields }),
  'PUT /me/goal': (learner, fields) => learner.put('/me/goal', { ...DEFAULT_GOAL, ...fields }),
  'POST /sync': (learner, fields) => learner.post('/sync', fields),
  'POST /subscription/refresh': (learner, fields) => learner.post('/subscription/refresh', fields),
  async 'POST /auth/verify'({ email }, fields) {
    await server.anonymous.post('/auth/code', { email });
    return server.anonymous.post('/auth/verify', {
      email,
      code: server.mail.findCode(email),
      ...fields,
    });
  },
};

for (const [name, sendWrite] of Object.entries(ACCOUNT_WRITES)) {
  test(`${name} ignores a status, allowance or role in its body`, async () => {
    const learner = await server.createLearner({
      trialEndsAt: NOW,
      trialTestUsed: true,
      trialSessionUsed: true,
    });
    const expected = (await learner.get('/me')).body;
    const fields = {
      ...SERVER_OWNED_FIELDS,
      user: SERVER_OWNED_FIELDS,
      profile: SERVER_OWNED_FIELDS,
    };
    assert.equal((await sendWrite(learner, fields)).status, 200);
    assert.deepEqual((await learner.get('/me')).body, expected);
  });
}
