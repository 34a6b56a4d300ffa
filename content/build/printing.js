import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';

/** Formats the stem and choices of `question` for a terminal, without the key. */
export function formatQuestion({ stem, choices }) {
  const lines = choices.map((choice, index) => `(${CHOICE_LETTERS[index]}) ${choice}`);
  return [stem, ...lines].join('\n');
}
