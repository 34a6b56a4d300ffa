import { normalizeLine, normalizeText } from '@ascentile/rules/text';
import { toIsoString } from '@ascentile/rules/time';
import { z } from 'zod';
import { createInputError, createNotFoundError } from './errors.js';

const MAX_REPORTED_FIELDS = 10;

/** The id of a course item, or one that a phone made. */
export const idSchema = z
  .string()
  .regex(/^[\w.:#-]{1,160}$/, 'Must be an id of 1 to 160 characters.');

export const lineSchema = z.string().transform(normalizeLine);

export const textSchema = z.string().transform(normalizeText);

export const requiredTextSchema = textSchema.pipe(z.string().min(1));

export const instantSchema = z.iso.datetime({ offset: true }).transform(toIsoString);

/** Adapts a `find…Error` function of the rules for `schema.superRefine`. */
export const checkRule = (findError) => (value, context) => {
  const message = findError(value);
  if (message) context.addIssue({ code: 'custom', message });
};

function listFieldErrors(zodError) {
  const issues = zodError.issues.slice(0, MAX_REPORTED_FIELDS);
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.') || 'body', message]));
}

/** Returns `input` parsed by `schema`, or throws a 400 that names each invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (!result.success) throw createInputError(listFieldErrors(result.error));
  return result.data;
}

/** Returns a path parameter, or throws a 404 for `noun` if no row could have that id. */
export function parseId(value, noun, schema = z.guid()) {
  if (!schema.safeParse(value).success) throw createNotFoundError(noun);
  return value;
}
