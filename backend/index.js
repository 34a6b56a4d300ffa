// The production entry point.
import closeWithGrace from 'close-with-grace';
import { createSmtpMail } from './adapters/smtpMail.js';
import { systemClock } from './adapters/systemClock.js';
import { createServer } from './server/createServer.js';
import { describeFailure } from './server/database.js';
import { readProductionSettings } from './server/settings.js';

try {
  const settings = readProductionSettings(process.env);
  const mail = createSmtpMail(settings);
  const server = await createServer({ settings, mail, clock: systemClock });
  const { logger } = server.context;
  closeWithGrace({ logger }, async ({ err: error }) => {
    if (error) logger.error({ err: error }, 'uncaught error');
    await server.close();
    await mail.waitForPendingSends();
  });
  logger.info({ host: settings.host, port: server.port }, 'listening');
} catch (error) {
  console.error(`Cannot start: ${describeFailure(error)}`);
  process.exit(1);
}
