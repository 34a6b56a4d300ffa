import { expect } from '@playwright/test';
import { SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { answerQuestion } from './practice.js';

/** Returns the first `{ topic, lesson }` of question `type`, among those with a `stepKind` step. */
export async function findLesson(server, type, stepKind = 'check') {
  const { Lesson, Topic } = server.models;
  for (const topic of await Topic.findAll({ where: { type }, order: ['order'], raw: true })) {
    const lessons = await Lesson.findAll({
      where: { topicId: topic.id },
      order: ['order'],
      raw: true,
    });
    const lesson = lessons.find(({ steps }) => steps.some(({ kind }) => kind === stepKind));
    if (lesson) return { topic, lesson };
  }
  throw new Error(`no ${type} lesson has a ${stepKind} step`);
}

/** Taps the list row whose title is `title`. */
export function tapRow({ page }, title) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first()
    .click();
}

export async function openTopic(device, topic) {
  await device.tap('Learn', 'tab');
  await device.tap(SECTION_NAMES[topic.section], 'tab');
  await tapRow(device, topic.name);
  await expect(device.getByRole('heading', topic.name)).toBeVisible();
}

export async function expectVideoToPlay(device) {
  const video = device.page.locator('video');
  await device.tap('Play');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
  await device.tap('Pause');
}

async function expectImageToLoad(device, { alt }) {
  const image = device.getByRole('img', alt);
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

/** Plays the open `lesson` from `firstStepIndex` to its end. `onStep(step)` runs before leaving each. */
export async function playLesson(device, { steps }, { firstStepIndex = 1, onStep } = {}) {
  for (let stepIndex = firstStepIndex; stepIndex <= steps.length; stepIndex++) {
    const step = steps[stepIndex - 1];
    await device.expectText(`Step ${stepIndex} of ${steps.length}`);
    if (step.kind === 'check') await answerQuestion(device);
    if (step.kind === 'image') await expectImageToLoad(device, step);
    if (step.kind === 'video') await expectVideoToPlay(device);
    await onStep?.(step);
    await device.tap(stepIndex === steps.length ? 'Finish' : 'Next');
  }
  await device.expectText('Lesson complete');
}
