import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  stem: 'An inlet fills a cistern at a constant rate, and a drain empties it at a slower constant rate. If the cistern is empty and both are opened, how many hours will the cistern take to fill?',
  approach: 'The time is the capacity divided by the net rate, inlet minus drain.',
  listCases: () =>
    listCases({
      capacity: range(300, 3600, 300),
      inlet: range(50, 900, 50),
      drain: range(50, 600, 50),
    }).filter(({ inlet, drain }) => inlet > drain),
  getAnswer: ({ capacity, inlet, drain }) => capacity / (inlet - drain),
  describeCase: ({ capacity, inlet, drain }) =>
    `${formatNumber(capacity)} liters with ${formatNumber(inlet)} in and ${formatNumber(drain)} out per hour`,
  format: formatFraction,
  statements: {
    partial: {
      text: 'With both open, the cistern goes from 1/4 full to 3/4 full in 6 hours.',
      holds: ({ capacity, inlet, drain }) => capacity / 2 === 6 * (inlet - drain),
      reason: 'Half of the cistern takes 6 hours, so all of it takes 12.',
    },
    solo: {
      text: 'The inlet alone fills the cistern in 4 hours, and the drain alone empties it in 6.',
      holds: ({ capacity, inlet, drain }) => capacity === 4 * inlet && capacity === 6 * drain,
      reason: 'The net rate is 1/4 − 1/6 = 1/12 of the cistern per hour.',
    },
    net: {
      text: 'The inlet carries 100 liters per hour more than the drain.',
      holds: ({ inlet, drain }) => inlet - drain === 100,
      reason: 'The capacity is unknown.',
    },
    capacity: {
      text: 'The cistern holds 1,200 liters.',
      holds: ({ capacity }) => capacity === 1200,
      reason: 'The rates are unknown.',
    },
    ratio: {
      text: "The drain's rate is 2/3 of the inlet's rate.",
      holds: ({ inlet, drain }) => 3 * drain === 2 * inlet,
      reason: 'A ratio of rates gives no time.',
    },
  },
  variants: [
    { pair: ['partial', 'capacity'], key: 'A', difficulty: -0.5 },
    { pair: ['net', 'solo'], key: 'B', difficulty: -0.1 },
    {
      pair: ['net', 'capacity'],
      key: 'C',
      difficulty: -0.7,
      together: 'The time is 1,200/100 = 12 hours.',
    },
    { pair: ['solo', 'partial'], key: 'D', difficulty: -0.1 },
    {
      pair: ['capacity', 'ratio'],
      key: 'E',
      together: 'The net rate is 1/3 of an inlet rate that is still unknown.',
    },
  ],
};
