import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'A cart held several parcels with an average (arithmetic mean) weight of 15 kilograms. One parcel was then taken off. How many parcels were on the cart at first?',
  approach:
    "Balance around the mean: the removed parcel's excess over 15 equals the drop in the average times the number of parcels left.",
  listCases: () =>
    listCases({ count: range(3, 30), removed: range(1, 44) }).map((cart) => ({
      ...cart,
      newMean: (15 * cart.count - cart.removed) / (cart.count - 1),
    })),
  getAnswer: ({ count }) => count,
  describeCase: ({ count, removed }) =>
    `${formatNumber(count)} parcels losing one of ${formatNumber(removed)} kg`,
  statements: {
    total: {
      text: 'The parcels weighed 135 kilograms in all before one was taken off.',
      holds: ({ count }) => 15 * count === 135,
      reason: 'There were 135/15 = 9.',
    },
    share: {
      text: 'The parcel taken off weighed 27 kilograms, which was 1/5 of the original total weight.',
      holds: ({ count, removed }) => removed === 27 && 5 * removed === 15 * count,
      reason: 'The total was 135, so there were 9.',
    },
    weight: {
      text: 'The parcel taken off weighed 23 kilograms.',
      holds: ({ removed }) => removed === 23,
      reason: 'Its effect on the average is unknown.',
    },
    newMean: {
      text: 'The remaining parcels had an average weight of 14 kilograms.',
      holds: ({ newMean }) => newMean === 14,
      reason: 'The weight removed is unknown.',
    },
    fell: {
      text: 'Taking the parcel off lowered the average weight.',
      holds: ({ newMean }) => newMean < 15,
      reason: 'This says only that the parcel weighed more than 15.',
    },
  },
  variants: [
    { pair: ['total', 'newMean'], key: 'A', difficulty: -1.2 },
    { pair: ['fell', 'share'], key: 'B' },
    {
      pair: ['weight', 'newMean'],
      key: 'C',
      difficulty: 0.4,
      together: 'An excess of 8 lowered the average by 1, so 8 parcels remain and there were 9.',
    },
    { pair: ['share', 'total'], key: 'D', difficulty: -0.8 },
    {
      pair: ['fell', 'weight'],
      key: 'E',
      difficulty: -0.3,
      together: 'Removing 23 kilograms lowers the average for any number of parcels.',
    },
  ],
};
