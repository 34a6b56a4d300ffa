import { findRoot, formatCount, formatRatio, formatTerms } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { a: 3, b: 2, c: 1, d: 4, top: 4, bottom: 3 },
    { a: 4, b: 1, c: 2, d: 3, top: 3, bottom: 2 },
    { a: 5, b: 2, c: 2, d: 5, top: 5, bottom: 4 },
    { a: 3, b: 4, c: 1, d: 6, top: 6, bottom: 5 },
    { a: 4, b: 3, c: 1, d: 5, top: 3, bottom: 2 },
  ],
  build({ a, b, c, d, top, bottom }) {
    const left = bottom * a - top * c;
    const right = top * d - bottom * b;
    const answer = right / left;
    return {
      stem: `The cost of ${formatCount(a, 'table')} and ${formatCount(b, 'bench', 'benches')} and the cost of ${formatCount(c, 'table')} and ${formatCount(d, 'bench', 'benches')} are in the ratio ${top} to ${bottom}. If all the tables have one price and all the benches have another, what is the ratio of the price of a table to the price of a bench?`,
      answer,
      format: formatRatio,
      solution: `Cross-multiply: ${bottom}(${formatTerms([a, 't'], [b, 'b'])}) = ${top}(${formatTerms([c, 't'], [d, 'b'])}). Collecting terms gives ${formatTerms([left, 't'])} = ${right}b. The price with the smaller coefficient is the larger, so t : b = ${formatRatio(answer)}.`,
      distractors: [
        [
          1 / answer,
          `reads the coefficients in ${formatTerms([left, 't'])} = ${right}b as the ratio itself.`,
        ],
        [top / bottom, 'is the ratio of the two total costs.'],
        [
          (top * d + bottom * b) / (bottom * a + top * c),
          'moves terms across the equation without changing their signs.',
        ],
        [(d - b) / (a - c), 'sets the two total costs equal.'],
        [right / (left + right), 'compares a table with a table and a bench together.'],
      ],
    };
  },
  verify: ({ a, b, c, d, top, bottom }) =>
    findRoot((price) => (a * price + b) / (c * price + d) - top / bottom, 0, 100),
};
