// Each test server gets its own copy of a template database that holds the built course.
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MIGRATIONS_DIRECTORY } from '../../backend/server/migrations.js';
import { readPackChecksum } from '../../content/build/packChecksum.js';
import { hashText, listFiles } from '../../content/build/sources.js';
import {
  getDatabaseUrl,
  hasDatabase,
  prepareDatabase,
  withAdminClient,
} from '../../dev/postgres.js';

// The prefix differs between checkouts, which may share one PostgreSQL server.
const TEMPLATE_PREFIX = `ascentile_template_${hashText(MIGRATIONS_DIRECTORY)}_`;

function getTemplateName() {
  const packChecksum = readPackChecksum();
  if (!packChecksum) throw new Error('the course is not built: run "npm run content:build"');
  const hash = createHash('sha256').update(packChecksum);
  for (const filePath of listFiles(MIGRATIONS_DIRECTORY)) hash.update(readFileSync(filePath));
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 16);
}

// The template takes its name only when complete, so a failed build is never reused.
async function replaceTemplate(client, templateName) {
  const { rows } = await client.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of rows) await client.query(`DROP DATABASE ${datname} (FORCE)`);
  await prepareDatabase(client, `${TEMPLATE_PREFIX}new`);
  await client.query(`ALTER DATABASE ${TEMPLATE_PREFIX}new RENAME TO ${templateName}`);
}

/** Returns the `url` of a new database and the function to `drop` it. `empty` skips the template. */
export async function createTestDatabase({ empty = false } = {}) {
  const name = `ascentile_test_${randomUUID().slice(0, 8)}`;
  await withAdminClient(async (client) => {
    // Test files run in parallel. The lock is released with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const templateName = empty ? 'template0' : getTemplateName();
    if (!(await hasDatabase(client, templateName))) await replaceTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateName}`);
  });
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => withAdminClient((client) => client.query(`DROP DATABASE ${name} (FORCE)`)),
  };
}
