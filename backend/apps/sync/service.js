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

const UNKNOWN_QUESTION = 'questionId: No such question.';

const createVerdicts = (kind, ids, reason) => ids.map((id) => ({ kind, id, reason }));

/** Stores the rows and returns the verdicts for those that refer to nothing. */
function pushMutableRows(context, userId, { flags, progress, tasks }, timeRange) {
  const clampTimes = (rows) =>
    rows.map((row) => ({
      ...row,
      updatedAt: toIsoString(clamp(toEpochMs(row.updatedAt), ...timeRange)),
    }));

  return context.database.transaction(async (transaction) => {
    const change = await beginChange(context, userId, transaction);
    const saveRows = (save, rows) =>
      rows.length > 0 ? save(context, change, clampTimes(rows)) : [];
    await saveRows(saveTasks, tasks);
    return [
      ...createVerdicts('flags', await saveRows(saveFlags, flags), UNKNOWN_QUESTION),
      ...createVerdicts(
        'progress',
        await saveRows(saveProgress, progress),
        'lessonId: No such lesson.',
      ),
    ];
  });
}

/** The page for a phone that lacked nothing but `change`, which needs no further query. */
function createPage({ changeId, attemptCount, attempts, mastery }) {
  const changes = { attempts, mastery, progress: [], flags: [], tasks: [] };
  return { cursor: changeId, more: false, reset: false, attemptCount, changes };
}

export async function syncLearner(context, user, request) {
  const cursor = request.cursor ?? 0;
  const { rows, rejected } = parseRows(request);
  const timeRange = [toEpochMs(user.createdAt), context.clock.now()];
  const hasMutableRows = Object.keys(MUTABLE_KINDS).some((kind) => rows[kind].length > 0);

  if (rows.attempts.length > 0) {
    const { rejectedIds, change } = await appendAttempts(
      context,
      user.id,
      clampAttemptTimes(rows.attempts, ...timeRange),
    );
    rejected.push(...createVerdicts('attempts', rejectedIds, UNKNOWN_QUESTION));
    if (!hasMutableRows && change?.changeId === cursor + 1)
      return { ...createPage(change), rejected };
  }
  if (hasMutableRows) rejected.push(...(await pushMutableRows(context, user.id, rows, timeRange)));
  return { ...(await listChanges(context, user.id, cursor)), rejected };
}
