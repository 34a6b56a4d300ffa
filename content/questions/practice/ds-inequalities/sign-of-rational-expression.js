import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'If x is a number other than −2, is the value of the fraction (x − 5)/(x + 2) negative?',
  approach:
    'A fraction is negative when its top and bottom differ in sign, which happens here exactly when −2 < x < 5.',
  listCases: () => listCases({ x: range(-12, 12, 0.25).filter((x) => x !== -2) }),
  getAnswer: ({ x }) => (x - 5) / (x + 2) < 0,
  describeCase: ({ x }) => `x = ${formatNumber(x)}`,
  statements: {
    square: {
      text: 'x² < 4',
      holds: ({ x }) => x ** 2 < 4,
      reason: 'The range from −2 to 2 lies inside the target.',
    },
    quadratic: {
      text: 'x² < 3x',
      holds: ({ x }) => x ** 2 < 3 * x,
      reason: 'This is x(x − 3) < 0, so 0 < x < 3, inside the target.',
    },
    wide: {
      text: 'x² < 25',
      holds: ({ x }) => x ** 2 < 25,
      reason: 'The range from −5 to 5 reaches below −2.',
    },
    floor: {
      text: '1 − x < 2',
      holds: ({ x }) => 1 - x < 2,
      reason: 'This gives x > −1, with no upper limit.',
    },
    ceiling: {
      text: '2x − 1 < 7',
      holds: ({ x }) => 2 * x - 1 < 7,
      reason: 'This gives x < 4, so the top is negative, but the bottom may be too.',
    },
  },
  variants: [
    { pair: ['square', 'ceiling'], key: 'A', difficulty: 0.5 },
    { pair: ['wide', 'quadratic'], key: 'B', difficulty: 1 },
    {
      pair: ['floor', 'wide'],
      key: 'C',
      difficulty: 0.6,
      together: 'The range from −1 to 5 lies inside the target.',
    },
    { pair: ['quadratic', 'square'], key: 'D', difficulty: 0.9 },
    {
      pair: ['ceiling', 'wide'],
      key: 'E',
      together: 'The range from −5 to 4 still reaches below −2.',
    },
  ],
};
