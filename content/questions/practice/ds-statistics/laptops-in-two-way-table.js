import { formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  stem: 'Each of the 120 laptops in a repair shop is either new or used, and each either has or lacks a warranty. How many of the used laptops have a warranty?',
  approach:
    'Draw a two-by-two table. A cell follows from its row total and the other cell in that row, or likewise from its column.',
  listCases: () =>
    listCases({
      usedCovered: range(0, 120, 5),
      usedBare: range(0, 120, 5),
      newCovered: range(0, 120, 5),
    })
      .map((cells) => ({ ...cells, newBare: 120 - sum(Object.values(cells)) }))
      .filter((cells) => Object.values(cells).every((count) => count > 0)),
  getAnswer: ({ usedCovered }) => usedCovered,
  describeCase: ({ usedCovered, usedBare, newCovered, newBare }) =>
    `warranties on ${formatNumber(usedCovered)} of ${formatNumber(usedCovered + usedBare)} used and ${formatNumber(newCovered)} of ${formatNumber(newCovered + newBare)} new`,
  statements: {
    complement: {
      text: 'Exactly 100 of the laptops are new, lack a warranty, or both.',
      holds: ({ usedBare, newCovered, newBare }) => newCovered + newBare + usedBare === 100,
      reason: 'The other 20 are exactly the used laptops with a warranty.',
    },
    fraction: {
      text: 'Of the 80 used laptops, 3/4 lack a warranty.',
      holds: ({ usedCovered, usedBare }) => usedCovered + usedBare === 80 && usedBare === 60,
      reason: 'The other quarter of 80 is 20.',
    },
    covered: {
      text: 'Exactly 50 of the laptops have a warranty.',
      holds: ({ usedCovered, newCovered }) => usedCovered + newCovered === 50,
      reason: 'These may be new or used.',
    },
    ratio: {
      text: 'Of the laptops with a warranty, 60 percent are new.',
      holds: ({ usedCovered, newCovered }) => 2 * newCovered === 3 * usedCovered,
      reason: 'The number with a warranty is unknown.',
    },
    used: {
      text: 'Exactly 80 of the laptops are used.',
      holds: ({ usedCovered, usedBare }) => usedCovered + usedBare === 80,
      reason: 'Their warranties are unknown.',
    },
  },
  variants: [
    { pair: ['complement', 'covered'], key: 'A', difficulty: 1.2 },
    { pair: ['ratio', 'fraction'], key: 'B', difficulty: -0.6 },
    {
      pair: ['covered', 'ratio'],
      key: 'C',
      difficulty: -0.4,
      together: 'Forty percent of 50 is 20.',
    },
    { pair: ['fraction', 'complement'], key: 'D', difficulty: 1.1 },
    { pair: ['used', 'covered'], key: 'E', together: 'Row and column totals do not fix a cell.' },
  ],
};
