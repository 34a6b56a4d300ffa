import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'The three-digit positive integer M has no zero digit, and N is formed by writing the digits of M in reverse order. What is the value of M − N?',
  approach:
    'With digits h, t and u, M − N = 99(h − u). The tens digit cancels, so only h − u matters.',
  listCases: () => listCases({ h: range(1, 9), t: range(1, 9), u: range(1, 9) }),
  getAnswer: ({ h, u }) => 99 * (h - u),
  describeCase: ({ h, t, u }) => `M = ${formatNumber(100 * h + 10 * t + u)}`,
  statements: {
    gap: {
      text: 'The hundreds digit of M is 4 more than its units digit.',
      holds: ({ h, u }) => h - u === 4,
      reason: 'The difference is 99 × 4 = 396.',
    },
    bounds: {
      text: '300 < M − N < 450',
      holds: ({ h, u }) => 99 * (h - u) > 300 && 99 * (h - u) < 450,
      reason: 'The only multiple of 99 in this range is 396.',
    },
    upper: {
      text: 'The hundreds digit of M is 1 more than its tens digit.',
      holds: ({ h, t }) => h - t === 1,
      reason: 'The units digit is unknown.',
    },
    lower: {
      text: 'The tens digit of M is 3 more than its units digit.',
      holds: ({ t, u }) => t - u === 3,
      reason: 'The hundreds digit is unknown.',
    },
    ratio: {
      text: 'The hundreds digit of M is 3 times its units digit.',
      holds: ({ h, u }) => h === 3 * u,
      reason: 'The gap h − u could be 2, 4 or 6.',
    },
  },
  variants: [
    { pair: ['gap', 'lower'], key: 'A', difficulty: 0.7 },
    {
      pair: ['ratio', 'bounds'],
      key: 'B',
      difficulty: 1.5,
      trap: 'A wide range is enough when only one multiple of 99 falls in it.',
    },
    {
      pair: ['upper', 'lower'],
      key: 'C',
      together: 'Adding the gaps gives h − u = 4, so the difference is 396.',
    },
    { pair: ['bounds', 'gap'], key: 'D', difficulty: 1.5 },
    {
      pair: ['ratio', 'upper'],
      key: 'E',
      difficulty: 0.8,
      together: 'The tens digit can follow any of the hundreds digits 3, 6 and 9.',
    },
  ],
};
