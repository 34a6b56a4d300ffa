import { findRoot, formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { slow: 6, fast: 4, multiple: 2 },
    { slow: 12, fast: 8, multiple: 3 },
    { slow: 10, fast: 6, multiple: 2 },
    { slow: 15, fast: 10, multiple: 2 },
    { slow: 9, fast: 6, multiple: 4 },
  ],
  build({ slow, fast, multiple }) {
    const answer = ((multiple - 1) * slow * fast) / (multiple * slow - fast);
    return {
      stem: `Two lanterns hold equal amounts of oil and are lit at the same moment. Burning at constant rates, one uses all its oil in ${slow} hours and the other in ${fast} hours. After how many hours does one lantern have exactly ${multiple} times as much oil left as the other?`,
      answer,
      format: formatFraction,
      solution: `After t hours the fractions left are 1 − t/${slow} and 1 − t/${fast}, and the slower lantern has more. So 1 − t/${slow} = ${multiple}(1 − t/${fast}). Collecting terms gives (${formatFraction(multiple / fast - 1 / slow)})t = ${multiple - 1}, so t = ${formatFraction(answer)}.`,
      distractors: [
        [
          (slow * fast) / (slow + fast),
          'uses the formula for working together, which does not apply.',
        ],
        [
          fast * (1 - 1 / multiple),
          `is when the faster lantern has 1/${multiple} of its own starting oil.`,
        ],
        [slow - fast, 'subtracts the two burning times.'],
        [
          ((multiple - 1) * slow * fast) / (multiple * slow + fast),
          `adds t/${slow} instead of subtracting it when collecting terms.`,
        ],
        [(slow + fast) / 2, 'averages the times, but by then one lantern is empty.'],
        [fast, 'is when the faster lantern runs out.'],
      ],
    };
  },
  verify: ({ slow, fast, multiple }) =>
    findRoot((hours) => (1 - hours / slow) / (1 - hours / fast) - multiple, 0, fast - 0.001),
};
