// Saves flags, lesson progress and plan tasks by the conflict rules.
import { MUTABLE_KINDS, resolvePlans } from '@ascentile/rules/sync';
import { toIsoString } from '@ascentile/rules/time';
import { findLessonIds, findPracticeQuestionIds } from '../content/service.js';

async function listStoredRows(Model, { userId, transaction }, where) {
  const rows = await Model.findAll({ where: { ...where, userId }, raw: true, transaction });
  return rows.map((row) => ({ ...row, updatedAt: toIsoString(row.updatedAt) }));
}

// A row that loses the merge still takes the new changeId, so its sender pulls the winner.
async function mergeRows(Model, { key, merge }, change, storedRows, incomingRows) {
  const { userId, changeId, transaction } = change;
  const merged = new Map();
  for (const incoming of incomingRows) {
    const current =
      merged.get(incoming[key]) ?? storedRows.find((row) => row[key] === incoming[key]);
    merged.set(incoming[key], current ? merge(current, incoming) : incoming);
  }
  const rows = [...merged.values()].map((row) => ({ ...row, userId, changeId }));
  const updateOnDuplicate = Object.keys(Model.getAttributes());
  await Model.bulkCreate(rows, { updateOnDuplicate, returning: false, transaction });
}

/** Saves the rows whose key is among the ids that `findIds` returns, and returns the other keys. */
async function saveCourseRows(context, change, rows, { Model, kind, findIds }) {
  const keys = rows.map((row) => row[kind.key]);
  const existingIds = await findIds(context, keys, change.transaction);
  const storedRows = await listStoredRows(Model, change, { [kind.key]: keys });
  await mergeRows(
    Model,
    kind,
    change,
    storedRows,
    rows.filter((row) => existingIds.has(row[kind.key])),
  );
  return keys.filter((key) => !existingIds.has(key));
}

/** Returns the question ids that do not exist. */
export function saveFlags(context, change, flags) {
  const table = {
    Model: context.models.Flag,
    kind: MUTABLE_KINDS.flags,
    findIds: findPracticeQuestionIds,
  };
  return saveCourseRows(context, change, flags, table);
}

/** Returns the lesson ids that do not exist. */
export function saveProgress(context, change, progress) {
  const table = {
    Model: context.models.LessonProgress,
    kind: MUTABLE_KINDS.progress,
    findIds: findLessonIds,
  };
  return saveCourseRows(context, change, progress, table);
}

export async function saveTasks({ models: { PlanTask } }, change, tasks) {
  const storedTasks = await listStoredRows(PlanTask, change, {
    date: tasks.map(({ date }) => date),
  });
  await mergeRows(
    PlanTask,
    MUTABLE_KINDS.tasks,
    change,
    storedTasks,
    resolvePlans(storedTasks, tasks),
  );
}
