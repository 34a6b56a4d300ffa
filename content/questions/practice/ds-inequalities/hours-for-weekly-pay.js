import { formatCount, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: 'Priyamvada is paid $20 per hour for the first 35 hours that she works in a week and $30 per hour for any further time. Did she work more than 40 hours last week?',
  approach:
    'Forty hours earn 700 + 150 = $850, so the question is whether she earned more than $850.',
  listCases: () =>
    range(1, 70, 0.5).map((hours) => ({ hours, pay: 20 * hours + 10 * Math.max(0, hours - 35) })),
  getAnswer: ({ hours }) => hours > 40,
  describeCase: ({ hours }) => `${formatCount(hours, 'hour')}`,
  statements: {
    high: {
      text: 'She earned more than $880 last week.',
      holds: ({ pay }) => pay > 880,
      reason: 'That is above $850.',
    },
    average: {
      text: 'She earned an average of more than $22 per hour last week.',
      holds: ({ hours, pay }) => pay > 22 * hours,
      reason: 'Forty hours average $21.25, and fewer hours average no more than that.',
    },
    floor: {
      text: 'She earned more than $800 last week.',
      holds: ({ pay }) => pay > 800,
      reason: 'Because of the higher rate, she passes $800 before 39 hours.',
    },
    shifts: {
      text: 'She worked only complete 6-hour shifts last week.',
      holds: ({ hours }) => hours % 6 === 0,
      reason: 'The number of shifts is unknown.',
    },
    ceiling: {
      text: 'She earned less than $1,000 last week.',
      holds: ({ pay }) => pay < 1000,
      reason: 'This gives fewer than 45 hours.',
    },
  },
  variants: [
    { pair: ['high', 'ceiling'], key: 'A', difficulty: -0.6 },
    { pair: ['floor', 'average'], key: 'B', difficulty: 1.1 },
    {
      pair: ['floor', 'shifts'],
      key: 'C',
      together: 'Six shifts earn only $730, so she worked at least seven, or 42 hours.',
    },
    { pair: ['average', 'high'], key: 'D', difficulty: 1 },
    {
      pair: ['ceiling', 'floor'],
      key: 'E',
      difficulty: -0.3,
      together: 'The range from $800 to $1,000 lies on both sides of $850.',
    },
  ],
};
