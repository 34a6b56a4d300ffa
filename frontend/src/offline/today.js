// What the Today screen shows, read from local data. The app's start waits for it, so
// it takes few statements and runs them together.
import { isLive } from '@ascentile/rules/examClock';
import { isRestDay } from '@ascentile/rules/planDays';
import { getWeekStart } from '@ascentile/rules/time';
import { AGENDA_KEY } from './agenda.js';
import { CATALOG_KEY, readTopicVersions } from './content.js';
import { readDocuments } from './documents.js';
import { TEST_HISTORY_KEY } from './exams.js';
import { readLessonProgress } from './lessons.js';
import { readMastery } from './mastery.js';
import { findTaskTopic, PARTIAL_PLAN_KEY, readFocusTopics } from './plan.js';
import { getRunKey } from './runs.js';
import { listTasks } from './tasks.js';

async function describeTasks(sql, tasks, catalog) {
  const runKeys = tasks.map(({ id }) => getRunKey(id));
  const [versions, runs, ...lessonProgresses] = await Promise.all([
    readTopicVersions(sql),
    readDocuments(sql, runKeys),
    ...tasks.map(({ kind, refId }) => (kind === 'lesson' ? readLessonProgress(sql, refId) : null)),
  ]);
  return tasks.map((task, index) => {
    const topic = findTaskTopic(catalog, task);
    return {
      ...task,
      topic,
      lesson: catalog.lessons.find(({ id }) => id === task.refId),
      lessonProgress: lessonProgresses[index],
      answers: runs[index]?.answers ?? [],
      isStored: !topic || versions.has(topic.id),
    };
  });
}

export async function readToday(sql, profile, date) {
  const [weekTasks, [catalog, partialPlanId, agenda, tests]] = await Promise.all([
    listTasks(sql, getWeekStart(date), date),
    readDocuments(sql, [CATALOG_KEY, PARTIAL_PLAN_KEY, AGENDA_KEY, TEST_HISTORY_KEY]),
  ]);
  const planDates = [...new Set(weekTasks.filter(({ done }) => done).map((task) => task.date))];
  const tasks = weekTasks.filter((task) => task.date === date);
  return {
    tasks: await describeTasks(sql, tasks, catalog),
    planDates,
    agenda,
    liveTest: tests?.find(isLive),
    isRestDay: tasks.length === 0 && isRestDay(profile, planDates, date),
    isPartialPlan: tasks.some(({ planId }) => planId === partialPlanId),
  };
}

/** Adds to each of readToday's `tasks` its topic's `mastery`, and the `tutorName` that assigned it. */
export async function attachTaskReasons(sql, tasks) {
  const focusTopics = await readFocusTopics(sql);
  return Promise.all(
    tasks.map(async (task) => ({
      ...task,
      mastery: task.topic && (await readMastery(sql, task.topic.id)),
      tutorName: focusTopics.find(({ topicId }) => topicId === task.topic?.id)?.tutorName,
    })),
  );
}
