import {
  formatFraction,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  stem: 'Pumps J and K each drain water at a constant rate. Working together, how many hours do they take to empty a full canal lock?',
  approach: 'Rates add. You need the combined rate as a fraction of the lock per hour.',
  listCases: () => listCases({ first: range(0.5, 30, 0.5), second: range(0.5, 30, 0.5) }),
  getAnswer: ({ first, second }) => (first * second) / (first + second),
  describeCase: ({ first, second }) =>
    `solo times of ${formatNumber(first)} and ${formatNumber(second)} hours`,
  format: formatFraction,
  statements: {
    quarter: {
      text: 'Together the pumps empty 1/4 of the lock in 30 minutes.',
      holds: ({ first, second }) => isClose(0.5 / first + 0.5 / second, 0.25),
      reason: 'Four quarters take 4 × 30 minutes, or 2 hours.',
    },
    doubled: {
      text: 'Two pumps like J and two pumps like K would together empty the lock in 1 hour.',
      holds: ({ first, second }) => isClose(2 / first + 2 / second, 1),
      reason: 'Half of that pumping power takes twice as long: 2 hours.',
    },
    alone: {
      text: 'Pump J alone empties the lock in 3 hours.',
      holds: ({ first }) => first === 3,
      reason: "Pump K's rate is unknown.",
    },
    ratio: {
      text: 'Pump J drains water twice as fast as Pump K.',
      holds: ({ first, second }) => second === 2 * first,
      reason: 'A ratio of rates gives no time.',
    },
    share: {
      text: 'When the pumps work together, Pump K removes 1/3 of the water.',
      holds: ({ first, second }) => isClose(first / (first + second), 1 / 3),
      reason: 'This compares the two rates but gives no time.',
    },
  },
  variants: [
    { pair: ['quarter', 'alone'], key: 'A', difficulty: -0.6 },
    { pair: ['ratio', 'doubled'], key: 'B', difficulty: 0.4 },
    {
      pair: ['alone', 'share'],
      key: 'C',
      difficulty: 0.5,
      together: 'Pump J removes 2/3 of the water, which takes it 2/3 of 3 hours, or 2 hours.',
    },
    { pair: ['doubled', 'quarter'], key: 'D' },
    {
      pair: ['share', 'ratio'],
      key: 'E',
      together: 'Both statements say that J is twice as fast as K.',
    },
  ],
};
