import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execFileSync } from 'node:child_process';
import { assertConverged } from '../support/convergence.js';
import { createTestDatabase } from '../support/database.js';
import { createHttpClient } from '../support/http.js';
import { openPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';

test('a dump restored into an empty database serves the same accounts, and phones resend what it lacks', async (t) => {
  const original = await startServer();
  t.after(original.close);
  const learner = await original.createLearner({ minutesPerDay: null });
  const phone = await openPhone(t, original, learner);
  const attempts = await phone.practise('sc-verbs', 3);
  await phone.account.queue.sync();

  const dump = execFileSync('pg_dump', [original.databaseUrl], { maxBuffer: Infinity });
  attempts.push(...(await phone.practise('sc-verbs', 4)));
  await phone.account.queue.sync();

  const database = await createTestDatabase({ empty: true });
  execFileSync('psql', ['--quiet', '--set=ON_ERROR_STOP=1', database.url], { input: dump });
  const restored = await startServer({ databaseUrl: database.url });
  t.after(() => restored.close().then(database.drop));

  assert.equal(
    (await createHttpClient(restored.url, learner.token).get('/me')).body.user.id,
    learner.id,
  );

  await t.test('when the phone’s cursor is ahead of the server', async () => {
    phone.adapters.apiUrl = restored.url;
    await phone.restart();
    await phone.account.queue.sync();
    await assertConverged(restored, [phone], attempts);
  });

  await t.test('when only the attempt counts differ', async () => {
    await restored.context.database.query('DELETE FROM attempts; DELETE FROM mastery');
    await phone.account.queue.sync();
    await assertConverged(restored, [phone], attempts);
  });
});
