import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'A launch moves at a constant speed in still water. It traveled 24 kilometers down a river with a constant current and then 24 kilometers back. What was the speed of the current, in kilometers per hour?',
  approach:
    'The speeds are b + c downstream and b − c upstream, so the current is half of their difference.',
  listCases: () =>
    listCases({ boat: range(1, 40, 0.5), current: range(0.5, 15, 0.5) }).filter(
      ({ boat, current }) => boat > current,
    ),
  getAnswer: ({ current }) => current,
  describeCase: ({ boat, current }) =>
    `a still-water speed of ${formatNumber(boat)} with a current of ${formatNumber(current)}`,
  statements: {
    gap: {
      text: "The launch's speed downstream was 4 kilometers per hour greater than its speed upstream.",
      holds: ({ current }) => 2 * current === 4,
      reason: 'The difference is 2c, so c = 2.',
    },
    raft: {
      text: 'A raft drifting with the current would cover the 24 kilometers in 12 hours.',
      holds: ({ current }) => 12 * current === 24,
      reason: 'A raft moves at the speed of the current, 2 kilometers per hour.',
    },
    down: {
      text: 'The trip downstream took 2 hours.',
      holds: ({ boat, current }) => boat + current === 12,
      reason: 'This gives b + c = 12 only.',
    },
    ratio: {
      text: 'The trip upstream took 50 percent longer than the trip downstream.',
      holds: ({ boat, current }) => boat + current === 1.5 * (boat - current),
      reason: 'This gives b = 5c, a ratio with no speed.',
    },
    multiple: {
      text: "The launch's speed in still water is 5 times the speed of the current.",
      holds: ({ boat, current }) => boat === 5 * current,
      reason: 'A ratio gives no speed.',
    },
  },
  variants: [
    { pair: ['gap', 'down'], key: 'A', difficulty: 0.8 },
    { pair: ['ratio', 'raft'], key: 'B', difficulty: 0.1 },
    {
      pair: ['down', 'ratio'],
      key: 'C',
      difficulty: 0.5,
      together: 'The trips took 2 and 3 hours, at speeds of 12 and 8, so c = 2.',
    },
    { pair: ['raft', 'gap'], key: 'D' },
    {
      pair: ['multiple', 'ratio'],
      key: 'E',
      difficulty: 1.4,
      together: 'The statements give the same ratio, and the distance is no help without a time.',
    },
  ],
};
