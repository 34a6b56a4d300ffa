import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'Each of the 40 apartments in a building has a balcony, a fireplace, or both. How many of the apartments have a balcony?',
  approach:
    'There are three groups: balcony only, fireplace only, and both. Every apartment outside the fireplace-only group has a balcony.',
  listCases: () =>
    listCases({ balconyOnly: range(0, 40), both: range(0, 40) })
      .map(({ balconyOnly, both }) => ({
        balconyOnly,
        both,
        fireplaceOnly: 40 - balconyOnly - both,
      }))
      .filter(({ fireplaceOnly }) => fireplaceOnly >= 0),
  getAnswer: ({ balconyOnly, both }) => balconyOnly + both,
  describeCase: ({ balconyOnly, both, fireplaceOnly }) =>
    `${balconyOnly} balcony only, ${fireplaceOnly} fireplace only, ${both} both`,
  statements: {
    fireplaceOnly: {
      text: 'Exactly 12 of the apartments have a fireplace but no balcony.',
      holds: ({ fireplaceOnly }) => fireplaceOnly === 12,
      reason: 'The other 28 have a balcony.',
    },
    fireplace: {
      text: 'Exactly 22 of the apartments have a fireplace.',
      holds: ({ fireplaceOnly, both }) => fireplaceOnly + both === 22,
      reason: 'Any number of these 22 may also have a balcony.',
    },
    both: {
      text: 'Exactly 10 of the apartments have both a balcony and a fireplace.',
      holds: ({ both }) => both === 10,
      reason: 'The other 30 can be split in any way.',
    },
    balconyOnly: {
      text: 'Exactly 18 of the apartments have a balcony but no fireplace.',
      holds: ({ balconyOnly }) => balconyOnly === 18,
      reason: 'The number with both is unknown.',
    },
  },
  variants: [
    { pair: ['both', 'fireplaceOnly'], key: 'B' },
    {
      pair: ['fireplace', 'both'],
      key: 'C',
      difficulty: -0.6,
      together: '22 − 10 = 12 have only a fireplace, so 28 have a balcony.',
    },
    {
      pair: ['balconyOnly', 'fireplace'],
      key: 'E',
      difficulty: 0.4,
      together: 'Since 18 + 22 = 40, each statement merely repeats the other.',
    },
  ],
};
