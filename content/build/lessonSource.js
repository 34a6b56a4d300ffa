// Reads lesson files, which are laid out as lessons/<topic id or skills>/<order>-<slug>.yaml.
import path from 'node:path';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { z } from 'zod';
import { diagramSchema, scalarTextSchema, shapesSchema } from './diagramSchema.js';
import {
  CONTENT_DIRECTORY,
  difficultySchema,
  listFiles,
  parseSource,
  readYaml,
  textSchema,
} from './sources.js';

const SKILLS_DIRECTORY_NAME = 'skills';
const FILE_NAME_PATTERN = /^(?<order>[1-9]\d*)-(?<slug>[a-z0-9-]+)\.yaml$/;
const MAX_TITLE_LENGTH = 40;

const title = textSchema.max(MAX_TITLE_LENGTH);
const letter = z.enum(CHOICE_LETTERS);
const choices = z
  .array(scalarTextSchema)
  .min(2)
  .max(CHOICE_LETTERS.length)
  .refine((texts) => new Set(texts).size === texts.length, 'must be distinct');

const problemFields = {
  figure: diagramSchema.optional(),
  problem: textSchema,
  choices: choices.optional(),
  answer: scalarTextSchema,
};

const sceneSchema = z
  .strictObject({
    caption: textSchema,
    line: scalarTextSchema.optional(),
    clear: z.boolean().optional(),
    highlight: z.array(scalarTextSchema).optional(),
    draw: shapesSchema.optional(),
    choice: letter.optional(),
  })
  .refine(({ line, choice }) => !(line && choice), 'must not have both line and choice');

const defineStep = (kind, fields) => z.strictObject({ kind: z.literal(kind), ...fields });

function hasValidAnswer(step) {
  return !step.choices || CHOICE_LETTERS.slice(0, step.choices.length).includes(step.answer);
}

const stepSchema = z
  .discriminatedUnion('kind', [
    defineStep('text', { title, text: textSchema }),
    defineStep('image', { title, image: diagramSchema, text: textSchema }),
    defineStep('example', {
      title,
      ...problemFields,
      working: z.array(textSchema).min(2),
      takeaway: textSchema.optional(),
    }),
    defineStep('video', {
      title,
      ...problemFields,
      scenes: z.array(sceneSchema).min(3),
      takeaway: textSchema,
    }),
    defineStep('check', { questionId: textSchema }),
    defineStep('question', { ...problemFields, choices, explanation: textSchema }),
  ])
  .refine(hasValidAnswer, { path: ['answer'], message: 'must be the letter of a choice' });

const lessonSchema = z.strictObject({ title, level: difficultySchema, steps: z.array(stepSchema) });

export const listLessonFiles = () => listFiles(path.join(CONTENT_DIRECTORY, 'lessons'));

export const getDirectoryName = (filePath) => path.basename(path.dirname(path.resolve(filePath)));

/** Returns `{ id, topic, order, title, level, steps }`. `topic` is null for a skills lesson. */
export function readLessonSource(filePath, topics) {
  const directoryName = getDirectoryName(filePath);
  const topic = topics.find(({ id }) => id === directoryName) ?? null;
  if (!topic && directoryName !== SKILLS_DIRECTORY_NAME) {
    throw new Error(`directory "${directoryName}" is not a topic id or "${SKILLS_DIRECTORY_NAME}"`);
  }
  const nameMatch = FILE_NAME_PATTERN.exec(path.basename(filePath));
  if (!nameMatch) throw new Error('file name must be <order>-<slug>.yaml');
  const id = `${directoryName}.${nameMatch.groups.slug}`;
  const order = Number(nameMatch.groups.order);
  try {
    return { id, topic, order, ...parseSource(lessonSchema, readYaml(filePath)) };
  } catch (error) {
    throw new Error(`${id}: ${error.message}`, { cause: error });
  }
}
