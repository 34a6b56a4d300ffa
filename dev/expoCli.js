import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in `workspace` ('dev' or 'frontend') and returns the child process. */
export function spawnExpo(workspace, args, { environment, stdio = 'inherit' } = {}) {
  const cwd = fileURLToPath(new URL(`../${workspace}`, import.meta.url));
  return spawn(process.execPath, [CLI_PATH, ...args], {
    cwd,
    stdio,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
