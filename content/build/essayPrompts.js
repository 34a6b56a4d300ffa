// Compiles essay-prompts/*.yaml. Each file is a list of arguments for learners to critique.
import path from 'node:path';
import { countWords } from '@ascentile/rules/essays';
import { z } from 'zod';
import {
  compileEach,
  CONTENT_DIRECTORY,
  listFiles,
  parseSource,
  readYaml,
  slugSchema,
  textSchema,
} from './sources.js';

const PROMPTS_DIRECTORY = path.join(CONTENT_DIRECTORY, 'essay-prompts');
const MIN_ARGUMENT_WORDS = 50;
const MIN_NOTE_COUNT = 4;

const sourceSchema = z.strictObject({
  id: slugSchema,
  title: textSchema.max(40),
  source: textSchema,
  argument: textSchema.refine(
    (text) => countWords(text) >= MIN_ARGUMENT_WORDS,
    `must have at least ${MIN_ARGUMENT_WORDS} words`,
  ),
  graderNotes: z.array(textSchema).min(MIN_NOTE_COUNT),
});

function compilePrompt(item) {
  const { id, title, source, argument, graderNotes } = parseSource(sourceSchema, item);
  return { id, title, text: `From ${source}:\n\n“${argument}”`, graderNotes };
}

function findRepeatedIds(prompts) {
  const ids = prompts.map(({ id }) => id);
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

export function compileEssayPrompts(directory = PROMPTS_DIRECTORY) {
  const prompts = [];
  const faults = [];
  for (const filePath of listFiles(directory)) {
    try {
      prompts.push(...compileEach(readYaml(filePath), (item) => item?.id, compilePrompt));
    } catch (error) {
      faults.push(`${path.relative(CONTENT_DIRECTORY, filePath)}: ${error.message}`);
    }
  }
  faults.push(...findRepeatedIds(prompts).map((id) => `essay prompt ${id}: id is used twice`));
  return { prompts, faults };
}
