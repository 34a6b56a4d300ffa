import { pino } from 'pino';

// Sequelize errors carry their statement's parameters, which may be users' text.
const serializeError = ({ name, message, stack }) => ({ name, message, stack });

export const createLogger = (level) => pino({ level, serializers: { err: serializeError } });

/** Logs one line for each request. Headers, queries and bodies may hold secrets and are left out. */
export const logRequests = (logger) => (request, response, next) => {
  const { method, path } = request;
  const startedAt = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startedAt);
    logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
  });
  next();
};
