import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumMinutes } from '@ascentile/rules/planTasks';
import { DAY_MS } from '@ascentile/rules/time';
import { openPhone } from '../support/phone.js';
import { buildTodayPlan, finishSet, readPhoneToday } from '../support/plan.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);

const listSets = (tasks) => tasks.filter(({ kind }) => kind === 'set');
const listIds = (rows) => rows.map(({ id }) => id);

async function openLearnerPhone(testContext, profile) {
  return openPhone(
    testContext,
    server,
    await server.createLearner({ trialEndsAt: '2040-01-01', ...profile }),
  );
}

test('the plan is fixed for the day once built', async (t) => {
  const phone = await openLearnerPhone(t);
  const tasks = await buildTodayPlan(phone);
  await phone.practise('sc-idiom', 5, { correct: false });
  assert.deepEqual(listIds(await buildTodayPlan(phone)), listIds(tasks));
});

test('prefetched topics carry three days offline, with no question repeated', async (t) => {
  const phone = await openLearnerPhone(t);
  phone.setOffline(true);
  const questionIds = [];
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    const tasks = await buildTodayPlan(phone);
    assert.equal(sumMinutes(tasks), 45);
    for (const task of listSets(tasks))
      questionIds.push(...(await finishSet(phone, task)).map(({ questionId }) => questionId));
    server.clock.advance(DAY_MS);
  }
  assert.equal(new Set(questionIds).size, questionIds.length);
});

test('offline, the plan uses the stored topics and says so', async (t) => {
  const phone = await openLearnerPhone(t);
  await phone.account.course.storeTopic('sc-idiom');
  await phone.account.database.write((sql) =>
    sql.run(`DELETE FROM stored_topics WHERE topicId <> 'sc-idiom'`),
  );
  phone.setOffline(true);

  assert.deepEqual(
    new Set((await buildTodayPlan(phone)).map(({ topic }) => topic.id)),
    new Set(['sc-idiom']),
  );
  assert.equal((await readPhoneToday(phone)).isPartialPlan, true);
});

test('the seventh plan day reviews flagged questions first, then wrong ones', async (t) => {
  const phone = await openLearnerPhone(t, { testDate: '2039-01-01' });
  const attemptsByDay = [];
  for (let dayIndex = 0; dayIndex < 6; dayIndex++) {
    attemptsByDay.push(
      await finishSet(phone, listSets(await buildTodayPlan(phone))[0], { correct: dayIndex > 0 }),
    );
    server.clock.advance(DAY_MS);
  }
  const flaggedAttempt = attemptsByDay[3][0];
  await phone.account.practice.setFlag(flaggedAttempt.questionId, true);

  const reviewed = [];
  for (const task of await buildTodayPlan(phone)) {
    if (task.reason === 'review') reviewed.push(...(await finishSet(phone, task)));
  }
  const listQuestionIds = (attempts) => attempts.map(({ questionId }) => questionId);
  assert.deepEqual(
    listQuestionIds(reviewed),
    listQuestionIds([flaggedAttempt, ...attemptsByDay[0]]),
  );
});

test('Tuesday’s work in Tokyo is still done on landing in Los Angeles on Tuesday', async (t) => {
  process.env.TZ = 'Asia/Tokyo';
  server.clock.set('2038-03-02T08:00:00+09:00');
  const phone = await openLearnerPhone(t);
  for (const task of listSets(await buildTodayPlan(phone))) await finishSet(phone, task);
  const tokyoDay = await readPhoneToday(phone);

  process.env.TZ = 'America/Los_Angeles';
  server.clock.set('2038-03-02T10:00:00-08:00');
  await buildTodayPlan(phone);
  assert.deepEqual(await readPhoneToday(phone), tokyoDay);
  assert.deepEqual(tokyoDay.planDates, ['2038-03-02']);
});
