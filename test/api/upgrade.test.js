// Upgrades a database that holds a learner's records in the schema of migration 014.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openDatabase, selectRows } from '../../backend/server/database.js';
import { applyMigrations } from '../../backend/server/migrations.js';
import { createTestDatabase } from '../support/database.js';

const USER_ID = randomUUID();

// Each topic has the questions `<topic>-1` to `<topic>-3`, and the third is reserved.
const INSERT_RECORDS = `
  INSERT INTO topics (id, section, type, name, "order", classic_only, checksum)
  SELECT id, 'quant', 'PS', id, 1, false, ''
  FROM unnest(ARRAY['answered', 'flagged', 'lesson', 'set', 'unused']) id;
  INSERT INTO questions (id, topic_id, family_id, type, stem, choices, correct_index, explanation,
    difficulty, reserved, checksum)
  SELECT id || '-' || number, id, id, 'PS', 'Stem', '[]', 0, 'Explanation', 0, number = 3, ''
  FROM topics, generate_series(1, 3) number;
  INSERT INTO lessons (id, topic_id, title, "order", level, steps, est_minutes, version, checksum)
  VALUES ('introduction', 'lesson', 'Introduction', 1, 0, '[]', 5, 1, '');

  INSERT INTO users VALUES ('${USER_ID}', 'alex@example.com', 'learner', 'Alex', 'UTC', now());
  INSERT INTO learner_profiles (user_id, trial_started_at, trial_ends_at, subscription_status)
  VALUES ('${USER_ID}', now(), now(), 'expired');
  INSERT INTO attempts VALUES ('${USER_ID}', 'attempt', 'answered-1', 'answered', 'answered', 0, 0,
    true, 60, 'practice', now(), 1);
  INSERT INTO flags VALUES ('${USER_ID}', 'flagged-1', true, now(), 2);
  INSERT INTO plan_tasks
  SELECT '${USER_ID}', kind, 'plan', current_date, 0, kind, ref_id, 1, 10, 5, 'new', false, now(), 3
  FROM (VALUES ('set', 'set'), ('lesson', 'introduction')) tasks (kind, ref_id);
  INSERT INTO threads VALUES ('${randomUUID()}', '${USER_ID}', NULL, NULL, NULL, 'answered-1',
    'Stem', 'open', now(), now(), 'learner', 'Why A?', 1, 0, 0, 0, 4);
  INSERT INTO messages
  SELECT '${randomUUID()}', id, 1, learner_id, 'message', 'Why A?', now() FROM threads`;

const SELECT_RECORDS = [
  'users',
  'learner_profiles',
  'attempts',
  'flags',
  'plan_tasks',
  'threads',
  'messages',
]
  .map((table) => `SELECT to_jsonb(${table}) AS record FROM ${table}`)
  .join(' UNION ALL ');

const { url, drop } = await createTestDatabase({ empty: true });
const database = openDatabase({ databaseUrl: url });
after(async () => {
  await database.close();
  await drop();
});

const listRecords = () => selectRows(database, `${SELECT_RECORDS} ORDER BY record`);

await applyMigrations(database, { to: '014-exams.sql' });
await database.query(INSERT_RECORDS);
const recordsBeforeUpgrade = await listRecords();
await applyMigrations(database);

test('an upgrade leaves the learner’s records intact', async () => {
  assert.equal(recordsBeforeUpgrade.length, 8);
  assert.deepEqual(await listRecords(), recordsBeforeUpgrade);
});

test('an upgrade records flagged questions and studied topics as downloaded', async () => {
  const rows = await selectRows(
    database,
    'SELECT unnest(question_ids) AS id FROM question_downloads WHERE user_id = $userId ORDER BY id',
    { userId: USER_ID },
  );
  assert.deepEqual(
    rows.map(({ id }) => id),
    ['answered-1', 'answered-2', 'flagged-1', 'lesson-1', 'lesson-2', 'set-1', 'set-2'],
  );
});
