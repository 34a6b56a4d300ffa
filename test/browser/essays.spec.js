import { CLAIM_DURATION_MS } from '@ascentile/rules/essays';
import { MINUTE_MS } from '@ascentile/rules/time';
import { GRADE, submitEssay } from '../support/essays.js';
import { expect, test } from './support/fixtures.js';
import { expectAboveKeyboard } from './support/keyboard.js';
import { openToday } from './support/practice.js';

const TEN_WORDS = 'A resort’s summer passengers say little about a city’s commuters. ';
const ESSAY = [
  'The report assumes that what happened in a resort in summer will happen in a working city all year. Port Selby may gain passengers every summer, whatever the fare.',
  'The survey is no stronger. It asked people who already take the bus, while the plan depends on drivers, who may care more about speed than price.',
].join('\n\n');

async function openEssays(device, server) {
  await openToday(device, await server.createLearner());
  await device.tap('Exam', 'tab');
}

async function openEditor(device, server) {
  await openEssays(device, server);
  await device.tap('Write an essay');
  await device.tap(/^City bus fares/);
}

async function openGrading(device, server) {
  await device.signIn((await server.createTutor()).email);
  await device.tap('Grading', 'tab');
}

async function fillGrade(device) {
  await device.tap('Grade it');
  await device.tap('4.5', 'radio');
  await device.fill('Tips', GRADE.tips.join('\n'));
  await device.fill('Feedback', GRADE.feedback);
}

async function sendGrade(device) {
  await device.tap('Return essay');
  await device.tap('Send to the learner');
}

test('acceptance 6, essay length: 40 words are refused with a request for 50', async ({
  device,
  server,
}) => {
  await openEssays(device, server);
  await device.getText('No essays yet').scrollIntoViewIfNeeded();
  await device.checkScreen('essays-empty');
  await device.tap('Write an essay');
  await device.checkScreen('essay-prompts');
  await device.tap(/^City bus fares/);
  await device.checkScreen('essay-editor');

  await device.fill('Your essay', TEN_WORDS.repeat(4));
  await device.expectText('40 words · 10 more needed');
  await device.tap('Submit');
  await device.expectText('Write at least 50 words. You have 40.');
  await device.checkScreen('essay-too-short');
  expect(await server.models.Essay.count()).toBe(0);
});

test('acceptance 7, essay grading: a score of 4.5 reaches the learner with a notice', async ({
  device,
  openDevice,
  server,
}) => {
  const tutor = await openDevice();
  await openGrading(tutor, server);
  await tutor.expectText('The queue is clear');
  await tutor.checkScreen('grading-empty');

  await openEditor(device, server);
  await device.fill('Your essay', ESSAY);
  await device.tap('Submit');
  await device.tap('Send for grading');
  await device.expectText('Expected back');
  await device.checkScreen('essay-submitted');
  await device.tap('Back');
  await device.tap('All essays');

  await tutor.expectText(/Due in 4[78] h/);
  await tutor.checkScreen('grading-queue');
  await tutor.tap(/^City bus fares/);
  await tutor.checkScreen('grading-essay');
  await tutor.tap('Rubric');
  await tutor.expectText('A resort gains passengers every summer');
  await tutor.checkScreen('grading-rubric');
  await tutor.tap('Close');
  await tutor.tap('Claim this essay');
  await fillGrade(tutor);
  await tutor.checkScreen('grading-form');
  await sendGrade(tutor);

  await device.expectText('Returned · new feedback');
  await expect(device.getByRole('button', /Draft$/)).toHaveCount(0);
  await device.checkScreen('essays');
  await device.tap(/^Essay graded.*4\.5 out of 6/);
  for (const text of ['4.5', GRADE.feedback, ...GRADE.tips]) await device.expectText(text);
  await device.checkScreen('essay-returned');
});

test('a draft and its timer survive a kill, and time-up neither submits nor discards', async ({
  device,
  server,
}) => {
  await openEditor(device, server);
  await device.expectText(/^(30:00|29:\d\d)$/);
  await device.page.clock.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await device.fill('Your essay', TEN_WORDS.repeat(40));
  await device.expectText('Time’s up');
  await device.checkScreen('essay-time-up');

  await device.blockApi();
  await device.restart();
  await device.tap('Exam', 'tab');
  await device.tap(/400 words so far/);
  await expect(device.getByRole('textbox', 'Your essay')).toHaveValue(TEN_WORDS.repeat(40));
  await device.expectText('Time’s up');
  expect(await server.models.Essay.count()).toBe(0);
});

test('a 400-word essay keeps its caret, timer and Submit above the keyboard', async ({
  device,
  server,
}) => {
  await openEditor(device, server);
  const field = device.getByRole('textbox', 'Your essay');
  await field.fill(TEN_WORDS.repeat(40));
  await expectAboveKeyboard(device, field, [
    device.getByRole('timer'),
    device.getByRole('button', 'Submit'),
  ]);
});

test('a late return is refused, and the tutor’s text is kept for a new claim', async ({
  device,
  server,
}) => {
  const { id } = await submitEssay(await server.createLearner());
  await openGrading(device, server);
  await device.tap(/^City bus fares/);
  await device.tap('Claim this essay');
  await fillGrade(device);
  await expectAboveKeyboard(device, device.getByRole('textbox', 'Feedback'), [
    device.getByRole('button', 'Return essay'),
  ]);
  server.clock.advance(CLAIM_DURATION_MS + MINUTE_MS);
  await sendGrade(device);
  await device.expectText('Claim it before you return it.');
  await device.checkScreen('grading-late');

  await device.restart();
  await device.tap(/^City bus fares/);
  await device.tap('Claim this essay');
  await device.tap('Grade it');
  await sendGrade(device);
  await device.tap('Done');
  expect(await server.models.Essay.findByPk(id, { raw: true })).toMatchObject(GRADE);
});

test('Today offers a tutor’s claimed essay first, and “Next essay” opens the queued one', async ({
  device,
  server,
}) => {
  await submitEssay(await server.createLearner());
  const claimedEssay = await submitEssay(await server.createLearner());
  const tutor = await server.createTutor();
  await tutor.post(`/essays/${claimedEssay.id}/claim`);
  await device.signIn(tutor.email);

  await device.tap(/Claimed by you$/);
  await fillGrade(device);
  await sendGrade(device);
  await device.expectText('Scored 4.5');
  await device.checkScreen('grading-returned');
  await device.tap('Next essay');

  await expect(device.getByRole('button', 'Claim this essay')).toBeVisible();
});

test('grading needs a connection', async ({ device, server }) => {
  await device.signIn((await server.createTutor()).email);
  await device.setOffline(true);
  await device.tap('Grading', 'tab');
  await device.expectText('Needs a connection');
  await device.checkScreen('grading-offline');
});
