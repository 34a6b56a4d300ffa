import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { listDomainParts } from './domains.js';
import { createNotFoundError, toApiError } from './errors.js';
import { logRequests } from './logging.js';

// A reply this small fits TCP's first flight, so compressing it would only cost CPU time.
const COMPRESSION_THRESHOLD = '12kb';

export function createHttpApp(context) {
  const app = express();
  app.set('trust proxy', context.settings.proxyCount);
  app.set('etag', false);
  app.use(logRequests(context.logger));
  app.use(helmet());
  // Any origin may call: credentials are bearer tokens, which a browser never attaches by itself.
  app.use(cors({ exposedHeaders: ['X-Server-Time'], maxAge: 7200 }));
  app.use(compression({ threshold: COMPRESSION_THRESHOLD }));
  app.use((request, response, next) => {
    response.set({ 'X-Server-Time': context.clock.now(), 'Cache-Control': 'no-store' });
    next();
  });
  app.use(express.json({ limit: '1mb' }));

  app.get('/health', async (request, response) => {
    await context.database.authenticate();
    response.json({ status: 'ok' });
  });
  for (const createRouter of listDomainParts('createRouter')) app.use(createRouter(context));

  app.use(() => {
    throw createNotFoundError('address');
  });
  app.use((error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = toApiError(error, context.logger);
    response.status(apiError.status).json(apiError);
  });
  return app;
}
