import { findOnly, formatPower, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { base: 3, gap: 2, extra: 1, power: 10 },
    { base: 2, gap: 3, extra: 2, power: 13 },
    { base: 5, gap: 2, extra: 1, power: 8 },
    { base: 2, gap: 4, extra: 3, power: 11 },
    { base: 3, gap: 3, extra: 1, power: 14 },
  ],
  build({ base, gap, extra, power }) {
    const factor = base ** gap - 1;
    const coefficient = factor * base ** extra;
    const answer = power + extra + gap;
    return {
      stem: `A culture contains ${formatPower(base, 'n')} cells at the end of day n of an experiment. During the ${gap} days that ended with day k, the number of cells increased by ${coefficient} × ${formatPower(base, power)}. What is the value of k?`,
      answer,
      solution: `The increase is ${formatPower(base, 'k')} − ${formatPower(base, `k-${gap}`)}. Factor out the smaller power to get ${factor} × ${formatPower(base, `k-${gap}`)}. Since ${coefficient} = ${factor} × ${base ** extra}, the given increase is ${factor} × ${formatPower(base, power + extra)}. So k − ${gap} = ${power + extra}, and k = ${answer}.`,
      distractors: [
        [power + extra, `is k − ${gap}, the exponent of the smaller power.`],
        [power + gap, `overlooks the factor ${base ** extra} inside ${coefficient}.`],
        [power, 'matches k directly to the exponent that is given.'],
        [power + extra - gap, `subtracts ${gap} in the last step instead of adding it.`],
        [power + base ** extra + gap, `adds the factor ${base ** extra} itself to the exponent.`],
      ],
    };
  },
  verify: ({ base, gap, extra, power }) =>
    findOnly(
      range(5, 22),
      (k) => base ** k - base ** (k - gap) === (base ** gap - 1) * base ** extra * base ** power,
    ),
};
