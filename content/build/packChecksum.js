// Tells whether the pack was built from the current sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_DIRECTORY, listFiles } from './sources.js';

export const PACK_DIRECTORY = path.join(CONTENT_DIRECTORY, 'dist');

export const CHECKSUM_FILE_NAME = 'source-checksum.txt';

export function computeSourceChecksum() {
  const hash = createHash('sha256');
  for (const filePath of listFiles(CONTENT_DIRECTORY)) {
    if (filePath.startsWith(PACK_DIRECTORY)) continue;
    hash.update(path.relative(CONTENT_DIRECTORY, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Returns the checksum of the sources that the pack was built from, or null with no pack. */
export function readPackChecksum() {
  const filePath = path.join(PACK_DIRECTORY, CHECKSUM_FILE_NAME);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

export const isPackCurrent = () => readPackChecksum() === computeSourceChecksum();
