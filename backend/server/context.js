import { openDatabase } from './database.js';
import { listDomainParts } from './domains.js';

/**
 * Returns the first argument of every service function: `database`, `models`, `listDomainParts` and
 * the given `dependencies`. The server adds `logger` and `realtime`.
 */
export function createContext(dependencies) {
  const database = openDatabase(dependencies.settings);
  for (const defineModels of listDomainParts('defineModels')) defineModels(database);
  return { ...dependencies, database, models: database.models, listDomainParts };
}
