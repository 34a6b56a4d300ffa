import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { odd: 3, power: 8, fours: 3, lower: 6 },
    { odd: 5, power: 7, fours: 2, lower: 6 },
    { odd: 3, power: 9, fours: 3, lower: 7 },
    { odd: 7, power: 6, fours: 2, lower: 5 },
    { odd: 3, power: 10, fours: 4, lower: 7 },
  ],
  build({ odd, power, fours, lower }) {
    const twoPart = 2 ** (power - 2 * fours);
    const oddPart = odd ** (power - lower);
    const answer = twoPart * oddPart;
    return {
      stem: `A data center divides ${formatPower(2 * odd, power)} records equally among ${formatPower(4, fours)} servers, and each server divides its records equally among ${formatPower(odd, lower)} files. How many records are in each file?`,
      answer,
      solution: `Break the bases into primes: ${formatPower(2 * odd, power)} = ${formatPower(2, power)} × ${formatPower(odd, power)} and ${formatPower(4, fours)} = ${formatPower(2, 2 * fours)}. Subtract the exponents prime by prime to get ${formatPower(2, power - 2 * fours)} × ${formatPower(odd, power - lower)} = ${answer}.`,
      distractors: [
        [
          2 ** (power - fours) * oddPart,
          `treats ${formatPower(4, fours)} as ${formatPower(2, fours)}.`,
        ],
        [twoPart + oddPart, 'adds the two remaining powers instead of multiplying.'],
        [oddPart, 'assumes that all the factors of 2 cancel.'],
        [twoPart, `assumes that all the factors of ${odd} cancel.`],
        [2 * (power - 2 * fours) * odd * (power - lower), 'multiplies each base by its exponent.'],
        [2 * odd, 'keeps just one of each prime.'],
      ],
    };
  },
  verify: ({ odd, power, fours, lower }) => (2 * odd) ** power / 4 ** fours / odd ** lower,
};
