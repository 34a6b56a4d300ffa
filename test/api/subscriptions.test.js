import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, toIsoString } from '@ascentile/rules/time';
import { BILLING_PERIOD_MS } from '../../dev/server/localBilling.js';
import { startServer } from '../support/server.js';

const server = await startServer();
server.clock.freeze();
after(server.close);

const getProfile = async (learner) => (await learner.get('/me')).body.profile;
const getStatus = async (learner) => (await getProfile(learner)).subscriptionStatus;

async function createSubscriber() {
  const learner = await server.createLearner();
  server.billing.setStatus(learner.id, 'active');
  await learner.post('/subscription/refresh');
  return learner;
}

function failProvider(testContext) {
  return testContext.mock.method(server.billing, 'getSubscription', async () => {
    throw new Error('the store is unreachable');
  });
}

for (const status of ['active', 'past_due', 'canceled', 'expired']) {
  test(`a refresh stores the provider's status: ${status}`, async () => {
    const learner = await server.createLearner();
    server.billing.setStatus(learner.id, status);
    const { body } = await learner.post('/subscription/refresh');
    assert.equal(body.profile.subscriptionStatus, status);
  });
}

test('a learner whom the provider does not know keeps the stored status', async () => {
  const learner = await server.createLearner({ subscriptionStatus: 'active' });
  await learner.post('/subscription/refresh');
  assert.equal(await getStatus(learner), 'active');
});

test('the sweep picks up a renewal with no call from the phone', async () => {
  const learner = await createSubscriber();
  server.clock.advance(BILLING_PERIOD_MS);
  await server.sweep();
  assert.equal(
    (await getProfile(learner)).periodEndsAt,
    toIsoString(server.clock.now() + BILLING_PERIOD_MS),
  );
});

test('the sweep picks up a refund within a day', async () => {
  const learner = await createSubscriber();
  server.billing.setStatus(learner.id, 'expired');
  server.clock.advance(DAY_MS);
  await server.sweep();
  assert.equal(await getStatus(learner), 'expired');
});

test('a provider outage answers 503 and leaves access as it was', async (testContext) => {
  const learner = await createSubscriber();
  failProvider(testContext);
  const { status, body } = await learner.post('/subscription/refresh');
  assert.deepEqual([status, body.error.code], [503, 'billing_failed']);
  assert.equal(await getStatus(learner), 'active');
});

test('a scheduled check that fails is retried an hour later', async (testContext) => {
  const learner = await createSubscriber();
  server.billing.setStatus(learner.id, 'expired');
  const outage = failProvider(testContext);
  server.clock.advance(DAY_MS);
  await server.sweep();

  outage.mock.restore();
  server.clock.advance(HOUR_MS);
  await server.sweep();
  assert.equal(await getStatus(learner), 'expired');
});

test('a slow answer from the provider does not overwrite a newer one', async (testContext) => {
  const learner = await createSubscriber();
  const slowCall = testContext.mock.method(server.billing, 'getSubscription', async () => {
    slowCall.mock.restore();
    server.clock.advance(1);
    await learner.post('/subscription/refresh');
    return { status: 'expired', periodEndsAt: 0, pastDueSince: null };
  });
  await learner.post('/subscription/refresh');
  assert.equal(await getStatus(learner), 'active');
});

test('a server with no provider answers 501', async (testContext) => {
  const bareServer = await startServer({
    databaseUrl: server.databaseUrl,
    standIns: { billing: null },
  });
  testContext.after(bareServer.close);
  const learner = await bareServer.createLearner();
  assert.equal((await learner.post('/subscription/refresh')).status, 501);
});
