import { countWhere, formatNumber, listCombinations, sum } from '@ascentile/content/authoring';

const multiplyAll = (values) => values.reduce((product, value) => product * value);

export default {
  difficulty: 0.5,
  stem: 'A list consists of 5 nonzero integers. How many of the integers in the list are negative?',
  approach:
    'The sign of a product shows only whether the number of negative factors is odd or even.',
  listCases: () =>
    listCombinations([-3, -2, -1, 1, 2, 3], 5, { allowRepeats: true }).map((values) => ({
      values,
    })),
  getAnswer: ({ values }) => countWhere(values, (value) => value < 0),
  describeCase: ({ values }) => `the list ${values.map(formatNumber).join(', ')}`,
  statements: {
    greatest: {
      text: 'The greatest integer in the list is −1.',
      holds: ({ values }) => Math.max(...values) === -1,
      reason: 'All 5 are negative.',
    },
    triples: {
      text: 'The product of any 3 of the integers is negative.',
      holds: ({ values }) => listCombinations(values, 3).every((triple) => multiplyAll(triple) < 0),
      reason:
        'Swapping one factor for another never changes the sign, so all 5 share a sign, and it must be negative.',
    },
    product: {
      text: 'The product of all 5 integers is negative.',
      holds: ({ values }) => multiplyAll(values) < 0,
      reason: 'There are 1, 3 or 5 negatives.',
    },
    pairs: {
      text: 'The product of any 2 of the integers is positive.',
      holds: ({ values }) => listCombinations(values, 2).every((pair) => multiplyAll(pair) > 0),
      reason: 'All 5 share a sign, which may be either.',
    },
    total: {
      text: 'The sum of the integers is negative.',
      holds: ({ values }) => sum(values) < 0,
      reason: 'At least one is negative.',
    },
  },
  variants: [
    { pair: ['greatest', 'product'], key: 'A', difficulty: -0.9 },
    { pair: ['pairs', 'triples'], key: 'B', difficulty: 1.4 },
    {
      pair: ['product', 'pairs'],
      key: 'C',
      together: 'All share a sign and at least one is negative, so all 5 are.',
    },
    { pair: ['triples', 'greatest'], key: 'D', difficulty: 1.2 },
    {
      pair: ['total', 'product'],
      key: 'E',
      difficulty: -0.5,
      together: 'Any odd number of negatives can outweigh the positives.',
    },
  ],
};
