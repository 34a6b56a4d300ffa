import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { slope: 2, shift: 3, constant: 1, input: 4 },
    { slope: 3, shift: 5, constant: 2, input: 3 },
    { slope: 2, shift: 7, constant: 4, input: 5 },
    { slope: 4, shift: 3, constant: 5, input: 2 },
    { slope: 3, shift: 2, constant: 6, input: 4 },
  ],
  build({ slope, shift, constant, input }) {
    const inner = input ** 2 + constant;
    const linear = slope * input - shift;
    return {
      stem: `If f(x) = ${slope}x − ${shift} and g(x) = x² + ${constant} for all numbers x, what is the value of f(g(${input}))?`,
      answer: slope * inner - shift,
      solution: `Work from the inside out. First g(${input}) = ${input ** 2} + ${constant} = ${inner}. That output becomes the input of f, so f(${inner}) = ${slope * inner} − ${shift} = ${slope * inner - shift}.`,
      distractors: [
        [
          linear ** 2 + constant,
          `is g(f(${input})), with the functions applied in the wrong order.`,
        ],
        [
          linear * inner,
          `multiplies f(${input}) by g(${input}) instead of feeding one into the other.`,
        ],
        [inner, `stops at g(${input}) and never applies f.`],
        [slope * (inner - shift), `subtracts ${shift} before multiplying by ${slope}.`],
        [slope * inner, `forgets to subtract ${shift} in the last step.`],
        [linear + inner, `adds f(${input}) and g(${input}).`],
      ],
    };
  },
  verify: ({ slope, shift, constant, input }) =>
    findRoot((output) => (output + shift) / slope - constant - input * input, -500, 500),
};
