import { formatNumber, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'On a number line, points J, K, and L have coordinates j, k, and l, where j < k < l. Is k positive?',
  approach:
    'Use the order: if j is at least 0, so is everything after it, and if l is at most 0, so is everything before it.',
  listCases: () => listCombinations(range(-5, 5, 0.5), 3).map(([j, k, l]) => ({ j, k, l })),
  getAnswer: ({ k }) => k > 0,
  describeCase: ({ j, k, l }) =>
    `(j, k, l) = (${formatNumber(j)}, ${formatNumber(k)}, ${formatNumber(l)})`,
  statements: {
    lowerSum: {
      text: 'j + k > 0',
      holds: ({ j, k }) => j + k > 0,
      reason: 'The greater of two numbers with a positive sum is positive.',
    },
    lowerProduct: {
      text: 'jk < 0',
      holds: ({ j, k }) => j * k < 0,
      reason: 'The signs differ, and k is the greater, so it is positive.',
    },
    outerProduct: {
      text: 'jl < 0',
      holds: ({ j, l }) => j * l < 0,
      reason: 'Zero lies between j and l, on either side of k.',
    },
    product: {
      text: 'jkl < 0',
      holds: ({ j, k, l }) => j * k * l < 0,
      reason: 'Either j alone is negative or all three are.',
    },
    upperSum: {
      text: 'k + l > 0',
      holds: ({ k, l }) => k + l > 0,
      reason: 'This makes l positive but not necessarily k.',
    },
  },
  variants: [
    { pair: ['lowerSum', 'outerProduct'], key: 'A', difficulty: 0.5 },
    { pair: ['product', 'lowerProduct'], key: 'B', difficulty: 0.8 },
    {
      pair: ['product', 'upperSum'],
      key: 'C',
      difficulty: 1.2,
      together: 'Since l is positive, j is the only negative number.',
    },
    { pair: ['lowerProduct', 'lowerSum'], key: 'D', difficulty: 0.6 },
    { pair: ['upperSum', 'outerProduct'], key: 'E', together: 'A small negative k still fits.' },
  ],
};
