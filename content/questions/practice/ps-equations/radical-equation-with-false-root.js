import { formatNumber, formatTerms, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { inside: 3, shift: 3 },
    { inside: 15, shift: 5 },
    { inside: 2, shift: 4 },
    { inside: 28, shift: 2 },
    { inside: 5, shift: 7 },
  ],
  build({ inside, shift }) {
    const rootSum = 2 * shift + 1;
    const product = shift ** 2 - inside;
    const answer = (rootSum + Math.sqrt(rootSum ** 2 - 4 * product)) / 2;
    const falseRoot = rootSum - answer;
    return {
      stem: `\\( \\sqrt{x+${inside}} + ${shift} = x \\)\n\nWhat is the sum of all the real numbers x that satisfy the equation above?`,
      answer,
      solution: `Isolate the root and square: x + ${inside} = (x − ${shift})², or ${formatTerms([1, 'x²'], [-rootSum, 'x'], [product])} = 0. So x is ${answer} or ${formatNumber(falseRoot)}. Squaring can add false solutions: x = ${formatNumber(falseRoot)} would make the square root equal ${formatNumber(falseRoot - shift)}, which is impossible. Only ${answer} remains.`,
      distractors: [
        [rootSum, 'adds both solutions of the squared equation without checking them.'],
        [falseRoot, 'keeps the false solution and discards the true one.'],
        [answer - shift, 'is the value of the square root, not of x.'],
        [
          -rootSum,
          'reads the sum from the x coefficient with the wrong sign and checks neither solution.',
        ],
        [answer + inside, 'is the number under the radical.'],
        [shift, `only makes x − ${shift} equal to zero.`],
      ],
    };
  },
  verify: ({ inside, shift }) =>
    sum(range(-inside, 100, 0.25).filter((x) => Math.sqrt(x + inside) + shift === x)),
};
