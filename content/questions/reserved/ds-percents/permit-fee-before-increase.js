import { formatMoney, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'A town raised the fee for a parking permit once this year. What was the fee, in dollars, before the increase?',
  approach:
    'A percent or a ratio alone gives no dollar amount. It must be tied to some amount of money.',
  listCases: () => listCases({ before: range(10, 100), rise: range(1, 20) }),
  getAnswer: ({ before }) => before,
  format: formatMoney,
  describeCase: ({ before, rise }) => `a rise from $${before} to $${before + rise}`,
  statements: {
    amount: {
      text: 'The increase of $6 was 15 percent of the old fee.',
      holds: ({ before, rise }) => rise === 6 && isClose(rise, 0.15 * before),
      reason: '0.15f = 6 gives an old fee of $40.',
    },
    final: {
      text: 'The new fee of $46 is 115 percent of the old fee.',
      holds: ({ before, rise }) => before + rise === 46 && isClose(46, 1.15 * before),
      reason: '1.15f = 46 gives an old fee of $40.',
    },
    percent: {
      text: 'The fee was raised by 15 percent.',
      holds: ({ before, rise }) => isClose(rise, 0.15 * before),
      reason: 'Any fee can be raised by 15%.',
    },
    ratio: {
      text: 'The ratio of the new fee to the old fee is 23 to 20.',
      holds: ({ before, rise }) => 20 * (before + rise) === 23 * before,
      reason: 'This fixes only the relative sizes.',
    },
  },
  variants: [
    { pair: ['amount', 'ratio'], key: 'A', difficulty: -1 },
    { pair: ['final', 'amount'], key: 'D', difficulty: -1.2 },
    {
      pair: ['percent', 'ratio'],
      key: 'E',
      difficulty: -0.6,
      together: 'Since 23/20 = 1.15, the statements say the same thing.',
    },
  ],
};
