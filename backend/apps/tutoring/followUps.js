// What each participant adds after a session.
import { findFollowUpRefusal, findRatingRefusal } from '@ascentile/rules/bookings';
import { createInputError } from '../../server/errors.js';
import { listTopics } from '../content/service.js';
import { changeBooking, publishChange } from './bookingChanges.js';
import { assertNoRefusal } from './bookingRecords.js';

async function assertTopicsExist(context, topicIds, transaction) {
  const topics = await listTopics(context, transaction);
  if (!topicIds.every((topicId) => topics.some(({ id }) => id === topicId))) {
    throw createInputError({ focusTopicIds: 'Choose topics that are in the course.' });
  }
}

/** `followUp` is `{ tutorNotes, focusTopicIds }`, and replaces any that was saved before. */
export function saveFollowUp(context, tutor, bookingId, followUp) {
  return changeBooking(context, tutor, bookingId, async (booking, transaction) => {
    assertNoRefusal(findFollowUpRefusal(booking, context.clock.now()));
    await assertTopicsExist(context, followUp.focusTopicIds, transaction);
    await booking.update(followUp, { transaction });
    const event = { change: 'followed_up', actorId: tutor.id };
    return publishChange(context, booking, event, transaction);
  });
}

export function rateBooking(context, learner, bookingId, rating) {
  return changeBooking(context, learner, bookingId, async (booking, transaction) => {
    assertNoRefusal(findRatingRefusal(booking));
    await booking.update({ rating }, { transaction });
    return publishChange(context, booking, { change: 'rated', actorId: learner.id }, transaction);
  });
}
