// Usage: npm run dev [-- --lan] [-- --reset]
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import pg from 'pg';
import { spawnExpo } from './expoCli.js';
import { assertPortFree, listOwnAddresses } from './network.js';
import { getDatabaseUrl, prepareDatabase, withAdminClient } from './postgres.js';
import { seedSampleData, TEST_LOGINS } from './seed/index.js';
import { createDevServer } from './server/createDevServer.js';
import { createStandIns } from './server/standIns.js';

const DEFAULT_DATABASE_NAME = 'ascentile_dev';
const { APP_PORT = '8081', DATABASE_URL, PORT = '4000' } = process.env;
const CONTROL_PORT = Number(PORT) + 1;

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

/** Ends both on a signal, on an uncaught error, or when Expo exits. */
function registerShutdown(server, expo) {
  const shutdown = closeWithGrace(async ({ err: error }) => {
    if (error) console.error(error);
    expo.off('exit', shutdown.close).kill();
    await server.close();
    if (expo.exitCode) process.exit(expo.exitCode);
  });
  expo.on('exit', shutdown.close);
}

async function startDevelopment(options) {
  const host = options.lan ? '0.0.0.0' : '127.0.0.1';
  await assertPortFree(host, PORT, 'PORT');
  await assertPortFree(host, CONTROL_PORT, 'PORT');
  await assertPortFree(host, APP_PORT, 'APP_PORT');

  const lanAddresses = options.lan ? listOwnAddresses() : [];
  const server = await createDevServer({
    environment: {
      DATABASE_URL: await setUpDatabase(options),
      HOST: host,
      PORT,
    },
    standIns: createStandIns({
      onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    }),
    controlPort: CONTROL_PORT,
    allowedOrigins: lanAddresses.map((address) => `http://${address}:${APP_PORT}`),
  });
  // Sample data is written in the past, where a sweep would find it overdue.
  server.sweepJob.pause();
  await seedSampleData(server.context);
  server.sweepJob.resume();

  // dev/app/config.js replaces localhost with the host that the app was loaded from.
  const apiUrl = `http://localhost:${server.port}`;
  const expo = spawnExpo(
    'dev',
    ['start', '--port', APP_PORT, options.lan ? '--lan' : '--localhost'],
    {
      environment: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_CONTROL_URL: `http://localhost:${server.controlPort}`,
      },
    },
  );
  registerShutdown(server, expo);
  printDirections({ appUrl: `http://localhost:${APP_PORT}`, apiUrl });
}

try {
  await startDevelopment(
    parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } }).values,
  );
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
