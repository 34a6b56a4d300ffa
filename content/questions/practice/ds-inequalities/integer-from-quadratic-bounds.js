import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'An elevator stopped at level n, where n is an integer and levels below the ground floor are negative. What is the value of n?',
  approach:
    'Solve each inequality for a range, then count the integers in it, including 0 and negatives.',
  listCases: () => listCases({ n: range(-30, 30) }),
  getAnswer: ({ n }) => n,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    quadratic: {
      text: 'n² + 6n + 8 < 0',
      holds: ({ n }) => n ** 2 + 6 * n + 8 < 0,
      reason: 'The product (n + 4)(n + 2) is negative only between −4 and −2, so n = −3.',
    },
    linear: {
      text: '5 < 1 − 2n < 9',
      holds: ({ n }) => 1 - 2 * n > 5 && 1 - 2 * n < 9,
      reason: 'Subtracting 1 and dividing by −2 gives −4 < n < −2, so n = −3.',
    },
    square: {
      text: '5 < n² < 15',
      holds: ({ n }) => n ** 2 > 5 && n ** 2 < 15,
      reason: 'The square is 9, which has two roots.',
    },
    negative: {
      text: '3n < n',
      holds: ({ n }) => 3 * n < n,
      reason: 'This says that n is negative.',
    },
    small: {
      text: '|n + 1| < 5',
      holds: ({ n }) => Math.abs(n + 1) < 5,
      reason: 'The integers from −5 to 3 fit.',
    },
  },
  variants: [
    { pair: ['quadratic', 'negative'], key: 'A', difficulty: 0.6 },
    { pair: ['square', 'linear'], key: 'B', difficulty: 0 },
    {
      pair: ['square', 'negative'],
      key: 'C',
      difficulty: -0.2,
      together: 'The negative root of 9 is −3.',
    },
    { pair: ['linear', 'quadratic'], key: 'D', difficulty: 0.6 },
    { pair: ['small', 'square'], key: 'E', together: 'Both 3 and −3 lie in the range.' },
  ],
};
