import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: 'Is the sum of the numbers x and y less than the number that is 1 greater than their product?',
  approach:
    'Since xy + 1 − x − y = (x − 1)(y − 1), the question is whether x and y lie on the same side of 1.',
  listCases: () => listCases({ x: range(-4, 5, 0.25), y: range(-4, 5, 0.25) }),
  getAnswer: ({ x, y }) => x + y < x * y + 1,
  describeCase: ({ x, y }) => `x = ${formatNumber(x)} with y = ${formatNumber(y)}`,
  statements: {
    circle: {
      text: 'x² + y² < 1',
      holds: ({ x, y }) => x * x + y * y < 1,
      reason: 'Each square is less than 1, so both numbers are less than 1.',
    },
    aboveOne: { text: 'x > 1', holds: ({ x }) => x > 1, reason: 'This places x but not y.' },
    ordered: {
      text: 'y > x',
      holds: ({ x, y }) => y > x,
      reason: 'The order does not place either number relative to 1.',
    },
    product: {
      text: 'xy > 1',
      holds: ({ x, y }) => x * y > 1,
      reason: 'One large factor can make up for a factor of 1 or less.',
    },
  },
  variants: [
    { pair: ['circle', 'ordered'], key: 'A', difficulty: 2.1 },
    {
      pair: ['aboveOne', 'ordered'],
      key: 'C',
      difficulty: 1.3,
      together: 'Now y > x > 1, so both factors are positive.',
    },
    {
      pair: ['product', 'aboveOne'],
      key: 'E',
      difficulty: 1.5,
      together: 'y must be positive, but it need not exceed 1.',
    },
  ],
};
