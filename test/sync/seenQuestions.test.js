// Questions that are in the learner's records but not on this phone.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TRIAL_MS } from '@ascentile/rules/access';
import { startRedoSet } from '../../frontend/src/stores/extraSets.js';
import { openPhone } from '../support/phone.js';
import { importSampleCourse, QUESTIONS } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
await importSampleCourse(server);

const [{ id: questionId, topicId }] = QUESTIONS;

/** The server lacks the flag, as it would after a restore from a backup. */
async function openPhoneWithUnsentFlag(testContext) {
  const learner = await server.createLearner({ minutesPerDay: null });
  const phone = await openPhone(testContext, server, learner);
  await phone.account.practice.setFlag(questionId, true);
  return phone;
}

test('a question that is not stored is fetched and returned with its topic', async (t) => {
  const { account } = await openPhoneWithUnsentFlag(t);
  await account.queue.sync();
  const { question, topic } = await account.course.loadSeenQuestion(questionId);
  assert.deepEqual([question.id, topic.id], [questionId, topicId]);
});

test('a question that the server withholds after expiry names the subscription', async (t) => {
  const { account } = await openPhoneWithUnsentFlag(t);
  await account.queue.sync();
  server.clock.advance(TRIAL_MS);
  await assert.rejects(account.course.loadSeenQuestion(questionId), /needs a subscription/);
});

test('a question that the server has no record of names the sync', async (t) => {
  const { account } = await openPhoneWithUnsentFlag(t);
  await assert.rejects(account.course.loadSeenQuestion(questionId), /has synced/);
});

test('a redo whose questions the server does not return fails with the cause', async (t) => {
  const { account } = await openPhoneWithUnsentFlag(t);
  await assert.rejects(startRedoSet(account, null), /has synced/);
});
