import { formatCount, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: "A plant's capping machines all work at the same constant rate. How many bottles can 6 of the machines cap in 10 minutes?",
  approach: 'The job is 60 machine-minutes, so you need the number of bottles per machine-minute.',
  listCases: () => listCases({ rate: range(1, 120), order: range(600, 12000, 600) }),
  getAnswer: ({ rate }) => 60 * rate,
  describeCase: ({ rate }) => `${formatCount(rate, 'bottle')} per machine each minute`,
  statements: {
    sample: {
      text: 'Four of the machines can cap 600 bottles in 5 minutes.',
      holds: ({ rate }) => 20 * rate === 600,
      reason: 'Twenty machine-minutes cap 600, so 60 cap 1,800.',
    },
    extra: {
      text: 'In 1 minute, 5 of the machines cap 60 more bottles than 3 of the machines do.',
      holds: ({ rate }) => 2 * rate === 60,
      reason: 'Two machines cap 60 a minute, so each caps 30.',
    },
    time: {
      text: 'Three of the machines can cap a standard order in 40 minutes.',
      holds: ({ rate, order }) => 120 * rate === order,
      reason: 'The size of a standard order is unknown.',
    },
    order: {
      text: 'A standard order is 3,600 bottles.',
      holds: ({ order }) => order === 3600,
      reason: 'This gives no rate.',
    },
    otherTime: {
      text: 'Eight of the machines can cap a standard order in 15 minutes.',
      holds: ({ rate, order }) => 8 * 15 * rate === order,
      reason: 'An order takes 120 machine-minutes, but its size is unknown.',
    },
  },
  variants: [
    { pair: ['sample', 'time'], key: 'A', difficulty: -1 },
    { pair: ['order', 'extra'], key: 'B', difficulty: -0.6 },
    {
      pair: ['time', 'order'],
      key: 'C',
      difficulty: -0.8,
      together: 'Sixty machine-minutes cap half of an order, or 1,800 bottles.',
    },
    { pair: ['extra', 'sample'], key: 'D' },
    {
      pair: ['otherTime', 'time'],
      key: 'E',
      difficulty: 0.1,
      together: 'Both say that an order takes 120 machine-minutes.',
    },
  ],
};
