import { formatPower, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { exponent: 20, amount: 47 },
    { exponent: 30, amount: 62 },
    { exponent: 24, amount: 85 },
  ],
  build({ exponent, amount }) {
    const ending = 100 - amount;
    const endingSum = Math.floor(ending / 10) + (ending % 10);
    const nines = exponent - 2;
    return {
      stem: `When the number ${formatPower(4, exponent / 2)} × ${formatPower(5, exponent)} − ${amount} is written out in full as an integer in base 10, what is the sum of its digits?`,
      answer: 9 * nines + endingSum,
      solution: `Since ${formatPower(4, exponent / 2)} = ${formatPower(2, exponent)}, the product is ${formatPower(10, exponent)}. Try a small case: 10⁴ − ${amount} = 9,9${ending}, two nines and then ${ending}. Likewise the result here is ${nines} nines and then ${ending}, so the sum is ${9 * nines} + ${endingSum} = ${9 * nines + endingSum}.`,
      distractors: [
        [9 * (nines + 1) + endingSum, 'forgets that subtracting shortens the number by one digit.'],
        [9 * exponent, 'turns every zero into a nine, as though only 1 were subtracted.'],
        [9 * exponent + endingSum, `writes ${exponent} nines before the last two digits.`],
        [9 * nines + ending, `adds ${ending} itself instead of its digits.`],
        [9 * nines, 'leaves out the last two digits.'],
        [
          9 * nines + Math.floor(amount / 10) + (amount % 10),
          `ends the number in ${amount} instead of ${ending}.`,
        ],
      ],
    };
  },
  verify: ({ exponent, amount }) =>
    sum(
      [...String(4n ** BigInt(exponent / 2) * 5n ** BigInt(exponent) - BigInt(amount))].map(Number),
    ),
};
