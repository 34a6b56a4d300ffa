import { formatPower, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { lead: 4, power: 20, subtracted: 365 },
    { lead: 7, power: 15, subtracted: 128 },
    { lead: 3, power: 25, subtracted: 742 },
    { lead: 6, power: 18, subtracted: 251 },
    { lead: 5, power: 30, subtracted: 483 },
  ],
  build({ lead, power, subtracted }) {
    const tail = 1000 - subtracted;
    const tailSum = sum([...String(tail)].map(Number));
    const nines = power - 3;
    const answer = lead - 1 + 9 * nines + tailSum;
    return {
      stem: `The integer M is ${subtracted} less than ${lead} × ${formatPower(10, power)}. When M is written out in ordinary decimal notation, what is the sum of all its digits?`,
      answer,
      solution: `Try a small case: ${lead}00,000 − ${subtracted} = ${lead - 1}99,${tail}. In the same way, M is the digit ${lead - 1} followed by ${power} more digits, of which the last three are ${tail} and the other ${nines} are nines. The sum is ${lead - 1} + ${9 * nines} + ${tailSum} = ${answer}.`,
      distractors: [
        [answer + 1, `leaves the first digit at ${lead} after borrowing from it.`],
        [answer - 9, `gives M only ${power} digits in all, and so loses a nine.`],
        [answer - lead + 1, 'omits the first digit.'],
        [9 * nines, 'adds only the nines.'],
        [answer - tailSum, 'omits the last three digits.'],
      ],
    };
  },
  verify: ({ lead, power, subtracted }) =>
    sum([...String(BigInt(lead) * 10n ** BigInt(power) - BigInt(subtracted))].map(Number)),
};
