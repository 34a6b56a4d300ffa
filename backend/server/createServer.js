import { once } from 'node:events';
import http from 'node:http';
import { Cron } from 'croner';
import { createContext } from './context.js';
import { listDomainParts } from './domains.js';
import { createHttpApp } from './http.js';
import { createLogger } from './logging.js';
import { assertMigrated } from './migrations.js';
import { createRealtime } from './realtime.js';
import { acceptSockets } from './sockets.js';

const SWEEP_SCHEDULE = '*/30 * * * * *';

async function sweepDeadlines(context) {
  for (const sweep of listDomainParts('sweep')) {
    await sweep(context).catch((error) => context.logger.error({ err: error }, 'sweep failed'));
  }
}

/**
 * Starts the API on `settings.host` and `settings.port`. `mail`, `billing` and `videoCall` implement
 * the interfaces in ports/; the last two are null when no provider is set up.
 */
export async function createServer({ settings, mail, billing = null, videoCall = null, clock }) {
  const logger = createLogger(settings.logLevel);
  const context = createContext({ settings, mail, billing, videoCall, clock, logger });
  await assertMigrated(context.database);
  context.realtime = createRealtime(context);

  const httpServer = http.createServer(createHttpApp(context));
  context.realtime.io.attach(httpServer);
  acceptSockets(context);
  await once(httpServer.listen(settings.port, settings.host), 'listening');

  let lastSweep;
  const sweep = () => (lastSweep = sweepDeadlines(context));
  const sweepJob = new Cron(SWEEP_SCHEDULE, { protect: true }, sweep);

  return {
    context,
    port: httpServer.address().port,
    sweep,
    sweepJob,
    async close() {
      sweepJob.stop();
      await lastSweep;
      await context.realtime.close();
      await context.database.close();
    },
  };
}
