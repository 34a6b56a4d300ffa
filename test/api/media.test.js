import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@ascentile/rules/time';
import {
  createMediaFile,
  IMAGE,
  importSampleCourse,
  LESSON,
  SECOND_VIDEO,
  SKILLS_LESSON,
  VIDEO,
} from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
beforeEach(() => importSampleCourse(server));
const learner = await server.createLearner();
const expiredLearner = await server.createLearner({ trialEndsAt: '2020-01-01' });

const VIDEO_PATH = `/media/${VIDEO.id}`;

async function createSignedPath() {
  return (await learner.post('/media/links', { ids: [VIDEO.id] })).body.links[0].path;
}

test('a file is served with its content type', async () => {
  const { headers, body } = await learner.get(VIDEO_PATH);
  assert.deepEqual([headers.get('Content-Type'), String(body)], ['video/mp4', '0123456789']);
});

const RANGES = [
  ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=-2', 206, 'bytes 8-9/10', '89'],
  ['bytes=8-99999999999', 206, 'bytes 8-9/10', '89'],
  ['bytes=0-1,5-6', 200, null, '0123456789'],
  ['malformed', 200, null, '0123456789'],
];

for (const [range, ...expected] of RANGES) {
  test(`the range "${range}" answers ${expected[0]}`, async () => {
    const { status, headers, body } = await learner.get(VIDEO_PATH, undefined, { Range: range });
    assert.deepEqual([status, headers.get('Content-Range'), String(body)], expected);
  });
}

test('a range past the end answers 416', async () => {
  const { status, headers } = await learner.get(VIDEO_PATH, undefined, { Range: 'bytes=10-' });
  assert.deepEqual([status, headers.get('Content-Range')], [416, 'bytes */10']);
});

test('an unknown or malformed id answers 404', async () => {
  for (const id of ['unknown.mp4', 'no-extension', '%00.mp4'])
    assert.equal((await learner.get(`/media/${id}`)).status, 404);
});

test('a request with neither token nor signature answers 401', async () => {
  assert.equal((await server.anonymous.get(VIDEO_PATH)).status, 401);
});

test('a signed path needs no token', async () => {
  assert.equal((await server.anonymous.get(await createSignedPath())).status, 200);
});

test('a signed path is valid for its own file only', async () => {
  const path = (await createSignedPath()).replace(VIDEO.id, SECOND_VIDEO.id);
  assert.equal((await server.anonymous.get(path)).body.error.code, 'invalid_link');
});

test('a signed path expires after an hour', async () => {
  const path = await createSignedPath();
  server.clock.advance(HOUR_MS);
  assert.equal((await server.anonymous.get(path)).body.error.code, 'invalid_link');
});

test('media and exam-skills lessons are paywalled', async () => {
  const responses = await Promise.all([
    expiredLearner.get(VIDEO_PATH),
    expiredLearner.post('/media/links', { ids: [VIDEO.id] }),
    expiredLearner.get('/skills/content'),
  ]);
  for (const { body } of responses) assert.equal(body.error.code, 'subscription_required');
});

test('the exam-skills content holds only lessons that have no topic', async () => {
  const { lessons, questions } = (await learner.get('/skills/content')).body;
  assert.deepEqual([lessons.map(({ id }) => id), questions], [[SKILLS_LESSON.id], []]);
});

test('a topic’s size includes its media', async () => {
  const getTopicSize = async () => (await learner.get('/topics')).body.topics[0].byteSize;
  const initialSize = await getTopicSize();
  const largerVideo = createMediaFile(VIDEO.id, 'video/mp4', 'x'.repeat(VIDEO.byteSize + 1000));
  await importSampleCourse(server, { media: [IMAGE, largerVideo, SECOND_VIDEO] });
  assert.equal(await getTopicSize(), initialSize + 1000);
});

test('a pack without media.jsonl leaves the stored media', async () => {
  await importSampleCourse(server, { media: null });
  assert.equal(await server.models.MediaFile.count(), 3);
});

test('a truncated media file fails the import', async () => {
  await assert.rejects(
    importSampleCourse(server, { media: [{ ...VIDEO, data: VIDEO.data.slice(4) }] }),
    /media\.jsonl:1: adding\.1a\.mp4: data: /,
  );
});

test('a step that the app could not show fails the import', async () => {
  await assert.rejects(
    importSampleCourse(server, { lessons: [{ ...LESSON, steps: [{ kind: 'text' }] }] }),
    /lessons\.jsonl:1: sums\.adding: steps\.0\.text: /,
  );
});
