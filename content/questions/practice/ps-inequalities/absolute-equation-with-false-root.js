import { formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { shift: 9, slope: 2, constant: 3 },
    { shift: 14, slope: 3, constant: 2 },
    { shift: 16, slope: 2, constant: 1 },
    { shift: 18, slope: 3, constant: 6 },
    { shift: 17, slope: 2, constant: 5 },
  ],
  build({ shift, slope, constant }) {
    const valid = (shift - constant) / (slope + 1);
    const extraneous = -(shift + constant) / (slope - 1);
    return {
      stem: `What is the sum of all the real numbers x that satisfy the equation |x − ${shift}| = ${slope}x + ${constant}?`,
      answer: valid,
      solution: `Solve both cases, then check. From x − ${shift} = ${slope}x + ${constant}, x = ${formatNumber(extraneous)}; but that makes the right side ${formatNumber(slope * extraneous + constant)}, and an absolute value cannot be negative. From ${shift} − x = ${slope}x + ${constant}, x = ${valid}, and both sides equal ${shift - valid}. So ${valid} is the only solution.`,
      distractors: [
        [valid + extraneous, 'adds both candidates without checking them in the equation.'],
        [extraneous, 'simply drops the bars and keeps a value that fails the equation.'],
        [0, 'assumes that an absolute value always gives two opposite solutions.'],
        [-valid, `loses a sign when solving −${slope + 1}x = ${formatNumber(constant - shift)}.`],
      ],
    };
  },
  verify: ({ shift, slope, constant }) =>
    sum(range(-60, 60, 0.25).filter((x) => Math.abs(x - shift) === slope * x + constant)),
};
