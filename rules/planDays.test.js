import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRestDay, isReviewDay } from './planDays.js';

const WEDNESDAY = '2027-03-03';

test('a met quota makes the remaining days of the week rest days', () => {
  assert.equal(isRestDay({ daysPerWeek: 2 }, ['2027-03-01', '2027-03-02'], WEDNESDAY), true);
});

test('the quota restarts on Monday', () => {
  assert.equal(isRestDay({ daysPerWeek: 2 }, ['2027-02-28', '2027-03-02'], WEDNESDAY), false);
});

test('with a test date, every seventh plan day is a review', () => {
  const planDays = Array.from({ length: 21 }, (_, index) => index + 1);
  const reviewDays = planDays.filter((day) =>
    isReviewDay({ testDate: '2027-06-01' }, day - 1, WEDNESDAY),
  );
  assert.deepEqual(reviewDays, [7, 14, 21]);
});

test('a test date that is unset or has passed gives no review', () => {
  assert.equal(isReviewDay({ testDate: null }, 6, WEDNESDAY), false);
  assert.equal(isReviewDay({ testDate: '2027-03-02' }, 6, WEDNESDAY), false);
});
