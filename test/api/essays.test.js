import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { CLAIM_DURATION_MS } from '@ascentile/rules/essays';
import { HOUR_MS } from '@ascentile/rules/time';
import { pickEssayPrompt, saveTestEssay } from '../../backend/apps/essays/service.js';
import { runTransaction } from '../../backend/server/transactions.js';
import {
  createEssayBody,
  GRADE,
  gradeEssay,
  postEssay,
  PROMPT_ID,
  submitEssay,
} from '../support/essays.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
server.clock.freeze();

let learner;
let tutor;
beforeEach(async () => {
  await server.models.Essay.destroy({ where: {} });
  learner = await server.createLearner({ subscriptionStatus: 'active' });
  tutor = await server.createTutor();
});

const listStatuses = (responses) => responses.map(({ status }) => status).sort();

const listQueueIds = async (caller) =>
  (await caller.get('/tutor/essays')).body.essays.map(({ id }) => id);

const storeTestEssay = (body, promptId = PROMPT_ID) =>
  runTransaction(server.context.database, (transaction) =>
    saveTestEssay(server.context, { userId: learner.id, promptId, body }, transaction),
  );

async function submitAndClaim() {
  const { id } = await submitEssay(learner);
  return (await tutor.post(`/essays/${id}/claim`)).body.essay;
}

const expireAccess = () =>
  server.models.LearnerProfile.update(
    { subscriptionStatus: 'expired' },
    { where: { userId: learner.id } },
  );

describe('prompts', () => {
  test('are listed without the notes for graders', async () => {
    const { prompts } = (await learner.get('/essay-prompts')).body;
    assert.equal(prompts.length, 24);
    assert.deepEqual(Object.keys(prompts[0]), ['id', 'title', 'text']);
  });

  test('give their notes to the tutor of an essay and not to its author', async () => {
    const { id } = await submitEssay(learner);
    assert.equal((await tutor.get(`/essays/${id}`)).body.essay.graderNotes.length, 5);
    assert.equal((await learner.get(`/essays/${id}`)).body.essay.graderNotes, undefined);
  });

  test('are not repeated in a test while unanswered ones remain', async () => {
    const first = await pickEssayPrompt(server.context, learner.id);
    await storeTestEssay('', first.id);
    assert.notEqual((await pickEssayPrompt(server.context, learner.id)).id, first.id);
  });
});

describe('submitting', () => {
  for (const [wordCount, expectedStatus] of [
    [49, 400],
    [50, 200],
    [1000, 200],
    [1001, 400],
  ]) {
    test(`${wordCount} words answers ${expectedStatus}`, async () => {
      const { status } = await postEssay(learner, { body: createEssayBody(wordCount) });
      assert.equal(status, expectedStatus);
    });
  }

  test('keeps pasted text, apart from its line ends', async () => {
    const pasted = `“It’s” <b>bold</b> $1 '; -- 👩‍💻 مرحبا\u00a0мир\r\n${createEssayBody(50)}`;
    const essay = await submitEssay(learner, { body: pasted });
    assert.equal(essay.body, pasted.replace('\r\n', '\n'));
    assert.equal(essay.wordCount, 55);
  });

  test('names an unknown prompt', async () => {
    const { body } = await postEssay(learner, { promptId: 'missing' });
    assert.deepEqual(Object.keys(body.error.fields), ['promptId']);
  });

  test('twice with one id stores one essay', async () => {
    const id = randomUUID();
    const responses = await Promise.all([postEssay(learner, { id }), postEssay(learner, { id })]);
    assert.deepEqual(listStatuses(responses), [200, 200]);
    assert.equal(await server.models.Essay.count(), 1);
  });

  test('with the id of another learner’s essay is refused', async () => {
    const { id } = await submitEssay(learner);
    assert.equal((await postEssay(await server.createLearner(), { id })).status, 409);
  });

  test('five at once leaves three awaiting grading', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => postEssay(learner)));
    assert.deepEqual(listStatuses(responses), [200, 200, 200, 409, 409]);
  });

  test('is not limited by essays from tests', async () => {
    for (let index = 0; index < 3; index++) await storeTestEssay(createEssayBody(60));
    assert.equal((await postEssay(learner)).status, 200);
  });

  test('a test essay under 50 words keeps it out of the queue', async () => {
    const essay = await storeTestEssay(createEssayBody(49));
    assert.equal(essay.status, 'draft');
    assert.deepEqual(await listQueueIds(tutor), []);
  });
});

describe('after access ends', () => {
  test('submitting opens the paywall', async () => {
    await expireAccess();
    assert.equal((await postEssay(learner)).body.error.code, 'subscription_required');
  });

  test('a grade can still be read', async () => {
    const { id } = await submitEssay(learner);
    await expireAccess();
    await gradeEssay(tutor, id);
    assert.equal((await learner.get('/essays')).body.essays[0].score, 4.5);
  });
});

describe('the queue', () => {
  test('is ordered by submission, also after a release', async () => {
    const older = await submitAndClaim();
    server.clock.advance(HOUR_MS);
    const newer = await submitEssay(learner);
    await tutor.post(`/essays/${older.id}/release`);
    assert.deepEqual(await listQueueIds(await server.createTutor()), [older.id, newer.id]);
  });

  test('pages through essays of one instant without a gap or a repeat', async () => {
    for (let index = 0; index < 35; index++) await storeTestEssay(createEssayBody(60));
    const first = (await tutor.get('/tutor/essays')).body;
    const second = (await tutor.get(`/tutor/essays?${new URLSearchParams(first.next)}`)).body;
    const ids = [...first.essays, ...second.essays].map(({ id }) => id);
    assert.deepEqual([ids.length, new Set(ids).size, second.next], [35, 35, null]);
  });

  test('hides an essay that another tutor has claimed', async () => {
    await submitAndClaim();
    assert.deepEqual(await listQueueIds(await server.createTutor()), []);
  });

  for (const query of ['view=all', 'afterId=7', 'afterTime=2027-01-01T00:00:00Z']) {
    test(`refuses the query ${query}`, async () => {
      assert.equal((await tutor.get(`/tutor/essays?${query}`)).status, 400);
    });
  }
});

describe('a claim', () => {
  test('by several tutors at once has one winner', async () => {
    const { id } = await submitEssay(learner);
    const tutors = await Promise.all(Array.from({ length: 4 }, () => server.createTutor()));
    const responses = await Promise.all(tutors.map(({ post }) => post(`/essays/${id}/claim`)));
    assert.deepEqual(listStatuses(responses), [200, 409, 409, 409]);
  });

  test('is not extended by claiming again', async () => {
    const { id, claimExpiresAt } = await submitAndClaim();
    server.clock.advance(HOUR_MS);
    const { essay } = (await tutor.post(`/essays/${id}/claim`)).body;
    assert.equal(essay.claimExpiresAt, claimExpiresAt);
  });

  test('still holds at exactly 48 hours', async () => {
    const { id } = await submitAndClaim();
    server.clock.advance(CLAIM_DURATION_MS);
    assert.equal((await tutor.post(`/essays/${id}/return`, GRADE)).status, 200);
  });

  test('that is overdue refuses the return', async () => {
    const { id } = await submitAndClaim();
    server.clock.advance(CLAIM_DURATION_MS + 1);
    assert.equal((await tutor.post(`/essays/${id}/return`, GRADE)).body.error.code, 'not_claimed');
  });

  test('that is overdue is in every queue before any sweep', async () => {
    const { id } = await submitAndClaim();
    server.clock.advance(CLAIM_DURATION_MS + 1);
    assert.deepEqual(await listQueueIds(await server.createTutor()), [id]);
  });

  test('that is overdue is released by the sweep', async () => {
    const { id } = await submitAndClaim();
    server.clock.advance(CLAIM_DURATION_MS + 1);
    await server.sweep();
    const { status, tutorId } = await server.models.Essay.findByPk(id);
    assert.deepEqual({ status, tutorId }, { status: 'submitted', tutorId: null });
  });
});

describe('returning', () => {
  test('gives the learner the score, feedback and tips', async () => {
    const { id } = await submitEssay(learner);
    await gradeEssay(tutor, id);
    const { status, score, feedback, tips } = (await learner.get(`/essays/${id}`)).body.essay;
    assert.deepEqual({ status, score, feedback, tips }, { status: 'returned', ...GRADE });
  });

  test('the same grade again succeeds', async () => {
    const { id } = await gradeEssay(tutor, (await submitEssay(learner)).id);
    assert.equal((await tutor.post(`/essays/${id}/return`, GRADE)).status, 200);
  });

  test('a different grade afterwards is refused', async () => {
    const { id } = await gradeEssay(tutor, (await submitEssay(learner)).id);
    assert.equal((await tutor.post(`/essays/${id}/return`, { ...GRADE, score: 1 })).status, 409);
  });

  for (const [description, field, value] of [
    ['a score between steps', 'score', 4.25],
    ['a score as text', 'score', '4'],
    ['blank feedback', 'feedback', ' \n'],
    ['5,001 characters of feedback', 'feedback', 'a'.repeat(5001)],
    ['tips that are not a list', 'tips', 'Plan first.'],
  ]) {
    test(`${description} names the field`, async () => {
      const { id } = await submitAndClaim();
      const { body } = await tutor.post(`/essays/${id}/return`, { ...GRADE, [field]: value });
      assert.deepEqual(Object.keys(body.error.fields), [field]);
    });
  }
});

describe('an essay is not found', () => {
  test('by another learner', async () => {
    const { id } = await submitEssay(learner);
    const { get, post } = await server.createLearner();
    const responses = [await get(`/essays/${id}`), await post(`/essays/${id}/read`)];
    assert.deepEqual(listStatuses(responses), [404, 404]);
  });

  test('by a tutor who does not hold its claim', async () => {
    const { id } = await submitAndClaim();
    const { get, post } = await server.createTutor();
    const responses = [
      await get(`/essays/${id}`),
      await post(`/essays/${id}/release`),
      await post(`/essays/${id}/return`, GRADE),
    ];
    assert.deepEqual(listStatuses(responses), [404, 404, 404]);
  });

  test('by its author on the grading routes', async () => {
    const { id } = await submitEssay(learner);
    const responses = [
      await learner.post(`/essays/${id}/claim`),
      await learner.post(`/essays/${id}/return`, GRADE),
    ];
    assert.deepEqual(listStatuses(responses), [404, 404]);
  });

  test('under a malformed id', async () => {
    assert.equal((await tutor.post('/essays/not-an-id/claim')).status, 404);
  });
});
