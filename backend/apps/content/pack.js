// Reads and validates a course pack. A fault names its file, line, id and cause.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseInput } from '../../server/validation.js';

/**
 * @typedef {object} PackTable One JSON Lines file of the pack.
 * @property {string} fileName
 * @property {string} model A model made by definePackModel.
 * @property {import('zod').ZodType} schema Parses one line.
 * @property {boolean} [required] Whether an empty file is a fault.
 * @property {boolean} [skipIfAbsent] Whether a pack may lack the file. Stored rows then stay.
 * @property {number} [batchSize] The most rows in one INSERT statement.
 * @property {Record<string, string>} [references] Maps a field to the model of an earlier table.
 */

function assertReferences(row, references, idsByModel) {
  for (const [field, model] of Object.entries(references)) {
    if (row[field] !== null && !idsByModel.get(model).has(row[field])) {
      throw new Error(`${field}: "${row[field]}" is not in the pack`);
    }
  }
}

async function readTable(
  directory,
  { fileName, model, schema, required, references = {} },
  idsByModel,
) {
  const filePath = path.join(directory, fileName);
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    throw new Error(`${filePath}: ${error.message}`, { cause: error });
  }
  const ids = new Set();
  const rows = text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (line.trim() === '') return [];
    let source;
    try {
      source = JSON.parse(line);
      const row = parseInput(schema, source);
      if (ids.has(row.id)) throw new Error('id: is used twice');
      assertReferences(row, references, idsByModel);
      ids.add(row.id);
      return [row];
    } catch (error) {
      const location = [`${filePath}:${index + 1}`, source?.id].filter(Boolean).join(': ');
      throw new Error(`${location}: ${error.message}`, { cause: error });
    }
  });
  if (required && rows.length === 0) throw new Error(`${filePath}: has no rows`);
  idsByModel.set(model, ids);
  return rows;
}

/** Returns each of `packTables` with its `rows`. */
export async function readPack(directory, packTables) {
  const idsByModel = new Map();
  const tables = [];
  for (const table of packTables) {
    if (table.skipIfAbsent && !existsSync(path.join(directory, table.fileName))) continue;
    tables.push({ ...table, rows: await readTable(directory, table, idsByModel) });
  }
  return tables;
}
