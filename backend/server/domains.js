import { accounts } from '../apps/accounts/index.js';
import { content } from '../apps/content/index.js';
import { study } from '../apps/study/index.js';
import { sync } from '../apps/sync/index.js';
import { essays } from '../apps/essays/index.js';
import { exams } from '../apps/exams/index.js';
import { messaging } from '../apps/messaging/index.js';
import { privacy } from '../apps/privacy/index.js';
import { subscriptions } from '../apps/subscriptions/index.js';
import { tutoring } from '../apps/tutoring/index.js';

/**
 * @typedef {object} Domain What one directory under apps/ contributes. Every part is optional.
 * @property {(database) => void} defineModels
 * @property {(context) => import('express').Router} createRouter
 * @property {(context) => Record<string, (caller, payload) => Promise<object>>} createSocketHandlers
 * @property {(context) => Promise<void>} sweep Settles deadlines. Any process may run it at any time.
 * @property {(context, userId) => Promise<object>} exportUserData The learner's records, by name.
 * @property {(context, userId, transaction) => Promise<void>} beforeUserDeletion Undoes what a
 *   cascading delete cannot.
 * @property {import('../apps/content/pack.js').PackTable[]} packTables
 */

/** @type {Domain[]} */
const DOMAINS = [
  // Routers are tried in this order, so the busiest comes first.
  sync,
  accounts,
  subscriptions,
  content,
  study,
  tutoring,
  messaging,
  essays,
  exams,
  privacy,
];

/** Returns the `part` of every domain that has it. */
export const listDomainParts = (part) => DOMAINS.flatMap((domain) => domain[part] ?? []);
