import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { divisor: 7, remainder: 4, multiple: 5 },
    { divisor: 9, remainder: 5, multiple: 3 },
    { divisor: 11, remainder: 7, multiple: 2 },
    { divisor: 13, remainder: 6, multiple: 4 },
    { divisor: 11, remainder: 4, multiple: 6 },
  ],
  build({ divisor, remainder, multiple }) {
    const total = remainder ** 2 + multiple * remainder;
    const answer = total % divisor;
    return {
      stem: `When the positive integer n is divided by ${divisor}, the remainder is ${remainder}. What is the remainder when the integer n² + ${multiple}n is divided by ${divisor}?`,
      answer,
      solution: `Multiples of ${divisor} never affect the remainder of a sum or product, so test the simplest case, n = ${remainder}. Then n² + ${multiple}n = ${remainder ** 2} + ${multiple * remainder} = ${total}, which is ${divisor} × ${Math.floor(total / divisor)} + ${answer}.`,
      distractors: [
        [remainder ** 2 % divisor, 'is the remainder of n² alone.'],
        [(multiple * remainder) % divisor, `is the remainder of ${multiple}n alone.`],
        [remainder, 'assumes that the remainder does not change.'],
        [((2 + multiple) * remainder) % divisor, 'doubles n instead of squaring it.'],
        [(remainder ** 2 + multiple) % divisor, `adds ${multiple} instead of ${multiple}n.`],
        [
          divisor - answer,
          `measures up to the next multiple of ${divisor} instead of down to the last.`,
        ],
        [Math.floor(total / divisor), `is the quotient when ${total} is divided by ${divisor}.`],
      ],
    };
  },
  verify({ divisor, remainder, multiple }) {
    const values = range(20, 200).filter((n) => n % divisor === remainder);
    return findOnly(range(0, divisor), (candidate) =>
      values.every((n) => (n * (n + multiple)) % divisor === candidate),
    );
  },
};
