import {
  findCodeError,
  findEmailError,
  findNameError,
  normalizeCode,
  normalizeEmail,
} from '@ascentile/rules/accounts';
import { z } from 'zod';
import { checkRule, lineSchema } from '../../server/validation.js';

function toCanonicalTimeZone(timeZone, context) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    context.addIssue({ code: 'custom', message: 'Must be a time zone, such as Europe/London.' });
    return z.NEVER;
  }
}

export const emailSchema = z
  .string()
  .transform(normalizeEmail)
  .superRefine(checkRule(findEmailError));
export const nameSchema = lineSchema.superRefine(checkRule(findNameError));
export const timezoneSchema = lineSchema.transform(toCanonicalTimeZone);

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationSchema = z.object({
  email: emailSchema,
  code: z.string().transform(normalizeCode).superRefine(checkRule(findCodeError)),
  // A zone that this server's ICU data lacks must not block sign-in.
  timezone: timezoneSchema.catch('UTC'),
});

export const userChangesSchema = z
  .object({ displayName: nameSchema, timezone: timezoneSchema })
  .partial();

export const goalSchema = z.object({
  targetScore: z.number(),
  testDate: z.string().trim().nullable().default(null),
  daysPerWeek: z.number(),
  minutesPerDay: z.number(),
  currentExamOnly: z.boolean().optional(),
});
