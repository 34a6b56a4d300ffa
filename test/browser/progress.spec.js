import { expect, test } from './support/fixtures.js';
import { openSampleLearner } from './support/history.js';
import { answerQuestions, openToday } from './support/practice.js';

async function scrollToSection(device, title) {
  await device.getByRole('heading', title).evaluate((heading) => heading.scrollIntoView());
}

test('the dashboard of a learner five weeks in works with no connection', async ({
  device,
  server,
}) => {
  await openSampleLearner(device, server, 'weeks-in@example.com');
  await device.expectText('Ready offline');
  await device.tap('Progress', 'tab');
  await device.expectText(/\d+ to your target of 700/);
  await device.checkScreen('progress');
  await device.tap('About these scores');
  await device.checkScreen('progress-about');

  await device.blockApi();
  await device.restart();
  await device.tap('Progress', 'tab');
  await device.expectText(/That is \d+–\d+ on the current exam/);
  await scrollToSection(device, 'Next steps');
  await device.checkScreen('progress-steps-offline');

  await device.tap('Previous week');
  await device.expectText(/^[1-9][\d.]* h of 3.8 h planned/);
  await scrollToSection(device, 'Hours against plan');
  await device.checkScreen('progress-hours-offline');

  // The sample history follows the course, so its lowest topic may be an untried one.
  await device.tap(/^Practise (your weakest|a new) topic/);
  await device.expectText(/Question 1 of/);
});

test('every topic of the chart can be identified', async ({ device, server }) => {
  const topics = await server.models.Topic.findAll({ order: ['order'] });
  await openSampleLearner(device, server, 'subscriber@example.com');
  await device.tap('Progress', 'tab');
  const pager = device.getByRole('button', 'Next topic').locator('..');

  await device.getByRole('img', /^Bar chart of your mastery/).click({ position: { x: 2, y: 90 } });
  await expect(pager).toContainText(topics[0].name);
  await device.tap('Next topic');
  await expect(pager).toContainText(topics[1].name);
  await device.checkScreen('progress-early');

  await device.tap('Details');
  await expect(device.getByRole('button', /: (\d+%|New)/)).toHaveCount(topics.length);
  await device.checkScreen('progress-mastery');
});

test('the empty dashboard of a new account leads to its first answers', async ({
  device,
  server,
}) => {
  await openToday(device, await server.createLearner());
  await device.tap('Progress', 'tab');
  await device.expectText('Not enough data');
  await device.checkScreen('progress-empty');

  await device.tap('Take the diagnostic');
  await device.tap('Start');
  await answerQuestions(device, 1);
  await device.restart();
  await device.tap('Progress', 'tab');
  await device.expectText('Answer 39 more questions');
});
