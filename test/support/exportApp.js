import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../../dev/expoCli.js';

/** Runs `expo export` in `workspace`. Returns the output `directory` and the function to `remove` it. */
export async function exportApp(workspace, args, environment) {
  // Expo refuses an output directory outside the project.
  const cacheDirectory = fileURLToPath(new URL(`../../${workspace}/.cache`, import.meta.url));
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'export-'));
  const remove = () => rm(directory, { recursive: true, force: true });

  const expo = spawnExpo(workspace, ['export', '--output-dir', directory, ...args], {
    environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const [[exitCode], ...output] = await Promise.all([
    once(expo, 'exit'),
    text(expo.stdout),
    text(expo.stderr),
  ]);
  if (exitCode !== 0) {
    await remove();
    throw new Error(`expo export failed:\n${output.join('\n')}`);
  }
  return { directory, remove };
}
