import { saveTutorUser } from '@ascentile/backend/apps/accounts/service.js';
import {
  bookSlot,
  joinCall,
  listOpenSlots,
  rateBooking,
  saveAvailability,
  saveFollowUp,
  saveTutorProfile,
} from '@ascentile/backend/apps/tutoring/service.js';
import { WEEKDAYS } from '@ascentile/rules/availability';
import { getEndTime, getStartTime } from '@ascentile/rules/bookings';
import { DAY_MS } from '@ascentile/rules/time';

const createDailyRanges = (kind, start, end) =>
  WEEKDAYS.map((weekday) => ({ weekday, start, end, kind }));

export const TUTORS = [
  {
    email: 'tutor@example.com',
    description: 'Tutor, Quant',
    profile: {
      displayName: 'Helen Marsh',
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      credentials: 'GMAT 770, MSc Mathematics',
      yearsTeaching: 8,
      specialities: ['PS', 'DS'],
      bio: 'I work mostly with people who have not touched maths since school. We start from your own wrong answers and find the one habit behind them.',
    },
    weekly: [
      ...createDailyRanges('strategy', '07:30', '08:30'),
      ...createDailyRanges('academic', '12:00', '14:00'),
      ...createDailyRanges('strategy', '18:30', '19:30'),
    ],
  },
  {
    email: 'tutor-verbal@example.com',
    description: 'Tutor, Verbal and essays',
    profile: {
      displayName: 'Marcus Bell',
      timezone: 'America/New_York',
      credentials: 'GMAT 760, former editor',
      yearsTeaching: 5,
      specialities: ['CR', 'SC', 'AWA'],
      bio: 'Verbal is more mechanical than it looks. I teach you to name the gap in an argument before you read the choices.',
    },
    weekly: [
      ...createDailyRanges('strategy', '08:00', '09:30'),
      ...createDailyRanges('academic', '15:00', '18:00'),
    ],
  },
  {
    email: 'tutor-reading@example.com',
    description: 'Tutor, no sessions yet',
    profile: {
      displayName: 'Ananya Rao',
      timezone: 'Asia/Kolkata',
      credentials: 'GMAT 750, MBA',
      yearsTeaching: 3,
      specialities: ['RC', 'DS'],
      bio: 'I prepared for the exam while working full time, so pacing and short study sessions are what I know best.',
    },
    weekly: [
      ...createDailyRanges('academic', '17:00', '19:00'),
      ...createDailyRanges('strategy', '21:00', '22:30'),
    ],
  },
];

// The sessions that the first sample learner has had.
const PAST_SESSIONS = [
  {
    tutorIndex: 1,
    kind: 'strategy',
    ageDays: 20,
    rating: 4,
    tutorNotes:
      'Your target is realistic for the time you have. Keep to five days a week, and say the conclusion in your own words before you look at the choices.',
    focusTopicIds: ['cr-assumption'],
  },
  {
    tutorIndex: 0,
    kind: 'academic',
    ageDays: 5,
    rating: 5,
    tutorNotes:
      'Good work today. You add times where you should add rates, so write each rate as "jobs per hour" first.\n\nIf you have no plan after 45 seconds, test the middle choice.',
    focusTopicIds: ['ps-rates', 'ds-inequalities'],
  },
];

const createContextAt = (context, instant) => ({ ...context, clock: { now: () => instant } });

async function bookFirstSlot(context, learner, { tutor, kind, note, notBefore = 0 }) {
  const slot = (await listOpenSlots(context)).find(
    (candidate) =>
      candidate.tutorId === tutor.id &&
      candidate.kind === kind &&
      getStartTime(candidate) >= notBefore,
  );
  return bookSlot(context, learner, { slotId: slot.id, note });
}

async function seedPastSession(context, learner, tutors, session) {
  const { tutorIndex, kind, ageDays, rating, ...followUp } = session;
  const tutor = tutors[tutorIndex];
  const bookingContext = createContextAt(context, context.clock.now() - ageDays * DAY_MS);
  await saveAvailability(bookingContext, tutor, { weekly: TUTORS[tutorIndex].weekly });
  const booking = await bookFirstSlot(bookingContext, learner, { tutor, kind });

  const startContext = createContextAt(context, getStartTime(booking));
  for (const user of [tutor, learner]) await joinCall(startContext, user, booking.id);

  const endContext = createContextAt(context, getEndTime(booking));
  await saveFollowUp(endContext, tutor, booking.id, followUp);
  await rateBooking(endContext, learner, booking.id, rating);
}

/** Returns the users of TUTORS, in order. */
export async function seedTutors(context, { learners: [regularLearner, newLearner] }) {
  const tutors = [];
  for (const { email, profile } of TUTORS) {
    const tutor = await saveTutorUser(context, { email, ...profile });
    await saveTutorProfile(context, tutor, profile);
    tutors.push(tutor);
  }
  for (const session of PAST_SESSIONS)
    await seedPastSession(context, regularLearner, tutors, session);
  for (const [index, { weekly }] of TUTORS.entries()) {
    await saveAvailability(context, tutors[index], { weekly });
  }

  await bookFirstSlot(context, newLearner, { tutor: tutors[0], kind: 'strategy' });
  await bookFirstSlot(context, regularLearner, {
    tutor: tutors[0],
    kind: 'strategy',
    note: 'I run out of time in Quant. Can we look at when to guess?',
    notBefore: context.clock.now() + DAY_MS,
  });
  return tutors;
}
