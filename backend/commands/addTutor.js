// Usage: npm run tutor:add -- --email EMAIL --name NAME --timezone ZONE
import { parseArgs } from 'node:util';
import { z } from 'zod';
import {
  emailSchema,
  nameSchema,
  saveTutorUser,
  timezoneSchema,
} from '../apps/accounts/service.js';
import { parseInput } from '../server/validation.js';
import { runCommand } from './runCommand.js';

const OPTIONS = {
  email: { type: 'string' },
  name: { type: 'string' },
  timezone: { type: 'string' },
};

const optionsSchema = z.object({ email: emailSchema, name: nameSchema, timezone: timezoneSchema });

function readOptions() {
  const { values } = parseArgs({ options: OPTIONS });
  const missingName = Object.keys(OPTIONS).find((name) => values[name] === undefined);
  if (missingName) throw new Error(`--${missingName} is required`);
  return parseInput(optionsSchema, values);
}

await runCommand(async (context) => {
  const { email, name, timezone } = readOptions();
  await saveTutorUser(context, { email, displayName: name, timezone });
  console.log(`${name} (${timezone}) can sign in as a tutor with ${email}`);
});
