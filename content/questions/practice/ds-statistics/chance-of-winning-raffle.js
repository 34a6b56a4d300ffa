import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.5,
  stem: 'One winning ticket will be drawn at random from all the tickets sold in a raffle. What is the probability that the winning ticket is one of those that Osric bought?',
  approach: 'The probability is his tickets divided by all tickets sold.',
  listCases: () => listCases({ own: range(1, 30), total: range(40, 400, 4) }),
  getAnswer: ({ own, total }) => own / total,
  describeCase: ({ own, total }) => `${formatNumber(own)} of ${formatNumber(total)} tickets`,
  format: formatFraction,
  statements: {
    percent: {
      text: 'Osric bought 4 percent of the tickets sold.',
      holds: ({ own, total }) => 25 * own === total,
      reason: 'The probability is 4%, or 1/25.',
    },
    others: {
      text: 'Other people bought 24 times as many tickets as Osric did.',
      holds: ({ own, total }) => total - own === 24 * own,
      reason: 'He holds 1 ticket in every 25.',
    },
    own: {
      text: 'Osric bought 8 tickets.',
      holds: ({ own }) => own === 8,
      reason: 'The total is unknown.',
    },
    rest: {
      text: 'Other people bought 192 tickets.',
      holds: ({ own, total }) => total - own === 192,
      reason: 'His own number is unknown.',
    },
    floor: {
      text: 'More than 150 tickets were sold.',
      holds: ({ total }) => total > 150,
      reason: 'Neither number is fixed.',
    },
  },
  variants: [
    { pair: ['percent', 'own'], key: 'A', difficulty: -1.6 },
    { pair: ['floor', 'others'], key: 'B', difficulty: -0.9 },
    { pair: ['own', 'rest'], key: 'C', together: 'The probability is 8/200 = 1/25.' },
    { pair: ['others', 'percent'], key: 'D', difficulty: -1 },
    { pair: ['floor', 'own'], key: 'E', together: 'The total is still unknown.' },
  ],
};
