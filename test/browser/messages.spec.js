import { connectSocket } from '../support/sockets.js';
import { expect, test } from './support/fixtures.js';
import { expectAboveKeyboard } from './support/keyboard.js';
import { findLesson, openTopic, tapRow } from './support/lessons.js';
import { answerQuestion, completeAllLessons, openToday } from './support/practice.js';

const QUESTION = 'With two pumps, why do we add the rates and not the times?';
const PASTED_TEXT = 'Is “x < 5” <b>always</b> **true**? <img src=x> 为什么 🤔';
const REPLY =
  'Two pumps together must be faster than either alone, so adding times cannot be right.';

async function sendMessage(device, text) {
  await device.fill('Message', text);
  await device.tap('Send');
  await expect(device.getByRole('group', `You: ${text}`)).toBeVisible();
}

async function openInbox(openDevice, server) {
  const device = await openDevice();
  await device.signIn((await server.createTutor()).email);
  await device.tap('Inbox', 'tab');
  return device;
}

const listStoredBodies = async (server) =>
  (await server.models.Message.findAll({ order: ['position'] })).map(({ body }) => body);

test('acceptance 8, ask a tutor: a message from step 3 reaches the inbox and is answered', async ({
  device,
  openDevice,
  server,
}) => {
  const { topic, lesson } = await findLesson(server, 'PS');
  const learner = await server.createLearner();
  const position = { lessonId: lesson.id, stepIndex: 3 };
  await learner.post('/sync', {
    progress: [{ ...position, completed: false, updatedAt: new Date().toISOString() }],
  });
  const tutor = await openInbox(openDevice, server);
  await tutor.expectText('Nobody is waiting');
  await tutor.checkScreen('inbox-empty');

  await openToday(device, learner);
  await openTopic(device, topic);
  await tapRow(device, lesson.title);
  await device.expectText(/^Step 3 of/);
  await device.tap('Ask a tutor');
  await device.checkScreen('thread-new');
  await sendMessage(device, QUESTION);
  await device.expectText('Sent. A tutor will reply here.');
  expect(await server.models.Thread.findAll({ raw: true })).toMatchObject([position]);
  await device.tap('Back');

  await tutor.expectText('Unanswered · 1');
  await tutor.checkScreen('inbox');
  await tutor.tap(/^Alex Morgan/);
  await tutor.expectText(QUESTION);
  await tutor.tap(`Step 3 · ${lesson.title}`);
  await tutor.checkScreen('thread-subject-step');
  await tutor.tap('Back to the conversation');
  await sendMessage(tutor, REPLY);

  await device.tap(/^Sam Carter replied/);
  await device.expectText(REPLY);
  await device.checkScreen('thread');
  await device.tap(`Step 3 · ${lesson.title}`);
  await expect(device.getByRole('heading', /^Step 3 of/)).toBeVisible();
});

test('a tutor sees the message as typed, with its question and the learner’s answer', async ({
  device,
  openDevice,
  server,
}) => {
  const learner = await server.createLearner();
  await completeAllLessons(learner);
  await openToday(device, learner);
  await device.tap('Start');
  await answerQuestion(device, 'B');
  await device.tap('Ask a tutor');
  await sendMessage(device, PASTED_TEXT);

  const tutor = await openInbox(openDevice, server);
  await tutor.tap(/^Alex Morgan/);
  await tutor.expectText(PASTED_TEXT);
  await tutor.tap(/^Question · /);
  await expect(tutor.getByRole('radio', /^B: /)).toBeChecked();
  await tutor.checkScreen('thread-subject-question');
});

test('messages written offline survive a restart and are sent in order', async ({
  device,
  server,
}) => {
  await openToday(device, await server.createLearner());
  await device.tap('Messages');
  await device.expectText('No messages yet');
  await device.checkScreen('messages-empty');
  await device.setOffline(true);
  await device.tap('Ask a question');
  await sendMessage(device, 'How many practice tests should I take?');
  await sendMessage(device, 'My test is in nine weeks.');
  await device.fill('Message', 'A half-written thought');
  await expectAboveKeyboard(device, device.getByRole('textbox', 'Message'), [
    device.getByRole('button', 'Send'),
  ]);
  await device.checkScreen('thread-offline');

  await device.blockApi();
  await device.setOffline(false);
  await device.restart();
  await device.tap('Messages');
  await device.checkScreen('messages-offline');
  await device.tap(/Waiting to send/);
  await expect(device.getByRole('textbox', 'Message')).toHaveValue('A half-written thought');

  await device.unblockApi();
  await device.setBackground(false);
  await expect
    .poll(() => listStoredBodies(server))
    .toEqual(['How many practice tests should I take?', 'My test is in nine weeks.']);
});

test('an unread reply is counted until it is opened, and its thread can be resolved', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const { thread } = await (await connectSocket(server, learner)).sendMessage();
  const tutorSocket = await connectSocket(server, await server.createTutor());
  await tutorSocket.sendMessage({ threadId: thread.id, body: REPLY });

  await openToday(device, learner);
  await device.tap('Messages, 1 unread');
  await device.checkScreen('messages');
  await device.tap(/^General question/);
  await device.tap('Resolve');
  await device.tap('Yes, it is resolved');
  await device.expectText('Resolved. A new message opens it again.');
  await device.tap('Back');
  await device.tap('Unread', 'radio');
  await device.expectText('You are up to date');
});

test('a message that is refused three times shows as failed, and can be retried', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  const setStatus = (subscriptionStatus) =>
    server.models.LearnerProfile.update({ subscriptionStatus }, { where: { userId: learner.id } });
  await openToday(device, learner);
  await device.expectText('Ready offline');
  await device.tap('Messages');
  await device.tap('Ask a question');
  await sendMessage(device, 'Should I guess when time is short?');
  await device.expectText('Sent. A tutor will reply here.');

  await device.setOffline(true);
  await sendMessage(device, 'Or leave the last ones blank?');
  await setStatus('expired');
  await device.setOffline(false);
  await device.expectText('Failed to send. Your access has ended.');
  await device.checkScreen('thread-failed');

  await setStatus('active');
  await device.restart();
  await device.expectText('Subscribed');
  await device.tap('Messages');
  await device.tap(/Not sent/);
  await device.tap('Retry');
  await expect.poll(() => server.models.Message.count()).toBe(2);
});

test('a long thread loads its older messages as it is scrolled', async ({ openDevice, server }) => {
  const learnerSocket = await connectSocket(server, await server.createLearner());
  const { thread } = await learnerSocket.sendMessage({ body: QUESTION });
  for (let number = 1; number <= 50; number++) {
    await learnerSocket.sendMessage({ threadId: thread.id, body: `Follow-up ${number}` });
  }
  const tutor = await openInbox(openDevice, server);
  await tutor.tap(/^Alex Morgan/);
  await tutor.getByRole('group', 'Follow-up 50').hover();

  await expect(async () => {
    await tutor.page.mouse.wheel(0, -1000);
    await expect(tutor.getByRole('group', QUESTION)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});
