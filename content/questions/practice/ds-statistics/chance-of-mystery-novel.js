import { formatFraction, formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  stem: 'A shelf holds only mysteries, biographies, and atlases. If one book is picked from the shelf at random, what is the probability that it is a mystery?',
  approach: "The probability is the mysteries' share of the shelf, and the three shares add to 1.",
  listCases: () =>
    listCases({ mysteries: range(2, 24), biographies: range(2, 20), atlases: range(2, 14) }).map(
      (shelf) => ({ ...shelf, total: sum(Object.values(shelf)) }),
    ),
  getAnswer: ({ mysteries, total }) => mysteries / total,
  describeCase: ({ mysteries, biographies, atlases }) =>
    `${formatNumber(mysteries)} mysteries, ${formatNumber(biographies)} biographies, ${formatNumber(atlases)} atlases`,
  format: formatFraction,
  statements: {
    complement: {
      text: 'The probability that the book is a biography or an atlas is 1/2.',
      holds: ({ biographies, atlases, total }) => 2 * (biographies + atlases) === total,
      reason: 'The remaining probability, 1/2, belongs to mysteries.',
    },
    equal: {
      text: 'There are as many mysteries as biographies and atlases combined.',
      holds: ({ mysteries, biographies, atlases }) => mysteries === biographies + atlases,
      reason: 'Mysteries are half of the shelf.',
    },
    biography: {
      text: 'The probability that the book is a biography is 1/3.',
      holds: ({ biographies, total }) => 3 * biographies === total,
      reason: 'The other 2/3 is shared by mysteries and atlases.',
    },
    atlas: {
      text: 'The probability that the book is an atlas is 1/6.',
      holds: ({ atlases, total }) => 6 * atlases === total,
      reason: 'The other 5/6 is shared by mysteries and biographies.',
    },
    count: {
      text: 'There are 12 mysteries on the shelf.',
      holds: ({ mysteries }) => mysteries === 12,
      reason: 'The total is unknown.',
    },
  },
  variants: [
    { pair: ['complement', 'count'], key: 'A', difficulty: -1.3 },
    { pair: ['atlas', 'equal'], key: 'B', difficulty: -0.9 },
    {
      pair: ['biography', 'atlas'],
      key: 'C',
      difficulty: -1.2,
      together: 'The probability is 1 − 1/3 − 1/6 = 1/2.',
    },
    { pair: ['equal', 'complement'], key: 'D' },
    {
      pair: ['count', 'biography'],
      key: 'E',
      difficulty: -0.5,
      together: 'The number of atlases is still unknown, and so is the total.',
    },
  ],
};
