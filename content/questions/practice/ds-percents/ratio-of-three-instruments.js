import { formatCount, formatFraction, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: "A youth orchestra's string section consists of violinists, violists, and cellists, and each member plays one instrument. What fraction of the string section are cellists?",
  approach:
    'A fraction of the whole needs the ratio of cellists to everyone else. Two ratios with a common term can be chained.',
  listCases: () => listCases({ violins: range(1, 36), violas: range(1, 20), cellos: range(1, 20) }),
  getAnswer: ({ violins, violas, cellos }) => cellos / (violins + violas + cellos),
  describeCase: ({ violins, violas, cellos }) =>
    `${formatCount(violins, 'violin')}, ${formatCount(violas, 'viola')}, ${formatCount(cellos, 'cello')}`,
  format: formatFraction,
  statements: {
    others: {
      text: 'There are 4 times as many violinists and violists combined as there are cellists.',
      holds: ({ violins, violas, cellos }) => violins + violas === 4 * cellos,
      reason: 'Cellists are 1 part in 5.',
    },
    complement: {
      text: 'Eighty percent of the string section are not cellists.',
      holds: ({ violins, violas, cellos }) =>
        5 * (violins + violas) === 4 * (violins + violas + cellos),
      reason: 'The other 20%, or 1/5, are cellists.',
    },
    violinRatio: {
      text: 'The ratio of violinists to violists is 5 to 3.',
      holds: ({ violins, violas }) => 3 * violins === 5 * violas,
      reason: 'This leaves out the cellists.',
    },
    celloRatio: {
      text: 'The ratio of violists to cellists is 3 to 2.',
      holds: ({ violas, cellos }) => 2 * violas === 3 * cellos,
      reason: 'This leaves out the violinists.',
    },
    count: {
      text: 'There are 4 cellists.',
      holds: ({ cellos }) => cellos === 4,
      reason: 'The size of the section is unknown.',
    },
  },
  variants: [
    { pair: ['others', 'count'], key: 'A', difficulty: -0.6 },
    { pair: ['violinRatio', 'complement'], key: 'B', difficulty: -1.3 },
    {
      pair: ['violinRatio', 'celloRatio'],
      key: 'C',
      together: 'The groups are in the ratio 5 : 3 : 2, so cellists are 2/10, or 1/5.',
    },
    { pair: ['complement', 'others'], key: 'D' },
    {
      pair: ['celloRatio', 'count'],
      key: 'E',
      difficulty: -0.9,
      together: 'There are 6 violists, but any number of violinists.',
    },
  ],
};
