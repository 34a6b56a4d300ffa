// One sync pushes a phone's rows and pulls what it lacks. docs/sync.md describes the protocol.
import { clamp } from '@ascentile/rules/collections';
import { clampAttemptTimes, MUTABLE_KINDS } from '@ascentile/rules/sync';
import { toEpochMs, toIsoString } from '@ascentile/rules/time';
import { parseInput } from '../../server/validation.js';
import {
  appendAttempts,
  beginChange,
  listChanges,
  saveFlags,
  saveProgress,
  saveTasks,
} from '../study/service.js';
import { ROW_SCHEMAS } from './schemas.js';

function parseRows(request) {
  const rows = {};
  const rejected = [];
  for (const [kind, schema] of Object.entries(ROW_SCHEMAS)) {
    rows[kind] = request[kind].flatMap((row) => {
      try {
        return [parseInput(schema, row)];
      } catch (error) {
        const id = row?.[MUTABLE_KINDS[kind]?.key ?? 'id'];
        rejected.push({ kind, id: typeof id === 'string' ? id : null, reason: error.message });
        return [];
      }
    });
  }
  return { rows, rejected };
}

/** Stores `rows` and returns the verdicts for those that refer to nothing. */
async function pushRows(context, user, rows, transaction) {
  const change = await beginChange(context, user.id, transaction);
  const timeRange = [toEpochMs(user.createdAt), context.clock.now()];
  const clampUpdatedAt = (row) => ({
    ...row,
    updatedAt: toIsoString(clamp(toEpochMs(row.updatedAt), ...timeRange)),
  });
  const rejected = [];
  const rejectRows = (kind, ids, reason) =>
    rejected.push(...ids.map((id) => ({ kind, id, reason })));

  if (rows.attempts.length > 0) {
    const ids = await appendAttempts(
      context,
      change,
      clampAttemptTimes(rows.attempts, ...timeRange),
    );
    rejectRows('attempts', ids, 'questionId: No such question.');
  }
  if (rows.flags.length > 0) {
    const ids = await saveFlags(context, change, rows.flags.map(clampUpdatedAt));
    rejectRows('flags', ids, 'questionId: No such question.');
  }
  if (rows.progress.length > 0) {
    const ids = await saveProgress(context, change, rows.progress.map(clampUpdatedAt));
    rejectRows('progress', ids, 'lessonId: No such lesson.');
  }
  if (rows.tasks.length > 0) await saveTasks(context, change, rows.tasks.map(clampUpdatedAt));
  return rejected;
}

export async function syncLearner(context, user, request) {
  const { rows, rejected } = parseRows(request);
  if (Object.values(rows).some((list) => list.length > 0)) {
    rejected.push(
      ...(await context.database.transaction((transaction) =>
        pushRows(context, user, rows, transaction),
      )),
    );
  }
  return { ...(await listChanges(context, user.id, request.cursor ?? 0)), rejected };
}
