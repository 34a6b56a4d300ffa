import { createRouter } from './routes.js';

export const privacy = { createRouter };
