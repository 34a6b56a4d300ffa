// A learner's change counter, and the rows written after a given value of it.
import { selectRows } from '../../server/database.js';
import { createNotFoundError } from '../../server/errors.js';
import { defineStatement, runStatement } from '../../server/preparedStatement.js';
import {
  aggregateJson,
  ATTEMPT_COLUMNS,
  ATTEMPT_COUNT,
  FLAG_COLUMNS,
  MASTERY_COLUMNS,
  PROGRESS_COLUMNS,
  TASK_COLUMNS,
} from './columns.js';

const PAGE_ROW_COUNT = 500;

const RAISE_COUNTER = `
  UPDATE learner_profiles SET change_counter = change_counter + 1 WHERE user_id = $userId
  RETURNING change_counter AS "changeId"`;

/**
 * Must precede every write to flags, progress or tasks. The row lock lasts until the commit, so
 * counter order is commit order and a reader that follows the counter misses nothing.
 * @returns {Promise<{ userId, changeId, transaction }>} The `change` that writers take.
 */
export async function beginChange({ database }, userId, transaction) {
  const [row] = await selectRows(database, RAISE_COUNTER, { userId }, transaction);
  if (!row) throw createNotFoundError('account');
  return { userId, changeId: row.changeId, transaction };
}

// A page ends on a whole change, so it can hold slightly more than PAGE_ROW_COUNT rows of a kind.
const selectPageEnd = (table) => `(
  SELECT change_id FROM ${table} WHERE user_id = $userId AND change_id > $cursor::bigint
  ORDER BY change_id OFFSET ${PAGE_ROW_COUNT} LIMIT 1)`;

const selectPageRows = (table, columns) =>
  aggregateJson(`SELECT ${columns} FROM ${table}
    WHERE user_id = $userId AND change_id > $cursor::bigint AND change_id <= page.last_change_id`);

// One statement, so that the rows, the cursor and the count come from one snapshot.
const SELECT_PAGE = defineStatement(
  'select_page',
  `
  WITH page AS MATERIALIZED (
    SELECT change_counter,
      least(change_counter, ${selectPageEnd('attempts')}, ${selectPageEnd('plan_tasks')}) AS last_change_id
    FROM learner_profiles WHERE user_id = $userId
  )
  SELECT change_counter AS "changeCounter", last_change_id AS "lastChangeId",
    ${ATTEMPT_COUNT} AS "attemptCount",
    ${selectPageRows('attempts', ATTEMPT_COLUMNS)} AS attempts,
    ${selectPageRows('mastery', MASTERY_COLUMNS)} AS mastery,
    ${selectPageRows('lesson_progress', PROGRESS_COLUMNS)} AS progress,
    ${selectPageRows('flags', FLAG_COLUMNS)} AS flags,
    ${selectPageRows('plan_tasks', TASK_COLUMNS)} AS tasks
  FROM page`,
);

/** `reset` means that `cursor` is ahead of this database, which must have been restored. */
export async function listChanges({ database }, userId, cursor) {
  const [page] = await runStatement(database, SELECT_PAGE, { userId, cursor });
  if (!page) throw createNotFoundError('account');
  const { changeCounter, lastChangeId, attemptCount, ...changes } = page;
  return {
    cursor: lastChangeId,
    more: lastChangeId < changeCounter,
    reset: cursor > changeCounter,
    attemptCount,
    changes,
  };
}
