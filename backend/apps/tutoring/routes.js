import { Router } from 'express';
import { requireUser } from '../../server/guards.js';
import { parseId, parseInput } from '../../server/validation.js';
import { getAvailability, saveAvailability } from './availability.js';
import { getAgenda, getBookingDetails, listHistory } from './bookingLists.js';
import { bookSlot, cancelBooking, rescheduleBooking } from './bookings.js';
import { getBrief } from './briefs.js';
import { joinCall } from './calls.js';
import { rateBooking, saveFollowUp } from './followUps.js';
import {
  availabilitySchema,
  bookingSchema,
  CANCELLATION_SCHEMAS,
  followUpSchema,
  historyQuerySchema,
  ratingSchema,
  tutorProfileSchema,
} from './schemas.js';
import { getTutorDirectory, getTutorProfile, saveTutorProfile } from './tutors.js';

const parseBookingId = ({ params }) => parseId(params.id, 'session');

export function createRouter(context) {
  const router = Router();
  const requireAnyUser = requireUser(context);
  const requireLearner = requireUser(context, 'learner');
  const requireTutor = requireUser(context, 'tutor');

  router.get('/tutor/profile', requireTutor, async (request, response) => {
    response.json({ tutor: await getTutorProfile(context, request.user) });
  });

  router.put('/tutor/profile', requireTutor, async (request, response) => {
    const input = parseInput(tutorProfileSchema, request.body);
    response.json({ tutor: await saveTutorProfile(context, request.user, input) });
  });

  router.get('/tutor/availability', requireTutor, async (request, response) => {
    response.json(await getAvailability(context, request.user));
  });

  router.put('/tutor/availability', requireTutor, async (request, response) => {
    await saveAvailability(context, request.user, parseInput(availabilitySchema, request.body));
    response.json(await getAvailability(context, request.user));
  });

  router.get('/slots', requireAnyUser, async (request, response) => {
    response.json(await getTutorDirectory(context, request.user));
  });

  router.get('/bookings', requireAnyUser, async (request, response) => {
    response.json(await getAgenda(context, request.user));
  });

  router.get('/bookings/history', requireAnyUser, async (request, response) => {
    const { cursor } = parseInput(historyQuerySchema, request.query);
    response.json(await listHistory(context, request.user, cursor));
  });

  router.post('/bookings', requireLearner, async (request, response) => {
    const input = parseInput(bookingSchema, request.body);
    response.status(201).json({ booking: await bookSlot(context, request.user, input) });
  });

  router.get('/bookings/:id', requireAnyUser, async (request, response) => {
    const booking = await getBookingDetails(context, request.user, parseBookingId(request));
    response.json({ booking });
  });

  router.post('/bookings/:id/cancel', requireAnyUser, async (request, response) => {
    const bookingId = parseBookingId(request);
    // Another user's booking is a 404 whatever the body holds.
    await getBookingDetails(context, request.user, bookingId);
    const { reason } = parseInput(CANCELLATION_SCHEMAS[request.user.role], request.body);
    response.json({ booking: await cancelBooking(context, request.user, bookingId, reason) });
  });

  router.post('/bookings/:id/reschedule', requireLearner, async (request, response) => {
    const input = parseInput(bookingSchema, request.body);
    const booking = await rescheduleBooking(context, request.user, parseBookingId(request), input);
    response.json({ booking });
  });

  router.post('/bookings/:id/join', requireAnyUser, async (request, response) => {
    response.json(await joinCall(context, request.user, parseBookingId(request)));
  });

  router.get('/bookings/:id/brief', requireTutor, async (request, response) => {
    response.json({ brief: await getBrief(context, request.user, parseBookingId(request)) });
  });

  router.put('/bookings/:id/follow-up', requireTutor, async (request, response) => {
    const input = parseInput(followUpSchema, request.body);
    const booking = await saveFollowUp(context, request.user, parseBookingId(request), input);
    response.json({ booking });
  });

  router.put('/bookings/:id/rating', requireLearner, async (request, response) => {
    const { rating } = parseInput(ratingSchema, request.body);
    const booking = await rateBooking(context, request.user, parseBookingId(request), rating);
    response.json({ booking });
  });

  return router;
}
