// What other domains may use.
export { appendAttempts } from './attemptLog.js';
export { listAttempts } from './attempts.js';
export { beginChange, listChanges } from './changes.js';
export { listTopicMasteries } from './mastery.js';
export { saveFlags, saveProgress, saveTasks } from './mutableRows.js';
