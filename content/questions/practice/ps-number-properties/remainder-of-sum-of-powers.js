import { formatPower, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { base: 2, divisor: 7, last: 50 },
    { base: 3, divisor: 13, last: 41 },
    { base: 4, divisor: 21, last: 62 },
    { base: 5, divisor: 13, last: 43 },
    { base: 2, divisor: 15, last: 70 },
  ],
  build({ base, divisor, last }) {
    const period = range(1, 6).find((exponent) => base ** exponent % divisor === 1);
    const cycle = range(1, period).map((exponent) => base ** exponent % divisor);
    const leftover = cycle.slice(0, last % period);
    const answer = sum(leftover) % divisor;
    return {
      stem: `S = ${base} + ${base}² + ${base}³ + … + ${formatPower(base, last)}\n\nThe sum S above has ${last} terms. What remainder is left when S is divided by ${divisor}?`,
      answer,
      solution: `On division by ${divisor}, the terms leave remainders ${cycle.join(', ')} and then repeat. Each full block of ${period} adds up to ${sum(cycle)}, a multiple of ${divisor}, and can be ignored. After ${Math.floor(last / period)} blocks, what is left is ${leftover.join(' + ')} = ${sum(leftover)}, so the remainder is ${answer}.`,
      distractors: [
        [0, 'assumes that the terms form complete blocks.'],
        [leftover.at(-1), 'is the remainder of the last term alone.'],
        [sum(leftover.slice(0, -1)) % divisor, 'stops one term short.'],
        [
          sum(cycle.slice(-leftover.length)) % divisor,
          'takes the leftover terms from the end of a block instead of the start.',
        ],
        [last % divisor, `divides the number of terms by ${divisor}.`],
        [leftover.length, 'is the number of leftover terms.'],
        [divisor - answer, `is the distance up to the next multiple of ${divisor}.`],
      ],
    };
  },
  verify: ({ base, divisor, last }) =>
    Number(
      range(1, last).reduce((total, exponent) => total + BigInt(base) ** BigInt(exponent), 0n) %
        BigInt(divisor),
    ),
};
