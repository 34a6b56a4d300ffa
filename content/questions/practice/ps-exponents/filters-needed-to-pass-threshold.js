import { formatPower, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { base: 2, power: 10 },
    { base: 3, power: 8 },
    { base: 5, power: 6 },
    { base: 2, power: 14 },
    { base: 3, power: 12 },
  ],
  build({ base, power }) {
    const tie = (3 * power) / 2;
    return {
      stem: `Each filter in a series lets through 1/${base ** 2} of the particles that reach it. What is the least number of filters for which the fraction of particles that pass through the whole series is less than ${formatPower(base ** 3, -power)}?`,
      answer: tie + 1,
      solution: `Use base ${base} throughout. With n filters the fraction is ${formatPower(base, '-2n')}, and the limit is ${formatPower(base, -3 * power)}. The fraction is smaller when 2n > ${3 * power}, that is, when n > ${tie}. The least such integer is ${tie + 1}.`,
      distractors: [
        [tie, 'makes the fraction equal to the limit, not less than it.'],
        [tie - 1, 'reverses the inequality when removing the negative signs.'],
        [power + 1, 'compares the exponents without matching the bases.'],
        [3 * power + 1, `treats each filter as letting through 1/${base}.`],
        [
          base * power + 1,
          `treats ${base ** 3} as ${formatPower(base ** 2, base)} because it is ${base} times ${base ** 2}.`,
        ],
        [Math.floor((2 * power) / 3) + 1, 'converts the exponent with 2/3 instead of 3/2.'],
      ],
    };
  },
  verify: ({ base, power }) =>
    range(1, 60).find(
      (count) => BigInt(base ** 2) ** BigInt(count) > BigInt(base ** 3) ** BigInt(power),
    ),
};
