import { formatNumber, formatPower, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { twos: 6, fives: 11 },
    { twos: 12, fives: 9 },
    { twos: 7, fives: 14 },
    { twos: 15, fives: 13 },
    { twos: 8, fives: 18 },
  ],
  build({ twos, fives }) {
    const places = Math.max(twos, fives);
    const digits = 2 ** (places - twos) * 5 ** (places - fives);
    const length = String(digits).length;
    const answer = places - length;
    return {
      stem: `The reciprocal of ${formatPower(2, twos)} × ${formatPower(5, fives)} is written as a terminating decimal. How many zeros stand between the decimal point and the first nonzero digit to its right?`,
      answer,
      solution: `Make the denominator a power of 10 by multiplying the top and bottom by ${formatNumber(digits)}. The fraction becomes ${formatNumber(digits)}/${formatPower(10, places)}, which has ${places} decimal places. The digits of ${formatNumber(digits)} fill the last ${length} of them, so ${answer} zeros come first.`,
      distractors: [
        [places, 'is the total number of decimal places.'],
        [
          places - 1,
          `counts the zeros in 1/${formatPower(10, places)}, ignoring the new numerator.`,
        ],
        [
          Math.min(twos, fives) - 1,
          `counts the zeros in 1/${formatPower(10, Math.min(twos, fives))}, ignoring the unpaired factors.`,
        ],
        [twos + fives, 'adds the exponents, as if each factor were a 10.'],
        [
          places + length,
          'adds the digits of the new numerator to the decimal places instead of subtracting them.',
        ],
      ],
    };
  },
  verify: ({ twos, fives }) =>
    range(0, 40).find((zeroCount) => 10 ** (zeroCount + 1) >= 2 ** twos * 5 ** fives),
};
