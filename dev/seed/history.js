// Gives a sample learner a past, by following the app's own plan and syncing each day's work.
import { randomUUID } from 'node:crypto';
import {
  getDiagnostic,
  getTopicContent,
  listLessonSummaries,
  recordDownload,
} from '@ascentile/backend/apps/content/service.js';
import { listTopicMasteries } from '@ascentile/backend/apps/study/service.js';
import { syncLearner } from '@ascentile/backend/apps/sync/service.js';
import { getCorrectProbability } from '@ascentile/rules/estimate';
import { buildPlan } from '@ascentile/rules/plan';
import { selectQuestion } from '@ascentile/rules/selection';
import { DAY_MS, getLocalDateKey, SECOND_MS, toIsoString } from '@ascentile/rules/time';
import { createRandom } from '../random.js';

const FLAG_PROBABILITY = 0.03;
const DAILY_ABILITY_GAIN = 0.015;

function createSimulatedLearner(userId, seed, ability) {
  return {
    userId,
    random: createRandom(seed),
    ability,
    now: 0,
    lastAnsweredAt: new Map(),
    lessonIds: new Set(),
  };
}

function answerQuestion(learner, question, context) {
  const { random } = learner;
  // A fixed offset for each topic gives the learner strengths and weaknesses.
  const ability = learner.ability + Math.sin(question.topicId.length * 2.4);
  const isCorrect = random.nextFloat() < getCorrectProbability(ability, question.difficulty);
  const secondsSpent = random.nextInteger(55, 175);
  learner.now += secondsSpent * SECOND_MS;
  learner.lastAnsweredAt.set(question.id, toIsoString(learner.now));
  const chosenIndex =
    (question.correctIndex + (isCorrect ? 0 : random.nextInteger(1, 4))) % question.choices.length;
  return {
    id: randomUUID(),
    questionId: question.id,
    chosenIndex,
    secondsSpent,
    context,
    answeredAt: toIsoString(learner.now),
  };
}

async function answerSet(context, learner, { id: topicId, theta }, questionCount) {
  const { questions } = await getTopicContent(context, topicId);
  await recordDownload(context, learner.userId, questions);
  const candidates = questions.map((question) => ({
    ...question,
    lastAnsweredAt: learner.lastAnsweredAt.get(question.id),
  }));
  const attempts = [];
  while (attempts.length < questionCount) {
    const askedIds = attempts.map(({ questionId }) => questionId);
    const question = selectQuestion({ candidates, theta, now: learner.now, askedIds });
    if (!question) break;
    attempts.push(answerQuestion(learner, question, 'practice'));
  }
  return attempts;
}

async function followPlan(context, learner, minutesPerDay) {
  const lessons = (await listLessonSummaries(context)).filter(
    ({ id }) => !learner.lessonIds.has(id),
  );
  const topics = (await listTopicMasteries(context, learner.userId)).map((topic) => ({
    ...topic,
    ability: topic.theta,
    availableCount: topic.questionCount,
    lessons: lessons.filter(({ topicId }) => topicId === topic.id),
  }));
  const updatedAt = toIsoString(learner.now);
  const plan = buildPlan({ date: getLocalDateKey(learner.now), minutesPerDay, topics });
  const rows = {
    attempts: [],
    progress: [],
    tasks: plan.map((task) => ({ ...task, done: true, updatedAt })),
  };
  for (const { kind, refId, questionCount } of plan) {
    if (kind === 'lesson') {
      learner.lessonIds.add(refId);
      rows.progress.push({ lessonId: refId, stepIndex: 1, completed: true, updatedAt });
    } else {
      rows.attempts.push(
        ...(await answerSet(
          context,
          learner,
          topics.find(({ id }) => id === refId),
          questionCount,
        )),
      );
    }
  }
  const flagged = rows.attempts.filter(() => learner.random.nextFloat() < FLAG_PROBABILITY);
  return {
    ...rows,
    flags: flagged.map(({ questionId }) => ({ questionId, flagged: true, updatedAt })),
  };
}

export async function seedHistory(context, user, { dayCount, ability, goal }) {
  const learner = createSimulatedLearner(user.id, dayCount, ability);
  const pushRows = (rows) =>
    syncLearner(context, user, { progress: [], flags: [], tasks: [], ...rows });

  learner.now = user.createdAt.getTime();
  const { questions } = await getDiagnostic(context);
  await recordDownload(context, user.id, questions);
  await pushRows({
    attempts: questions.map((question) => answerQuestion(learner, question, 'diagnostic')),
  });

  for (let dayIndex = 1; dayIndex < dayCount; dayIndex++) {
    // Every third day is left free, so that today is never a rest day.
    if (dayIndex % 3 === 0) continue;
    learner.now = user.createdAt.getTime() + dayIndex * DAY_MS;
    learner.ability += DAILY_ABILITY_GAIN;
    await pushRows(await followPlan(context, learner, goal.minutesPerDay));
  }
}
