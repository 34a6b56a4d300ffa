// Flags, lesson progress and plan tasks: the synced rows that can change.
import { indexBy } from '@ascentile/rules/collections';
import { getNextTimestamp, MUTABLE_KINDS } from '@ascentile/rules/sync';
import { formatPlaceholders } from './database.js';

/** Stores a change made on this phone, unsynced. `kind` is a key of MUTABLE_KINDS. */
export async function saveLocalRow(sql, kind, row, now) {
  const { key, merge } = MUTABLE_KINDS[kind];
  const stored = await sql.get(`SELECT * FROM ${kind} WHERE ${key} = ?`, [row[key]]);
  const incoming = { ...row, updatedAt: getNextTimestamp(stored?.updatedAt, now) };
  await sql.upsert(kind, [{ ...(stored ? merge(stored, incoming) : incoming), synced: false }]);
}

/** Stores the server's rows. A local change that is still unsent is merged in and stays unsent. */
export async function saveServerRows(sql, kind, rows) {
  const { key, merge } = MUTABLE_KINDS[kind];
  const keys = rows.map((row) => row[key]);
  const unsentRows = await sql.all(
    `SELECT * FROM ${kind} WHERE synced = 0 AND ${key} IN ${formatPlaceholders(keys)}`,
    keys,
  );
  const unsentByKey = indexBy(unsentRows, (row) => row[key]);
  await sql.upsert(
    kind,
    rows.map((row) => {
      const unsent = unsentByKey.get(row[key]);
      return unsent ? { ...merge(row, unsent), synced: false } : row;
    }),
  );
}
