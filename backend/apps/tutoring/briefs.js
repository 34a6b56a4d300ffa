// What a tutor may know about a learner who booked them.
import { isBriefAvailable } from '@ascentile/rules/bookings';
import { listGoalTopics } from '@ascentile/rules/goal';
import { projectScore, rankMasteries } from '@ascentile/rules/projection';
import { Op } from 'sequelize';
import { createNotFoundError } from '../../server/errors.js';
import { getProfile } from '../accounts/service.js';
import { listQuestionsWithPassages } from '../content/service.js';
import { listAttempts, listTopicMasteries } from '../study/service.js';
import { getSettledBooking } from './bookingChanges.js';

const RECENT_MISS_COUNT = 5;

async function listRecentMisses(context, learnerId, topics) {
  // Test questions are reserved, so they never leave the server outside a test.
  const attempts = await listAttempts(context, learnerId, {
    where: { correct: false, context: { [Op.ne]: 'test' }, topicId: topics.map(({ id }) => id) },
    limit: RECENT_MISS_COUNT,
  });
  const questionIds = attempts.map(({ questionId }) => questionId);
  const questions = await listQuestionsWithPassages(context, questionIds);
  return attempts.map(({ id, questionId, topicId, chosenIndex, secondsSpent, answeredAt }) => ({
    id,
    topicId,
    chosenIndex,
    secondsSpent,
    answeredAt,
    question: questions.find((question) => question.id === questionId),
  }));
}

export async function getBrief(context, tutor, bookingId) {
  const booking = await getSettledBooking(context, tutor, bookingId);
  if (!isBriefAvailable(booking, context.clock.now())) throw createNotFoundError('brief');
  const profile = await getProfile(context, booking.learnerId);
  const { targetScore, testDate, daysPerWeek, minutesPerDay } = profile;
  const topics = listGoalTopics(await listTopicMasteries(context, booking.learnerId), profile);
  return {
    note: booking.note,
    goal: targetScore === null ? null : { targetScore, testDate, daysPerWeek, minutesPerDay },
    projectedScore: projectScore(topics),
    topics,
    weakestTopics: rankMasteries(topics).weakest,
    recentMisses: await listRecentMisses(context, booking.learnerId, topics),
  };
}
