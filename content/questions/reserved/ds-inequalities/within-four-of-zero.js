import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: 'On the number line, is the distance between the point with coordinate x and the point with coordinate 0 less than 4?',
  approach:
    'The question is whether −4 < x < 4. A range that lies wholly inside this one gives a definite yes.',
  listCases: () => listCases({ x: range(-9, 9, 0.25) }),
  getAnswer: ({ x }) => Math.abs(x) < 4,
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  statements: {
    square: { text: 'x² < 9', holds: ({ x }) => x * x < 9, reason: 'This means −3 < x < 3.' },
    shifted: {
      text: '|x − 1| < 2',
      holds: ({ x }) => Math.abs(x - 1) < 2,
      reason: 'This means −1 < x < 3.',
    },
    below: {
      text: '2x + 1 < 7',
      holds: ({ x }) => 2 * x + 1 < 7,
      reason: 'This gives x < 3, with no lower limit.',
    },
    above: {
      text: '1 − x < 7',
      holds: ({ x }) => 1 - x < 7,
      reason: 'This gives x > −6, with no upper limit.',
    },
  },
  variants: [
    { pair: ['square', 'below'], key: 'A', difficulty: -0.6 },
    { pair: ['shifted', 'square'], key: 'D', difficulty: -0.1 },
    {
      pair: ['below', 'above'],
      key: 'E',
      difficulty: 0,
      together: 'The range −6 < x < 3 reaches past −4.',
    },
  ],
};
