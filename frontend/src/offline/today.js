// Everything that the Today screen shows, read from local data.
import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { isRestDay } from '@ascentile/rules/planDays';
import { getWeekStart } from '@ascentile/rules/time';
import { listDiagnosticAttempts } from './attempts.js';
import { readCatalog, readTopicVersions } from './content.js';
import { readLessonProgress } from './lessons.js';
import { attachMastery } from './mastery.js';
import { findTaskTopic, readFocusTopics, readPartialPlanId } from './plan.js';
import { readRun } from './runs.js';
import { listTasks } from './tasks.js';

async function describeTasks(sql, tasks) {
  const { topics, lessons } = await readCatalog(sql);
  const catalog = { topics: await attachMastery(sql, topics), lessons };
  const focusTopics = await readFocusTopics(sql);
  const versions = await readTopicVersions(sql);
  const described = [];
  for (const task of tasks) {
    const topic = findTaskTopic(catalog, task);
    described.push({
      ...task,
      topic,
      lesson: lessons.find(({ id }) => id === task.refId),
      lessonProgress: await readLessonProgress(sql, task.refId),
      tutorName: focusTopics.find(({ topicId }) => topicId === topic?.id)?.tutorName,
      answers: (await readRun(sql, task.id))?.answers ?? [],
      isStored: !topic || versions.has(topic.id),
    });
  }
  return described;
}

export async function readToday(sql, profile, date) {
  const weekTasks = await listTasks(sql, getWeekStart(date), date);
  const planDates = [...new Set(weekTasks.filter(({ done }) => done).map((task) => task.date))];
  const tasks = await describeTasks(
    sql,
    weekTasks.filter((task) => task.date === date),
  );
  const partialPlanId = await readPartialPlanId(sql);
  return {
    tasks,
    planDates,
    isRestDay: tasks.length === 0 && isRestDay(profile, planDates, date),
    isPartialPlan: tasks.some(({ planId }) => planId === partialPlanId),
    diagnosticQuestionsLeft: Math.max(
      0,
      DIAGNOSTIC_LENGTH - (await listDiagnosticAttempts(sql)).length,
    ),
  };
}
