// Everything that the Today screen shows, read from local data.
import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { isLive } from '@ascentile/rules/examClock';
import { isRestDay } from '@ascentile/rules/planDays';
import { getWeekStart } from '@ascentile/rules/time';
import { readAgenda } from './agenda.js';
import { countDiagnosticAttempts } from './attempts.js';
import { readCatalog, readTopicVersions } from './content.js';
import { readTestHistory } from './exams.js';
import { readLessonProgress } from './lessons.js';
import { attachMastery } from './mastery.js';
import { findTaskTopic, readFocusTopics, readPartialPlanId } from './plan.js';
import { readRun } from './runs.js';
import { listTasks } from './tasks.js';

async function attachProgress(sql, task) {
  if (task.kind === 'lesson')
    return { ...task, answers: [], lessonProgress: await readLessonProgress(sql, task.refId) };
  return { ...task, answers: (await readRun(sql, task.id))?.answers ?? [], lessonProgress: null };
}

async function describeTasks(sql, storedTasks) {
  const [{ topics, lessons }, focusTopics, versions, tasks] = await Promise.all([
    readCatalog(sql),
    readFocusTopics(sql),
    readTopicVersions(sql),
    Promise.all(storedTasks.map((task) => attachProgress(sql, task))),
  ]);
  const catalog = { topics: await attachMastery(sql, topics), lessons };
  return tasks.map((task) => {
    const topic = findTaskTopic(catalog, task);
    return {
      ...task,
      topic,
      lesson: lessons.find(({ id }) => id === task.refId),
      tutorName: focusTopics.find(({ topicId }) => topicId === topic?.id)?.tutorName,
      isStored: !topic || versions.has(topic.id),
    };
  });
}

/** The app's start waits for this, so independent reads run together. */
export async function readToday(sql, profile, date) {
  const [weekTasks, partialPlanId, diagnosticCount, agenda, tests] = await Promise.all([
    listTasks(sql, getWeekStart(date), date),
    readPartialPlanId(sql),
    countDiagnosticAttempts(sql),
    readAgenda(sql),
    readTestHistory(sql),
  ]);
  const planDates = [...new Set(weekTasks.filter(({ done }) => done).map((task) => task.date))];
  const tasks = await describeTasks(
    sql,
    weekTasks.filter((task) => task.date === date),
  );
  return {
    tasks,
    planDates,
    agenda,
    liveTest: tests.find(isLive),
    isRestDay: tasks.length === 0 && isRestDay(profile, planDates, date),
    isPartialPlan: tasks.some(({ planId }) => planId === partialPlanId),
    diagnosticQuestionsLeft: Math.max(0, DIAGNOSTIC_LENGTH - diagnosticCount),
  };
}
