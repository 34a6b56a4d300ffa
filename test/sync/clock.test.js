import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@ascentile/rules/time';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
server.clock.freeze(server.clock.now());

const openLearnerPhone = async (testContext) =>
  openPhone(testContext, server, await server.createLearner({ minutesPerDay: null }));

for (const clockErrorMs of [HOUR_MS, -HOUR_MS]) {
  test(`one reply corrects a device clock that is off by ${clockErrorMs} ms`, async (t) => {
    const { account, conditions } = await openLearnerPhone(t);
    conditions.clockErrorMs = clockErrorMs;
    await account.api.accounts.getMe();
    assert.equal(account.clock.now(), server.clock.now());
  });
}

test('topic content from the HTTP cache does not set the clock back', async (t) => {
  const { account, conditions } = await openLearnerPhone(t);
  let cachedResponse;
  conditions.interceptRequest = async (send, config) => {
    cachedResponse ??= await send();
    return { ...cachedResponse, config };
  };
  await account.api.content.getTopicContent('sc-verbs');
  server.clock.advance(DAY_MS);
  await account.api.content.getTopicContent('sc-verbs');
  assert.equal(account.clock.now(), server.clock.now());
});

test('a reply that is read after the app was suspended does not set the clock back', async (t) => {
  const { account, conditions } = await openLearnerPhone(t);
  conditions.interceptRequest = async (send) => {
    const response = await send();
    server.clock.advance(HOUR_MS);
    return response;
  };
  await account.api.accounts.getMe();
  assert.equal(account.clock.now(), server.clock.now());
});
