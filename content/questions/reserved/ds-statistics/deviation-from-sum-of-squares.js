import {
  formatNumber,
  isWhole,
  listCombinations,
  range,
  standardDeviation,
  sum,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A list consists of the three numbers x, y, and z, where x ≤ y ≤ z. What is the standard deviation of the list?',
  approach:
    'The standard deviation depends only on the sum of the squared distances from the mean. The numbers themselves are not needed.',
  listCases: () =>
    listCombinations(range(-3, 12), 3, { allowRepeats: true }).map((values) => ({ values })),
  getAnswer: ({ values }) => standardDeviation(values),
  format: (value) => (isWhole(value) ? formatNumber(value) : `about ${value.toFixed(2)}`),
  describeCase: ({ values }) => `the list ${values.map(formatNumber).join(', ')}`,
  statements: {
    gaps: {
      text: 'y = x + 1 and z = x + 5',
      holds: ({ values: [x, y, z] }) => y === x + 1 && z === x + 5,
      reason: 'The mean is x + 2, so the distances from it are 2, 1 and 3 for every x.',
    },
    total: {
      text: 'x + y + z = 15',
      holds: ({ values }) => sum(values) === 15,
      reason: 'The mean is 5, but the spread is free.',
    },
    squares: {
      text: 'x² + y² + z² = 89',
      holds: ({ values }) => sum(values.map((value) => value ** 2)) === 89,
      reason: 'This measures distances from 0, not from the mean.',
    },
    spread: {
      text: 'z − x = 6',
      holds: ({ values: [x, , z] }) => z - x === 6,
      reason: 'The range does not place the middle number.',
    },
  },
  variants: [
    { pair: ['gaps', 'total'], key: 'A', difficulty: 1 },
    {
      pair: ['squares', 'total'],
      key: 'C',
      difficulty: 2.4,
      together:
        'Expanding (x − 5)² + (y − 5)² + (z − 5)² gives 89 − 10 × 15 + 75 = 14, whatever the three numbers are.',
    },
    {
      pair: ['total', 'spread'],
      key: 'E',
      together: 'The middle number can still sit at the center or toward one end.',
    },
  ],
};
