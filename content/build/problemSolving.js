// Compiles a Problem Solving family, confirming each key by the family's second method.
import { clamp, sortBy } from '@ascentile/rules/collections';
import { z } from 'zod';
import { formatNumber } from '../authoring/formatting.js';
import {
  assembleQuestion,
  CHOICE_COUNT,
  figureSchema,
  formatReasons,
  MAX_VARIANT_COUNT,
} from './question.js';
import { compileEach, difficultySchema, hashText, parseSource, textSchema } from './sources.js';

const DISTRACTOR_COUNT = CHOICE_COUNT - 1;
const RELATIVE_TOLERANCE = 1e-7;
const ABSOLUTE_TOLERANCE = 1e-12;

const familySchema = z.strictObject({
  difficulty: difficultySchema,
  variants: z
    .array(z.looseObject({ difficulty: difficultySchema.optional() }))
    .min(1)
    .max(MAX_VARIANT_COUNT),
  build: z.function(),
  verify: z.function(),
});

const choiceSchema = z.union([
  z.number(),
  textSchema,
  z.strictObject({ text: textSchema, value: z.number() }),
]);

const problemSchema = z.strictObject({
  stem: textSchema,
  figure: figureSchema.optional(),
  answer: choiceSchema,
  format: z.function().optional(),
  solution: textSchema,
  distractors: z.array(z.tuple([choiceSchema, textSchema])).min(DISTRACTOR_COUNT),
});

function normalizeChoice(choice, format) {
  if (typeof choice === 'number') return { text: format(choice), value: choice };
  return typeof choice === 'string' ? { text: choice } : choice;
}

function isSameChoice(a, b) {
  if (a.value === undefined || b.value === undefined) return a.text === b.text;
  return Math.abs(a.value - b.value) <= RELATIVE_TOLERANCE * Math.abs(a.value) + ABSOLUTE_TOLERANCE;
}

/** Two mistakes can coincide for one variant's numbers; the first listed is kept. */
function removeCollisions(key, distractors) {
  const distinct = distractors.filter(
    (distractor, index) =>
      ![key, ...distractors.slice(0, index)].some((other) => isSameChoice(other, distractor)),
  );
  if (distinct.length < DISTRACTOR_COUNT) {
    const texts = distractors.map(({ text }) => text).join(' | ');
    throw new Error(
      `fewer than ${DISTRACTOR_COUNT} distinct distractors: key ${key.text}, distractors ${texts}`,
    );
  }
  return distinct;
}

/** Picks the distractors that put the key nearest to `targetIndex` while values still ascend. */
function arrangeChoices(key, distractors, targetIndex) {
  if ([key, ...distractors].some(({ value }) => value === undefined)) {
    return distractors.slice(0, DISTRACTOR_COUNT).toSpliced(targetIndex, 0, key);
  }
  const lower = distractors.filter(({ value }) => value < key.value);
  const higher = distractors.filter(({ value }) => value > key.value);
  const lowerCount = clamp(targetIndex, DISTRACTOR_COUNT - higher.length, lower.length);
  const choices = [
    ...lower.slice(0, lowerCount),
    key,
    ...higher.slice(0, DISTRACTOR_COUNT - lowerCount),
  ];
  return sortBy(choices, ({ value }) => value);
}

function compileVariant(family, familyId, variant, variantIndex) {
  const { format = formatNumber, ...problem } = parseSource(problemSchema, family.build(variant));
  const key = normalizeChoice(problem.answer, format);
  const verified = normalizeChoice(parseSource(choiceSchema, family.verify(variant)), String);
  if (!isSameChoice(key, verified)) {
    throw new Error(`answer is ${key.text} but verify() returned ${verified.text}`);
  }
  const distractors = problem.distractors.map(([choice, reason]) => ({
    ...normalizeChoice(choice, format),
    reason,
  }));
  const targetIndex = (hashText(familyId) + variantIndex) % CHOICE_COUNT;
  const choices = arrangeChoices(key, removeCollisions(key, distractors), targetIndex);
  const correctIndex = choices.indexOf(key);
  return assembleQuestion({
    id: `${familyId}.${variantIndex + 1}`,
    familyId,
    difficulty: variant.difficulty ?? family.difficulty,
    stem: problem.stem,
    figure: problem.figure,
    choices: choices.map(({ text }) => text),
    correctIndex,
    paragraphs: [problem.solution, ...formatReasons(choices, correctIndex)],
  });
}

export function compileProblemSolving(source, familyId) {
  const family = parseSource(familySchema, source);
  return compileEach(
    family.variants,
    (_, index) => `${familyId}.${index + 1}`,
    (variant, index) => compileVariant(family, familyId, variant, index),
  );
}
