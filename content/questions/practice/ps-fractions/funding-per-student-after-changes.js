import { formatFraction } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { rise: 1 / 5, fall: 1 / 4 },
    { rise: 1 / 3, fall: 1 / 5 },
    { rise: 1 / 4, fall: 1 / 6 },
    { rise: 1 / 6, fall: 1 / 3 },
    { rise: 1 / 8, fall: 1 / 10 },
  ],
  build({ rise, fall }) {
    const factor = (1 + rise) / (1 - fall);
    const answer = factor - 1;
    return {
      stem: `Over a decade, a school district's total funding increased by ${formatFraction(rise)} while its number of students decreased by ${formatFraction(fall)}. By what fraction did the district's funding per student increase?`,
      answer,
      format: formatFraction,
      solution: `Funding per student is a fraction whose numerator was multiplied by ${formatFraction(1 + rise)} and whose denominator was multiplied by ${formatFraction(1 - fall)}. Its value was multiplied by ${formatFraction(1 + rise)} × ${formatFraction(1 / (1 - fall))} = ${formatFraction(factor)}, an increase of ${formatFraction(answer)}.`,
      distractors: [
        [rise + fall, 'adds the two changes.'],
        [
          (1 + rise) * (1 + fall) - 1,
          `treats dividing by ${formatFraction(1 - fall)} as multiplying by ${formatFraction(1 + fall)}.`,
        ],
        [1 - 1 / factor, 'compares the increase with the new value instead of the old.'],
        [rise * fall, 'multiplies the changes instead of the growth factors.'],
        [fall / (1 - fall), 'accounts for the fall in students but not the rise in funding.'],
      ],
    };
  },
  verify({ rise, fall }) {
    const before = 7200 / 120;
    const after = (7200 + 7200 * rise) / (120 - 120 * fall);
    return (after - before) / before;
  },
};
