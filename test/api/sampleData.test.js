import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedSampleData, TEST_LOGINS } from '../../dev/seed/index.js';
import { startServer } from '../support/server.js';

async function listLoginIds({ models }) {
  const where = { email: TEST_LOGINS.map(({ email }) => email) };
  return (await models.User.findAll({ where, order: ['id'] })).map(({ id }) => id);
}

test('seeding keeps a test login that already exists', async (testContext) => {
  const server = await startServer();
  testContext.after(server.close);
  const learner = await server.createLearner({ email: TEST_LOGINS[0].email });
  await seedSampleData(server.context);
  assert.deepEqual(await listLoginIds(server), [learner.id]);
});
