import { range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { first: [2, 9], second: [4, 6] },
    { first: [5, 8], second: [2, 15] },
    { first: [3, 11], second: [5, 8] },
  ],
  build({ first, second }) {
    const total = sum(first);
    const product = second[0] * second[1];
    const gap = Math.sqrt(total ** 2 - 4 * product);
    return {
      stem: `Two students tried to solve x² + bx + c = 0. One miscopied only c and obtained the roots ${first.join(' and ')}. The other miscopied only b and obtained the roots ${second.join(' and ')}. If they made no other errors, what is the positive difference between the roots of the original equation?`,
      answer: gap,
      solution: `The sum of the roots depends only on b, so the first student's sum, ${total}, is right. The product is c, so the second student's product, ${product}, is right. The numbers with that sum and product are ${(total - gap) / 2} and ${(total + gap) / 2}, which differ by ${gap}.`,
      distractors: [
        [(total + gap) / 2, 'is the greater root.'],
        [(total - gap) / 2, 'is the lesser root.'],
        [first[1] - first[0], "uses the first student's roots, of which only the sum is right."],
        [
          second[1] - second[0],
          "uses the second student's roots, of which only the product is right.",
        ],
        [total, 'is the sum of the roots.'],
        [product, 'is the product of the roots.'],
      ],
    };
  },
  verify({ first: [p, q], second: [r, s] }) {
    const roots = range(-50, 50).filter((x) => (x - p) * (x - q) - p * q + r * s === 0);
    return roots[1] - roots[0];
  },
};
