import { findMessageError } from '@ascentile/rules/messages';
import { z } from 'zod';
import { counterSchema, createListQuerySchema } from '../../server/paging.js';
import { checkRule, idSchema, textSchema } from '../../server/validation.js';

export const messageSchema = z.object({
  threadId: z.guid(),
  clientId: idSchema,
  body: textSchema.superRefine(checkRule(findMessageError)),
  lessonId: idSchema.nullable().default(null),
  stepIndex: z.int32().min(1).nullable().default(null),
  questionId: idSchema.nullable().default(null),
});

export const threadQuerySchema = z.object({ after: counterSchema });

export const readSchema = z.object({ readCount: z.int32().min(0) });

export const inboxQuerySchema = createListQuerySchema(['unanswered', 'mine']);
