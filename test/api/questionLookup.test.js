// Which practice questions a learner can read through their own records.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { TRIAL_MS } from '@ascentile/rules/access';
import { importSampleCourse, QUESTIONS } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';
import { openSocket } from '../support/sockets.js';
import { createAttempt } from '../support/study.js';

const server = await startServer();
after(server.close);
await importSampleCourse(server);

const [question, otherQuestion] = QUESTIONS;
const TOPIC_PATH = `/topics/${question.topicId}/content`;

const endTrial = () => server.clock.advance(TRIAL_MS);

async function lookUpIds(learner, questions) {
  const { body } = await learner.post('/me/questions/lookup', {
    ids: questions.map(({ id }) => id),
  });
  return body.questions.map(({ id }) => id);
}

/** Uploads answers to `questions` after the trial has ended, with times from before its end. */
async function syncLateAttempts(learner, questions) {
  const attempts = questions.map((answered) => createAttempt(server, answered));
  endTrial();
  assert.equal((await learner.post('/sync', { attempts })).body.attemptCount, questions.length);
}

test('with access, the lookup returns only what the learner has answered or flagged', async () => {
  const learner = await server.createLearner();
  await learner.post('/sync', { attempts: [createAttempt(server, question)] });
  assert.deepEqual(await lookUpIds(learner, [question, otherQuestion]), [question.id]);
});

describe('after access ends, the lookup returns', () => {
  test('a downloaded question whose answer arrives late', async () => {
    const learner = await server.createLearner();
    await learner.get(TOPIC_PATH);
    await syncLateAttempts(learner, [question]);
    const newPhone = await server.createCaller(learner);
    assert.deepEqual(await lookUpIds(newPhone, [question, otherQuestion]), [question.id]);
  });

  test('a question that came from the HTTP cache of a shared phone', async () => {
    const etag = (await (await server.createLearner()).get(TOPIC_PATH)).headers.get('ETag');
    const learner = await server.createLearner();
    const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };
    assert.equal((await learner.get(TOPIC_PATH, undefined, headers)).status, 304);
    await syncLateAttempts(learner, [question]);
    assert.deepEqual(await lookUpIds(learner, [question]), [question.id]);
  });

  test('the questions of the diagnostic, and no other of their topics', async () => {
    const learner = await server.createLearner();
    const { questions } = (await learner.get('/diagnostic')).body;
    await syncLateAttempts(learner, QUESTIONS);
    assert.deepEqual(
      (await lookUpIds(learner, QUESTIONS)).sort(),
      questions.map(({ id }) => id).sort(),
    );
  });

  test('a question that was downloaded before the diagnostic', async () => {
    const learner = await server.createLearner();
    await learner.get(TOPIC_PATH);
    await learner.get('/diagnostic');
    await syncLateAttempts(learner, [question]);
    assert.deepEqual(await lookUpIds(learner, [question]), [question.id]);
  });
});

describe('after access ends, a question that was never downloaded is not revealed by', () => {
  test('a backdated attempt', async () => {
    const learner = await server.createLearner();
    await syncLateAttempts(learner, [question]);
    assert.deepEqual(await lookUpIds(learner, [question]), []);
  });

  test('a backdated flag', async () => {
    const learner = await server.createLearner();
    const flag = {
      questionId: question.id,
      flagged: true,
      updatedAt: new Date(server.clock.now()),
    };
    endTrial();
    assert.equal((await learner.post('/sync', { flags: [flag] })).body.changes.flags.length, 1);
    assert.deepEqual(await lookUpIds(learner, [question]), []);
  });

  test('a repeated message that now names it', async (t) => {
    const learner = await server.createLearner();
    const { sendMessage } = await openSocket(t, server, learner);
    const { thread, clientId } = await sendMessage();
    endTrial();
    await sendMessage({ threadId: thread.id, clientId, questionId: question.id });
    assert.equal((await learner.get(`/threads/${thread.id}/subject`)).body.question, null);
  });

  test('a report or the export', async () => {
    const learner = await server.createLearner();
    await syncLateAttempts(learner, [question]);
    const responses = [
      await learner.put(`/questions/${question.id}/report`, { reason: 'other', note: 'Unclear.' }),
      await learner.get('/me/export'),
    ];
    for (const { status, body } of responses) {
      assert.equal(status, 200);
      assert.ok(!JSON.stringify(body).includes(question.stem));
    }
  });
});
