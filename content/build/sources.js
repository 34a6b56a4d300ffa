// Reads and validates course source files.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';
import { z } from 'zod';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export const textSchema = z.string().trim().min(1);
export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be kebab-case');
export const difficultySchema = z.number().min(-3).max(3);

// TextDecoder drops a byte-order mark, which the YAML parser would reject.
export const readYaml = (filePath) =>
  parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));

/** Returns the paths of the files under `directory`, sorted so that builds are repeatable. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

export function parseSource(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(causes.join('; '));
}

/** Maps `items` through `compile` and throws one error that lists every failure under its id. */
export function compileEach(items, getId, compile) {
  const causes = [];
  const results = items.map((item, index) => {
    try {
      return compile(item, index);
    } catch (error) {
      causes.push(`${getId(item, index)}: ${error.message}`);
      return null;
    }
  });
  if (causes.length > 0) throw new Error(causes.join('\n  '));
  return results;
}

/** A stable 32-bit hash, used where the build needs an arbitrary but repeatable choice. */
export const hashText = (text) => createHash('sha256').update(text).digest().readUInt32BE(0);
