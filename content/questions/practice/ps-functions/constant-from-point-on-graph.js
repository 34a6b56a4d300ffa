import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { k: 3, constant: 5, known: 2, target: 4 },
    { k: 2, constant: 7, known: 3, target: 6 },
    { k: 4, constant: 6, known: 2, target: 6 },
    { k: 5, constant: 4, known: 2, target: 3 },
    { k: 2, constant: 10, known: 4, target: 8 },
  ],
  build({ k, constant, known, target }) {
    const output = k * known ** 2 + constant;
    return {
      stem: `In the xy-plane, the graph of y = kx² + ${constant}, where k is a constant, passes through the points (${known}, ${output}) and (${target}, t). What is the value of t?`,
      answer: k * target ** 2 + constant,
      solution: `A point on a graph satisfies its equation. The first point gives ${output} = ${known ** 2}k + ${constant}, so k = ${k}. The second then gives t = ${k} × ${target ** 2} + ${constant} = ${k * target ** 2 + constant}.`,
      distractors: [
        [(output * target) / known, 'assumes that y is proportional to x.'],
        [k * target + constant, `forgets to square ${target}.`],
        [k * target ** 2, `leaves out the constant ${constant}.`],
        [
          output * (target / known) ** 2,
          `scales the constant ${constant} along with the squared term.`,
        ],
        [(k * target) ** 2 + constant, 'squares k along with x.'],
      ],
    };
  },
  verify: ({ k, constant, known, target }) =>
    range(known, target - 1).reduce((y, x) => y + k * (2 * x + 1), k * known ** 2 + constant),
};
