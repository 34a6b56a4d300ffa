import { findOnly, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { code: '47N,318' },
    { code: '82N,543' },
    { code: '5N6,270' },
    { code: '913,N84' },
    { code: '68N,725' },
  ],
  build({ code }) {
    const digits = code.match(/\d/g).map(Number);
    const total = sum(digits);
    const answer = 9 - (total % 9);
    return {
      stem: `Every valid account number at a credit union is divisible by 9. In the valid six-digit account number ${code}, the letter N stands for a digit that has been smudged. What digit is N?`,
      answer,
      solution: `An integer is divisible by 9 exactly when the sum of its digits is. The visible digits add up to ${total}, and the next multiple of 9 is ${total + answer}. So N = ${total + answer} − ${total} = ${answer}.`,
      distractors: [
        [
          total % 9,
          `is the amount by which ${total} exceeds a multiple of 9, not the amount that it lacks.`,
        ],
        [
          (answer + 6) % 9,
          `gives a digit sum of ${total + ((answer + 6) % 9)}, which is divisible by 3 but not by 9.`,
        ],
        [
          (answer + 3) % 9,
          `passes the test for 3 only, with a digit sum of ${total + ((answer + 3) % 9)}.`,
        ],
        [9, 'is itself divisible by 9, but the whole digit sum must be.'],
        [(10 - (total % 10)) % 10, 'makes the digit sum a multiple of 10 instead of 9.'],
        [0, `leaves the digit sum at ${total}.`],
      ],
    };
  },
  verify: ({ code }) =>
    findOnly(range(0, 9), (digit) => Number(code.replace('N', digit).replace(',', '')) % 9 === 0),
};
