// The figures and suggestions of the Progress screen. A `topic` here is merged with its mastery.
import { clamp, indexBy, sortBy, sumBy } from './collections.js';
import { sortAttempts, THETA_LIMIT, updateTheta } from './mastery.js';
import { findNextLesson, rankWeakTopics } from './plan.js';
import { projectScore } from './projection.js';
import { QUESTION_TYPES } from './questionTypes.js';

const NEXT_STEP_COUNT = 3;
const PACE_TOLERANCE = 1.1;
const INVERSION_ITERATION_COUNT = 12;

/** A practice test is suggested when this many days have passed without one. */
export const TEST_INTERVAL_DAYS = 14;

/** `correctShare` and `meanSeconds` are null without attempts. */
export function summarizeAttempts(topics) {
  const attemptCount = sumBy(topics, ({ attempts }) => attempts);
  const getMean = (field) =>
    attemptCount > 0 ? sumBy(topics, (topic) => topic[field]) / attemptCount : null;
  return {
    attemptCount,
    correctShare: getMean('correctCount'),
    meanSeconds: getMean('secondsSpent'),
  };
}

/** Returns the pace of each question type that has attempts. */
export function listPaces(topics) {
  return Object.entries(QUESTION_TYPES).flatMap(([type, { examSeconds }]) => {
    const { meanSeconds } = summarizeAttempts(topics.filter((topic) => topic.type === type));
    if (meanSeconds === null) return [];
    return { type, meanSeconds, examSeconds, isSlow: meanSeconds > examSeconds * PACE_TOLERANCE };
  });
}

/**
 * A finished task counts at its planned length, which includes reading explanations. A day with
 * more recorded work than that, on the plan or off it, counts at the recorded time.
 */
export const getStudiedMinutes = ({ taskMinutes, answerSeconds, lessonMinutes }) =>
  Math.max(taskMinutes, Math.round(answerSeconds / 60 + lessonMinutes));

/** Inverts updateTheta by fixed-point iteration, which gains about one decimal digit a pass. */
function revertTheta(theta, { difficulty, correct }) {
  let previous = theta;
  for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration++) {
    previous += theta - updateTheta(previous, difficulty, correct);
  }
  return clamp(previous, -THETA_LIMIT, THETA_LIMIT);
}

/**
 * Returns the projection as it stood before `latestAttempts`. It undoes them, so its cost does not
 * grow with the history. The result is approximate for a topic whose theta reached its limit.
 */
export function projectScoreBefore(topics, latestAttempts) {
  const masteryByTopic = indexBy(topics, ({ topicId }) => topicId);
  for (const attempt of sortAttempts(latestAttempts).reverse()) {
    const mastery = masteryByTopic.get(attempt.topicId);
    if (!mastery) continue;
    const theta = revertTheta(mastery.theta, attempt);
    masteryByTopic.set(attempt.topicId, { theta, attempts: mastery.attempts - 1 });
  }
  return projectScore([...masteryByTopic.values()]);
}

/**
 * Returns three steps, most useful first. Each has a `kind`: diagnostic, practice, test, mistakes,
 * lesson, tutor or plan.
 * @param {object} input
 * @param {import('./plan.js').PlanTopic[]} input.topics
 */
export function suggestNextSteps({
  topics,
  diagnosticQuestionsLeft,
  recentWrongCount,
  hasRecentTest,
}) {
  const [topic] = [...rankWeakTopics(topics), ...sortBy(topics, ({ theta }) => theta)];
  const lesson = findNextLesson(topic);
  const hasProjection = projectScore(topics) !== null;
  const steps = [
    !hasProjection &&
      diagnosticQuestionsLeft > 0 && { kind: 'diagnostic', questionCount: diagnosticQuestionsLeft },
    { kind: 'practice', topic },
    hasProjection && !hasRecentTest && { kind: 'test' },
    recentWrongCount > 0 && { kind: 'mistakes', questionCount: recentWrongCount },
    lesson && { kind: 'lesson', topic, lesson },
    { kind: 'tutor' },
    { kind: 'plan' },
  ];
  return steps.filter(Boolean).slice(0, NEXT_STEP_COUNT);
}
