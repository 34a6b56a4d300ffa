import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'A number x is marked on the number line. What is the value of x?',
  approach: 'A quadratic equation can have two roots or just one, so factor before judging it.',
  listCases: () => listCases({ x: range(-15, 15, 0.25) }),
  getAnswer: ({ x }) => x,
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  statements: {
    perfectSquare: {
      text: 'x² + 16 = 8x',
      holds: ({ x }) => x ** 2 + 16 === 8 * x,
      reason: 'This is (x − 4)² = 0, whose only root is 4.',
    },
    cancels: {
      text: '(x − 1)² = (x − 7)²',
      holds: ({ x }) => (x - 1) ** 2 === (x - 7) ** 2,
      reason: 'The x² terms cancel, leaving 12x = 48, so x = 4.',
    },
    factored: {
      text: 'x² − x = 12',
      holds: ({ x }) => x ** 2 - x === 12,
      reason: 'This is (x − 4)(x + 3) = 0.',
    },
    zeroRoot: {
      text: 'x² = 4x',
      holds: ({ x }) => x ** 2 === 4 * x,
      reason: 'This is x(x − 4) = 0. Dividing by x would lose the root 0.',
    },
    shifted: {
      text: '(2x − 1)² = 49',
      holds: ({ x }) => (2 * x - 1) ** 2 === 49,
      reason: 'Here 2x − 1 is 7 or −7.',
    },
  },
  variants: [
    { pair: ['perfectSquare', 'factored'], key: 'A', difficulty: 0 },
    { pair: ['zeroRoot', 'cancels'], key: 'B', difficulty: 0.4 },
    {
      pair: ['factored', 'zeroRoot'],
      key: 'C',
      difficulty: -0.1,
      together: 'The only root that the equations share is 4.',
    },
    { pair: ['cancels', 'perfectSquare'], key: 'D', difficulty: 0.4 },
    {
      pair: ['shifted', 'factored'],
      key: 'E',
      together: 'Both equations have the same two roots, 4 and −3.',
    },
  ],
};
