// Runs the operator's commands in a copy of the project that has no dev/ and no test/.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { PACK_DIRECTORY } from '../../content/build/packChecksum.js';
import { createTestDatabase } from '../support/database.js';
import { createHttpClient } from '../support/http.js';
import { waitUntil } from '../support/waitUntil.js';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

function copyProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'ascentile-'));
  for (const name of ['package.json', 'backend'])
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => smtpServer.close(),
  };
}

const cwd = copyProject();
const database = await createTestDatabase({ empty: true });
const smtp = await startSmtpServer();
after(() => rmSync(cwd, { recursive: true }));
after(database.drop);
after(smtp.close);

const env = {
  ...process.env,
  DATABASE_URL: database.url,
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Ascentile <hello@example.com>',
  APP_SECRET: 'a-secret-for-this-test',
  HOST: '127.0.0.1',
  PORT: '0',
};

function runScript(name, args = [], overrides = {}) {
  return spawnSync('npm', ['run', '--silent', name, '--', ...args], {
    cwd,
    env: { ...env, ...overrides },
    encoding: 'utf8',
  });
}

test('the server refuses to start without a setting, in one line', () => {
  const { status, stderr } = runScript('start', [], { APP_SECRET: '' });
  assert.deepEqual([status, stderr], [1, 'Cannot start: APP_SECRET is not set\n']);
});

test('a release works from settings alone', async (t) => {
  await t.test('the server refuses to start with a migration pending', () => {
    assert.match(
      runScript('start').stderr,
      /^Cannot start: migration .* is pending: run "npm run migrate"\n$/,
    );
  });

  await t.test('migrate, content:import and tutor:add succeed', () => {
    const results = [
      runScript('migrate'),
      runScript('content:import', [PACK_DIRECTORY]),
      runScript('tutor:add', [
        '--email',
        ' Tutor@Example.com',
        '--name',
        'Sam Carter',
        '--timezone',
        'europe/london',
      ]),
    ];
    assert.deepEqual(
      results.map(({ status, stderr }) => [status, stderr]),
      Array(3).fill([0, '']),
    );
  });

  // Spawned without npm, so that the signal and the exit code are the server's own.
  const [, ...startArgs] = JSON.parse(
    readFileSync(path.join(cwd, 'package.json')),
  ).scripts.start.split(' ');
  const server = spawn(process.execPath, startArgs, { cwd, env });
  t.after(() => server.kill('SIGKILL'));
  let log = '';
  server.stdout.on('data', (data) => (log += data));
  const url = `http://127.0.0.1:${await waitUntil(() => /"port":(\d+)/.exec(log)?.[1])}`;
  const anonymous = createHttpClient(url);

  async function signIn(email) {
    await anonymous.post('/auth/code', { email });
    const [, code] = /code is (\d{6})/.exec(smtp.messages.at(-1));
    return { code, ...(await anonymous.post('/auth/verify', { email, code })).body };
  }

  await t.test('the health check answers', async () => {
    assert.equal((await anonymous.get('/health')).status, 200);
  });

  await t.test('a learner signs in through SMTP and gets the course', async () => {
    const { token } = await signIn('learner@example.com');
    assert.equal((await createHttpClient(url, token).get('/topics')).body.topics.length, 36);
  });

  await t.test('the added tutor signs in as a tutor', async () => {
    assert.equal((await signIn('tutor@example.com')).user.role, 'tutor');
  });

  await t.test('a test login’s address is an ordinary new learner', async () => {
    const { user, profile } = await signIn('subscriber@example.com');
    assert.deepEqual([user.displayName, profile.subscriptionStatus], ['', 'trialing']);
  });

  await t.test('the log holds no address, code or token', async () => {
    const { code, token } = await signIn('private@example.com');
    await createHttpClient(url, token).get('/me');
    await waitUntil(() => log.includes('"path":"/me"'));
    assert.doesNotMatch(log, new RegExp(`private@|"${code}"|${token}`));
  });

  await t.test('SIGTERM shuts it down cleanly', async () => {
    server.kill('SIGTERM');
    assert.deepEqual(await once(server, 'exit'), [0, null]);
  });
});
