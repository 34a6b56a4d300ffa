import {
  DAY_MINUTES,
  findRangeError,
  MAX_DAYS_OFF,
  TIME_OF_DAY_PATTERN,
  WEEKDAYS,
} from '@ascentile/rules/availability';
import {
  findCancelReasonError,
  findNoteError,
  findTutorNotesError,
  MAX_FOCUS_TOPICS,
  MAX_RATING,
  SESSION_KINDS,
} from '@ascentile/rules/bookings';
import { isDateKey } from '@ascentile/rules/time';
import {
  findBioError,
  findCredentialsError,
  MAX_YEARS_TEACHING,
  SPECIALITIES,
} from '@ascentile/rules/tutors';
import { z } from 'zod';
import { checkRule, idSchema, lineSchema, textSchema } from '../../server/validation.js';
import { nameSchema, timezoneSchema } from '../accounts/service.js';

const MAX_RANGE_COUNT = (WEEKDAYS.length * DAY_MINUTES) / SESSION_KINDS.strategy.minutes;

const removeDuplicates = (values) => [...new Set(values)];

const timeOfDaySchema = z.string().regex(TIME_OF_DAY_PATTERN, 'Must be a time such as 18:30.');

const rangeSchema = z.object({
  weekday: z.literal(WEEKDAYS, 'Must be from 1 (Monday) to 7 (Sunday).'),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  kind: z.enum(Object.keys(SESSION_KINDS)),
});

function checkRanges(ranges, context) {
  for (const [index, range] of ranges.entries()) {
    const message = findRangeError(range, ranges.slice(0, index));
    if (message) context.addIssue({ code: 'custom', message, path: [index] });
  }
}

export const availabilitySchema = z.object({
  // The pipe keeps the quadratic overlap check from running on an oversized list.
  weekly: z
    .array(z.unknown())
    .max(MAX_RANGE_COUNT)
    .pipe(z.array(rangeSchema).superRefine(checkRanges)),
  daysOff: z
    .array(z.string().refine(isDateKey, 'Must be a date such as 2027-03-14.'))
    .max(MAX_DAYS_OFF, `You can plan up to ${MAX_DAYS_OFF} days off.`)
    .transform(removeDuplicates)
    .optional(),
});

export const tutorProfileSchema = z.object({
  displayName: nameSchema,
  timezone: timezoneSchema,
  credentials: lineSchema.superRefine(checkRule(findCredentialsError)),
  bio: textSchema.superRefine(checkRule(findBioError)),
  yearsTeaching: z.int().min(0).max(MAX_YEARS_TEACHING),
  specialities: z.array(z.enum(Object.keys(SPECIALITIES))).transform(removeDuplicates),
});

export const bookingSchema = z.object({
  slotId: z.guid('Must be the id of a slot.'),
  note: textSchema.superRefine(checkRule(findNoteError)).nullish(),
});

export const CANCELLATION_SCHEMAS = {
  learner: z.object({}),
  tutor: z.object({
    reason: textSchema.superRefine(checkRule(findCancelReasonError)).prefault(''),
  }),
};

export const followUpSchema = z.object({
  tutorNotes: textSchema.superRefine(checkRule(findTutorNotesError)),
  focusTopicIds: z
    .array(idSchema)
    .max(MAX_FOCUS_TOPICS, `Choose up to ${MAX_FOCUS_TOPICS} topics.`)
    .transform(removeDuplicates),
});

export const ratingSchema = z.object({ rating: z.int().min(1).max(MAX_RATING) });

export const historyQuerySchema = z.object({ cursor: z.guid().optional() });
