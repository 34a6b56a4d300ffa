import { systemClock } from '../adapters/systemClock.js';
import { createContext } from '../server/context.js';
import { describeFailure } from '../server/database.js';
import { assertMigrated } from '../server/migrations.js';
import { readDatabaseSettings } from '../server/settings.js';

/** Runs an operator's `command(context)`. A failure prints its message and exits with status 1. */
export async function runCommand(command, { requiresSchema = true } = {}) {
  let context;
  try {
    context = createContext({ settings: readDatabaseSettings(process.env), clock: systemClock });
    if (requiresSchema) await assertMigrated(context.database);
    await command(context);
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  } finally {
    await context?.database.close();
  }
}
