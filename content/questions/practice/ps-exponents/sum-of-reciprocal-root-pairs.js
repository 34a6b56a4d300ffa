import { formatFraction, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { low: 2, high: 10, gap: 2 },
    { low: 3, high: 9, gap: 2 },
    { low: 1, high: 13, gap: 3 },
    { low: 3, high: 11, gap: 4 },
    { low: 5, high: 14, gap: 3 },
  ],
  build({ low, high, gap }) {
    const answer = (high - low) / gap;
    const first = low ** 2;
    return {
      stem: `The expression \\( \\frac{1}{\\sqrt{k}+\\sqrt{k+${gap}}} \\) is evaluated for each of the equally spaced values k = ${first}, ${first + gap}, ${first + 2 * gap}, …, ${high ** 2 - gap}. What is the sum of all the results?`,
      answer,
      format: formatFraction,
      solution: `Multiply the top and bottom of each term by √(k + ${gap}) − √k. Every denominator becomes ${gap}, and in the sum of the numerators each inner root is added once and subtracted once. What remains is (√${high ** 2} − √${first})/${gap} = ${answer}.`,
      distractors: [
        [high - low, `takes each rationalized denominator to be 1 instead of ${gap}.`],
        [(high + low) / gap, 'adds the two surviving roots instead of subtracting.'],
        [high / gap, `lets the first root, √${first}, cancel too.`],
        [(high - low) * gap, `multiplies by ${gap} instead of dividing.`],
        [(high ** 2 - first) / gap, 'drops the radicals, which merely counts the terms.'],
      ],
    };
  },
  verify: ({ low, high, gap }) =>
    sum(range(low ** 2, high ** 2 - gap, gap).map((k) => 1 / (Math.sqrt(k) + Math.sqrt(k + gap)))),
};
