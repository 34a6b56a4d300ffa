export default {
  difficulty: -0.9,
  variants: [
    { a: 3, b: 2, value: 7, scale: 2, constant: 20 },
    { a: 2, b: 5, value: 4, scale: 3, constant: 25 },
    { a: 4, b: 3, value: 6, scale: 3, constant: 30 },
  ],
  build: ({ a, b, value, scale, constant }) => ({
    stem: `If x and y are numbers such that ${a}x − ${b}y = ${value}, what is the value of the expression ${constant} − ${scale * a}x + ${scale * b}y?`,
    answer: constant - scale * value,
    solution: `One equation cannot give x and y separately, so look for ${a}x − ${b}y inside the expression. It equals ${constant} − ${scale}(${a}x − ${b}y) = ${constant} − ${scale * value} = ${constant - scale * value}.`,
    distractors: [
      [constant + scale * value, 'loses the minus sign when factoring.'],
      [constant - value, `leaves out the factor of ${scale}.`],
      [constant + value, 'loses both the minus sign and the factor.'],
      [(constant - scale) * value, 'subtracts before multiplying.'],
      [-scale * value, `leaves out the ${constant}.`],
    ],
  }),
  verify({ a, b, value, scale, constant }) {
    const y = 11;
    const x = (value + b * y) / a;
    return constant - scale * a * x + scale * b * y;
  },
};
