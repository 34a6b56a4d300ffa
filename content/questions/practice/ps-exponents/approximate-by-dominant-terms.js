import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { a: 24, b: 12, c: 8, d: 4 },
    { a: 30, b: 15, c: 10, d: 3 },
    { a: 20, b: 9, c: 5, d: 2 },
    { a: 36, b: 20, c: 12, d: 6 },
    { a: 28, b: 13, c: 7, d: 3 },
  ],
  build({ a, b, c, d }) {
    const answer = a - c;
    return {
      stem: `\\( \\dfrac{10^{${a}} - 10^{${b}}}{10^{${c}} + 10^{${d}}} \\)\n\nThe value of this fraction is closest to which of the following powers of 10?`,
      answer,
      format: (exponent) => formatPower(10, exponent),
      solution: `When powers of very different sizes are added or subtracted, the smaller barely matters. The numerator is almost exactly ${formatPower(10, a)} and the denominator is almost exactly ${formatPower(10, c)}. Dividing subtracts the exponents, giving about ${formatPower(10, answer)}.`,
      distractors: [
        [a - b - c, 'subtracts the exponents in the numerator, as if its terms were divided.'],
        [a - c - d, 'adds the exponents in the denominator, as if its terms were multiplied.'],
        [a / c, 'divides the leading exponents instead of subtracting them.'],
        [b - d, 'keeps the smaller terms instead of the larger.'],
        [a - d, 'keeps the smaller term of the denominator.'],
      ],
    };
  },
  verify: ({ a, b, c, d }) => Math.round(Math.log10((10 ** a - 10 ** b) / (10 ** c + 10 ** d))),
};
