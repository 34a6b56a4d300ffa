import { deleteExpiredCodes } from './codes.js';
import { defineModels } from './models.js';
import { createRouter } from './routes.js';
import { deleteExpiredLimits } from './sendLimits.js';
import { deleteExpiredSessions, disconnectEndedSessions } from './sessions.js';

async function sweep(context) {
  await disconnectEndedSessions(context);
  await deleteExpiredCodes(context);
  await deleteExpiredSessions(context);
  await deleteExpiredLimits(context);
}

export const accounts = { defineModels, createRouter, sweep };
