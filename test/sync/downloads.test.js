import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { SKILLS_TOPIC_ID } from '@ascentile/rules/curriculum';
import { updateProfile } from '../../backend/apps/accounts/service.js';
import { startTopicSet } from '../../frontend/src/stores/extraSets.js';
import { openPhone } from '../support/phone.js';
import { buildTodayPlan } from '../support/plan.js';
import {
  createMediaFile,
  createVideoStep,
  IMAGE,
  importSampleCourse,
  LESSON,
  SECOND_VIDEO,
  SKILLS_LESSON,
  VIDEO,
} from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startServer();
after(server.close);
beforeEach(() => importSampleCourse(server));

const TOPIC_ID = LESSON.topicId;
const NOTHING_DOWNLOADED = { topicIds: [], fileNames: [IMAGE.id] };
const TOPIC_DOWNLOADED = { topicIds: [TOPIC_ID], fileNames: [VIDEO.id, SECOND_VIDEO.id, IMAGE.id] };

const openLearnerPhone = async (testContext) =>
  openPhone(testContext, server, await server.createLearner());

async function openPhoneWithDownload(testContext) {
  const phone = await openLearnerPhone(testContext);
  await phone.account.downloads.download(TOPIC_ID);
  return phone;
}

async function readStorage({ account, adapters, query }) {
  const rows = await query('SELECT topicId FROM downloads');
  const fileNames = await adapters.fileStore.listNames(`media/${account.userId}`);
  return { topicIds: rows.map(({ topicId }) => topicId), fileNames: fileNames.sort() };
}

const getTransfer = (phone) => phone.account.downloads.store.getState()[TOPIC_ID];

const expireAccess = ({ account }) =>
  updateProfile(server.context, account.userId, { trialEndsAt: '2020-01-01' });

test('the plan’s topics get their images unasked, but no video', async (t) => {
  assert.deepEqual(await readStorage(await openLearnerPhone(t)), NOTHING_DOWNLOADED);
});

test('a download adds the topic’s videos', async (t) => {
  assert.deepEqual(await readStorage(await openPhoneWithDownload(t)), TOPIC_DOWNLOADED);
});

test('progress rises from 0 to 1', async (t) => {
  const { downloads } = (await openLearnerPhone(t)).account;
  const shares = [];
  downloads.store.subscribe(
    (transfers) => transfers[TOPIC_ID] && shares.push(transfers[TOPIC_ID].share),
  );
  await downloads.download(TOPIC_ID);
  assert.deepEqual(shares, [0, ...shares.slice(1, -1).toSorted(), 1]);
});

test('downloaded exam-skills lessons open offline', async (t) => {
  const phone = await openLearnerPhone(t);
  await phone.account.downloads.download(SKILLS_TOPIC_ID);
  phone.setOffline(true);
  assert.equal((await phone.account.lessons.load(SKILLS_LESSON.id)).lesson.title, 'Pacing');
});

test('losing the connection at the last file leaves nothing downloaded', async (t) => {
  const phone = await openLearnerPhone(t);
  phone.conditions.beforeDownload = (name) => phone.setOffline(name === SECOND_VIDEO.id);
  await phone.account.downloads.download(TOPIC_ID);
  assert.equal(getTransfer(phone).status, 'failed');
  assert.deepEqual(await readStorage(phone), NOTHING_DOWNLOADED);
});

test('a failed download can be tried again', async (t) => {
  const phone = await openLearnerPhone(t);
  phone.setOffline(true);
  await phone.account.downloads.download(TOPIC_ID);
  phone.setOffline(false);
  await phone.account.downloads.download(TOPIC_ID);
  assert.deepEqual(await readStorage(phone), TOPIC_DOWNLOADED);
});

test('cancelling leaves nothing downloaded, and no failure', async (t) => {
  const phone = await openLearnerPhone(t);
  const { downloads } = phone.account;
  phone.conditions.beforeDownload = (name) =>
    name === SECOND_VIDEO.id && downloads.cancel(TOPIC_ID);
  await downloads.download(TOPIC_ID);
  await waitUntil(() => phone.adapters.fileStore.files.size === 1);
  assert.equal(getTransfer(phone), undefined);
  assert.deepEqual(await readStorage(phone), NOTHING_DOWNLOADED);
});

test('a download that the server refuses rejects with the paywall’s error', async (t) => {
  const phone = await openLearnerPhone(t);
  await expireAccess(phone);
  await assert.rejects(phone.account.downloads.download(TOPIC_ID), {
    code: 'subscription_required',
  });
});

test('expiry does not delete a download', async (t) => {
  const phone = await openPhoneWithDownload(t);
  await expireAccess(phone);
  await phone.account.queue.catchUp();
  assert.deepEqual(await readStorage(phone), TOPIC_DOWNLOADED);
});

test('a downloaded video is found after an update moves the documents directory', async (t) => {
  const phone = await openPhoneWithDownload(t);
  phone.setOffline(true);
  phone.adapters.fileStore.rootUri = 'file:///moved';
  await phone.restart();
  assert.match(await phone.account.downloads.resolveMediaUri(VIDEO.id), /^file:\/\/\/moved\//);
});

test('a missing file turns the download off at start-up, even offline', async (t) => {
  const phone = await openPhoneWithDownload(t);
  phone.setOffline(true);
  await phone.adapters.fileStore.remove(`media/${phone.account.userId}`, VIDEO.id);
  await phone.restart();
  phone.account.lifecycle.start();
  await waitUntil(() => getTransfer(phone)?.status === 'missing');
  assert.deepEqual((await readStorage(phone)).topicIds, []);
});

test('a revised lesson replaces the files of a download', async (t) => {
  const phone = await openPhoneWithDownload(t);
  const video = createMediaFile('adding.2b.mp4', 'video/mp4', 'revised');
  await importSampleCourse(server, {
    lessons: [{ ...LESSON, steps: [createVideoStep(video)] }],
    media: [video],
  });
  await phone.account.queue.catchUp();
  assert.deepEqual(await readStorage(phone), { topicIds: [TOPIC_ID], fileNames: [video.id] });
});

test('removing a download deletes its files', async (t) => {
  const phone = await openPhoneWithDownload(t);
  await phone.account.downloads.remove([TOPIC_ID]);
  assert.deepEqual(await readStorage(phone), { topicIds: [], fileNames: [] });
});

test('removing a download keeps a file that another one uses', async (t) => {
  const phone = await openPhoneWithDownload(t);
  await phone.account.downloads.download(SKILLS_TOPIC_ID);
  await phone.account.downloads.remove([TOPIC_ID]);
  assert.deepEqual((await readStorage(phone)).fileNames, [VIDEO.id]);
});

test('removing a download keeps only the answered questions', async (t) => {
  const phone = await openPhoneWithDownload(t);
  const [{ questionId }] = await phone.practise(TOPIC_ID, 1);
  await phone.account.downloads.remove([TOPIC_ID]);
  assert.deepEqual(await phone.query('SELECT id FROM questions WHERE topicId = ?', [TOPIC_ID]), [
    { id: questionId },
  ]);
});

test('removing a download does not cut an unfinished set short', async (t) => {
  const phone = await openPhoneWithDownload(t);
  const run = await startTopicSet(phone.account, TOPIC_ID);
  await phone.account.downloads.remove([TOPIC_ID]);
  assert.notEqual((await phone.answer(run)).current, null);
});

test('removing a download keeps the text that today’s plan needs', async (t) => {
  const phone = await openPhoneWithDownload(t);
  await buildTodayPlan(phone);
  phone.setOffline(true);
  await phone.account.downloads.remove([TOPIC_ID]);
  assert.equal((await phone.account.lessons.load(LESSON.id)).lesson.id, LESSON.id);
});

test('erasing one account’s files leaves those of another', async (t) => {
  const phone = await openPhoneWithDownload(t);
  const firstPaths = [...phone.adapters.fileStore.files.keys()];
  await phone.session.signOut();
  await phone.signIn(await server.createLearner());
  await phone.account.downloads.download(TOPIC_ID);
  await phone.account.downloads.removeAllFiles();
  assert.deepEqual([...phone.adapters.fileStore.files.keys()], firstPaths);
});
