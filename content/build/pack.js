// Builds the pack: the JSON Lines files that the server imports.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileBank, listBankFiles } from './bank.js';
import { findGiveaways } from './giveaways.js';
import { CHECKSUM_FILE_NAME, computeSourceChecksum, PACK_DIRECTORY } from './packChecksum.js';
import { readTopics } from './topics.js';
import { compileEssayPrompts } from './essayPrompts.js';
import { compileIntegratedReasoning } from './integratedReasoning.js';
import { compileLessons } from './lessons.js';

// The rename is atomic, so a concurrent import never reads half a file.
function writePackFile(fileName, data) {
  const filePath = path.join(PACK_DIRECTORY, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.${process.pid}`, data);
  renameSync(`${filePath}.${process.pid}`, filePath);
}

async function compileCourse() {
  const topics = readTopics();
  const bank = await compileBank(listBankFiles(), topics);
  const { questions, passages } = bank;
  const course = await compileLessons({ topics, questions, passages });
  const essays = compileEssayPrompts();
  const reasoning = await compileIntegratedReasoning();
  const faults = [
    ...[bank, course, essays, reasoning].flatMap((part) => part.faults),
    ...findGiveaways(questions),
  ];
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return {
    topics,
    passages,
    questions,
    lessons: course.lessons,
    media: course.media,
    'essay-prompts': essays.prompts,
    ir: reasoning.items,
  };
}

/** Checks the course and writes the pack. On a fault it throws and leaves the old pack in place. */
export async function buildPack() {
  const checksum = computeSourceChecksum();
  const tables = await compileCourse();
  for (const [name, rows] of Object.entries(tables)) {
    writePackFile(`${name}.jsonl`, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
  }
  writePackFile(CHECKSUM_FILE_NAME, checksum);
  return tables;
}
