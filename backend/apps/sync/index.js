import { createRouter } from './routes.js';

export const sync = { createRouter };
