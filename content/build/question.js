// What the compilers of all question types share.
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { z } from 'zod';
import { buildGraphics } from './graphics.js';
import { textSchema } from './sources.js';

export const CHOICE_COUNT = CHOICE_LETTERS.length;
export const MAX_VARIANT_COUNT = 5;

export const figureSchema = z.strictObject({ alt: textSchema, shapes: z.array(z.any()).min(1) });

/** Returns one paragraph for each choice that has a reason, prefixed with its letter, key first. */
export function formatReasons(choices, correctIndex) {
  const paragraphs = choices.map(
    ({ reason }, index) => reason && `**(${CHOICE_LETTERS[index]})** ${reason}`,
  );
  return [paragraphs[correctIndex], ...paragraphs.toSpliced(correctIndex, 1)].filter(Boolean);
}

/** Returns a question in the pack's format. `paragraphs` become its explanation. */
export function assembleQuestion({ stem, figure, choices, paragraphs, ...fields }) {
  if (new Set(choices).size !== CHOICE_COUNT) {
    throw new Error(`expected ${CHOICE_COUNT} distinct choices, got ${choices.join(' | ')}`);
  }
  const fullStem = figure ? `![${figure.alt}](figure)\n\n${stem}` : stem;
  const explanation = paragraphs.join('\n\n');
  const graphics = buildGraphics([fullStem, ...choices, explanation], { figure: figure?.shapes });
  return { passageId: null, ...fields, stem: fullStem, choices, explanation, graphics };
}
