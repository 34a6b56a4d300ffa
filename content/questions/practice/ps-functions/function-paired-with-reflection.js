import { findOnly, formatFraction, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { weight: 2, total: 8, slope: 3, input: 2 },
    { weight: 2, total: 10, slope: 6, input: 3 },
    { weight: 3, total: 6, slope: 8, input: 1 },
    { weight: 2, total: 7, slope: 9, input: 2 },
    { weight: 3, total: 10, slope: 4, input: 4 },
  ],
  build({ weight, total, slope, input }) {
    const partner = total - input;
    const divisor = weight ** 2 - 1;
    const numerator = slope * (weight * partner - input);
    return {
      stem: `For every number x, the function f satisfies f(x) + ${weight}f(${total} − x) = ${slope}x. What is the value of f(${input})?`,
      answer: numerator / divisor,
      format: formatFraction,
      solution: `Setting x = ${input} brings in f(${partner}), so set x = ${partner} as well. That gives f(${input}) + ${weight}f(${partner}) = ${slope * input} and f(${partner}) + ${weight}f(${input}) = ${slope * partner}. Multiply the second equation by ${weight} and subtract the first: ${divisor}f(${input}) = ${numerator}, so f(${input}) = ${formatFraction(numerator / divisor)}.`,
      distractors: [
        [(slope * input) / (weight + 1), `treats f(${partner}) as though it equaled f(${input}).`],
        [(slope * (weight * input - partner)) / divisor, `is f(${partner}), the other unknown.`],
        [slope * input, 'ignores the second term on the left.'],
        [
          (slope * total) / (weight + 1),
          `is f(${input}) + f(${partner}), found by adding the two equations.`,
        ],
        [numerator, `forgets to divide by ${divisor}.`],
      ],
    };
  },
  verify({ weight, total, slope, input }) {
    const cases = listCases({ gradient: range(-12, 12), intercept: range(0, 60) });
    const line = findOnly(cases, ({ gradient, intercept }) =>
      [0, 1, 2].every(
        (x) =>
          gradient * x + intercept + weight * (gradient * (total - x) + intercept) === slope * x,
      ),
    );
    return line.gradient * input + line.intercept;
  },
};
