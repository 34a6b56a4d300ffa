import { sortBy } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { listReports } from '../../backend/apps/content/service.js';
import { createAttempt, getWrongIndex, listQuestions } from '../support/study.js';
import { expect, test } from './support/fixtures.js';
import { findLesson, openTopic, tapRow } from './support/lessons.js';
import { answerQuestion, openToday } from './support/practice.js';

/** Answers the `questionCount` hardest questions of a topic, and returns them. */
async function postAnswers(server, learner, { topicId, questionCount, correct }) {
  const pool = await listQuestions(server, topicId);
  const questions = sortBy(pool, ({ difficulty }) => -difficulty).slice(0, questionCount);
  const attempts = questions.map((question) =>
    createAttempt(server, question, correct ? {} : { chosenIndex: getWrongIndex(question) }),
  );
  await learner.post('/sync', { attempts });
  return questions;
}

async function openLearn(device, learner) {
  await openToday(device, learner);
  await device.tap('Learn', 'tab');
}

test('the curriculum suggests skipping a known topic, and offers Test out for others', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  await postAnswers(server, learner, { topicId: 'ps-fractions', questionCount: 12, correct: true });
  await postAnswers(server, learner, { topicId: 'ps-exponents', questionCount: 2, correct: true });
  await openLearn(device, learner);
  await expect(device.getByRole('button', /Skip suggested/)).toContainText('Fractions');
  await device.checkScreen('learn');
  await device.tap('Exam skills', 'tab');
  await device.checkScreen('learn-skills');

  await openTopic(device, await server.models.Topic.findByPk('sc-idiom'));
  await tapRow(device, 'Test out');
  await device.expectText('Question 1 of 16');
  await device.checkScreen('practice-sentence');
  await device.tap('Close');
  await device.tap('Back');

  await openTopic(device, (await findLesson(server, 'DS')).topic);
  await tapRow(device, 'Test out');
  await device.expectText('How Data Sufficiency works');
  await device.checkScreen('practice-sufficiency');
});

test('offline, a topic that is not stored says so before a lesson is opened', async ({
  device,
  server,
}) => {
  const { topic, lesson } = await findLesson(server, 'RC');
  // Keeps the plan's prefetching from storing the topic.
  await device.page.route(`**/${topic.id}/content`, (route) => route.abort());
  await openLearn(device, await server.createLearner());
  await device.setOffline(true);
  await device.checkScreen('learn-offline');

  await openTopic(device, topic);
  await device.expectText('This topic is not on your phone');
  await device.checkScreen('topic-offline');
  await tapRow(device, lesson.title);
  await device.expectText('Needs a connection');
  await device.checkScreen('lesson-offline');
});

test('a failed download leaves the toggle off, and a finished one can be removed in Storage', async ({
  device,
  server,
}) => {
  const { topic } = await findLesson(server, 'PS', 'video');
  await openLearn(device, await server.createLearner());
  const toggle = device.getByRole('switch', `Download ${topic.name}`);

  await device.page.route(/\.mp4/, (route) => route.abort(), { times: 1 });
  await toggle.click();
  await device.expectText('Not downloaded');
  await expect(toggle).not.toBeChecked();
  await device.checkScreen('learn-download-failed');

  await toggle.click();
  await device.expectText(/saved, [\d.]+\sMB/);
  await device.tap('Account');
  await tapRow(device, 'Storage');
  await device.checkScreen('storage');
  await device.tap(`Remove ${topic.name}`);
  await device.checkScreen('storage-remove');
  await device.tap('Remove');
  await device.expectText('No downloads');
  await device.checkScreen('storage-empty');
});

test('a mistake leaves the log once it is redone correctly', async ({ device, server }) => {
  const learner = await server.createLearner();
  const [question] = await postAnswers(server, learner, { topicId: 'ps-rates', questionCount: 1 });
  await openLearn(device, learner);
  await tapRow(device, 'Review your mistakes');
  await device.tap('Redo these');
  await answerQuestion(device, CHOICE_LETTERS[question.correctIndex]);
  await device.tap('See results');
  await device.tap('Done');
  await expect(device.getByRole('heading', 'Nothing to review')).toBeVisible();
  await device.checkScreen('mistakes-empty');
});

test('a mistake opens its explanation, where it can be reported offline', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  await postAnswers(server, learner, { topicId: 'ps-rates', questionCount: 3 });
  await postAnswers(server, learner, { topicId: 'sc-verbs', questionCount: 1 });
  await openLearn(device, learner);
  await tapRow(device, 'Review your mistakes');
  const entries = device.getByRole('button', /You chose . · the answer is/);
  await expect(entries).toHaveCount(4);
  await device.checkScreen('mistakes');
  await device.tap('Verbs · 1', 'radio');
  await expect(entries).toHaveCount(1);

  await device.setOffline(true);
  await entries.click();
  await device.tap('Report a problem');
  await device.tap('Wrong answer', 'radio');
  await device.fill('Details', 'B is right too.');
  await device.checkScreen('report-question');
  await device.tap('Send report');
  await device.expectText('will be sent when you are online');

  await device.setOffline(false);
  await expect.poll(() => listReports(server.context)).toMatchObject([{ note: 'B is right too.' }]);
});
