import { TRIAL_MS } from '@ascentile/rules/access';
import { MIN_PROJECTION_ATTEMPTS } from '@ascentile/rules/projection';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { toIsoString } from '@ascentile/rules/time';
import { updateProfile } from '../../backend/apps/accounts/service.js';
import { createAttempt, listQuestions } from '../support/study.js';
import { expect, test } from './support/fixtures.js';
import { expectVideoToPlay, findLesson, openTopic, playLesson, tapRow } from './support/lessons.js';
import { openToday } from './support/practice.js';

const PAST_DATE = '2020-01-01';

async function closePaywall(device) {
  await expect(device.getByRole('heading', 'Subscription')).toBeVisible();
  await device.tap('Close');
}

/** Stores a plan for today that holds only `lesson`. */
function planLesson(server, learner, lesson) {
  const updatedAt = toIsoString(server.clock.now());
  const date = updatedAt.slice(0, 10);
  const task = { date, kind: 'lesson', refId: lesson.id, minutes: 15, done: false, updatedAt };
  return learner.post('/sync', { tasks: [task] });
}

/** Stores, as another phone would, a position at the video of `lesson`. Returns that step's index. */
async function saveVideoPosition(server, learner, lesson) {
  const stepIndex = lesson.steps.findIndex(({ kind }) => kind === 'video') + 1;
  const updatedAt = toIsoString(server.clock.now());
  await learner.post('/sync', {
    progress: [{ lessonId: lesson.id, stepIndex, completed: false, updatedAt }],
  });
  return stepIndex;
}

test('one lesson of each question type plays through', async ({ device, server }) => {
  await openToday(device, await server.createLearner());
  const uncheckedKinds = new Set(['text', 'image', 'video', 'check']);
  const onStep = ({ kind }) => uncheckedKinds.delete(kind) && device.checkScreen(`lesson-${kind}`);

  for (const type of Object.keys(QUESTION_TYPES)) {
    const { topic, lesson } = await findLesson(server, type);
    await openTopic(device, topic);
    await tapRow(device, lesson.title);
    await playLesson(device, lesson, { onStep });
    await device.tap('Done');
    await device.expectText(`${lesson.estMinutes} min · finished`);
    await device.tap('Back');
  }
  await expect
    .poll(() => server.models.LessonProgress.count({ where: { completed: true } }))
    .toBe(5);
});

test('a downloaded lesson plays its video and finishes offline, after a restart', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const { topic, lesson } = await findLesson(server, 'PS', 'video');
  await planLesson(server, learner, lesson);
  const firstStepIndex = await saveVideoPosition(server, learner, lesson);
  await device.signIn(learner.email);
  await openTopic(device, topic);
  await device.tap(`Download ${topic.name}`, 'switch');
  await device.expectText(/saved, [\d.]+\sMB/);
  await device.checkScreen('topic');

  await device.blockApi();
  await device.restart();
  await device.expectText(`Lesson, at step ${firstStepIndex}`);
  await device.tap('Continue');
  await expect(device.getByRole('button', 'Play')).toBeEnabled();
  await device.tap('1.5×', 'tab');
  await expect(device.page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
  await playLesson(device, lesson, { firstStepIndex });
  await device.checkScreen('lesson-complete');
  await device.tap('Done');
  await device.expectText('Done for today');
});

test('offline, a video that is not downloaded gives way to its transcript', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const { lesson } = await findLesson(server, 'PS', 'video');
  await planLesson(server, learner, lesson);
  await saveVideoPosition(server, learner, lesson);
  await device.signIn(learner.email);
  await device.expectText('Ready offline');

  await device.setOffline(true);
  await device.tap('Continue');
  await device.expectText('This video is not on your phone');
  await device.expectText('Transcript');
  await device.checkScreen('lesson-video-offline');

  await device.setOffline(false);
  await expectVideoToPlay(device);
});

test('acceptance 10, expired access: the dashboard loads and a lesson shows the paywall', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner({ trialEndsAt: PAST_DATE });
  const { topic, lesson } = await findLesson(server, 'PS');
  const questions = (await listQuestions(server, topic.id)).slice(0, MIN_PROJECTION_ATTEMPTS);
  await learner.post('/sync', {
    attempts: questions.map((question) => createAttempt(server, question)),
  });
  await planLesson(server, learner, lesson);
  await device.signIn(learner.email);

  await device.tap('Progress', 'tab');
  await device.expectText(/to your target of 700/);

  await device.tap('Today', 'tab');
  await tapRow(device, lesson.title);
  await closePaywall(device);

  await openTopic(device, topic);
  await tapRow(device, lesson.title);
  await closePaywall(device);
});

test('a trial that ends in a lesson shows the paywall, and checkout leads to the next step', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const { lesson } = await findLesson(server, 'PS');
  await planLesson(server, learner, lesson);
  await device.signIn(learner.email);
  await device.expectText('Ready offline');
  await tapRow(device, lesson.title);
  await device.expectText(`Step 1 of ${lesson.steps.length}`);

  // A reply that arrived while only one clock had moved would skew the app's clock offset.
  await device.setOffline(true);
  server.clock.advance(TRIAL_MS);
  await device.page.clock.setSystemTime(server.clock.now());
  await device.setOffline(false);
  await device.tap('Next');
  await device.expectText('Trial ended');
  await device.checkScreen('paywall-in-lesson');
  await device.tap('Subscribe');
  await device.expectText(`Step 2 of ${lesson.steps.length}`);
});

test('a lesson that the server refuses shows the paywall, and opens after checkout', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const lesson = await server.models.Lesson.findOne({ where: { topicId: null } });
  await openToday(device, learner);
  await device.tap('Learn', 'tab');
  await device.tap('Exam skills', 'tab');
  // Access ends while the request is in flight, so the phone cannot know beforehand.
  await device.page.route(
    '**/skills/content',
    async (route) => {
      await updateProfile(server.context, learner.id, { trialEndsAt: PAST_DATE });
      await route.continue();
    },
    { times: 1 },
  );

  await tapRow(device, lesson.title);
  await closePaywall(device);
  await device.checkScreen('lesson-locked');
  await device.tap('Unlock it');
  await device.tap(/^Subscribe/);
  await device.expectText(`Step 1 of ${lesson.steps.length}`);
});
