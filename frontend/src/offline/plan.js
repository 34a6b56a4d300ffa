// Gathers the planner's input from local data, and stores its output.
import { getAbility } from '@ascentile/rules/estimate';
import { listGoalTopics } from '@ascentile/rules/goal';
import { buildPlan, CARRY_WINDOW_DAYS } from '@ascentile/rules/plan';
import { isReviewDay } from '@ascentile/rules/planDays';
import { getRepeatCutoff } from '@ascentile/rules/selection';
import { addDays, getLocalDateKey, toIsoString } from '@ascentile/rules/time';
import { readCatalog, readTopicVersions } from './content.js';
import { readDocument, writeDocument } from './documents.js';
import { readEstimate } from './estimate.js';
import { attachMastery } from './mastery.js';
import { listReviewQuestions } from './review.js';
import { countPlanDaysBefore, listTasks } from './tasks.js';

/** More than the longest day can review. */
export const MAX_REVIEW_QUESTIONS = 200;

const FOCUS_KEY = 'focusTopics';

/** Holds the id of the last plan that had to do without a topic that was not stored. */
export const PARTIAL_PLAN_KEY = 'partialPlanId';

/** Returns the topics that a tutor assigned, as `{ topicId, tutorName }`. */
export const readFocusTopics = async (sql) => (await readDocument(sql, FOCUS_KEY)) ?? [];

export const writeFocusTopics = (sql, focusTopics) => writeDocument(sql, FOCUS_KEY, focusTopics);

/** Returns the goal's topics as the planner's PlanTopic objects. */
export async function listPlanTopics(sql, profile, now) {
  const catalog = await readCatalog(sql);
  const estimate = await readEstimate(sql, catalog.topics);
  const completedLessons = await sql.all('SELECT lessonId FROM progress WHERE completed = 1');
  const completedIds = new Set(completedLessons.map(({ lessonId }) => lessonId));
  const recentCounts = await sql.all(
    'SELECT topicId, count(*) AS recentCount FROM latest_attempts WHERE answeredAt > ? GROUP BY topicId',
    [getRepeatCutoff(now)],
  );
  const topics = await attachMastery(sql, listGoalTopics(catalog.topics, profile));
  return topics.map((topic) => {
    const recentCount = recentCounts.find(({ topicId }) => topicId === topic.id)?.recentCount ?? 0;
    return {
      ...topic,
      ability: getAbility(estimate, topic.id),
      availableCount: Math.max(0, topic.questionCount - recentCount),
      lessons: catalog.lessons.filter(
        ({ id, topicId }) => topicId === topic.id && !completedIds.has(id),
      ),
    };
  });
}

async function countReviewQuestions(sql, profile, date) {
  if (!isReviewDay(profile, await countPlanDaysBefore(sql, date), date)) return 0;
  return (await listReviewQuestions(sql, MAX_REVIEW_QUESTIONS)).filter(({ isStored }) => isStored)
    .length;
}

export async function readPlanInput(sql, profile, now) {
  const date = getLocalDateKey(now);
  return {
    date,
    minutesPerDay: profile.minutesPerDay,
    topics: await listPlanTopics(sql, profile, now),
    reviewCount: await countReviewQuestions(sql, profile, date),
    focusTopicIds: (await readFocusTopics(sql)).map(({ topicId }) => topicId),
    recentTasks: await listTasks(sql, addDays(date, -CARRY_WINDOW_DAYS), addDays(date, -1)),
  };
}

/** Returns the topic that `task` belongs to, or undefined for a review. */
export function findTaskTopic({ topics, lessons }, { kind, refId }) {
  const topicId = kind === 'lesson' ? lessons.find(({ id }) => id === refId)?.topicId : refId;
  return topics.find(({ id }) => id === topicId);
}

/** Builds today's plan from the stored topics and saves it, unless the day already has one. */
export async function createTodayPlan(sql, { profile, now, planId }) {
  if ((await listTasks(sql, getLocalDateKey(now))).length > 0) return;
  const input = await readPlanInput(sql, profile, now);
  const versions = await readTopicVersions(sql);
  const tasks = buildPlan({ ...input, topics: input.topics.filter(({ id }) => versions.has(id)) });
  await sql.upsert(
    'tasks',
    tasks.map((task) => ({ ...task, planId, updatedAt: toIsoString(now), synced: false })),
  );

  const isPartial = buildPlan(input).some((ideal) => !tasks.some(({ id }) => id === ideal.id));
  if (isPartial) await writeDocument(sql, PARTIAL_PLAN_KEY, planId);
}
