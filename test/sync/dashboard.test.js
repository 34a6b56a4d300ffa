import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumBy } from '@ascentile/rules/collections';
import { DAY_MS } from '@ascentile/rules/time';
import { readCatalog } from '../../frontend/src/offline/content.js';
import { readDashboard } from '../../frontend/src/offline/dashboard.js';
import { readStudyWeek } from '../../frontend/src/offline/studyWeek.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';

process.env.TZ = 'America/New_York';

const server = await startServer();
after(server.close);

async function openLearnerPhone(testContext, profile) {
  server.clock.set('2027-03-10T12:00:00-05:00');
  return openPhone(testContext, server, await server.createLearner(profile));
}

function getDashboard({ account: { database, identity, clock } }) {
  return database.read((sql) => readDashboard(sql, identity.getProfile(), clock.now()));
}

test('the projection appears with the 40th answer', async (testContext) => {
  const phone = await openLearnerPhone(testContext);
  await phone.practise('ps-fractions', 39);
  assert.equal((await getDashboard(phone)).projection, null);
  await phone.practise('ps-fractions', 1);
  assert.notEqual((await getDashboard(phone)).projection, null);
});

test('the projection averages every topic, attempted or not', async (testContext) => {
  const phone = await openLearnerPhone(testContext);
  await phone.practise('ps-fractions', 20);
  await phone.practise('cr-weaken', 20);

  const attempted = await phone.query('SELECT theta FROM mastery');
  const topicCount = await server.models.Topic.count();
  const shareSum =
    sumBy(attempted, ({ theta }) => 1 / (1 + Math.exp(-theta))) + 0.5 * (topicCount - 2);
  const expected = Math.round((200 + (600 * shareSum) / topicCount) / 10) * 10;
  assert.equal((await getDashboard(phone)).projection.score, expected);
});

test('the weekly change is measured from where last week ended', async (testContext) => {
  const phone = await openLearnerPhone(testContext, { subscriptionStatus: 'active' });
  await phone.practise('ps-fractions', 40, { correct: false });
  const lastWeek = (await getDashboard(phone)).projection;

  server.clock.advance(7 * DAY_MS);
  await phone.practise('ps-fractions', 20);
  await phone.practise('cr-weaken', 12);
  const { score, weekChange } = (await getDashboard(phone)).projection;
  assert.ok(weekChange > 0);
  assert.equal(weekChange, score - lastWeek.score);
});

test('the switch for the current exam leaves the dropped topics out', async (testContext) => {
  const phone = await openLearnerPhone(testContext, { currentExamOnly: true });
  await phone.practise('sc-verbs', 2, { correct: false });
  await phone.practise('ps-fractions', 1);
  const { weakest } = (await getDashboard(phone)).ranking;
  assert.deepEqual(
    weakest.map(({ id }) => id),
    ['ps-fractions'],
  );
});

test('study time falls on the local date, also on the day of a clock change', async (testContext) => {
  const phone = await openLearnerPhone(testContext);
  server.clock.set('2027-03-14T23:30:00-04:00');
  await phone.practise('ps-fractions', 3);
  server.clock.set('2027-03-15T00:30:00-04:00');
  await phone.practise('ps-fractions', 2);

  const { days } = await phone.account.database.read((sql) => readStudyWeek(sql, '2027-03-08'));
  assert.deepEqual(
    days.map(({ minutes }) => minutes),
    [0, 0, 0, 0, 0, 0, 3],
  );
});

test('replaying a lesson leaves its minutes on the day it was first finished', async (testContext) => {
  const { clock, database, lessons } = (await openLearnerPhone(testContext)).account;
  const [{ id, estMinutes }] = (await database.read(readCatalog)).lessons;
  const { lesson } = await lessons.load(id);
  await lessons.complete(lesson, clock.now());
  server.clock.advance(DAY_MS);
  await lessons.savePosition(id, 2);
  await lessons.complete(lesson, clock.now());

  const { days } = await database.read((sql) => readStudyWeek(sql, '2027-03-08'));
  assert.deepEqual(
    days.map(({ minutes }) => minutes),
    [0, 0, estMinutes, 0, 0, 0, 0],
  );
});
