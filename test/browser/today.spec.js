import { DAY_MS } from '@ascentile/rules/time';
import { expect, test } from './support/fixtures.js';
import {
  answerQuestion,
  answerQuestions,
  completeAllLessons,
  openToday,
} from './support/practice.js';

async function openPlanOfSets(device, server, profile) {
  const learner = await server.createLearner(profile);
  await completeAllLessons(learner);
  await openToday(device, learner);
  await device.expectText('Ready offline');
  return learner;
}

async function finishNextTask(device, limit) {
  await device.tap(/^(Start|Continue)$/);
  const answeredCount = await answerQuestions(device, limit);
  await device.tap('Close');
  return answeredCount;
}

test('acceptance 3, offline practice: five answers reach the server after reconnecting', async ({
  device,
  server,
}) => {
  const learner = await openPlanOfSets(device, server);
  await device.setOffline(true);

  for (let answeredCount = 0; answeredCount < 5;)
    answeredCount += await finishNextTask(device, 5 - answeredCount);
  await device.expectText('Offline · 5 answers saved on this phone');
  await device.checkScreen('today-offline');
  expect(await server.models.Attempt.count()).toBe(0);

  await device.setOffline(false);
  await expect.poll(() => server.models.Attempt.count()).toBe(5);
  const { attempts } = (await learner.post('/sync', {})).body.changes;
  expect(attempts.map(({ synced }) => synced)).toEqual(Array(5).fill(true));
  await expect(device.getText('Offline ·')).toBeHidden();
});

test('a whole day can be finished offline, across a restart', async ({ device, server }) => {
  await openPlanOfSets(device, server, { minutesPerDay: 30 });
  const taskCount = await device.getByRole('button', /\d+ min/).count();
  await device.blockApi();
  await device.restart();

  let answeredCount = 0;
  for (let doneCount = 1; doneCount <= taskCount; doneCount++) {
    answeredCount += await finishNextTask(device);
    await expect(device.getByRole('button', /, done$/)).toHaveCount(doneCount);
  }
  await device.expectText('Done for today');

  await device.unblockApi();
  await device.setBackground(false);
  // A sync commits its attempts before its tasks.
  await expect.poll(() => server.models.PlanTask.count({ where: { done: true } })).toBe(taskCount);
  expect(await server.models.Attempt.count()).toBe(answeredCount);
  await device.checkScreen('today-done');
});

test('a set explains each answer and ends in a summary that reopens its questions', async ({
  device,
  server,
}) => {
  await openPlanOfSets(device, server);
  await device.tap('Why these?');
  await device.expectText('You have not tried this topic yet');
  await device.checkScreen('today-reasons');
  await device.tap('Close');

  await device.tap('Start');
  await device.tap('Flag for review', 'checkbox');
  await answerQuestion(device);
  await device.checkScreen('practice-explained');
  await device.tap('Next');
  await answerQuestions(device);
  await device.expectText(/50% → \d+%/);
  await device.checkScreen('summary');

  await device.tap(/^1\. .*flagged$/);
  await device.expectText(/The answer is [A-E]/);
  await device.checkScreen('question');
});

test('a double tap on Confirm does not skip the explanation', async ({ device, server }) => {
  await openPlanOfSets(device, server);
  await device.tap('Start');
  await device.tap(/^B: /, 'radio');
  // Next appears over the right half of Confirm.
  const { x, y, width, height } = await device.getByRole('button', 'Confirm').boundingBox();
  const tapRightHalf = () => device.page.mouse.click(x + 0.75 * width, y + height / 2);

  await device.page.clock.pauseAt(Date.now() + 5000);
  await tapRightHalf();
  await device.expectText(/The answer is [A-E]/);
  await tapRightHalf();
  await device.page.clock.resume();

  await expect(device.getByRole('heading', /^Question 1 of/)).toBeVisible();
});

test('a finished task leads to the next one, which closes to Today', async ({ device, server }) => {
  await openPlanOfSets(device, server);
  await device.tap('Start');
  await answerQuestions(device);

  await device.tap('Next task');
  await device.expectText(/Question 1 of/);
  await device.expectText('Hide the passage');
  await device.checkScreen('practice-passage');
  await device.tap('Close');
  await expect(device.getByRole('button', /, done$/)).toHaveCount(1);
});

test('a question keeps its choice and crossings after a restart', async ({ device, server }) => {
  await openPlanOfSets(device, server);
  await device.tap('Start');
  await answerQuestions(device, 1);
  await device.tap('Cross out A');
  await device.tap(/^D: /, 'radio');
  await device.checkScreen('practice');

  await device.restart();
  await device.tap('Continue');
  await device.expectText(/Question 2 of/);
  await expect(device.getByRole('radio', /^D: /)).toBeChecked();
  await expect(device.getByRole('button', 'Restore A')).toBeVisible();
});

test('the timer leaves out the 90 minutes that the phone was locked', async ({
  device,
  server,
}) => {
  await openPlanOfSets(device, server);
  const { clock } = device.page;
  const startedAt = Date.now();
  await clock.setFixedTime(startedAt);
  await device.tap('Start');
  await device.expectText('0:00');

  await clock.setFixedTime(startedAt + 40_000);
  await device.setBackground(true);
  await clock.setFixedTime(startedAt + 5_440_000);
  await device.setBackground(false);
  await clock.setFixedTime(startedAt + 5_460_000);
  await answerQuestion(device);

  await expect.poll(async () => (await server.models.Attempt.findOne())?.secondsSpent).toBe(60);
});

test('a met weekly quota gives a rest day, on which the learner may study anyway', async ({
  device,
  server,
}) => {
  server.clock.set('2027-03-01T09:00:00Z');
  await openPlanOfSets(device, server, { daysPerWeek: 1, minutesPerDay: 15 });
  await finishNextTask(device);
  server.clock.advance(DAY_MS);
  await device.setBackground(false);

  await device.expectText('Rest day');
  await device.checkScreen('today-rest');
  await device.tap('Study anyway');
  await device.expectText('15 minutes to go');
});

test('signing out with unsent answers gives their count and offers to stay', async ({
  device,
  server,
}) => {
  await openPlanOfSets(device, server);
  await device.setOffline(true);
  await finishNextTask(device, 2);
  await device.tap('Account');
  await device.checkScreen('account-offline');
  await device.tap('Sign out');

  await device.expectText('2 answers that we could not send');
  await device.checkScreen('sign-out-unsent');
  await device.tap('Sign out anyway');
  await device.expectText('Send me a code');
});
