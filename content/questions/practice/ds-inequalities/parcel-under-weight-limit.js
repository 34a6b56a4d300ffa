import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'A courier accepts a parcel only if it weighs less than 20 kilograms. Does a certain parcel weigh less than 20 kilograms?',
  approach:
    'Turn each statement into a range for the weight w, and see whether the whole range lies on one side of 20.',
  listCases: () => listCases({ parcel: range(1, 40, 0.5), trunk: range(1, 60) }),
  getAnswer: ({ parcel }) => parcel < 20,
  describeCase: ({ parcel }) => `a parcel of ${formatNumber(parcel)} kg`,
  statements: {
    three: {
      text: 'Three parcels of this weight would together weigh less than 57 kilograms.',
      holds: ({ parcel }) => 3 * parcel < 57,
      reason: 'From 3w < 57, w < 19.',
    },
    added: {
      text: 'If the parcel were 6 kilograms heavier, it would still weigh less than 24 kilograms.',
      holds: ({ parcel }) => parcel + 6 < 24,
      reason: 'From w + 6 < 24, w < 18.',
    },
    two: {
      text: 'Two parcels of this weight would together weigh less than 46 kilograms.',
      holds: ({ parcel }) => 2 * parcel < 46,
      reason: 'This gives w < 23, which reaches past 20.',
    },
    floor: {
      text: 'The parcel weighs more than 15 kilograms.',
      holds: ({ parcel }) => parcel > 15,
      reason: 'This sets no upper limit.',
    },
    blocks: {
      text: "The parcel's weight in kilograms is a multiple of 8.",
      holds: ({ parcel }) => parcel % 8 === 0,
      reason: 'The weight could be 8, 16, 24 or more.',
    },
  },
  variants: [
    { pair: ['three', 'floor'], key: 'A', difficulty: -1.6 },
    { pair: ['two', 'added'], key: 'B' },
    {
      pair: ['two', 'blocks'],
      key: 'C',
      difficulty: -0.7,
      together: 'The multiples of 8 below 23 are 8 and 16, and both are below 20.',
    },
    { pair: ['added', 'three'], key: 'D', difficulty: -1.5 },
    {
      pair: ['floor', 'two'],
      key: 'E',
      together: 'The range from 15 to 23 lies on both sides of 20.',
    },
  ],
};
