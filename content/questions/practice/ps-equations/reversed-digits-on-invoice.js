import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { digitSum: 11, excess: 27 },
    { digitSum: 12, excess: 36 },
    { digitSum: 9, excess: 45 },
    { digitSum: 10, excess: 18 },
    { digitSum: 13, excess: 27 },
  ],
  build({ digitSum, excess }) {
    const gap = excess / 9;
    const tens = (digitSum - gap) / 2;
    const units = tens + gap;
    const answer = 10 * tens + units;
    return {
      stem: `A clerk reversed the two digits of the number of cartons in an order, and as a result ${excess} more cartons were shipped than had been ordered. If the sum of the two digits is ${digitSum}, how many cartons had been ordered?`,
      answer,
      solution: `Reversing a two-digit number changes it by 9 times the difference between its digits, so the digits differ by ${excess}/9 = ${gap}. With a sum of ${digitSum}, they are ${tens} and ${units}. The order was the smaller arrangement, ${answer}.`,
      distractors: [
        [answer + excess, 'is the number of cartons shipped.'],
        [answer - 9, `has the right digit sum, but reversing it adds ${excess + 18}.`],
        [answer + 9, `has the right digit sum, but reversing it adds ${excess - 18}.`],
        [11 * digitSum, 'is the sum of the numbers ordered and shipped.'],
        [answer + 2 * excess, `adds ${excess} to the number shipped instead of subtracting it.`],
      ],
    };
  },
  verify: ({ digitSum, excess }) =>
    findOnly(range(10, 99), (n) => {
      const digits = [...String(n)];
      return (
        sum(digits.map(Number)) === digitSum && Number(digits.reverse().join('')) === n + excess
      );
    }),
};
