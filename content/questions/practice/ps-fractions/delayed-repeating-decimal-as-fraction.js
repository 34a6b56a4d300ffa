import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { lead: 2, block: 27 },
    { lead: 3, block: 18 },
    { lead: 4, block: 36 },
    { lead: 1, block: 45 },
    { lead: 6, block: 81 },
  ],
  build({ lead, block }) {
    const answer = (99 * lead + block) / 990;
    const digits = 100 * lead + block;
    return {
      stem: `In the decimal 0.${lead}${block}${block}…, the two-digit block ${block} repeats without end after the first digit. Which of the following fractions is equal to this decimal?`,
      answer,
      format: formatFraction,
      solution: `Call the decimal x, and line up two copies of the repeating tail: 1,000x = ${digits}.${block}${block}… and 10x = ${lead}.${block}${block}…. Subtracting removes the tail and leaves 990x = ${digits - lead}, so x = ${formatFraction(answer)}.`,
      distractors: [
        [digits / 990, `forgets to subtract the ${lead} from ${digits}.`],
        [digits / 999, 'makes all three digits repeat.'],
        [digits / 1000, 'stops the decimal after three digits.'],
        [block / 99, `ignores the first digit, ${lead}.`],
        [block / 990, `is the repeating tail without the 0.${lead}.`],
        [
          (digits - lead) / 900,
          'uses the denominator for one repeating digit after two fixed digits.',
        ],
      ],
    };
  },
  verify: ({ lead, block }) => Number(`0.${lead}${String(block).repeat(8)}`),
};
