import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, beforeEach, test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '@ascentile/rules/time';
import { formatInZone } from '../../backend/server/timeZones.js';
import { createEmail, startServer } from '../support/server.js';
import { createLearnerWithMiss } from '../support/study.js';
import {
  createBookableTutor,
  createBookedPair,
  createDailyRanges,
  listSlots,
  START_TIME,
} from '../support/tutoring.js';

const server = await startServer();
after(server.close);
beforeEach(() => server.clock.freeze(START_TIME));

const PROFILE = {
  displayName: 'Zoe Park',
  timezone: 'UTC',
  credentials: '',
  bio: '',
  yearsTeaching: 4,
  specialities: [],
};
const DAILY_SLOT = createDailyRanges('strategy', '12:00', '12:30');

const createSundayRange = (start, end) => ({ weekday: 7, start, end, kind: 'strategy' });

const listStartTimes = async (tutor) =>
  (await listSlots(tutor)).map(({ startsAt }) => startsAt.slice(0, 16));

async function publishSundays(timezone, start, end) {
  return listStartTimes(
    await createBookableTutor(server, { timezone, weekly: [createSundayRange(start, end)] }),
  );
}

function runAddTutor(...args) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)(process.execPath, ['backend/commands/addTutor.js', ...args], { env });
}

test('hours in New York keep their local time across its clock change', async () => {
  const startTimes = await publishSundays('America/New_York', '15:00', '15:30');
  assert.deepEqual(startTimes.slice(0, 2), ['2027-03-07T20:00', '2027-03-14T19:00']);
  assert.deepEqual(
    startTimes.map((time) => formatInZone(`${time}Z`, 'HH:mm', 'Europe/London')),
    ['20:00', '19:00', '19:00', '20:00'],
  );
});

test('a time that a clock change removes is skipped', async () => {
  server.clock.set('2027-03-13T00:00:00Z');
  const startTimes = await publishSundays('America/New_York', '02:00', '03:30');
  assert.deepEqual(startTimes.slice(0, 2), ['2027-03-14T07:00', '2027-03-21T06:00']);
});

test('a time that a clock change repeats is offered once', async () => {
  server.clock.set('2027-11-06T00:00:00Z');
  const startTimes = await publishSundays('America/New_York', '01:00', '02:30');
  assert.deepEqual(startTimes.slice(0, 3), [
    '2027-11-07T05:00',
    '2027-11-07T05:30',
    '2027-11-07T07:00',
  ]);
});

test('a half-hour clock change removes only half an hour', async () => {
  server.clock.set('2027-10-01T00:00:00Z');
  const startTimes = await publishSundays('Australia/Lord_Howe', '01:30', '03:00');
  assert.deepEqual(startTimes.slice(0, 3), [
    '2027-10-02T15:00',
    '2027-10-02T15:30',
    '2027-10-09T14:30',
  ]);
});

const SUNDAY_NINE_BY_ZONE = {
  'Asia/Kathmandu': '2027-03-07T03:15',
  'America/St_Johns': '2027-03-07T12:30',
  'Pacific/Chatham': '2027-03-06T19:15',
  'Pacific/Kiritimati': '2027-03-06T19:00',
};

for (const [timezone, expected] of Object.entries(SUNDAY_NINE_BY_ZONE)) {
  test(`Sunday at 09:00 in ${timezone} is ${expected}Z`, async () => {
    const [startTime] = await publishSundays(timezone, '09:00', '09:30');
    assert.equal(startTime, expected);
  });
}

test('slots are offered 28 days ahead', async () => {
  const tutor = await createBookableTutor(server, { weekly: DAILY_SLOT });
  assert.equal((await listSlots(tutor)).length, 28);
});

test('the sweep restores 28 days of slots after downtime', async () => {
  const tutor = await createBookableTutor(server, { weekly: DAILY_SLOT });
  server.clock.advance(40 * DAY_MS);
  await server.sweep();
  assert.equal((await listSlots(tutor)).length, 28);
});

test('slots that an edit does not affect keep their ids', async () => {
  const tutor = await createBookableTutor(server, { weekly: DAILY_SLOT });
  const slots = await listSlots(tutor);
  await tutor.put('/tutor/availability', {
    weekly: [...DAILY_SLOT, ...createDailyRanges('academic', '18:00', '19:00')],
  });
  assert.deepEqual(await listSlots(tutor), slots);
});

test('a day off is a date in the zone of the tutor', async () => {
  const tutor = await server.createTutor({ timezone: 'Pacific/Kiritimati' });
  await tutor.put('/tutor/availability', {
    weekly: [createSundayRange('09:00', '09:30')],
    daysOff: ['2027-03-07'],
  });
  assert.equal((await listStartTimes(tutor))[0], '2027-03-13T19:00');
});

test('removing hours leaves their booking in place and reports it', async () => {
  const { tutor, learner, path } = await createBookedPair(server);
  const { body } = await tutor.put('/tutor/availability', { weekly: [] });
  assert.equal(body.outsideHoursCount, 1);
  assert.equal((await learner.get(path)).body.booking.status, 'booked');
});

test('a new slot that overlaps a booking is not offered', async () => {
  const { tutor } = await createBookedPair(server, { hoursAhead: 20 });
  await tutor.put('/tutor/availability', {
    weekly: createDailyRanges('strategy', '05:15', '06:15'),
  });
  assert.equal((await listStartTimes(tutor))[0], '2027-03-02T05:45');
});

test('changing the time zone moves the slots', async () => {
  const tutor = await createBookableTutor(server, { weekly: DAILY_SLOT });
  await tutor.put('/tutor/profile', { ...PROFILE, timezone: 'Europe/Paris' });
  assert.equal((await listStartTimes(tutor))[0], '2027-03-01T11:00');
});

const INVALID_AVAILABILITY_BY_FIELD = {
  weekly: { weekly: Array(337).fill(createSundayRange('09:00', '10:00')) },
  'weekly.0': { weekly: [null] },
  'weekly.1': {
    weekly: [createSundayRange('09:00', '10:00'), createSundayRange('09:30', '11:00')],
  },
  'weekly.0.start': { weekly: [createSundayRange('9am', '10:00')] },
  'weekly.0.weekday': { weekly: [{ ...createSundayRange('09:00', '10:00'), weekday: 0 }] },
  'weekly.0.kind': { weekly: [{ ...createSundayRange('09:00', '10:00'), kind: 'group' }] },
  'daysOff.0': { weekly: [], daysOff: ['2027-02-30'] },
};

for (const [field, availability] of Object.entries(INVALID_AVAILABILITY_BY_FIELD)) {
  test(`an invalid ${field} is refused by name`, async () => {
    const { status, body } = await (
      await server.createTutor()
    ).put('/tutor/availability', availability);
    assert.equal(status, 400);
    assert.ok(body.error.fields[field]);
  });
}

test('a learner cannot publish hours', async () => {
  const learner = await server.createLearner();
  assert.equal((await learner.put('/tutor/availability', { weekly: DAILY_SLOT })).status, 404);
});

test('the tutor who teaches the weakest topic of a learner is listed first', async () => {
  await createBookableTutor(server, { displayName: 'Aaron Bell' });
  const specialist = await createBookableTutor(server);
  await specialist.put('/tutor/profile', { ...PROFILE, specialities: ['PS'] });
  const learner = await createLearnerWithMiss(server);
  const [firstTutor] = (await learner.get('/slots')).body.tutors;
  assert.deepEqual([firstTutor.id, firstTutor.weakTopicName], [specialist.id, 'Rates and work']);
});

test('tutor:add creates a tutor', async () => {
  const email = createEmail();
  await runAddTutor('--email', email, '--name', 'Zoe Park', '--timezone', 'Asia/Seoul');
  const { role, timezone } = await server.models.User.findOne({ where: { email } });
  assert.deepEqual([role, timezone], ['tutor', 'Asia/Seoul']);
});

test('tutor:add refuses an unknown time zone', async () => {
  await assert.rejects(
    runAddTutor('--email', createEmail(), '--name', 'Zoe Park', '--timezone', 'Seoul'),
    {
      code: 1,
      stderr: /^timezone: Must be a time zone/,
    },
  );
});
