import { SKILLS_TOPIC_ID } from '@ascentile/rules/curriculum';
import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { curlQuotes } from '@ascentile/rules/typography';
import { z } from 'zod';
import { idSchema, requiredTextSchema, textSchema } from '../../server/validation.js';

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
  id: idSchema.refine((id) => id !== SKILLS_TOPIC_ID, 'Is reserved for the exam-skills lessons.'),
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

const questionTextSchema = z.object({
  stem: requiredTextSchema,
  choices: z.array(requiredTextSchema).length(5),
  correctIndex: z.int().min(0).max(4),
  explanation: requiredTextSchema,
  graphics: graphicsSchema,
});

const questionSchema = questionTextSchema
  .extend({
    id: idSchema,
    topicId: idSchema,
    familyId: idSchema.nullish(),
    type: typeSchema,
    passageId: idSchema.nullable().default(null),
    difficulty: levelSchema,
    reserved: z.boolean().default(false),
  })
  .transform((question) => ({ ...question, familyId: question.familyId ?? question.id }));

/** Phones use a media id as a file name, and their players go by its extension. */
export const mediaIdSchema = z
  .string()
  .regex(/^\w[\w.-]{0,150}\.\w{2,5}$/, 'Must be a file name with an extension.');

// Unlike a bank question, a lesson's own check may have fewer than five choices.
const checkQuestionSchema = questionTextSchema
  .extend({ choices: z.array(requiredTextSchema).min(2).max(5) })
  .refine(({ choices, correctIndex }) => correctIndex < choices.length, {
    path: ['correctIndex'],
    error: 'Must be the index of a choice.',
  });

const stepFields = { title: textSchema.default(''), graphics: graphicsSchema };
const mediaStepFields = {
  ...stepFields,
  mediaId: mediaIdSchema,
  width: z.number().positive(),
  height: z.number().positive(),
};

const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), ...stepFields, text: requiredTextSchema }),
  z.object({
    kind: z.literal('image'),
    ...mediaStepFields,
    text: textSchema.default(''),
    alt: requiredTextSchema,
  }),
  z.object({
    kind: z.literal('video'),
    ...mediaStepFields,
    seconds: z.number().positive(),
    transcript: requiredTextSchema,
  }),
  z
    .object({
      kind: z.literal('check'),
      questionId: idSchema.optional(),
      question: checkQuestionSchema.optional(),
    })
    .refine(({ questionId, question }) => questionId || question, 'Needs questionId or question.'),
]);

const mediaFileSchema = z
  .object({
    id: mediaIdSchema,
    contentType: z.string().regex(/^(image|video)\/[\w.+-]+$/, 'Must be an image or video type.'),
    byteSize: z.int32().min(1),
    data: z.string(),
  })
  .refine(({ data, byteSize }) => Buffer.from(data, 'base64').length === byteSize, {
    path: ['data'],
    error: 'Must be byteSize bytes in base64.',
  });

const lessonSchema = z.object({
  id: idSchema,
  topicId: idSchema.nullable(),
  // The app typesets markup, but shows a title as it is stored.
  title: requiredTextSchema.transform(curlQuotes),
  order: z.int32().default(1),
  level: levelSchema.default(0),
  steps: z.array(stepSchema).min(1),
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
  {
    fileName: 'media.jsonl',
    model: 'MediaFile',
    schema: mediaFileSchema,
    skipIfAbsent: true,
    batchSize: 10,
  },
];
