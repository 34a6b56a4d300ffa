import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  stem: 'If a and b are positive numbers, is a less than b?',
  approach:
    'For numbers above 1, a higher power is larger; for numbers below 1, it is smaller. Equal powers of positive numbers keep their order.',
  listCases: () => listCases({ a: range(0.1, 5, 0.1), b: range(0.1, 5, 0.1) }),
  getAnswer: ({ a, b }) => a < b,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    roots: {
      text: '√a < √b',
      holds: ({ a, b }) => Math.sqrt(a) < Math.sqrt(b),
      reason: 'Squaring positive numbers keeps their order.',
    },
    shifted: {
      text: 'a² + 1 < 2b',
      holds: ({ a, b }) => a ** 2 + 1 < 2 * b,
      reason: 'Since (a − 1)² ≥ 0, 2a ≤ a² + 1. So 2a < 2b.',
    },
    square: {
      text: 'a² < b',
      holds: ({ a, b }) => a ** 2 < b && !isClose(a ** 2, b),
      reason: 'A fraction shrinks when squared, so it can exceed b while its square does not.',
    },
    root: {
      text: '√a < b',
      holds: ({ a, b }) => a < b ** 2 && !isClose(a, b ** 2),
      reason: 'A number above 1 can exceed b while its root does not.',
    },
    cube: {
      text: 'a³ < b',
      holds: ({ a, b }) => a ** 3 < b,
      reason: 'A fraction can exceed b while its cube does not.',
    },
  },
  variants: [
    { pair: ['roots', 'square'], key: 'A', difficulty: 1 },
    { pair: ['root', 'shifted'], key: 'B', difficulty: 2.1 },
    {
      pair: ['square', 'root'],
      key: 'C',
      difficulty: 2.2,
      together: 'The number a always lies between a² and √a, inclusive, and b exceeds both.',
    },
    { pair: ['shifted', 'roots'], key: 'D' },
    {
      pair: ['cube', 'square'],
      key: 'E',
      difficulty: 1.4,
      together: 'Both powers of a fraction are smaller than the fraction.',
    },
  ],
};
