// Divides a budget of minutes into tasks. plan.js decides which topics get which budget.
import { sumBy } from './collections.js';

const MAX_SET_MINUTES = 15;
export const MIN_SET_MINUTES = 5;

// A lesson cannot be split, so it may overrun its budget by up to this share of its own length.
const LESSON_OVERRUN_SHARE = 0.5;

export const REVIEW_REF_ID = 'review';

/** A task's natural key. `part` numbers the sets of one topic within a day. */
export const getTaskId = ({ date, kind, refId, part }) => `${date}:${kind}:${refId}:${part}`;

export const sumMinutes = (tasks) => sumBy(tasks, ({ minutes }) => minutes);

const listSets = (tasks, source) =>
  tasks.filter(({ kind, refId }) => kind === 'set' && refId === source.id);

function countUnplannedQuestions(tasks, source) {
  return (
    source.availableCount - sumBy(listSets(tasks, source), ({ questionCount }) => questionCount)
  );
}

const countQuestions = (source, minutes) =>
  Math.max(1, Math.round(minutes / source.questionMinutes));

function createSet(tasks, source, minutesLeft, reason) {
  const unplannedCount = countUnplannedQuestions(tasks, source);
  if (unplannedCount <= 0) return null;
  const blockMinutes = Math.ceil(minutesLeft / Math.ceil(minutesLeft / MAX_SET_MINUTES));
  const minutes = Math.min(blockMinutes, Math.floor(unplannedCount * source.questionMinutes));
  const part = listSets(tasks, source).length + 1;
  return {
    kind: 'set',
    refId: source.id,
    part,
    minutes,
    questionCount: countQuestions(source, minutes),
    reason,
  };
}

function createLesson(tasks, { lesson }, { endMinute, dayMinutes, reason }) {
  if (!lesson || tasks.some(({ kind, refId }) => kind === 'lesson' && refId === lesson.id))
    return null;
  const limit = Math.min(dayMinutes, endMinute + lesson.estMinutes * LESSON_OVERRUN_SHARE);
  if (sumMinutes(tasks) + lesson.estMinutes > limit) return null;
  return {
    kind: 'lesson',
    refId: lesson.id,
    part: 1,
    minutes: lesson.estMinutes,
    questionCount: 0,
    reason,
  };
}

/**
 * Returns `plannedTasks` followed by tasks from `sources`, taken in turn, until the day reaches
 * `budget.endMinute` or the sources run dry.
 * @param {{ id, availableCount, questionMinutes, lesson? }[]} sources
 * @param {{ endMinute, dayMinutes, reason, minSetMinutes? }} budget
 */
export function appendTasks(plannedTasks, sources, budget) {
  const { endMinute, reason, minSetMinutes = MIN_SET_MINUTES } = budget;
  const tasks = [...plannedTasks];
  const getMinutesLeft = () => endMinute - sumMinutes(tasks);
  for (const source of sources) {
    if (getMinutesLeft() < minSetMinutes) break;
    const lesson = createLesson(tasks, source, budget);
    if (lesson) tasks.push(lesson);
    if (getMinutesLeft() < minSetMinutes) break;
    const set = createSet(tasks, source, getMinutesLeft(), reason);
    if (set) tasks.push(set);
  }
  return tasks.length > plannedTasks.length ? appendTasks(tasks, sources, budget) : tasks;
}

/** Adds `extraMinutes`, too few for a set of their own, to the shortest set that has room. */
export function extendShortestSet(tasks, sources, extraMinutes) {
  let best = null;
  for (const source of sources) {
    for (const task of listSets(tasks, source)) {
      const minutes = task.minutes + extraMinutes;
      const questionCount = countQuestions(source, minutes);
      const hasRoom = questionCount - task.questionCount <= countUnplannedQuestions(tasks, source);
      if (hasRoom && (!best || minutes < best.minutes)) best = { task, minutes, questionCount };
    }
  }
  if (!best) return tasks;
  const { task: shortest, ...changes } = best;
  return tasks.map((task) => (task === shortest ? { ...task, ...changes } : task));
}
