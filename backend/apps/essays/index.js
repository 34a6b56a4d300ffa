import { releaseExpiredClaims } from './grading.js';
import { defineModels } from './models.js';
import { exportUserData } from './queries.js';
import { createRouter } from './routes.js';
import { packTables } from './schemas.js';

export const essays = {
  defineModels,
  createRouter,
  packTables,
  exportUserData,
  sweep: releaseExpiredClaims,
};
