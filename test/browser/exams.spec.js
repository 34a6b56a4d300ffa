import { getSection, QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { MINUTE_MS, SECOND_MS } from '@ascentile/rules/time';
import { GRADABLE_ESSAY, startTaker } from '../support/exams.js';
import { expect, test } from './support/fixtures.js';
import { openToday } from './support/practice.js';

async function openExamTab(device, server) {
  const learner = await server.createLearner();
  await openToday(device, learner);
  await device.tap('Exam', 'tab');
  return learner;
}

async function startTest(device) {
  await device.tap('Take a practice test');
  await device.tap('Start the test');
  await expect(device.getByRole('textbox', 'Your essay')).toBeVisible();
}

async function leaveAndReturn(device) {
  await device.setBackground(true);
  await device.setBackground(false);
}

async function chooseOptions({ page }, type) {
  const groups = await page.getByRole('radiogroup').all();
  const radios =
    type === 'TPA'
      ? [0, 3].map((index) => page.getByRole('radio').nth(index))
      : groups.map((group) => group.getByRole('radio').nth(1));
  for (const radio of radios) await radio.click();
}

async function answerSection(device, server, { id, slots }) {
  await device.tap('Start now');
  for (const [index, { type }] of slots.entries()) {
    await device.getByRole('heading', `Question ${index + 1} of ${slots.length}`).waitFor();
    const isFirstOfType = slots.findIndex((slot) => slot.type === type) === index;
    if (isFirstOfType && (id === 'ir' || type === 'RC'))
      await device.checkScreen(`test-question-${type.toLowerCase()}`);
    await chooseOptions(device, type);
    server.clock.advance((30 + ((index * 37) % 110)) * SECOND_MS);
    await device.tap('Confirm');
  }
}

test('a whole test runs from the start to its review', async ({ device, openDevice, server }) => {
  const learner = await openExamTab(device, server);
  await device.checkScreen('exam-empty');
  await device.tap('Take a practice test');
  await device.expectText('Your trial includes one test');
  await device.checkScreen('test-intro');
  await device.tap('Start the test');

  await device.fill('Your essay', GRADABLE_ESSAY);
  await device.checkScreen('test-essay');
  await device.tap('Finish the essay');
  await device.tap('Finish and go on');
  await device.expectText('Section 2 of 4');
  await device.checkScreen('test-directions');
  for (const section of QUESTION_SECTIONS) await answerSection(device, server, section);

  await device.expectText('Sent to a tutor for grading');
  const [result] = (await learner.get('/tests')).body.tests;
  await device.expectText(`Likely range ${result.totalLow}–${result.totalHigh}`);

  const tutor = await server.createTutor();
  await tutor.post(`/essays/${result.essayId}/claim`);
  await tutor.post(`/essays/${result.essayId}/return`, { score: 4.5, feedback: 'Name the flaws.' });
  await device.expectText('Scored 4.5 of 6');

  await device.tap('Review');
  await device.tap('Quant', 'tab');
  await device.checkScreen('test-review');
  await device.tap(/^1\. /);
  await device.expectText(/The answer is [A-E]/);
  await device.checkScreen('test-answer');
  await device.tap('Previous');
  await device.expectText(/^Part 2: /);
  await device.checkScreen('test-answer-reasoning');

  await test.step('a tutor sees the Integrated Reasoning item that is asked about', async () => {
    await device.tap('Ask a tutor');
    await device.fill('Message', 'Why is the second part wrong?');
    await device.tap('Send');
    await device.expectText('Question · Two-Part Analysis');
    await device.tap('Back');
    await device.getByRole('heading', 'Question 12 of 12').waitFor();

    const tutorDevice = await openDevice();
    await tutorDevice.signIn(tutor.email);
    await tutorDevice.tap(/Why is the second part wrong/);
    await tutorDevice.tap('Question · Two-Part Analysis');
    await expect(tutorDevice.page.getByRole('radio', { checked: true })).toHaveCount(2);
    await tutorDevice.checkScreen('thread-subject-reasoning');
  });

  await device.tap('Back');
  await device.getByRole('heading', 'Review').waitFor();
  await device.tap('Back');
  await device.tap('See progress');
  await device.expectText(`Quant ${result.quantScaled} · Verbal ${result.verbalScaled}`);
});

test('acceptance 4, trial test limit: a second test opens the paywall', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  await (
    await startTaker(server, learner)
  ).finishTest({ isCorrect: ({ number }) => number % 3 > 0 });
  await openToday(device, learner);
  await device.tap('Exam', 'tab');
  await device.tap(/Quant \d+ · Verbal \d+/);
  await device.expectText('Sent to a tutor for grading');
  await device.expectText(/^\d+(st|nd|rd|th)$/);
  await device.checkScreen('test-result');
  await device.tap('Close');
  await device.checkScreen('exam');

  await device.tap('Take a practice test');

  await expect(device.getByRole('heading', 'Subscription')).toBeVisible();
  await device.checkScreen('paywall-trial-test');
  expect(await server.models.PracticeTest.count()).toBe(1);
});

test('acceptance 9, pause limit: leaving a second time abandons the test', async ({
  device,
  server,
}) => {
  await openExamTab(device, server);
  await startTest(device);
  await device.tap('Pause');
  await device.checkScreen('test-pause-confirm');
  await device.tap('Keep going');
  await leaveAndReturn(device);
  await device.expectText('This is your only pause');
  await device.checkScreen('test-paused');
  await device.tap('Resume');
  await expect(device.getByRole('textbox', 'Your essay')).toBeVisible();

  await leaveAndReturn(device);

  await device.expectText('This test was abandoned');
  await expect(device.getByRole('button', 'Review')).toBeHidden();
  await device.checkScreen('test-abandoned');
  expect((await server.models.PracticeTest.findOne()).status).toBe('abandoned');
});

test('essay text that misses its deadline offline is kept, and the test says where', async ({
  device,
  server,
}) => {
  await openExamTab(device, server);
  await startTest(device);
  await device.setOffline(true);
  await device.fill('Your essay', GRADABLE_ESSAY);
  server.clock.advance(getSection('essay').minutes * MINUTE_MS);
  await device.setOffline(false);
  await device.expectText('as a draft under Essays');
  await device.checkScreen('test-essay-unsent');

  await leaveAndReturn(device);
  await device.tap('Resume');
  await device.getByRole('button', 'Start now').waitFor();
  await leaveAndReturn(device);
  await device.expectText('This test was abandoned');
  await device.checkScreen('test-result-essay-unsent');

  await test.step('the review needs a connection, and has no questions', async () => {
    await device.setOffline(true);
    await device.tap('Review');
    await device.getByRole('heading', 'Needs a connection').waitFor();
    await device.checkScreen('test-review-offline');
    await device.setOffline(false);
    await device.expectText('Nothing to review');
    await device.checkScreen('test-review-empty');
    await device.tap('Back to the result');
  });

  await device.tap(/words so far/);
  await expect(device.getByRole('textbox', 'Your essay')).toHaveValue(GRADABLE_ESSAY);
});

test('an answer confirmed without a connection is sent when it returns', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const taker = await startTaker(server, learner);
  await taker.advanceUntil(({ question }) => question?.type === 'TA');
  server.clock.advance(26 * MINUTE_MS);
  await openToday(device, learner);
  await device.tap('Exam', 'tab');
  await device.expectText('Practice test in progress');
  await device.checkScreen('exam-live');
  await device.tap('Back to your test');
  await device.tap(/^Sort by /);
  await device.tap('Calculator');
  for (const key of ['8', '4', 'Divide', '7', 'Equals']) await device.tap(key);
  await expect(device.getByRole('group', 'Calculator').getByRole('status')).toHaveText('12');
  await device.checkScreen('test-calculator');
  await device.tap('Calculator');
  await device.page.getByRole('radio').first().click();
  await expect(device.getByRole('button', 'Answer 2 more parts')).toBeDisabled();
  await chooseOptions(device, 'TA');

  await device.setOffline(true);
  await device.tap('Confirm');
  await device.expectText('Needs a connection. The clock is running.');
  await device.checkScreen('test-offline');
  await device.setOffline(false);

  await device.expectText('Question 4 of 12');
  expect((await taker.refreshTest()).pauseUsed).toBe(false);
});

test('“See all” lists the tests that the Exam tab has no room for', async ({ device, server }) => {
  const testCount = 4;
  const learner = await server.createLearner({ subscriptionStatus: 'active' });
  for (let index = 0; index < testCount; index++) {
    const taker = await startTaker(server, learner);
    await taker.callRoute('post', '/quit');
  }
  await openToday(device, learner);
  await device.tap('Exam', 'tab');
  await device.tap('See all');
  await expect(device.getByRole('button', /Abandoned/)).toHaveCount(testCount);
  await device.checkScreen('test-list');
});

test('the Exam tab says that a test needs a connection', async ({ device, server }) => {
  await openExamTab(device, server);
  await device.setOffline(true);
  await device.expectText('Needs a connection');
  await expect(device.getByRole('button', 'Take a practice test')).toBeHidden();
  await device.checkScreen('exam-offline');
});
