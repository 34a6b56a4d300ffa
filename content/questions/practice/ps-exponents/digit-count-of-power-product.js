import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { fours: 11, fives: 17 },
    { fours: 9, fives: 21 },
    { fours: 13, fives: 19 },
    { fours: 8, fives: 20 },
    { fours: 15, fives: 24 },
  ],
  build({ fours, fives }) {
    const zeroCount = Math.min(2 * fours, fives);
    const lead = 2 ** (2 * fours - zeroCount) * 5 ** (fives - zeroCount);
    const answer = zeroCount + String(lead).length;
    return {
      stem: `When the product ${formatPower(4, fours)} × ${formatPower(5, fives)} is multiplied out and written as an integer in ordinary decimal notation, how many digits does the integer have?`,
      answer,
      solution: `Pair 2s with 5s to make 10s. Since ${formatPower(4, fours)} = ${formatPower(2, 2 * fours)}, there are ${zeroCount} pairs, and the unpaired factors multiply to ${lead}. The product is ${lead} followed by ${zeroCount} zeros, which is ${answer} digits.`,
      distractors: [
        [zeroCount, 'counts only the zeros.'],
        [
          zeroCount + 1,
          `is the number of digits in ${formatPower(10, zeroCount)}, without the factor ${lead}.`,
        ],
        [
          answer + 1,
          `adds the digits of ${lead} to all ${zeroCount + 1} digits of ${formatPower(10, zeroCount)}, including its leading 1.`,
        ],
        [fours + fives, 'adds the two given exponents.'],
        [2 * fours + fives, 'counts the prime factors, not the digits.'],
      ],
    };
  },
  verify: ({ fours, fives }) => String(4n ** BigInt(fours) * 5n ** BigInt(fives)).length,
};
