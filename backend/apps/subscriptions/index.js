import { createRouter } from './routes.js';
import { refreshDueSubscriptions } from './service.js';

export const subscriptions = { createRouter, sweep: refreshDueSubscriptions };
