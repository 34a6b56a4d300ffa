import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { findAccessDenial, PAST_DUE_GRACE_MS } from '@ascentile/rules/access';
import { openPhone } from '../support/phone.js';
import { importSampleCourse, LESSON } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
await importSampleCourse(server);

/** The phone's half of the server's local store. */
function createBilling(overrides) {
  return {
    getStatus: async (userId) => (await server.billing.getSubscription(userId))?.status ?? null,
    startCheckout: mock.fn(async (userId) => {
      server.billing.setStatus(userId, 'active');
      return 'purchased';
    }),
    ...overrides,
  };
}

async function openLearnerPhone(testContext, billing = createBilling()) {
  const learner = await server.createLearner();
  return { learner, billing, phone: await openPhone(testContext, server, learner, { billing }) };
}

const getStatus = (phone) => phone.account.identity.getProfile().subscriptionStatus;

test('a purchase is remembered across a restart with no connection', async (testContext) => {
  const { phone } = await openLearnerPhone(testContext);
  await phone.account.subscription.purchase();
  phone.setOffline(true);
  await phone.restart();
  assert.equal(getStatus(phone), 'active');
});

test('a purchase that the server cannot find stays pending and grants nothing', async (testContext) => {
  const { phone } = await openLearnerPhone(
    testContext,
    createBilling({ startCheckout: async () => 'purchased' }),
  );
  assert.equal(await phone.account.subscription.purchase(), 'pending');
  assert.equal(getStatus(phone), 'trialing');
});

test('checkout does not open for a learner who has already paid', async (testContext) => {
  const { learner, phone, billing } = await openLearnerPhone(testContext);
  server.billing.setStatus(learner.id, 'active');
  assert.equal(await phone.account.subscription.purchase(), 'active');
  assert.equal(billing.startCheckout.mock.callCount(), 0);
});

test('checkout does not open while the server is unreachable', async (testContext) => {
  const { phone, billing } = await openLearnerPhone(testContext);
  phone.setOffline(true);
  await assert.rejects(phone.account.subscription.purchase(), { code: 'offline' });
  assert.equal(billing.startCheckout.mock.callCount(), 0);
});

test('catching up picks up a cancellation made outside the app', async (testContext) => {
  const { learner, phone } = await openLearnerPhone(testContext);
  server.billing.setStatus(learner.id, 'canceled');
  await phone.account.queue.catchUp();
  assert.equal(getStatus(phone), 'canceled');
});

test('the grace period ends on a phone that stays offline', async (testContext) => {
  const { learner, phone } = await openLearnerPhone(testContext);
  server.billing.setStatus(learner.id, 'past_due');
  await phone.account.queue.catchUp();
  phone.setOffline(true);
  await phone.restart();
  const { identity, clock } = phone.account;

  assert.equal(findAccessDenial(identity.getProfile(), 'study', clock.now()), null);
  server.clock.advance(PAST_DUE_GRACE_MS);
  assert.equal(findAccessDenial(identity.getProfile(), 'study', clock.now()), 'expired');
});

test('deleting the account removes its token and database from the phone', async (testContext) => {
  const { phone } = await openLearnerPhone(testContext);
  await phone.session.deleteAccount();
  assert.equal(await phone.adapters.tokenStore.read(), null);
  assert.equal(phone.adapters.databases.files.size, 0);
});

test('deleting the account removes its downloaded media', async (testContext) => {
  const { phone } = await openLearnerPhone(testContext);
  await phone.account.downloads.download(LESSON.topicId);
  assert.notEqual(phone.adapters.fileStore.files.size, 0);
  await phone.session.deleteAccount();
  assert.equal(phone.adapters.fileStore.files.size, 0);
});

test('deletion still clears the phone when a background call meets the 401 first', async (testContext) => {
  const { phone } = await openLearnerPhone(testContext);
  phone.conditions.interceptRequest = async (send, { method }) => {
    const response = await send();
    if (method === 'delete') await assert.rejects(phone.account.identity.refresh());
    return response;
  };
  await phone.session.deleteAccount();
  assert.equal(phone.adapters.databases.files.size, 0);
  assert.equal(phone.session.store.getState().wasRevoked, false);
});

test('deletion without a connection erases nothing', async (testContext) => {
  const { phone } = await openLearnerPhone(testContext);
  await phone.practise(LESSON.topicId, 2);
  phone.setOffline(true);
  await assert.rejects(phone.session.deleteAccount(), { code: 'offline' });
  assert.equal((await phone.query('SELECT id FROM attempts')).length, 2);
});
