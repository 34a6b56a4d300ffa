// The rows that the server has not yet acknowledged, and those that it refused.
import { MAX_SYNC_ROWS, MUTABLE_KINDS } from '@ascentile/rules/sync';
import { deleteAttempt } from './attempts.js';
import { formatPlaceholders } from './database.js';

export const SYNCED_KINDS = ['attempts', ...Object.keys(MUTABLE_KINDS)];

const getKeyColumn = (kind) => MUTABLE_KINDS[kind]?.key ?? 'id';
const getTimeColumn = (kind) => (kind === 'attempts' ? 'answeredAt' : 'updatedAt');

/** Returns the next request's rows, oldest first, by kind. */
export async function readOutbox(sql) {
  const outbox = {};
  for (const kind of SYNCED_KINDS) {
    outbox[kind] = await sql.all(
      `SELECT * FROM ${kind} WHERE synced = 0 ORDER BY ${getTimeColumn(kind)} LIMIT ${MAX_SYNC_ROWS}`,
    );
  }
  return outbox;
}

/** Returns `unsentAnswerCount`, `unsentCount` (rows of every kind) and `rejectedCount`. */
export function countOutbox(sql) {
  const countUnsent = (kind) => `(SELECT count(*) FROM ${kind} WHERE synced = 0)`;
  return sql.get(
    `SELECT ${countUnsent('attempts')} AS unsentAnswerCount,
       ${SYNCED_KINDS.map(countUnsent).join(' + ')} AS unsentCount,
       (SELECT count(*) FROM rejected_rows) AS rejectedCount`,
  );
}

// Matching the timestamp too leaves out a row that changed while the request was in flight.
function markSynced(sql, kind, rows) {
  const columns = [getKeyColumn(kind), getTimeColumn(kind)];
  return sql.run(
    `UPDATE ${kind} SET synced = 1
     WHERE synced = 0 AND (${columns.join(', ')}) IN (VALUES ${rows.map(() => '(?, ?)').join(', ')})`,
    rows.flatMap((row) => columns.map((column) => row[column])),
  );
}

async function quarantineRow(sql, row, { kind, id, reason }) {
  await sql.upsert('rejected_rows', [{ kind, id, reason, body: JSON.stringify(row) }]);
  if (kind === 'attempts') await deleteAttempt(sql, row);
  else await sql.run(`DELETE FROM ${kind} WHERE ${getKeyColumn(kind)} = ?`, [id]);
}

/** Applies the server's verdicts to the rows of `outbox`, which were just sent. */
export async function settleOutbox(sql, outbox, rejected) {
  for (const kind of SYNCED_KINDS) {
    if (outbox[kind].length > 0) await markSynced(sql, kind, outbox[kind]);
  }
  for (const verdict of rejected) {
    const row = outbox[verdict.kind].find(
      (sent) => sent[getKeyColumn(verdict.kind)] === verdict.id,
    );
    await quarantineRow(sql, row, verdict);
  }
}

/** Forgets the rejections of `rows`, which the server has turned out to hold. */
export function clearRejections(sql, kind, rows) {
  const ids = rows.map((row) => row[getKeyColumn(kind)]);
  return sql.run(`DELETE FROM rejected_rows WHERE kind = ? AND id IN ${formatPlaceholders(ids)}`, [
    kind,
    ...ids,
  ]);
}

export async function markAllUnsynced(sql) {
  for (const kind of SYNCED_KINDS) await sql.run(`UPDATE ${kind} SET synced = 0`);
}
