import assert from 'node:assert/strict';
import { readOpenKey } from '../../dev/seed/testKeys.js';

export const GRADABLE_ESSAY = 'The argument assumes more than its evidence can show. '
  .repeat(7)
  .trim();

/** Starts or rejoins the test of `learner` over HTTP. `test` is always the server's last reply. */
export async function startTaker(server, learner) {
  const taker = { learner, test: (await learner.post('/tests')).body.test };
  const path = `/tests/${taker.test.id}`;

  /** Calls one of the test's routes, which must succeed, and returns the test. */
  async function callRoute(method, suffix, body) {
    const response = await learner[method](path + suffix, body);
    assert.equal(response.status, 200, JSON.stringify(response.body));
    taker.test = response.body.test;
    return taker.test;
  }

  const readKey = () => readOpenKey(server.models, taker.test.id, taker.test.sectionId);

  async function createAnswer({ correct = true } = {}) {
    const { rightResponses, wrongResponses } = await readKey();
    const { sectionId, question } = taker.test;
    return {
      sectionId,
      number: question.number,
      responses: correct ? rightResponses : wrongResponses,
    };
  }

  const sendAnswer = async (options) => callRoute('post', '/answers', await createAnswer(options));

  function takeStep({ isCorrect = () => true, essayBody = GRADABLE_ESSAY } = {}) {
    const { essayDraft, question, sectionId } = taker.test;
    if (essayDraft) return callRoute('put', '/essay', { body: essayBody, isFinal: true });
    return question
      ? sendAnswer({ correct: isCorrect(question) })
      : callRoute('post', '/begin', { sectionId });
  }

  async function advanceUntil(condition, options) {
    while (!condition(taker.test)) await takeStep(options);
    return taker.test;
  }

  return Object.assign(taker, {
    path,
    callRoute,
    readKey,
    createAnswer,
    sendAnswer,
    advanceUntil,
    refreshTest: () => callRoute('get', ''),
    reachSection: (id, options) =>
      advanceUntil(({ sectionId, question }) => sectionId === id && question, options),
    finishTest: (options) => advanceUntil(({ status }) => status === 'finished', options),
    listReviewItems: async () => (await learner.get(`${path}/review`)).body.items,
  });
}

/** Starts a test for a new learner, and moves on to `sectionId` if it is given. */
export async function createTaker(server, sectionId) {
  const taker = await startTaker(server, await server.createLearner());
  if (sectionId) await taker.reachSection(sectionId);
  return taker;
}
