import {
  findEssayError,
  findFeedbackError,
  findScoreError,
  findTipsError,
} from '@ascentile/rules/essays';
import { z } from 'zod';
import { createListQuerySchema } from '../../server/paging.js';
import { checkRule, idSchema, requiredTextSchema, textSchema } from '../../server/validation.js';

export const submissionSchema = z.object({
  id: z.guid().optional(),
  promptId: idSchema,
  body: textSchema.superRefine(checkRule(findEssayError)),
});

export const gradeSchema = z.object({
  score: z.number().superRefine(checkRule(findScoreError)),
  feedback: textSchema.superRefine(checkRule(findFeedbackError)),
  tips: z
    .array(textSchema)
    .nullish()
    .transform((tips) => tips?.filter(Boolean) ?? [])
    .superRefine(checkRule(findTipsError)),
});

export const listQuerySchema = createListQuerySchema(['queue', 'claimed', 'returned']);

const promptSchema = z.object({
  id: idSchema,
  title: requiredTextSchema.default('Analysis of an argument'),
  text: requiredTextSchema,
  graderNotes: z.array(requiredTextSchema).default([]),
});

/** @type {import('../content/pack.js').PackTable[]} */
export const packTables = [
  {
    fileName: 'essay-prompts.jsonl',
    model: 'EssayPrompt',
    schema: promptSchema,
    skipIfAbsent: true,
  },
];
