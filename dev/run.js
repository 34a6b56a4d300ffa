// Usage: npm run dev [-- --lan] [-- --reset]
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import pg from 'pg';
import { spawnExpo } from './expoCli.js';
import { getDatabaseUrl, prepareDatabase, withAdminClient } from './postgres.js';
import { seedSampleData, TEST_LOGINS } from './seed/index.js';
import { createDevServer } from './server/createDevServer.js';
import { createStandIns } from './server/standIns.js';

const DEFAULT_DATABASE_NAME = 'ascentile_dev';
const { APP_PORT = '8081', DATABASE_URL, PORT = '4000' } = process.env;

function findLanAddress() {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry) throw new Error('--lan needs a network connection');
  return entry.address;
}

async function setUpDatabase({ reset }) {
  if (reset && DATABASE_URL)
    throw new Error(`--reset drops only ${DEFAULT_DATABASE_NAME}: unset DATABASE_URL`);
  const databaseName =
    (DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1)) || DEFAULT_DATABASE_NAME;
  await withAdminClient(async (client) => {
    if (reset) await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
    await prepareDatabase(client, databaseName);
  });
  return getDatabaseUrl(databaseName);
}

function printDirections({ appUrl, apiUrl }) {
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(28)}${description}`);
  console.log(`\nApp  ${appUrl}\nAPI  ${apiUrl}\n`);
  console.log('Sign in with any address: the code appears here and in the dev panel.');
  console.log(`Test logins, one tap in the dev panel:\n${logins.join('\n')}\n`);
}

async function start(options) {
  const hostname = options.lan ? findLanAddress() : 'localhost';
  const appUrl = `http://${hostname}:${APP_PORT}`;
  const server = await createDevServer({
    environment: {
      DATABASE_URL: await setUpDatabase(options),
      HOST: options.lan ? '0.0.0.0' : '127.0.0.1',
      PORT,
    },
    standIns: createStandIns({
      onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    }),
    controlPort: Number(PORT) + 1,
    allowedOrigins: [appUrl],
  });
  // Sample data is written in the past, where a sweep would find it overdue.
  server.sweepJob.pause();
  await seedSampleData(server.context);
  server.sweepJob.resume();

  const apiUrl = `http://${hostname}:${server.port}`;
  const expo = spawnExpo(
    'dev',
    ['start', '--port', APP_PORT, options.lan ? '--lan' : '--localhost'],
    {
      environment: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_CONTROL_URL: `http://${hostname}:${server.controlPort}`,
      },
    },
  );
  const shutdown = closeWithGrace(async () => {
    expo.kill();
    await server.close();
  });
  expo.on('exit', () => shutdown.close());
  printDirections({ appUrl, apiUrl });
}

try {
  await start(
    parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } }).values,
  );
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
