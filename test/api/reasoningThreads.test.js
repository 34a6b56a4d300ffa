import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTaker } from '../support/exams.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';

const server = await startServer();
after(server.close);

/** Returns a taker who has answered the first Integrated Reasoning item and sees the second. */
async function answerFirstItem() {
  const taker = await createTaker(server, 'ir');
  await taker.sendAnswer({ correct: false });
  return taker;
}

const getItem = (taker, number) =>
  server.models.TestItem.findOne({ where: { testId: taker.test.id, sectionId: 'ir', number } });

async function askAboutItem(testContext, learner, { questionId }) {
  return (await openSocket(testContext, server, learner)).sendMessage({ questionId });
}

const assertRefused = ({ error }) => assert.deepEqual(Object.keys(error.fields), ['questionId']);

test('a tutor sees the item and the responses of the learner', async (testContext) => {
  const taker = await answerFirstItem();
  await taker.callRoute('post', '/quit');
  const [item] = await taker.listReviewItems();
  const { thread } = await askAboutItem(testContext, taker.learner, item);

  const tutor = await server.createTutor();
  const { question, attempt } = (await tutor.get(`/threads/${thread.id}/subject`)).body;
  assert.deepEqual(question, item.question);
  assert.deepEqual(attempt.responses, item.responses);
});

test('an item of a live test cannot be named', async (testContext) => {
  const taker = await answerFirstItem();
  assertRefused(await askAboutItem(testContext, taker.learner, await getItem(taker, 1)));
});

test('an unanswered item cannot be named', async (testContext) => {
  const taker = await answerFirstItem();
  await taker.callRoute('post', '/quit');
  assertRefused(await askAboutItem(testContext, taker.learner, await getItem(taker, 2)));
});

test('an item that only another learner answered cannot be named', async (testContext) => {
  const taker = await answerFirstItem();
  await taker.callRoute('post', '/quit');
  const otherLearner = await server.createLearner();
  assertRefused(await askAboutItem(testContext, otherLearner, await getItem(taker, 1)));
});
