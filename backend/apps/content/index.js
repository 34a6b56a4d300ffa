import { defineModels } from './models.js';
import { exportReports } from './reports.js';
import { createRouter } from './routes.js';
import { packTables } from './schemas.js';

export const content = { defineModels, createRouter, packTables, exportUserData: exportReports };
