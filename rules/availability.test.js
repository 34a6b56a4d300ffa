import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPeriod,
  findRangeError,
  formatTimeOfDay,
  listPeriods,
  listWallClockSlots,
  removePeriod,
} from './availability.js';

const MONDAY = '2027-03-01';

const createRange = (start, end, fields) => ({
  weekday: 1,
  kind: 'strategy',
  start,
  end,
  ...fields,
});

const listStartTimes = (range, daysOff = []) =>
  listWallClockSlots({ weekly: [range], daysOff }, [MONDAY]).map(({ minuteOfDay }) =>
    formatTimeOfDay(minuteOfDay),
  );

test('a range gives only whole sessions', () => {
  assert.deepEqual(listStartTimes(createRange('18:15', '20:45', { kind: 'academic' })), [
    '18:15',
    '19:15',
  ]);
});

test('a range may end at midnight', () => {
  assert.deepEqual(listStartTimes(createRange('23:00', '24:00')), ['23:00', '23:30']);
});

test('a day off has no slots', () => {
  assert.deepEqual(listStartTimes(createRange('18:00', '19:00'), [MONDAY]), []);
});

test('a range must end after it starts', () => {
  assert.match(findRangeError(createRange('22:00', '01:00'), []), /after the start/);
});

test('a range must fit one session', () => {
  assert.match(
    findRangeError(createRange('18:00', '18:30', { kind: 'academic' }), []),
    /60 minutes/,
  );
});

test('an overlap names the other range', () => {
  const error = findRangeError(createRange('18:30', '20:00'), [createRange('18:00', '19:00')]);
  assert.equal(error, 'This clashes with Monday, 18:00–19:00.');
});

test('adjacent ranges do not overlap', () => {
  assert.equal(
    findRangeError(createRange('19:00', '20:00'), [createRange('18:00', '19:00')]),
    null,
  );
});

test('ranges on different weekdays do not overlap', () => {
  const tuesdayRange = createRange('18:00', '19:00', { weekday: 2 });
  assert.equal(findRangeError(createRange('18:00', '19:00'), [tuesdayRange]), null);
});

const PERIOD = { firstDate: '2027-02-28', lastDate: '2027-03-02' };
const PERIOD_DATES = ['2027-02-28', '2027-03-01', '2027-03-02'];

test('adding a period that overlaps a day off lists each date once', () => {
  assert.deepEqual(addPeriod(['2027-03-01'], PERIOD), PERIOD_DATES);
});

test('removing a period keeps the other days off', () => {
  assert.deepEqual(removePeriod([...PERIOD_DATES, '2027-03-04'], PERIOD), ['2027-03-04']);
});

test('consecutive days off form one period', () => {
  assert.deepEqual(listPeriods([...PERIOD_DATES, '2027-03-04']), [
    PERIOD,
    { firstDate: '2027-03-04', lastDate: '2027-03-04' },
  ]);
});
