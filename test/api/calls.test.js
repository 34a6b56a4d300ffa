import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { getEndTime, getStartTime } from '@ascentile/rules/bookings';
import { DAY_MS, MINUTE_MS } from '@ascentile/rules/time';
import { startServer } from '../support/server.js';
import { createAttempt, getWrongIndex, listQuestions } from '../support/study.js';
import {
  bookSession,
  completeSession,
  createBookedPair,
  isTrialSessionUsed,
  START_TIME,
} from '../support/tutoring.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.clock.freeze(START_TIME));

const FOLLOW_UP = { tutorNotes: 'Write each rate first.', focusTopicIds: ['ps-rates'] };

/** Returns a booked pair of whom `joinedRoles` joined on time, with the clock `offsetMs` from the start. */
async function createPairAt(offsetMs, joinedRoles = []) {
  const pair = await createBookedPair(server);
  server.clock.set(pair.booking.startsAt);
  for (const role of joinedRoles) await pair[role].post(`${pair.path}/join`);
  server.clock.advance(offsetMs);
  return pair;
}

const createCompletedPair = () => createPairAt(30 * MINUTE_MS, ['tutor', 'learner']);

const getBooking = async (caller, path) => (await caller.get(path)).body.booking;

test('joining is refused until 5 minutes before the start', async () => {
  const { learner, path } = await createPairAt(-5 * MINUTE_MS - 1);
  assert.equal((await learner.post(`${path}/join`)).body.error.code, 'too_early_to_join');
});

test('at exactly 5 minutes before, both get one room and their own tokens', async () => {
  const { tutor, learner, booking, path } = await createPairAt(-5 * MINUTE_MS);
  const learnerGrant = (await learner.post(`${path}/join`)).body;
  const tutorGrant = (await tutor.post(`${path}/join`)).body;
  assert.equal(learnerGrant.roomName, booking.videoSessionName);
  assert.equal(tutorGrant.roomName, booking.videoSessionName);
  assert.notEqual(learnerGrant.token, tutorGrant.token);
});

test('a learner can join at exactly 15 minutes after the start', async () => {
  const { learner, path } = await createPairAt(15 * MINUTE_MS, ['tutor']);
  assert.equal((await learner.post(`${path}/join`)).status, 200);
});

test('1 ms later the learner is a no-show, and the trial session is spent', async () => {
  const { learner, path } = await createPairAt(15 * MINUTE_MS + 1, ['tutor']);
  assert.equal((await learner.post(`${path}/join`)).status, 409);
  assert.equal((await getBooking(learner, path)).status, 'no_show');
  assert.equal(await isTrialSessionUsed(learner), true);
});

test('a tutor can join at exactly 15 minutes after the start', async () => {
  const { tutor, path } = await createPairAt(15 * MINUTE_MS, ['learner']);
  assert.equal((await tutor.post(`${path}/join`)).status, 200);
});

test('1 ms later the tutor is absent, and the trial session is refunded', async () => {
  const { learner, path } = await createPairAt(15 * MINUTE_MS + 1, ['learner']);
  assert.equal((await getBooking(learner, path)).cancelCause, 'tutor_absent');
  assert.equal(await isTrialSessionUsed(learner), false);
});

test('when neither joins, the absence of the tutor outranks the no-show', async () => {
  const { learner, path } = await createPairAt(15 * MINUTE_MS + 1);
  assert.equal((await getBooking(learner, path)).cancelCause, 'tutor_absent');
});

test('a participant can rejoin until the last millisecond', async () => {
  const { learner, path } = await createPairAt(30 * MINUTE_MS - 1, ['tutor', 'learner']);
  assert.equal((await learner.post(`${path}/join`)).status, 200);
});

test('a session that both joined is completed at its end', async () => {
  const { learner, path } = await createCompletedPair();
  assert.equal((await learner.post(`${path}/join`)).status, 409);
  assert.equal((await getBooking(learner, path)).status, 'completed');
});

test('after downtime, the sweep settles a booking that nobody opens', async () => {
  const { booking } = await createPairAt(3 * DAY_MS, ['tutor']);
  await server.sweep();
  assert.equal((await server.models.Booking.findByPk(booking.id)).status, 'no_show');
});

test('a booking is honoured after the trial has ended', async () => {
  const { learner, booking, path } = await createBookedPair(server, { hoursAhead: 8 * 24 + 6 });
  server.clock.set(booking.startsAt);
  assert.equal((await learner.post(`${path}/join`)).status, 200);
});

test('a provider failure does not count as having joined', async (testContext) => {
  const { learner, path } = await createPairAt(0);
  testContext.mock.method(server.videoCall, 'createToken', () =>
    Promise.reject(new Error('provider is down')),
  );
  assert.equal((await learner.post(`${path}/join`)).body.error.code, 'video_failed');
  assert.equal((await getBooking(learner, path)).learnerJoinedAt, null);
});

test('without a video provider, joining answers 501 and the session is refunded', async (testContext) => {
  const serverWithoutVideo = await startServer({ standIns: { videoCall: null } });
  testContext.after(serverWithoutVideo.close);
  const { clock } = serverWithoutVideo;
  clock.freeze(START_TIME);
  const { learner, booking, path } = await createBookedPair(serverWithoutVideo);

  clock.set(getStartTime(booking));
  assert.equal((await learner.post(`${path}/join`)).status, 501);
  clock.set(getEndTime(booking));
  assert.equal((await getBooking(learner, path)).cancelCause, 'video_unavailable');
  assert.equal(await isTrialSessionUsed(learner), false);
});

test('the brief holds the goal, projection, weakest topics, latest misses and note', async () => {
  const { tutor, learner, path } = await createBookedPair(server, { note: 'Pacing' });
  const questions = (await listQuestions(server, 'ps-rates')).slice(0, 40);
  const attempts = questions.map((question) =>
    createAttempt(server, question, { chosenIndex: getWrongIndex(question) }),
  );
  await learner.post('/sync', { attempts });

  const { brief } = (await tutor.get(`${path}/brief`)).body;
  assert.equal(brief.note, 'Pacing');
  assert.equal(brief.goal.targetScore, 700);
  assert.equal(brief.projectedScore, 490);
  assert.equal(brief.weakestTopics[0].id, 'ps-rates');
  assert.equal(brief.recentMisses.length, 5);
});

test('cancelling a booking withdraws its brief', async () => {
  const { tutor, learner, path } = await createBookedPair(server);
  await learner.post(`${path}/cancel`);
  assert.equal((await tutor.get(`${path}/brief`)).status, 404);
});

test('the brief is withdrawn 14 days after the session', async () => {
  const { tutor, path } = await createCompletedPair();
  server.clock.advance(14 * DAY_MS);
  assert.equal((await tutor.get(`${path}/brief`)).status, 404);
});

test('the learner can read the follow-up of the tutor', async () => {
  const { tutor, learner, path } = await createCompletedPair();
  await tutor.put(`${path}/follow-up`, FOLLOW_UP);
  const { tutorNotes, focusTopicIds } = await getBooking(learner, path);
  assert.deepEqual({ tutorNotes, focusTopicIds }, FOLLOW_UP);
});

test('a tutor who has not joined cannot write a follow-up', async () => {
  const { tutor, path } = await createBookedPair(server);
  assert.equal((await tutor.put(`${path}/follow-up`, FOLLOW_UP)).body.error.code, 'not_attended');
});

const INVALID_FOCUS_TOPIC_IDS = {
  'a fourth focus topic': ['ps-rates', 'ps-ratios', 'cr-plans', 'sc-verbs'],
  'an unknown focus topic': ['ps-calculus'],
};

for (const [description, focusTopicIds] of Object.entries(INVALID_FOCUS_TOPIC_IDS)) {
  test(`${description} is refused`, async () => {
    const { tutor, path } = await createCompletedPair();
    const { body } = await tutor.put(`${path}/follow-up`, { ...FOLLOW_UP, focusTopicIds });
    assert.ok(body.error.fields.focusTopicIds);
  });
}

test('only a completed session can be rated', async () => {
  const { learner, path } = await createPairAt(30 * MINUTE_MS, ['tutor']);
  assert.equal(
    (await learner.put(`${path}/rating`, { rating: 1 })).body.error.code,
    'not_completed',
  );
});

test('the rating of a tutor is the mean of the latest rating of each session', async () => {
  const { tutor, learner, path } = await createCompletedPair();
  await learner.put(`${path}/rating`, { rating: 1 });
  await learner.put(`${path}/rating`, { rating: 4 });
  const otherLearner = await server.createLearner();
  const booking = await bookSession(otherLearner, tutor, { hoursAhead: 30 });
  await completeSession(server, { tutor, learner: otherLearner, booking });
  await otherLearner.put(`/bookings/${booking.id}/rating`, { rating: 5 });

  const { rating, ratingCount } = (await tutor.get('/tutor/profile')).body.tutor;
  assert.deepEqual({ rating, ratingCount }, { rating: 4.5, ratingCount: 2 });
});
