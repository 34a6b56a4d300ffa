import { exportDownloads } from './downloads.js';
import { defineModels } from './models.js';
import { exportReports } from './reports.js';
import { createRouter } from './routes.js';
import { packTables } from './schemas.js';

async function exportUserData(context, userId) {
  return { ...(await exportReports(context, userId)), ...(await exportDownloads(context, userId)) };
}

export const content = { defineModels, createRouter, packTables, exportUserData };
