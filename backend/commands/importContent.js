// Usage: npm run content:import [-- DIRECTORY]
import path from 'node:path';
import { importPack } from '../apps/content/service.js';
import { listDomainParts } from '../server/domains.js';
import { runCommand } from './runCommand.js';

// npm runs scripts from the project root and keeps the caller's directory in INIT_CWD.
const [argument] = process.argv.slice(2);
const directory = argument ? path.resolve(process.env.INIT_CWD ?? '', argument) : 'content/dist';

await runCommand(async (context) => {
  for (const result of await importPack(context, directory, listDomainParts('packTables'))) {
    const { fileName, rowCount, writtenCount, retiredCount } = result;
    console.log(`${fileName}: ${rowCount} rows, ${writtenCount} written, ${retiredCount} retired`);
  }
});
