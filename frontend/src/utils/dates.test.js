import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDay } from './dates.js';

const createNoon = (dateKey) => new Date(`${dateKey}T12:00`);

test('a day in an earlier year shows its year', () => {
  assert.equal(formatDay(createNoon('2026-03-24'), createNoon('2027-01-01')), '24 Mar 2026');
});

test('yesterday keeps its name across the new year', () => {
  assert.equal(formatDay(createNoon('2026-12-31'), createNoon('2027-01-01')), 'Yesterday');
});

test('a coming day shows its weekday, even in the next year', () => {
  assert.equal(formatDay(createNoon('2027-01-05'), createNoon('2026-12-28')), 'Tue 5 Jan');
});
