import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'A town spends part of its budget on parks. Was the fraction of the budget spent on parks greater this year than last year?',
  approach:
    'A share rises when the part grows by a greater percent than the whole, or than the rest. Dollar changes need their bases.',
  listCases: () =>
    listCases({
      oldParks: range(1, 8),
      parks: range(1, 10),
      oldTotal: range(10, 30, 2),
      total: range(12, 40, 2),
    }),
  getAnswer: ({ oldParks, parks, oldTotal, total }) => parks * oldTotal > oldParks * total,
  describeCase: ({ oldParks, parks, oldTotal, total }) =>
    `${formatNumber(oldParks)} of ${formatNumber(oldTotal)} million becoming ${formatNumber(parks)} of ${formatNumber(total)} million`,
  statements: {
    percents: {
      text: 'Park spending rose by 50 percent, and the whole budget rose by 20 percent.',
      holds: ({ oldParks, parks, oldTotal, total }) =>
        parks === 1.5 * oldParks && 5 * total === 6 * oldTotal,
      reason: 'The part grew faster than the whole, so its share rose.',
    },
    rest: {
      text: 'Park spending rose by a greater percent than all other spending combined did.',
      holds: ({ oldParks, parks, oldTotal, total }) =>
        total - parks > oldTotal - oldParks &&
        parks * (oldTotal - oldParks) > oldParks * (total - parks),
      reason: 'The ratio of parks to the rest rose, so the share did too.',
    },
    dollars: {
      text: 'Park spending rose by $1 million, and the whole budget rose by $4 million.',
      holds: ({ oldParks, parks, oldTotal, total }) =>
        parks - oldParks === 1 && total - oldTotal === 4,
      reason: 'Parks got 1/4 of the new money, which raises the share only if it was below 1/4.',
    },
    oldShare: {
      text: 'Last year, parks received less than 1/4 of the budget.',
      holds: ({ oldParks, oldTotal }) => 4 * oldParks < oldTotal,
      reason: 'Nothing is known about this year.',
    },
    oldTotal: {
      text: "Last year's budget was $20 million.",
      holds: ({ oldTotal }) => oldTotal === 20,
      reason: 'This says nothing about parks.',
    },
  },
  variants: [
    { pair: ['percents', 'oldTotal'], key: 'A', difficulty: 0.1 },
    { pair: ['dollars', 'rest'], key: 'B', difficulty: 1.1 },
    {
      pair: ['dollars', 'oldShare'],
      key: 'C',
      difficulty: 1.6,
      together:
        'Parks got a larger share of the new money than of the old, which pulls the overall share up.',
    },
    { pair: ['rest', 'percents'], key: 'D', difficulty: 0.9 },
    {
      pair: ['oldTotal', 'dollars'],
      key: 'E',
      together: "Last year's park spending may have been above or below $5 million.",
    },
  ],
};
