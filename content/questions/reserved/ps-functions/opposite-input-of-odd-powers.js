import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { constant: 7, input: 3, output: 19 },
    { constant: 5, input: 4, output: 23 },
    { constant: 9, input: 2, output: 13 },
  ],
  build: ({ constant, input, output }) => ({
    stem: `The function g is defined by g(x) = ax⁵ + bx³ + cx + ${constant}, where a, b, and c are constants. If g(${input}) = ${output}, what is the value of g(−${input})?`,
    answer: 2 * constant - output,
    solution: `The three constants cannot be found, and need not be. At x = ${input} the odd-power terms total ${output} − ${constant} = ${output - constant}. At x = −${input} each of them changes sign while the ${constant} does not, so g(−${input}) = −${output - constant} + ${constant} = ${formatNumber(2 * constant - output)}.`,
    distractors: [
      [-output, 'changes the sign of the constant term too.'],
      [constant - output, 'reverses the odd-power terms but does not add the constant back.'],
      [output, 'treats the odd powers as though they were even.'],
      [output - constant, 'is the total of the odd-power terms at the positive input.'],
      [-output - constant, 'negates the whole value and then subtracts the constant.'],
    ],
  }),
  verify({ constant, input, output }) {
    const evaluate = (x, c) => x ** 5 - 2 * x ** 3 + c * x + constant;
    return evaluate(
      -input,
      findRoot((c) => evaluate(input, c) - output, -1000, 1000),
    );
  },
};
