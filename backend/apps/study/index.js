import { defineModels } from './models.js';
import { createRouter } from './routes.js';
import { exportUserData } from './userData.js';

export const study = { defineModels, createRouter, exportUserData };
