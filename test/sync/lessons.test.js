import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@ascentile/rules/time';
import { openPhone } from '../support/phone.js';
import { buildTodayPlan } from '../support/plan.js';
import { importSampleCourse, LESSON, QUESTIONS, SKILLS_LESSON } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
beforeEach(() => importSampleCourse(server));

const createLearner = () => server.createLearner({ trialEndsAt: '2040-01-01' });
const openLearnerPhone = async (testContext) =>
  openPhone(testContext, server, await createLearner());

async function answerLastCheck({ account: { lessons } }, lessonId) {
  const { lesson } = await lessons.load(lessonId);
  await lessons.answerCheck(lesson.steps.at(-1), { chosenIndex: 2, elapsedMs: 30_000 });
}

const listAttempts = (phone) => phone.query('SELECT context, correct FROM attempts');
const listDoneTasks = (phone) => phone.query('SELECT refId FROM tasks WHERE done = 1');

test('a lesson resumes on another phone', async (t) => {
  const learner = await createLearner();
  const phone = await openPhone(t, server, learner);
  await phone.account.lessons.savePosition(LESSON.id, 3);
  await phone.account.queue.sync();
  const tablet = await openPhone(t, server, learner);
  assert.equal((await tablet.account.lessons.load(LESSON.id)).progress.stepIndex, 3);
});

test('finishing a lesson completes its task in today’s plan, and no other', async (t) => {
  const phone = await openLearnerPhone(t);
  await buildTodayPlan(phone);
  await phone.account.lessons.complete(LESSON, server.clock.now());
  assert.deepEqual(await listDoneTasks(phone), [{ refId: LESSON.id }]);
});

test('a lesson finished after midnight completes the task of the day it was opened', async (t) => {
  const phone = await openLearnerPhone(t);
  await buildTodayPlan(phone);
  const openedAt = server.clock.now();
  server.clock.advance(DAY_MS);
  await phone.account.lessons.complete(LESSON, openedAt);
  assert.deepEqual(await listDoneTasks(phone), [{ refId: LESSON.id }]);
});

test('a finished lesson stays finished while it is replayed', async (t) => {
  const { lessons } = (await openLearnerPhone(t)).account;
  await lessons.complete(LESSON, server.clock.now());
  await lessons.savePosition(LESSON.id, 2);
  assert.equal((await lessons.load(LESSON.id)).progress.completed, true);
});

test('a replay resumes at its own step', async (t) => {
  const { lessons } = (await openLearnerPhone(t)).account;
  await lessons.complete(LESSON, server.clock.now());
  await lessons.savePosition(LESSON.id, 2);
  assert.equal((await lessons.load(LESSON.id)).progress.stepIndex, 2);
});

test('answering a check twice makes one lesson attempt', async (t) => {
  const phone = await openLearnerPhone(t);
  await answerLastCheck(phone, LESSON.id);
  await answerLastCheck(phone, LESSON.id);
  assert.deepEqual(await listAttempts(phone), [{ context: 'lesson', correct: true }]);
});

test('a check counts again after 30 days', async (t) => {
  const phone = await openLearnerPhone(t);
  await answerLastCheck(phone, LESSON.id);
  server.clock.advance(30 * DAY_MS);
  await answerLastCheck(phone, LESSON.id);
  assert.equal((await listAttempts(phone)).length, 2);
});

test('an exam-skills check makes no attempt', async (t) => {
  const phone = await openLearnerPhone(t);
  await answerLastCheck(phone, SKILLS_LESSON.id);
  assert.deepEqual(await listAttempts(phone), []);
});

test('a lesson whose check question was retired still opens', async (t) => {
  await importSampleCourse(server, { questions: QUESTIONS.slice(1) });
  const { lesson } = await (await openLearnerPhone(t)).account.lessons.load(LESSON.id);
  assert.equal(lesson.steps.at(-1).question, undefined);
});

test('a lesson that is not stored needs a connection', async (t) => {
  const phone = await openLearnerPhone(t);
  phone.setOffline(true);
  await assert.rejects(phone.account.lessons.load(SKILLS_LESSON.id), { code: 'offline' });
});

test('a lesson that has left the course loads as null', async (t) => {
  assert.equal(await (await openLearnerPhone(t)).account.lessons.load('sums.retired'), null);
});
