import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'If x is a nonzero number and n is a positive integer, is xⁿ less than 1?',
  approach:
    'A power is below 1 when the base is between −1 and 1, or when the base is negative and the exponent is odd.',
  listCases: () => listCases({ x: range(-4, 4, 0.25).filter((x) => x !== 0), n: range(1, 7) }),
  getAnswer: ({ x, n }) => x ** n < 1,
  describeCase: ({ x, n }) => `(x, n) = (${formatNumber(x)}, ${formatNumber(n)})`,
  statements: {
    small: {
      text: 'x² < 1',
      holds: ({ x }) => x ** 2 < 1,
      reason: 'Every positive power of such a number lies between −1 and 1.',
    },
    doubled: {
      text: 'x²ⁿ < xⁿ',
      holds: ({ x, n }) => x ** (2 * n) < x ** n,
      reason: 'A number that exceeds its own square lies between 0 and 1.',
    },
    below: {
      text: 'x < 1',
      holds: ({ x }) => x < 1,
      reason: 'The base may be a large negative number with an even exponent.',
    },
    odd: {
      text: 'n is odd.',
      holds: ({ n }) => n % 2 === 1,
      reason: 'The base is unknown.',
    },
    shrinks: {
      text: 'xⁿ⁺¹ < xⁿ',
      holds: ({ x, n }) => x ** (n + 1) < x ** n,
      reason: 'This holds for positive fractions, and also for any negative base with n even.',
    },
  },
  variants: [
    { pair: ['small', 'odd'], key: 'A', difficulty: 0.5 },
    { pair: ['shrinks', 'doubled'], key: 'B', difficulty: 1.7 },
    {
      pair: ['below', 'odd'],
      key: 'C',
      difficulty: 1.1,
      together: 'An odd power keeps order, so xⁿ < 1ⁿ.',
    },
    { pair: ['doubled', 'small'], key: 'D' },
    {
      pair: ['shrinks', 'below'],
      key: 'E',
      difficulty: 1.7,
      together: 'A negative base with an even exponent satisfies both.',
    },
  ],
};
