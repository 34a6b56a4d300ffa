// A valid request for every endpoint. A name is the endpoint, optionally followed by ", variant".
import { randomUUID } from 'node:crypto';
import { toIsoString } from '@ascentile/rules/time';
import { createMediaPath } from '../../../backend/apps/content/service.js';
import { createEssayBody, GRADE, PROMPT_ID } from '../essays.js';
import { startTaker } from '../exams.js';
import { createEmail, DEFAULT_GOAL } from '../server.js';
import { createAttempt } from '../study.js';
import {
  createAnsweredThread,
  createBooking,
  createClaimedEssay,
  createCompletedBooking,
  createEndedTest,
  createJoinedBooking,
  createLiveTest,
  createPausedTest,
  createReturnedEssay,
  createSlot,
  deleteOpenRows,
  readSyncCursor,
} from './fixture.js';

const ESSAY = { promptId: PROMPT_ID, body: createEssayBody(60) };
const TASK = {
  planId: 'first',
  position: 0,
  kind: 'set',
  part: 1,
  minutes: 10,
  questionCount: 5,
  reason: 'weak',
  done: true,
};
const EARLIEST_POSITION = { afterTime: '2000-01-01T00:00:00Z', afterId: randomUUID() };
const LATEST_POSITION = { afterTime: '2100-01-01T00:00:00Z', afterId: randomUUID() };

// A builder takes a fixture and resolves to the fields of a request. The default caller is the learner.
const buildFromFields = (fields) => async () => fields;
const buildWithRow = (createRow, fields) => async (fixture) => ({
  id: await createRow(fixture),
  ...fields,
});
const buildAsTutor = (build) => async (fixture) => ({
  ...(await build(fixture)),
  caller: fixture.tutor,
});
const buildSync = (kind, createRow) => async (fixture) => {
  const row = createRow(fixture, toIsoString(fixture.server.clock.now()));
  return { body: { cursor: await readSyncCursor(fixture), [kind]: [row] } };
};
const NO_INPUT = buildFromFields({});

const createMessage = (fields) => ({
  threadId: randomUUID(),
  clientId: randomUUID(),
  body: 'Is there a faster way?',
  ...fields,
});

const ACCOUNT_BUILDERS = {
  'GET /health': NO_INPUT,
  'POST /auth/code': () => ({ body: { email: createEmail() } }),
  async 'POST /auth/verify'({ server }) {
    const email = createEmail();
    await server.anonymous.post('/auth/code', { email });
    return { body: { email, code: server.mail.findCode(email), timezone: 'Europe/London' } };
  },
  'POST /auth/sign-out': async ({ server, learner }) => ({
    caller: await server.createCaller(learner),
  }),
  'GET /me': NO_INPUT,
  'PATCH /me': buildFromFields({ body: { displayName: 'Robin Hale', timezone: 'Asia/Kolkata' } }),
  'PUT /me/goal': buildFromFields({
    body: { ...DEFAULT_GOAL, testDate: '2100-01-01', currentExamOnly: false },
  }),
  'GET /me/export': buildWithRow(createReturnedEssay),
  'DELETE /me': async ({ createLearner }) => ({ caller: await createLearner() }),
  'POST /subscription/refresh': NO_INPUT,
};

const STUDY_BUILDERS = {
  'GET /topics': NO_INPUT,
  'GET /topics/:id/content': ({ question }) => ({ id: question.topicId }),
  'GET /skills/content': NO_INPUT,
  'GET /diagnostic': NO_INPUT,
  'PUT /questions/:id/report': ({ question }) => ({
    id: encodeURIComponent(question.id),
    body: { reason: 'other', note: 'Two choices are the same.' },
  }),
  'POST /media/links': ({ mediaId }) => ({ body: { ids: [mediaId] } }),
  'GET /media/:id': ({ mediaId }) => ({ id: mediaId }),
  'GET /media/:id, by signed link'({ server, mediaId }) {
    const { searchParams } = new URL(createMediaPath(server.context, mediaId), server.url);
    return { id: mediaId, query: Object.fromEntries(searchParams) };
  },
  async 'POST /me/questions/lookup'({ server, learner, question }) {
    await learner.post('/sync', { attempts: [createAttempt(server, question)] });
    return { body: { ids: [question.id] } };
  },
  'POST /sync': buildSync('attempts', ({ server, question }) => createAttempt(server, question)),
  'POST /sync, of progress': buildSync('progress', ({ lessonId }, updatedAt) => ({
    lessonId,
    stepIndex: 1,
    completed: false,
    updatedAt,
  })),
  'POST /sync, of a flag': buildSync('flags', ({ question }, updatedAt) => ({
    questionId: question.id,
    flagged: true,
    updatedAt,
  })),
  'POST /sync, of a task': buildSync('tasks', ({ question }, updatedAt) => ({
    ...TASK,
    date: updatedAt.slice(0, 10),
    refId: question.topicId,
    updatedAt,
  })),
};

const TUTORING_BUILDERS = {
  'GET /tutor/profile': buildAsTutor(NO_INPUT),
  'PUT /tutor/profile': ({ tutor }) => ({
    caller: tutor,
    body: {
      displayName: 'Sam Carter',
      timezone: 'UTC',
      credentials: 'MBA',
      bio: 'Teaches Quant.',
      yearsTeaching: 5,
      specialities: ['DS'],
    },
  }),
  'GET /tutor/availability': buildAsTutor(NO_INPUT),
  'PUT /tutor/availability': ({ tutor }) => ({
    caller: tutor,
    body: {
      weekly: [{ weekday: 1, start: '18:00', end: '19:00', kind: 'strategy' }],
      daysOff: ['2100-01-01'],
    },
  }),
  'GET /slots': buildWithRow(createBooking),
  'GET /bookings': buildWithRow(createBooking),
  'GET /bookings, by the tutor': buildAsTutor(buildWithRow(createBooking)),
  'GET /bookings/history': async (fixture) => ({
    query: { cursor: await createCompletedBooking(fixture) },
  }),
  'POST /bookings': async (fixture) => ({
    body: { slotId: await createSlot(fixture), note: 'Pacing, please.' },
  }),
  'GET /bookings/:id': buildWithRow(createBooking),
  'POST /bookings/:id/cancel': buildWithRow(createBooking),
  'POST /bookings/:id/cancel, by the tutor': buildAsTutor(
    buildWithRow(createBooking, { body: { reason: 'I am ill.' } }),
  ),
  'POST /bookings/:id/reschedule': async (fixture) => ({
    id: await createBooking(fixture),
    body: { slotId: await createSlot(fixture, 3), note: 'A day later.' },
  }),
  'POST /bookings/:id/join': buildWithRow(createJoinedBooking),
  'GET /bookings/:id/brief': buildAsTutor(buildWithRow(createBooking)),
  'PUT /bookings/:id/follow-up': buildAsTutor(async (fixture) => ({
    id: await createCompletedBooking(fixture),
    body: { tutorNotes: 'Estimate first.', focusTopicIds: [fixture.question.topicId] },
  })),
  'PUT /bookings/:id/rating': buildWithRow(createCompletedBooking, { body: { rating: 5 } }),
};

const MESSAGING_BUILDERS = {
  'GET /threads': buildWithRow(createAnsweredThread, { query: { cursor: 0 } }),
  'GET /tutor/threads': buildAsTutor(buildWithRow(createAnsweredThread)),
  'GET /tutor/threads, own': buildAsTutor(
    buildWithRow(createAnsweredThread, { query: { view: 'mine', ...LATEST_POSITION } }),
  ),
  'GET /threads/:id': buildWithRow(createAnsweredThread, { query: { after: 0 } }),
  'GET /threads/:id/subject': buildWithRow(createAnsweredThread),
  'POST /threads/:id/read': buildWithRow(createAnsweredThread, { body: { readCount: 1 } }),
  'POST /threads/:id/close': buildWithRow(createAnsweredThread),
  'message.send': async (fixture) => ({
    body: createMessage({ threadId: await createAnsweredThread(fixture) }),
  }),
  'message.send, about a lesson': ({ lessonId }) => ({
    body: createMessage({ lessonId, stepIndex: 1 }),
  }),
  'message.send, about a question': ({ question }) => ({
    body: createMessage({ questionId: question.id }),
  }),
};

const ESSAY_BUILDERS = {
  'GET /essay-prompts': NO_INPUT,
  'GET /essays': buildWithRow(createReturnedEssay, { query: { cursor: 0 } }),
  'POST /essays': () => ({ body: { id: randomUUID(), ...ESSAY } }),
  'POST /essays, repeated': async (fixture) => ({
    body: { id: await createClaimedEssay(fixture), ...ESSAY },
  }),
  'GET /essays/:id': buildWithRow(createClaimedEssay),
  'POST /essays/:id/read': buildWithRow(createReturnedEssay),
  'GET /tutor/essays': buildAsTutor(
    buildWithRow(createClaimedEssay, { query: { view: 'queue', ...EARLIEST_POSITION } }),
  ),
  'POST /essays/:id/claim, repeated': buildAsTutor(buildWithRow(createClaimedEssay)),
  'POST /essays/:id/release': buildAsTutor(buildWithRow(createClaimedEssay)),
  'POST /essays/:id/return': buildAsTutor(buildWithRow(createClaimedEssay, { body: GRADE })),
};

const EXAM_BUILDERS = {
  'GET /tests': buildWithRow(createLiveTest),
  'POST /tests': NO_INPUT,
  'GET /tests/:id': buildWithRow(createLiveTest),
  'PUT /tests/:id/essay': buildWithRow(createLiveTest, {
    body: { body: ESSAY.body, isFinal: true },
  }),
  'POST /tests/:id/begin': async (fixture) => ({
    id: await createLiveTest(fixture, ({ sectionId }) => sectionId === 'ir'),
    body: { sectionId: 'ir' },
  }),
  async 'POST /tests/:id/answers'({ server, learner }) {
    const taker = await startTaker(server, learner);
    const { id } = await taker.reachSection('ir');
    return { id, body: await taker.createAnswer() };
  },
  'POST /tests/:id/pause': async (fixture) => ({
    id: await createLiveTest(fixture),
    body: { pauseId: 'first', leftAt: toIsoString(fixture.server.clock.now()) },
  }),
  'POST /tests/:id/resume': buildWithRow(createPausedTest),
  'POST /tests/:id/quit': buildWithRow(createLiveTest),
  'GET /tests/:id/review': buildWithRow(createEndedTest),
};

const BUILDERS = {
  ...ACCOUNT_BUILDERS,
  ...STUDY_BUILDERS,
  ...TUTORING_BUILDERS,
  ...MESSAGING_BUILDERS,
  ...ESSAY_BUILDERS,
  ...EXAM_BUILDERS,
};

export const REQUEST_NAMES = Object.keys(BUILDERS);

export const getEndpoint = (name) => name.split(',')[0];

/**
 * Creates the rows that the request `name` needs.
 * @returns {Promise<import('./endpoints.js').ApiRequest>}
 */
export async function prepareRequest(fixture, name) {
  await deleteOpenRows(fixture);
  return {
    endpoint: getEndpoint(name),
    caller: fixture.learner,
    ...(await BUILDERS[name](fixture)),
  };
}
