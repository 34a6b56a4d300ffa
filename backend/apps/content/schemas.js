import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { z } from 'zod';
import { idSchema, textSchema } from '../../server/validation.js';

const requiredTextSchema = textSchema.pipe(z.string().min(1));
const typeSchema = z.enum(Object.keys(QUESTION_TYPES));
const levelSchema = z.number().min(-3).max(3);

export const graphicsSchema = z
  .object({
    formulas: z.record(
      z.string(),
      z.object({ viewBox: z.array(z.number()).length(4), body: z.string() }),
    ),
    glyphs: z.record(z.string(), z.string()),
    figures: z.record(
      z.string(),
      z.object({ svg: z.string(), width: z.number(), height: z.number() }),
    ),
  })
  .nullable()
  .default(null);

const topicSchema = z.object({
  id: idSchema,
  section: z.enum(Object.keys(SECTION_NAMES)),
  type: typeSchema,
  name: requiredTextSchema,
  order: z.int32(),
  classicOnly: z.boolean().default(false),
});

const passageSchema = z.object({
  id: idSchema,
  text: requiredTextSchema,
  graphics: graphicsSchema,
});

const questionSchema = z
  .object({
    id: idSchema,
    topicId: idSchema,
    familyId: idSchema.nullish(),
    type: typeSchema,
    stem: requiredTextSchema,
    passageId: idSchema.nullable().default(null),
    choices: z.array(requiredTextSchema).length(5),
    correctIndex: z.int().min(0).max(4),
    explanation: requiredTextSchema,
    difficulty: levelSchema,
    graphics: graphicsSchema,
    reserved: z.boolean().default(false),
  })
  .transform((question) => ({ ...question, familyId: question.familyId ?? question.id }));

const lessonSchema = z.object({
  id: idSchema,
  topicId: idSchema.nullable(),
  title: requiredTextSchema,
  order: z.int32().default(1),
  level: levelSchema.default(0),
  steps: z.array(z.looseObject({ kind: z.enum(['text', 'image', 'video', 'check']) })).min(1),
  estMinutes: z.int32().min(1),
  version: z.int32().default(1),
});

/** @type {import('./pack.js').PackTable[]} */
export const packTables = [
  { fileName: 'topics.jsonl', model: 'Topic', schema: topicSchema, required: true },
  { fileName: 'passages.jsonl', model: 'Passage', schema: passageSchema },
  {
    fileName: 'questions.jsonl',
    model: 'Question',
    schema: questionSchema,
    required: true,
    references: { topicId: 'Topic', passageId: 'Passage' },
  },
  {
    fileName: 'lessons.jsonl',
    model: 'Lesson',
    schema: lessonSchema,
    references: { topicId: 'Topic' },
  },
];
