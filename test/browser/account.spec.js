import { json } from 'node:stream/consumers';
import { TRIAL_MS } from '@ascentile/rules/access';
import { expect, test } from './support/fixtures.js';
import { openSampleLearner } from './support/history.js';
import { answerQuestion, completeAllLessons, openToday } from './support/practice.js';

async function openAccount(device, server, profile) {
  const learner = await server.createLearner(profile);
  await openToday(device, learner);
  await device.tap('Account');
  return learner;
}

async function expectLinkToOpen(device, name, expectedText) {
  const pageEvent = device.page.context().waitForEvent('page');
  await device.tap(name, 'link');
  const openedPage = await pageEvent;
  await expect(openedPage.getByText(expectedText)).toBeVisible();
  await openedPage.close();
}

test('expire, subscribe, carry on: a set that the trial’s end cut short resumes', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  await completeAllLessons(learner);
  await openToday(device, learner);
  await device.expectText('Ready offline');
  await device.tap('Start');
  await device.expectText(/Question 1 of/);

  await device.setOffline(true);
  server.clock.advance(TRIAL_MS);
  await device.page.clock.setSystemTime(server.clock.now());
  await answerQuestion(device);
  await device.tap('Next');
  await device.expectText('Trial ended');
  await device.tap('Close');
  await device.getByRole('heading', /Question 1 of/).waitFor();
  await device.checkScreen('practice-expired');
  await device.tap('Close');

  await device.tap(/1 of \d+ answered/);
  await device.expectText('Needs a connection');
  await device.checkScreen('paywall-offline');

  await device.setOffline(false);
  await device.expectText('$49.00 every month');
  await device.checkScreen('paywall');
  await device.tap('Subscribe');
  await device.expectText(/Question 2 of/);
});

test('a 403 opens the paywall, and checkout resumes the refused action', async ({
  device,
  server,
}) => {
  const learner = await server.createLearner();
  await device.signIn(learner.email);
  await device.page.route(
    `${server.url}/diagnostic`,
    async (route) => {
      await server.models.LearnerProfile.update(
        { subscriptionStatus: 'expired' },
        { where: { userId: learner.id } },
      );
      await route.continue();
    },
    { times: 1 },
  );

  await device.tap('Start');
  await device.tap('Subscribe');
  await device.expectText('Question 1 of 20');
});

test('Account follows a subscription through all five statuses', async ({ device, server }) => {
  const learner = await openAccount(device, server);
  await device.expectText('Free trial');
  await device.checkScreen('account');

  await expectLinkToOpen(device, 'Privacy policy', 'EXPO_PUBLIC_PRIVACY_URL');
  await device.getByRole('button', 'Sign out').scrollIntoViewIfNeeded();
  await device.checkScreen('account-legal');

  await test.step('the price fails to load, and loads on a retry', async () => {
    await device.page.route(`${server.controlUrl}/offer`, (route) => route.abort());
    await device.tap('Subscribe');
    await device.expectText('We could not get the price');
    await device.checkScreen('paywall-no-price');
    await device.page.unroute(`${server.controlUrl}/offer`);
    await device.tap('Try again');
    await device.expectText('$49.00 every month');
  });

  await expectLinkToOpen(device, 'Terms of use', 'EXPO_PUBLIC_TERMS_URL');

  await test.step('a purchase is restored once the store has one', async () => {
    await device.tap('Restore a purchase');
    await device.expectText('The store has no active subscription');
    await device.checkScreen('paywall-restore-missing');
    server.billing.setStatus(learner.id, 'active');
    await device.tap('Restore a purchase');
    await device.expectText(/Renews on \d+ \w+ \d{4}/);
    await device.checkScreen('account-restored');
  });

  await device.tap('Manage subscription');
  await device.tap('Fail the renewal payment');
  await device.expectText('Your renewal did not go through');
  await device.expectText(/^3 days left$/);
  await device.checkScreen('account-past-due');

  await device.tap('Update payment');
  await device.tap('Cancel at the end of the period');
  await device.expectText('It will not renew');

  await device.tap('Manage subscription');
  await device.tap('Refund and end now');
  await expect(device.getByRole('heading', 'Access ended')).toBeVisible();
});

test('the name, the goal and the exam switch can be edited', async ({ device, server }) => {
  const learner = await openAccount(device, server);
  await device.tap(/^Goal: 700/);
  await device.fill('Your name', ' ');
  await device.page.setViewportSize({ width: 320, height: 480 });
  await device.getText('Changes apply from your next one').scrollIntoViewIfNeeded();
  await device.tap('Save');
  await expect(device.getByRole('textbox', 'Your name')).toBeInViewport();

  await device.fill('Your name', 'Alexandra Morgan-Whitfield');
  await device.tap('Increase target score');
  await device.tap('Current exam only', 'switch');
  await device.checkScreen('edit-goal');

  await device.tap('Back');
  await device.tap('Keep editing');
  await device.tap('Save');
  await expect(device.getByRole('button', /^Goal: 710/)).toBeVisible();
  expect((await learner.get('/me')).body).toMatchObject({
    user: { displayName: 'Alexandra Morgan-Whitfield' },
    profile: { targetScore: 710, currentExamOnly: true },
  });
});

test('a learner whose access has ended exports their data and deletes the account', async ({
  device,
  server,
}) => {
  await openSampleLearner(device, server, 'expired@example.com');
  await device.expectText('Pick up where you left off');
  await device.checkScreen('today-expired');
  await device.tap('Account');
  const downloadEvent = device.page.waitForEvent('download');
  await device.tap(/^Export my data/);
  const records = await json(await (await downloadEvent).createReadStream());
  expect(records.attempts).toHaveLength(await server.models.Attempt.count());

  await device.tap(/^Delete account/);
  await device.checkScreen('account-delete');
  await device.tap('Delete for good');
  await device.expectText('have been deleted');
  expect(await server.models.User.count()).toBe(0);
});

test('a tutor’s notification switch survives a restart', async ({ device, server }) => {
  await device.signIn((await server.createTutor({ timezone: 'America/New_York' })).email);
  await device.tap('Account');
  const toggle = device.getByRole('switch', 'Notifications');
  await toggle.click();
  await expect(toggle).toBeChecked();

  await device.restart();
  await device.tap('Account');
  await expect(toggle).toBeChecked();
  await device.checkScreen('tutor-account');
});
