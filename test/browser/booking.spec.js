import { DENIAL_MESSAGES } from '@ascentile/rules/access';
import { DAY_MS } from '@ascentile/rules/time';
import { HISTORY_PAGE_SIZE } from '../../backend/apps/tutoring/bookingLists.js';
import { createLearnerWithMiss } from '../support/study.js';
import {
  createBookableTutor,
  createBookedPair,
  listSlots,
  START_TIME,
} from '../support/tutoring.js';
import { expect, test } from './support/fixtures.js';
import { openToday } from './support/practice.js';

const QUANT_PROFILE = {
  displayName: 'Helen Marsh',
  timezone: 'UTC',
  credentials: 'GMAT 770, MSc Mathematics',
  bio: 'We start from your own wrong answers and find the one habit behind them.',
  yearsTeaching: 8,
  specialities: ['PS', 'DS'],
};

/** Stores a completed copy of `booking` in each of the `weekCount` weeks before it. */
async function createPastSessions({ models: { Booking } }, booking, weekCount) {
  const { id, startsAt, endsAt, ...fields } = await Booking.findByPk(booking.id, { raw: true });
  await Booking.bulkCreate(
    Array.from({ length: weekCount }, (_, index) => ({
      ...fields,
      status: 'completed',
      isTrialSession: false,
      startsAt: startsAt - (index + 1) * 7 * DAY_MS,
      endsAt: endsAt - (index + 1) * 7 * DAY_MS,
    })),
  );
}

/** Scrolls a virtualised list down until it has rendered `locator`. */
async function scrollToRow({ page }, locator) {
  await page.mouse.move(160, 320);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await locator.scrollIntoViewIfNeeded();
}

test.beforeEach(({ server }) => server.clock.set(START_TIME));

test('acceptance 5, trial booking limit: no academic session, and one strategy session', async ({
  device,
  server,
}) => {
  await createBookableTutor(server, { displayName: 'Aaron Bell' });
  await (await createBookableTutor(server)).put('/tutor/profile', QUANT_PROFILE);
  await openToday(device, await createLearnerWithMiss(server));
  await device.tap('Tutors', 'tab');
  await device.expectText('Teaches your weak topic: Rates and work');
  await device.checkScreen('tutors');

  await device.tap('Academic', 'tab');
  await device.tap('18:00 with Helen Marsh');
  await device.expectText(DENIAL_MESSAGES.subscribers_only);
  await device.tap('Close');

  await device.tap('Strategy', 'tab');
  await device.tap('15:00 with Helen Marsh');
  await device.expectText('With less than 12 hours to go, this session cannot be cancelled');
  await device.checkScreen('booking-confirm');
  await device.tap('Book session');
  await device.expectText('You are booked');
  await device.checkScreen('booking-done');
  await device.tap('Done');
  await expect(device.getByRole('button', /^Today, 15:00/)).toBeVisible();
  await device.checkScreen('tutors-booked');

  await device.tap(/^Helen Marsh/);
  await device.expectText(QUANT_PROFILE.bio);
  await device.checkScreen('tutor-details');
  await device.tap('Book Today, 15:30');
  await device.expectText(DENIAL_MESSAGES.trial_session_used);
  expect(await server.models.Booking.count()).toBe(1);
});

test('acceptance 11, cancellation refund: a strategy session can be booked again', async ({
  device,
  server,
}) => {
  const { learner, booking, path } = await createBookedPair(server, { hoursAhead: 20 });
  await createPastSessions(server, booking, HISTORY_PAGE_SIZE);
  await openToday(device, learner);
  await device.tap(/^Tomorrow, 05:00/);
  await device.expectText('You can cancel or move it until Mon 1 Mar, 17:00');
  await device.checkScreen('session');

  await device.tap('Cancel session');
  await device.tap('Yes, cancel it');
  await device.expectText('You cancelled this session.');
  await device.checkScreen('session-cancelled');
  expect((await learner.get(path)).body.booking.status).toBe('cancelled');

  await device.tap('Back');
  await device.tap(/^Book a tutor/);
  await device.tap('My sessions');
  await device.expectText('Nothing booked');
  await device.checkScreen('sessions-upcoming-empty');
  await device.tap('Find a tutor');
  await device.tap('15:00 with Sam Carter');
  await device.tap('Book session');
  await device.expectText('You are booked');

  await test.step('the cancellation moves the oldest session to an earlier page', async () => {
    const oldestSession = device.getByRole('button', /^17 Mar 2026/);
    await device.tap('Done');
    await device.tap('My sessions');
    await device.tap('Past', 'tab');
    await scrollToRow(device, device.getByRole('button', /^24 Mar 2026/));
    await expect(oldestSession).toBeHidden();
    await device.getByRole('button', 'Show earlier sessions').scrollIntoViewIfNeeded();
    await device.checkScreen('sessions-past');
    await device.tap('Show earlier sessions');
    await scrollToRow(device, oldestSession);
    await expect(device.getByRole('button', 'Show earlier sessions')).toBeHidden();
    await device.checkScreen('sessions-earlier');
  });
});

test('a learner who loses a slot while rescheduling picks another and keeps the note', async ({
  device,
  server,
}) => {
  const { learner, tutor } = await createBookedPair(server);
  await createBookableTutor(server, { displayName: 'Aaron Bell' });
  await openToday(device, learner);
  await device.tap(/^Tomorrow, 05:00/);
  await device.tap('Reschedule');
  await expect(device.getByRole('button', /^15:00 with/).first()).toHaveAccessibleName(
    /Sam Carter/,
  );
  await device.checkScreen('reschedule');
  await device.tap('15:00 with Sam Carter');
  await device.fill('Note for your tutor (optional)', 'Pacing in Quant');

  const [contestedSlot] = await listSlots(tutor);
  await (await server.createLearner()).post('/bookings', { slotId: contestedSlot.id });
  await device.tap('Move session');
  await device.tap('Choose another time');
  await expect(device.getByRole('button', '15:00 with Sam Carter')).toBeHidden();

  await device.tap('15:30 with Sam Carter');
  await device.tap('Move session');
  await device.tap('Done');
  await expect(device.getByRole('heading', 'Session')).toBeVisible();
  await device.expectText('15:30–16:00');
  await device.expectText('Pacing in Quant');
});

test('offline, booking needs a connection and booked sessions stay readable', async ({
  device,
  server,
}) => {
  const { learner } = await createBookedPair(server, { note: 'Pacing in Quant' });
  await openToday(device, learner);
  await device.expectText('Tomorrow, 05:00');
  await device.blockApi();
  await device.restart();

  await device.tap('Tutors', 'tab');
  await device.expectText('Needs a connection');
  await device.checkScreen('tutors-offline');
  await device.tap('My sessions');
  await device.tap('Past', 'tab');
  await device.checkScreen('sessions-empty');
  await device.tap('See upcoming');
  await device.checkScreen('sessions-offline');
  await device.tap(/^Tomorrow, 05:00/);
  await device.expectText('Pacing in Quant');
  await device.checkScreen('session-offline');
});
