import { applyMigrations } from '../server/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(
  async ({ database }) => {
    const names = await applyMigrations(database);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No migration is pending');
  },
  { requiresSchema: false },
);
