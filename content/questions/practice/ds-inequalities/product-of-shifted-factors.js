import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'If w is a number, is the product (w − 1)(w − 4)(w + 3) positive?',
  approach:
    'The sign changes at −3, 1 and 4. The product is positive between −3 and 1, and above 4.',
  listCases: () => listCases({ w: range(-10, 10, 0.25) }),
  getAnswer: ({ w }) => (w - 1) * (w - 4) * (w + 3) > 0,
  describeCase: ({ w }) => `w = ${formatNumber(w)}`,
  statements: {
    small: {
      text: '|w| < 1',
      holds: ({ w }) => Math.abs(w) < 1,
      reason: 'The range lies between −3 and 1.',
    },
    quadratic: {
      text: 'w² + 2w < 0',
      holds: ({ w }) => w ** 2 + 2 * w < 0,
      reason: 'Then −2 < w < 0, which lies between −3 and 1.',
    },
    large: {
      text: '|w| > 4',
      holds: ({ w }) => Math.abs(w) > 4,
      reason: 'The product is positive above 4 but negative below −4.',
    },
    floor: {
      text: 'w > −3',
      holds: ({ w }) => w > -3,
      reason: 'This includes the negative stretch from 1 to 4.',
    },
    ceiling: {
      text: 'w² < 9',
      holds: ({ w }) => w ** 2 < 9,
      reason: 'The range from −3 to 3 crosses the sign change at 1.',
    },
  },
  variants: [
    { pair: ['small', 'floor'], key: 'A', difficulty: 0.3 },
    { pair: ['ceiling', 'quadratic'], key: 'B', difficulty: 1 },
    { pair: ['large', 'floor'], key: 'C', together: 'Only w > 4 remains.' },
    { pair: ['quadratic', 'small'], key: 'D', difficulty: 0.9 },
    {
      pair: ['floor', 'ceiling'],
      key: 'E',
      difficulty: 0.5,
      together: 'The range still crosses the sign change at 1.',
    },
  ],
};
