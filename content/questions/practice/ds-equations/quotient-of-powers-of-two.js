import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'If x and y are numbers, not necessarily integers, what is the value of 8ˣ/4ʸ?',
  approach: 'In base 2 the quotient has the exponent 3x − 2y, so that combination is all you need.',
  listCases: () => listCases({ x: range(-2, 6, 0.25), y: range(-3, 6, 0.25) }),
  getAnswer: ({ x, y }) => 8 ** x / 4 ** y,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    linear: {
      text: '4y = 6x − 8',
      holds: ({ x, y }) => 4 * y === 6 * x - 8,
      reason: 'Rearranged and halved, this is 3x − 2y = 4, so the quotient is 16.',
    },
    baseThree: {
      text: '27ˣ = 81 × 9ʸ',
      holds: ({ x, y }) => isClose(27 ** x, 81 * 9 ** y),
      reason: 'In base 3, 3x = 4 + 2y. So 3x − 2y = 4 and the quotient is 16.',
    },
    gap: {
      text: '2ˣ/2ʸ = 2',
      holds: ({ x, y }) => x - y === 1,
      reason: 'This gives x − y = 1, so 3x − 2y = x + 2, which varies.',
    },
    total: {
      text: '5ˣ × 5ʸ = 125',
      holds: ({ x, y }) => x + y === 3,
      reason: 'This gives x + y = 3, which is the wrong combination.',
    },
    successor: {
      text: '3ˣ = 3ʸ⁺¹',
      holds: ({ x, y }) => x === y + 1,
      reason: 'This gives x = y + 1, so 3x − 2y = y + 3, which varies.',
    },
  },
  variants: [
    { pair: ['linear', 'total'], key: 'A' },
    {
      pair: ['gap', 'baseThree'],
      key: 'B',
      difficulty: 1.2,
      trap: 'Two equations would give x and y, but one of them already gives the exponent that you need.',
    },
    {
      pair: ['total', 'gap'],
      key: 'C',
      difficulty: 0.4,
      together: 'From x + y = 3 and x − y = 1, x = 2 and y = 1. The quotient is 16.',
    },
    { pair: ['baseThree', 'linear'], key: 'D', difficulty: 1.1 },
    {
      pair: ['gap', 'successor'],
      key: 'E',
      difficulty: 0.6,
      together: 'Both statements say that x − y = 1.',
    },
  ],
};
