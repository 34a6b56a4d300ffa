import { once } from 'node:events';
import { createServer } from '@ascentile/backend/server/createServer.js';
import { readServerSettings } from '@ascentile/backend/server/settings.js';
import { createControlApi } from './controlApi.js';

const DEFAULT_ENVIRONMENT = { APP_SECRET: 'development-only-secret', LOG_LEVEL: 'warn' };

/** Starts the real server with `standIns`, and the control API beside it. */
export async function createDevServer({ environment, standIns, controlPort = 0, allowedOrigins }) {
  const settings = readServerSettings({ ...DEFAULT_ENVIRONMENT, ...environment });
  const server = await createServer({ settings, ...standIns });
  const controlServer = createControlApi(server.context, allowedOrigins).listen(
    controlPort,
    settings.host,
  );
  await once(controlServer, 'listening');
  return {
    ...server,
    controlPort: controlServer.address().port,
    async close() {
      controlServer.close();
      controlServer.closeAllConnections();
      await server.close();
    },
  };
}
