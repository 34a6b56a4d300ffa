import { defineModels } from './models.js';
import { createRouter } from './routes.js';

export const study = { defineModels, createRouter };
