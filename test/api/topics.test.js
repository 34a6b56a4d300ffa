import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const learner = await server.createLearner();
const { topics } = (await learner.get('/topics')).body;
const contents = await Promise.all(
  topics.map(async ({ id }) => (await learner.get(`/topics/${id}/content`)).body),
);

test('the course has 36 topics of at least 72 questions each', () => {
  assert.equal(contents.filter(({ questions }) => questions.length >= 72).length, 36);
});

test('no download holds a reserved question', () => {
  assert.deepEqual(
    contents.flatMap(({ questions }) => questions.filter(({ reserved }) => reserved)),
    [],
  );
});

test('every topic’s text is at most 150 KB compressed', () => {
  assert.ok(contents.every((content) => gzipSync(JSON.stringify(content)).length <= 150_000));
});

test('unchanged content answers 304 to its ETag', async () => {
  const path = '/topics/ps-rates/content';
  const etag = (await learner.get(path)).headers.get('ETag');
  // fetch would otherwise add "no-cache" to a conditional request.
  assert.equal(
    (await learner.get(path, undefined, { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' }))
      .status,
    304,
  );
});

test('the diagnostic has 10 Quant and 10 Verbal questions from 20 topics and all five types', async () => {
  const { questions } = (await learner.get('/diagnostic')).body;
  const sections = questions.map(({ topicId }) => topics.find(({ id }) => id === topicId).section);
  assert.deepEqual(sections, [...Array(10).fill('quant'), ...Array(10).fill('verbal')]);
  assert.equal(new Set(questions.map(({ topicId }) => topicId)).size, 20);
  assert.equal(new Set(questions.map(({ type }) => type)).size, 5);
});

test('no diagnostic question is a lesson’s check', async () => {
  const { questions } = (await learner.get('/diagnostic')).body;
  const steps = contents.flatMap(({ lessons }) => lessons.flatMap((lesson) => lesson.steps));
  assert.deepEqual(
    questions.filter(({ id }) => steps.some(({ questionId }) => questionId === id)),
    [],
  );
});
