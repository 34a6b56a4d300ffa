import { getStartTime } from '@ascentile/rules/bookings';
import { MINUTE_MS } from '@ascentile/rules/time';
import { createLearnerWithMiss } from '../support/study.js';
import { createBookableTutor, createBookedPair, START_TIME } from '../support/tutoring.js';
import { expect, test } from './support/fixtures.js';
import { completeAllLessons, openToday } from './support/practice.js';

const MEDIA_PERMISSIONS = ['camera', 'microphone'];

test.beforeEach(({ server }) => server.clock.set(START_TIME));

/** Moves the clocks of the server and the `devices` on to `instant`, then foregrounds the devices. */
async function advanceClocks(server, instant, devices) {
  const durationMs = Date.parse(instant) - server.clock.now();
  server.clock.advance(durationMs);
  for (const { page, setBackground } of devices) {
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
    await setBackground(false);
  }
}

test('Join appears by itself, and a denied camera leads to an audio-only call', async ({
  openDevice,
  server,
}) => {
  const { learner, booking } = await createBookedPair(server, { hoursAhead: 6 });
  server.clock.set(getStartTime(booking) - 10 * MINUTE_MS);
  const device = await openDevice({ permissions: ['microphone'] });
  await openToday(device, learner);
  await device.expectText(/Starts in \d+ min/);
  await expect(device.getByRole('button', 'Join')).toBeHidden();

  server.clock.advance(5 * MINUTE_MS);
  await device.page.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await device.tap('Join');
  await expect(device.getByRole('button', 'Open settings')).toBeVisible();
  await device.checkScreen('call-permission');
  await device.tap('Join with audio only');
  await device.expectText('Waiting for Sam Carter');
  await expect(device.getByRole('img', 'Your camera is off')).toBeVisible();
  await device.checkScreen('call-waiting');
});

test.describe('on a server without a video provider', () => {
  test.use({ serverOptions: { standIns: { videoCall: null } } });

  test('the confirm sheet and Join say that video is not set up', async ({ device, server }) => {
    server.clock.set('2027-03-01T14:56:00Z');
    await openToday(device, await server.createLearner());
    await device.tap('Tutors', 'tab');
    await device.expectText('No open times');
    await device.checkScreen('tutors-empty');
    await createBookableTutor(server);
    await device.tap('Check again');
    await device.tap('15:00 with Sam Carter');
    await device.expectText('Video is not set up');
    await device.tap('Book session');
    await device.tap('View session');
    await device.tap('Join');
    await expect(device.getByRole('heading', 'Video is not set up')).toBeVisible();
    await device.checkScreen('call-unavailable');
  });
});

test('a tutor edits their profile, adds and removes two weeks off, and cancels a session', async ({
  device,
  server,
}) => {
  const { learner, tutor, path } = await createBookedPair(server);
  await device.signIn(tutor.email);
  await device.tap(/^Complete your profile/);
  await device.fill('Credentials', 'GMAT 770');
  await device.tap('Back');
  await device.tap('Keep editing');
  await device.checkScreen('tutor-profile');
  await device.tap('Save profile');

  await device.tap('Availability', 'tab');
  await device.tap('Add days off');
  await device.tap('2 March 2027');
  await expect(device.getByRole('button', 'Take 1 day off')).toBeEnabled();
  await device.tap('15 March 2027');
  await device.checkScreen('day-off-editor');
  await device.tap('Take 14 days off');
  await device.expectText('1 session is still booked outside your hours');
  await device.getByRole('button', 'Add days off').scrollIntoViewIfNeeded();
  await device.expectText('2 Mar to 15 Mar');
  await device.checkScreen('availability-day-off');
  await device.tap('Remove 2 Mar to 15 Mar');
  await expect(device.getText('still booked outside your hours')).toBeHidden();

  await device.tap('Today', 'tab');
  await device.tap('Week');
  await device.checkScreen('agenda');
  await device.tap(/^05:00 · Alex Morgan/);
  await device.tap('Cancel session');
  await device.fill('Reason', 'I am travelling that day.');
  await device.checkScreen('tutor-cancel');
  await device.tap('Yes, cancel it');
  await device.expectText('You cancelled this session.');
  expect((await learner.get(path)).body.booking.cancelReason).toBe('I am travelling that day.');
  expect((await learner.get('/slots')).body.tutors[0].credentials).toBe('GMAT 770');
});

test('offline, a tutor’s sessions stay readable and their other tabs need a connection', async ({
  device,
  server,
}) => {
  const { tutor } = await createBookedPair(server);
  await device.signIn(tutor.email);
  await device.expectText('Alex Morgan');
  await device.blockApi();
  await device.restart();

  await device.expectText('Alex Morgan');
  await device.checkScreen('tutor-today-offline');
  await device.tap('Read brief');
  await device.expectText('Needs a connection');
  await device.checkScreen('brief-offline');
  await device.tap('Back');
  await device.tap('Availability', 'tab');
  await device.expectText('Needs a connection');
  await device.checkScreen('availability-offline');
  await device.tap('Inbox', 'tab');
  await device.expectText('Needs a connection');
  await device.checkScreen('inbox-offline');
});

test('two people publish, book, join, follow up, and the focus topic enters the plan', async ({
  openDevice,
  server,
}) => {
  const tutorDevice = await openDevice({
    permissions: MEDIA_PERMISSIONS,
    timezoneId: 'Europe/London',
  });
  const learnerDevice = await openDevice({
    permissions: MEDIA_PERMISSIONS,
    timezoneId: 'America/New_York',
  });
  const devices = [tutorDevice, learnerDevice];

  await test.step('the tutor publishes hours in London', async () => {
    await tutorDevice.signIn((await server.createTutor({ timezone: 'Europe/London' })).email);
    await tutorDevice.expectText('Complete your profile');
    await tutorDevice.checkScreen('tutor-today-empty');
    await tutorDevice.tap('Publish your hours');
    await tutorDevice.checkScreen('availability-empty');
    await tutorDevice.tap('Add hours');
    await tutorDevice.tap('Mon', 'checkbox');
    await tutorDevice.tap('From 18:30', 'radio');
    await tutorDevice.checkScreen('availability-editor');
    await tutorDevice.tap('Publish hours');
    await tutorDevice.expectText('16 open times');
    await tutorDevice.checkScreen('availability');
    await tutorDevice.tap('Today', 'tab');
  });

  await test.step('the learner books in New York', async () => {
    const learner = await createLearnerWithMiss(server);
    await completeAllLessons(learner);
    await openToday(learnerDevice, learner);
    // With permission given beforehand, the reminder is scheduled before the booking is confirmed.
    await learnerDevice.page.evaluate(() =>
      localStorage.setItem('ascentile.notifications', 'granted'),
    );
    await learnerDevice.tap('Tutors', 'tab');
    await learnerDevice.tap('13:30 with Sam Carter');
    await learnerDevice.fill('Note for your tutor (optional)', 'I run out of time in Quant.');
    await learnerDevice.tap('Book session');
    await learnerDevice.tap('View session');
    await tutorDevice.expectText('New booking');
    await tutorDevice.tap('Dismiss');
    await tutorDevice.expectText('Weakest: Rates and work');
  });

  await test.step('both are reminded', async () => {
    // A reply that arrived while only one clock had moved would skew the app's clock offset.
    for (const device of devices) await device.setOffline(true);
    await advanceClocks(server, '2027-03-01T18:26:00Z', devices);
    for (const device of devices) {
      await device.expectText('Your session starts in 15 minutes');
      await device.tap('Dismiss');
      await device.setOffline(false);
    }
  });

  await test.step('the tutor reads the brief', async () => {
    await tutorDevice.checkScreen('tutor-today');
    await tutorDevice.tap('Read brief');
    await tutorDevice.expectText('I run out of time in Quant.');
    await tutorDevice.checkScreen('brief');
    await tutorDevice.tap(/^Rates and work/);
    await tutorDevice.expectText(/The answer is [A-E]/);
    await tutorDevice.tap('Close');
  });

  await test.step('both join, and the learner leaves and rejoins', async () => {
    for (const device of devices) await device.tap('Join');
    await learnerDevice.expectText('Sam Carter is here');
    await learnerDevice.tap('Mute');
    await tutorDevice.expectText('Alex Morgan is here · muted');
    await learnerDevice.checkScreen('call');
    await learnerDevice.tap('Leave');
    await tutorDevice.expectText('Waiting for Alex Morgan');
    await learnerDevice.checkScreen('call-left');
    await learnerDevice.tap('Rejoin');
    await tutorDevice.expectText('Alex Morgan is here');
  });

  await test.step('the tutor opens the brief without leaving the call', async () => {
    await tutorDevice.tap('Mute');
    await tutorDevice.tap('Brief');
    await tutorDevice.expectText('Recent misses');
    await tutorDevice.checkScreen('call-brief');
    await tutorDevice.tap('Back to the call');
    // A second connection would start unmuted.
    await expect(tutorDevice.getByRole('button', 'Unmute')).toBeVisible();
  });

  await test.step('the tutor sends notes, and the learner rates the session', async () => {
    await advanceClocks(server, '2027-03-01T19:00:00Z', devices);
    await learnerDevice.expectText('Time is up');
    for (const device of devices) await device.tap('Leave');
    await learnerDevice.tap('Done');
    await tutorDevice.tap('Write notes');
    await tutorDevice.fill('Notes for Alex Morgan', 'Guess and move on after three minutes.');
    await tutorDevice.tap('Add a focus topic');
    await tutorDevice.checkScreen('follow-up-topics');
    await tutorDevice.tap(/^Judge a plan/);
    await tutorDevice.checkScreen('follow-up');
    await tutorDevice.tap('Send to learner');
    await learnerDevice.expectText('Guess and move on after three minutes.');
    await learnerDevice.tap('Dismiss');
    await learnerDevice.tap('5 stars', 'radio');
    await learnerDevice.expectText('Thanks for your rating');
    await learnerDevice.checkScreen('session-completed');
  });

  await test.step('the next plan holds the focus topic', async () => {
    await learnerDevice.tap('Back');
    await expect(learnerDevice.getByRole('button', /5\.0 stars from 1 rating/)).toBeVisible();
    await learnerDevice.tap('Today', 'tab');
    await advanceClocks(server, '2027-03-02T13:00:00Z', [learnerDevice]);
    await expect(
      learnerDevice.getByRole('button', /^Judge a plan, .*from your tutor/),
    ).toBeVisible();
    await learnerDevice.checkScreen('today-focus-topic');
  });
});
