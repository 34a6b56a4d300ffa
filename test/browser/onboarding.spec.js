import { DAY_MS } from '@ascentile/rules/time';
import { expect, test } from './support/fixtures.js';
import { answerQuestions } from './support/practice.js';

const EMAIL = 'new.learner@example.com';

async function requestCode(device, email = EMAIL) {
  await device.fill('E-mail address', email);
  await device.tap('Send me a code');
}

test('acceptance 1, trial start: a new address finishes onboarding and Home lists tasks', async ({
  device,
  server,
}) => {
  await device.expectText('not affiliated with this app');
  await device.checkScreen('welcome');
  await device.signIn(EMAIL);

  await device.fill('Your name', 'Jordan Lee');
  await device.tap('Increase target score');
  await device.tap(/^Test date/);
  await device.tap('Next month');
  await device.checkScreen('goal-date');
  await device.tap(/^15 /);
  await device.checkScreen('goal');
  await device.tap('Continue');

  await device.expectText('How Data Sufficiency works');
  await device.checkScreen('diagnostic');
  await device.tap('Start');
  expect(await answerQuestions(device)).toBe(20);
  await device.expectText('Where you can gain most');
  await device.checkScreen('diagnostic-result');
  await device.tap('See today’s plan');

  await device.expectText('Trial: 7 days left');
  await device.expectText('45 minutes to go');
  await expect(device.getByRole('button', /\d+ min · priority/).first()).toBeVisible();
  await device.checkScreen('today');
  const profile = await server.models.LearnerProfile.findOne();
  expect(profile).toMatchObject({ subscriptionStatus: 'trialing', targetScore: 660 });
  expect((profile.trialEndsAt - server.clock.now()) / DAY_MS).toBeCloseTo(7, 1);
});

test('a wrong code can be retried, and a pasted one with a space works', async ({
  device,
  server,
}) => {
  await requestCode(device, '  New.Learner@Example.com ');
  await device.expectText(EMAIL);
  const code = server.mail.findCode(EMAIL);
  await device.fill('Code', code === '000000' ? '111111' : '000000');
  await device.expectText('That code is wrong or has expired');
  await device.checkScreen('code-wrong');

  await device.fill('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await device.expectText('Set your goal');
});

test('a new code can be requested after a short wait', async ({ device, server }) => {
  await device.page.clock.install();
  await requestCode(device);
  await device.expectText('Ask for a new code in');
  await expect(device.getByRole('button', 'Send a new code')).toBeHidden();
  await device.page.clock.fastForward('00:31');
  await device.tap('Send a new code');
  await device.expectText('A new code is on its way');
  expect(server.mail.messages).toHaveLength(2);
});

test('signing in without a connection says so and keeps the address', async ({ device }) => {
  await device.blockApi();
  await requestCode(device);
  await device.expectText('Needs a connection');
  await expect(device.getByRole('textbox', 'E-mail address')).toHaveValue(EMAIL);
  await device.checkScreen('welcome-offline');
});

test('the goal form asks for a missing name', async ({ device }) => {
  await device.signIn(EMAIL);
  await device.tap('Continue');
  await device.expectText('Enter your name.');
});

test('onboarding resumes after a failed sync and an offline restart', async ({
  device,
  server,
}) => {
  await device.page.route('**/sync', (route) => route.abort());
  await device.signIn((await server.createLearner()).email);
  await device.expectText('Needs a connection');
  await device.checkScreen('restore-offline');
  await device.page.unroute('**/sync');
  await device.setBackground(false);

  await device.tap('Start');
  await answerQuestions(device, 3);
  await device.blockApi();
  await device.restart();

  await device.expectText('3 of 20 answered');
  await device.checkScreen('diagnostic-offline');
  await device.tap('Resume');
  await device.expectText('Question 4 of 20');
});
