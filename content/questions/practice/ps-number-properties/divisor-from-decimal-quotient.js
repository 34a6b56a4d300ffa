import { findOnly, formatFraction, gcd, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { whole: 14, hundredths: 35, left: 21 },
    { whole: 23, hundredths: 15, left: 12 },
    { whole: 17, hundredths: 24, left: 18 },
    { whole: 12, hundredths: 45, left: 18 },
    { whole: 31, hundredths: 16, left: 12 },
  ],
  build({ whole, hundredths, left }) {
    const answer = (100 * left) / hundredths;
    return {
      stem: `A grower packs m peaches into crates that hold c peaches each. After as many crates as possible are filled, ${left} peaches are left over. If m/c = ${whole}.${hundredths}, what is the value of c?`,
      answer,
      solution: `The decimal part of a quotient is the remainder divided by the divisor. So ${left}/c = 0.${hundredths} = ${formatFraction(hundredths / 100)}, which gives c = ${answer}. The whole part, ${whole}, only counts the full crates.`,
      distractors: [
        [
          100 / gcd(100, hundredths),
          `is the denominator of 0.${hundredths} in lowest terms, before it is scaled to a remainder of ${left}.`,
        ],
        [hundredths, 'reads the decimal digits as a number of peaches.'],
        [answer - left, 'is the number of extra peaches needed to fill one more crate.'],
        [whole, 'is the number of full crates.'],
      ],
    };
  },
  verify: ({ whole, hundredths, left }) =>
    findOnly(range(1, 500), (c) => {
      const m = (c * (100 * whole + hundredths)) / 100;
      return Number.isInteger(m) && m % c === left;
    }),
};
