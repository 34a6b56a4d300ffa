import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'The three rooms booked by a tour group are numbered with consecutive positive even integers. What is the least of the three room numbers?',
  approach:
    'Call the numbers n, n + 2 and n + 4. A statement helps only if n does not cancel out of it.',
  listCases: () => listCases({ n: range(2, 120, 2) }),
  getAnswer: ({ n }) => n,
  describeCase: ({ n }) =>
    `rooms ${formatNumber(n)}, ${formatNumber(n + 2)}, ${formatNumber(n + 4)}`,
  statements: {
    total: {
      text: 'The sum of the three numbers is 66.',
      holds: ({ n }) => 3 * n + 6 === 66,
      reason: 'The middle number is 22, so the least is 20.',
    },
    ratio: {
      text: 'The greatest number is 20 percent greater than the least.',
      holds: ({ n }) => 5 * (n + 4) === 6 * n,
      reason: 'The gap of 4 is 20% of n, so n = 20.',
    },
    sixes: {
      text: 'The sum of the three numbers is a multiple of 6.',
      holds: ({ n }) => (3 * n + 6) % 6 === 0,
      reason: 'The sum is 3 times the even middle number, so this is always true.',
    },
    tens: {
      text: 'The least number is a multiple of 10.',
      holds: ({ n }) => n % 10 === 0,
      reason: 'Many multiples of 10 are possible.',
    },
    twenties: {
      text: 'Each of the three numbers is greater than 15 and less than 29.',
      holds: ({ n }) => n > 15 && n + 4 < 29,
      reason: 'The least can be any even number from 16 to 24.',
    },
  },
  variants: [
    { pair: ['total', 'sixes'], key: 'A', difficulty: -1.4 },
    { pair: ['tens', 'ratio'], key: 'B', difficulty: -0.5 },
    { pair: ['tens', 'twenties'], key: 'C', difficulty: -1.2, together: 'Only 20, 22 and 24 fit.' },
    { pair: ['ratio', 'total'], key: 'D' },
    {
      pair: ['sixes', 'twenties'],
      key: 'E',
      difficulty: -0.5,
      together: 'Every such trio has a sum divisible by 6, so all five remain.',
    },
  ],
};
