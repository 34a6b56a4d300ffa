import { getTaskId } from '@ascentile/rules/planTasks';
import { MAX_QUESTION_SECONDS } from '@ascentile/rules/selection';
import { MAX_SYNC_ROWS } from '@ascentile/rules/sync';
import { isDateKey } from '@ascentile/rules/time';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../server/validation.js';

const countSchema = z.int().min(0).max(1000);

// Rows are parsed one at a time, later, so that a bad row does not fail the request.
const rowsSchema = z
  .array(z.unknown())
  .max(MAX_SYNC_ROWS, `Send at most ${MAX_SYNC_ROWS} rows.`)
  .default([]);

export const requestSchema = z.object({
  cursor: z.int().min(0).nullish(),
  attempts: rowsSchema,
  progress: rowsSchema,
  flags: rowsSchema,
  tasks: rowsSchema,
});

export const ROW_SCHEMAS = {
  attempts: z.object({
    id: idSchema,
    questionId: idSchema,
    chosenIndex: z.int().min(0).max(4),
    secondsSpent: z
      .int()
      .min(0)
      .transform((seconds) => Math.min(seconds, MAX_QUESTION_SECONDS)),
    context: z.enum(['diagnostic', 'practice', 'lesson']),
    answeredAt: instantSchema,
  }),
  progress: z.object({
    lessonId: idSchema,
    stepIndex: countSchema,
    completed: z.boolean(),
    updatedAt: instantSchema,
  }),
  flags: z.object({ questionId: idSchema, flagged: z.boolean(), updatedAt: instantSchema }),
  tasks: z
    .object({
      planId: idSchema.default('default'),
      date: z.string().refine(isDateKey, 'Must be a date such as 2027-03-14.'),
      position: countSchema.default(0),
      kind: z.enum(['lesson', 'set']),
      refId: idSchema,
      part: countSchema.default(1),
      minutes: countSchema,
      questionCount: countSchema.default(0),
      reason: z.enum(['review', 'weak', 'tutor', 'breadth', 'sharp']).default('breadth'),
      done: z.boolean(),
      updatedAt: instantSchema,
    })
    .transform((task) => ({ ...task, id: getTaskId(task) })),
};
