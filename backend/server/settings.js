import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database.js';

const createUrlSchema = (protocol, example) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

const DATABASE_VARIABLES = {
  databaseUrl: [
    'DATABASE_URL',
    z.string().regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user@host/database'),
  ],
};

const SERVER_VARIABLES = {
  ...DATABASE_VARIABLES,
  appSecret: ['APP_SECRET', z.string().min(16, 'must have at least 16 characters')],
  port: ['PORT', z.coerce.number().int().min(0).max(65535).default(4000)],
  host: ['HOST', z.string().default('127.0.0.1')],
  logLevel: [
    'LOG_LEVEL',
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['silent', 'error', 'warn', 'info']))
      .default('info'),
  ],
  databasePoolSize: [
    'DATABASE_POOL_SIZE',
    z.coerce.number().int().min(1).default(DEFAULT_POOL_SIZE),
  ],
  proxyCount: ['PROXY_COUNT', z.coerce.number().int().min(0).default(0)],
  codesPerIpPerHour: ['CODES_PER_IP_PER_HOUR', z.coerce.number().int().min(1).default(200)],
};

const MAIL_VARIABLES = {
  smtpUrl: ['SMTP_URL', createUrlSchema(/^smtps?$/, 'smtps://user:password@host')],
  mailFrom: ['MAIL_FROM', z.string().includes('@', 'must be an e-mail address')],
};

function readVariables(variables, environment) {
  const settings = {};
  const faults = [];
  for (const [field, [name, schema]] of Object.entries(variables)) {
    const value = environment[name]?.trim() || undefined;
    const result = schema.safeParse(value);
    if (result.success) settings[field] = result.data;
    else faults.push(value ? `${name}: ${result.error.issues[0].message}` : `${name} is not set`);
  }
  if (faults.length > 0) throw new Error(faults.join('; '));
  return settings;
}

export const readDatabaseSettings = (environment) => readVariables(DATABASE_VARIABLES, environment);

export const readServerSettings = (environment) => readVariables(SERVER_VARIABLES, environment);

export function readProductionSettings(environment) {
  return readVariables({ ...SERVER_VARIABLES, ...MAIL_VARIABLES }, environment);
}
