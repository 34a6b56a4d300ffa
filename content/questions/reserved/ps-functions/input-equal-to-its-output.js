import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { slope: 3, constant: 24 },
    { slope: 4, constant: 60 },
    { slope: 5, constant: 120 },
  ],
  build({ slope, constant }) {
    const input = constant / (slope - 1);
    return {
      stem: `The function h is defined for all numbers x by h(x) = ${slope}x − ${constant}. For what value of k is h(k) equal to k?`,
      answer: input,
      solution: `Set the output equal to the input: ${slope}k − ${constant} = k. Then ${slope - 1}k = ${constant}, so k = ${input}. As a check, h(${input}) = ${slope * input} − ${constant} = ${input}.`,
      distractors: [
        [constant / slope, 'solves h(k) = 0.'],
        [constant / (slope + 1), 'adds k to the left side instead of subtracting it.'],
        [-input, 'moves the constant across without changing its sign.'],
        [-constant, 'is h(0).'],
        [constant, `stops before dividing by ${slope - 1}.`],
      ],
    };
  },
  verify: ({ slope, constant }) => findOnly(range(-200, 200), (k) => slope * k - constant === k),
};
