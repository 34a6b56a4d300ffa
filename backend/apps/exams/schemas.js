import { REASONING_TYPES } from '@ascentile/rules/examFormat';
import { findEssayDraftError } from '@ascentile/rules/examEssay';
import { toEpochMs } from '@ascentile/rules/time';
import { z } from 'zod';
import {
  checkRule,
  idSchema,
  instantSchema,
  requiredTextSchema,
  textSchema,
} from '../../server/validation.js';
import { graphicsSchema } from '../content/service.js';

const MAX_PART_COUNT = 3;

export const pauseSchema = z.object({
  pauseId: idSchema,
  leftAt: instantSchema.transform(toEpochMs).nullish(),
});

export const sectionSchema = z.object({ sectionId: idSchema });

export const answerSchema = sectionSchema.extend({
  number: z.int32().min(1),
  responses: z.array(z.int32().min(0)).min(1).max(MAX_PART_COUNT),
});

export const essaySchema = z.object({
  body: textSchema.superRefine(checkRule(findEssayDraftError)),
  isFinal: z.boolean().default(false),
});

const ticksSchema = z.array(z.number()).min(2);

const createSeriesSchema = (fields) =>
  z
    .array(z.object({ name: requiredTextSchema, ...fields }))
    .min(1)
    .max(2);

const axesSchema = z.object({
  kind: z.literal('chart'),
  xLabel: requiredTextSchema,
  yLabel: requiredTextSchema,
  yTicks: ticksSchema,
});

const exhibitSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: requiredTextSchema }),
  z.object({ kind: z.literal('source'), title: requiredTextSchema, text: requiredTextSchema }),
  z.object({
    kind: z.literal('table'),
    columns: z.array(requiredTextSchema).min(2),
    rows: z.array(z.array(z.union([textSchema, z.number()]))).min(1),
  }),
  z.discriminatedUnion('type', [
    axesSchema.extend({
      type: z.enum(['bar', 'line']),
      categories: z.array(requiredTextSchema).min(1),
      series: createSeriesSchema({ values: z.array(z.number()) }),
    }),
    axesSchema.extend({
      type: z.literal('scatter'),
      xTicks: ticksSchema,
      series: createSeriesSchema({ points: z.array(z.tuple([z.number(), z.number()])) }),
    }),
  ]),
]);

const partSchema = z
  .object({
    text: textSchema,
    options: z.array(requiredTextSchema).min(2),
    correctIndex: z.int32().min(0),
  })
  .refine(({ options, correctIndex }) => correctIndex < options.length, {
    path: ['correctIndex'],
    message: 'Must be the index of an option.',
  });

const reasoningItemSchema = z.object({
  id: idSchema,
  type: z.enum(Object.keys(REASONING_TYPES)),
  setId: idSchema.nullable().default(null),
  difficulty: z.number().min(-3).max(3),
  exhibits: z.array(exhibitSchema).min(1),
  stem: requiredTextSchema,
  parts: z.array(partSchema).min(1).max(MAX_PART_COUNT),
  explanation: requiredTextSchema,
  graphics: graphicsSchema,
});

/** @type {import('../content/pack.js').PackTable[]} */
export const packTables = [
  { fileName: 'ir.jsonl', model: 'ReasoningItem', schema: reasoningItemSchema, skipIfAbsent: true },
];
