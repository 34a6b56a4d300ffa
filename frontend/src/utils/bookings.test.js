import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatTimeZone } from './bookings.js';

describe('formatTimeZone', () => {
  test('returns the city of a zone', () => {
    assert.equal(formatTimeZone('America/Argentina/Buenos_Aires'), 'Buenos Aires');
  });

  test('returns the current city name for a legacy zone identifier', () => {
    assert.equal(formatTimeZone('Asia/Calcutta'), 'Kolkata');
  });
});
