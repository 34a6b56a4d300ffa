import { clamp, groupBy, sortBy } from './collections.js';

const LEARNING_RATE = 0.3;
export const THETA_LIMIT = 3;
export const KNOWN_THETA = 1.5;
export const KNOWN_ATTEMPT_COUNT = 12;

export const sigmoid = (x) => 1 / (1 + Math.exp(-x));

export function updateTheta(theta, difficulty, correct) {
  const residual = Number(correct) - sigmoid(theta - difficulty);
  return clamp(theta + LEARNING_RATE * residual, -THETA_LIMIT, THETA_LIMIT);
}

export const isKnown = ({ theta, attempts }) =>
  theta >= KNOWN_THETA && attempts >= KNOWN_ATTEMPT_COUNT;

/** The share that the app shows as a topic's mastery, from 0 to 1. */
export const getMasteryShare = ({ theta }) => sigmoid(theta);

/** `updatedAt` and `lastAttemptId` identify the last attempt that was applied. */
export function createMastery(topicId) {
  return {
    topicId,
    theta: 0,
    attempts: 0,
    correctCount: 0,
    secondsSpent: 0,
    updatedAt: null,
    lastAttemptId: null,
  };
}

export function applyAttempt(mastery, attempt) {
  return {
    topicId: mastery.topicId,
    theta: updateTheta(mastery.theta, attempt.difficulty, attempt.correct),
    attempts: mastery.attempts + 1,
    correctCount: mastery.correctCount + Number(attempt.correct),
    secondsSpent: mastery.secondsSpent + attempt.secondsSpent,
    updatedAt: attempt.answeredAt,
    lastAttemptId: attempt.id,
  };
}

/** The replay order, which is the same on every device and on the server. */
export const sortAttempts = (attempts) =>
  sortBy(
    attempts,
    ({ answeredAt }) => answeredAt,
    ({ id }) => id,
  );

/** Derives the mastery of one topic from all of its attempts. */
export function replayMastery(topicId, attempts) {
  return sortAttempts(attempts).reduce(applyAttempt, createMastery(topicId));
}

function isAfterLastAttempt({ updatedAt, lastAttemptId }, { answeredAt, id }) {
  return (
    updatedAt === null || answeredAt > updatedAt || (answeredAt === updatedAt && id > lastAttemptId)
  );
}

/**
 * Applies `newAttempts` to the rows in `masteryByTopic` without reading older attempts. A topic
 * that received an attempt out of replay order is returned in `staleTopicIds`, for replayMastery.
 */
export function advanceMastery(masteryByTopic, newAttempts) {
  const advanced = [];
  const staleTopicIds = [];
  for (const [topicId, attempts] of groupBy(sortAttempts(newAttempts), ({ topicId }) => topicId)) {
    const mastery = masteryByTopic.get(topicId) ?? createMastery(topicId);
    if (isAfterLastAttempt(mastery, attempts[0]))
      advanced.push(attempts.reduce(applyAttempt, mastery));
    else staleTopicIds.push(topicId);
  }
  return { advanced, staleTopicIds };
}
