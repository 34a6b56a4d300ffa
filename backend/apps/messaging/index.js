import { defineModels } from './models.js';
import { exportUserData } from './queries.js';
import { createRouter } from './routes.js';
import { createSocketHandlers } from './sockets.js';

export const messaging = { defineModels, createRouter, createSocketHandlers, exportUserData };
