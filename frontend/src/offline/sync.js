// The phone's half of the protocol in docs/sync.md.
import { saveServerAttempts } from './attempts.js';
import { readDocument, writeDocument } from './documents.js';
import { saveServerRows } from './mutableRows.js';
import {
  clearRejections,
  countOutbox,
  markAllUnsynced,
  readOutbox,
  settleOutbox,
  SYNCED_KINDS,
} from './outbox.js';
import { deleteSupersededTasks } from './tasks.js';

const CURSOR_KEY = 'syncCursor';

// A newer server may send fields that this version of the app has no column for.
async function toLocalRows(sql, kind, serverRows) {
  const columns = await sql.all('SELECT name FROM pragma_table_info(?)', [kind]);
  return serverRows.map((row) => ({
    ...Object.fromEntries(columns.map(({ name }) => [name, row[name]])),
    synced: true,
  }));
}

async function applyChanges(sql, changes) {
  await deleteSupersededTasks(sql, changes.tasks);
  for (const kind of SYNCED_KINDS.filter((name) => changes[name].length > 0)) {
    const rows = await toLocalRows(sql, kind, changes[kind]);
    await (kind === 'attempts' ? saveServerAttempts(sql, rows) : saveServerRows(sql, kind, rows));
    await clearRejections(sql, kind, rows);
  }
}

/** Applies one reply and returns what is left to do: 'continue', 'resend' or 'done'. */
async function applyReply(sql, outbox, reply) {
  await settleOutbox(sql, outbox, reply.rejected);
  await applyChanges(sql, reply.changes);
  const { unsentCount, unsentAnswerCount } = await countOutbox(sql);
  const { attemptCount } = await sql.get('SELECT total(attempts) AS attemptCount FROM mastery');
  const countsDiffer =
    unsentAnswerCount === 0 && !reply.more && attemptCount !== reply.attemptCount;
  if (reply.reset || countsDiffer) {
    await markAllUnsynced(sql);
    await writeDocument(sql, CURSOR_KEY, 0);
    return 'resend';
  }
  await writeDocument(sql, CURSOR_KEY, reply.cursor);
  return reply.more || unsentCount > 0 ? 'continue' : 'done';
}

/** Pushes and pulls until both sides agree. The caller runs one at a time. */
export async function synchronize({ api, database }) {
  let resendCount = 0;
  let outcome;
  do {
    const { cursor, outbox } = await database.read(async (sql) => ({
      cursor: await readDocument(sql, CURSOR_KEY),
      outbox: await readOutbox(sql),
    }));
    const reply = await api.study.sync({ cursor, ...outbox });
    outcome = await database.write((sql) => applyReply(sql, outbox, reply));
    if (outcome === 'resend' && ++resendCount > 1)
      throw new Error('attempt counts differ after a full resend');
  } while (outcome !== 'done');
}
