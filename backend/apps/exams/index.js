import { sweepTests } from './changes.js';
import { defineModels } from './models.js';
import { exportUserData } from './results.js';
import { createRouter } from './routes.js';
import { packTables } from './schemas.js';

export const exams = { defineModels, createRouter, packTables, exportUserData, sweep: sweepTests };
