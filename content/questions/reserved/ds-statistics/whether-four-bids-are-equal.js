import { listCombinations, mean, median, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'A town received four bids for a paving contract. Were all four of the bids for the same amount?',
  approach:
    'A mean can equal the least or greatest value only if all the values are equal. A median can do so more easily.',
  listCases: () =>
    listCombinations(range(1, 7), 4, { allowRepeats: true }).map((bids) => ({ bids })),
  getAnswer: ({ bids }) => bids[0] === bids[3],
  describeCase: ({ bids }) => `bids of ${bids.join(', ')} million dollars`,
  statements: {
    meanTop: {
      text: 'The average (arithmetic mean) of the bids was equal to the highest bid.',
      holds: ({ bids }) => mean(bids) === bids[3],
      reason: 'Any lower bid would pull the mean below the highest.',
    },
    triples: {
      text: 'Every group of three of the bids had the same total.',
      holds: ({ bids }) => new Set(listCombinations(bids, 3).map((group) => sum(group))).size === 1,
      reason:
        'Each group omits one bid from the same grand total, so the omitted bids are all equal.',
    },
    meanMedian: {
      text: 'The average (arithmetic mean) of the bids was equal to their median.',
      holds: ({ bids }) => mean(bids) === median(bids),
      reason: 'This is true of any symmetric list.',
    },
    medianLow: {
      text: 'The median of the bids was equal to the lowest bid.',
      holds: ({ bids }) => median(bids) === bids[0],
      reason: 'The three lowest bids are equal, but the fourth is free.',
    },
  },
  variants: [
    { pair: ['medianLow', 'meanTop'], key: 'B', difficulty: 0.6 },
    {
      pair: ['meanMedian', 'medianLow'],
      key: 'C',
      together: 'The mean equals the lowest bid, so no bid can be higher.',
    },
    { pair: ['triples', 'meanTop'], key: 'D', difficulty: 1 },
  ],
};
