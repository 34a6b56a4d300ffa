import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: "A machinist's rod is r millimeters long and its sleeve is s millimeters long. Do the two lengths differ by less than 5 millimeters?",
  approach: 'Distances from a common reference add at worst: |r − s| is at most |r − c| + |s − c|.',
  listCases: () => listCases({ r: range(70, 92, 0.25), s: range(70, 92, 0.25) }),
  getAnswer: ({ r, s }) => Math.abs(r - s) < 5,
  describeCase: ({ r, s }) => `(r, s) = (${formatNumber(r)}, ${formatNumber(s)})`,
  statements: {
    mean: {
      text: 'Each length is within 2 millimeters of the average (arithmetic mean) of the two lengths.',
      holds: ({ r, s }) => Math.abs(r - (r + s) / 2) <= 2,
      reason: 'The lengths are at most 2 + 2 = 4 apart.',
    },
    square: {
      text: '(r − s)² < 20',
      holds: ({ r, s }) => (r - s) ** 2 < 20,
      reason: 'The difference is below √20, which is less than 5.',
    },
    rod: {
      text: '|r − 80| < 2',
      holds: ({ r }) => Math.abs(r - 80) < 2,
      reason: 'The sleeve is unknown.',
    },
    sleeve: {
      text: '|s − 81| < 2',
      holds: ({ s }) => Math.abs(s - 81) < 2,
      reason: 'The rod is unknown.',
    },
    looseSleeve: {
      text: '|s − 80| < 4',
      holds: ({ s }) => Math.abs(s - 80) < 4,
      reason: 'The rod is unknown.',
    },
  },
  variants: [
    { pair: ['mean', 'rod'], key: 'A' },
    { pair: ['looseSleeve', 'square'], key: 'B', difficulty: 0.1 },
    {
      pair: ['rod', 'sleeve'],
      key: 'C',
      difficulty: 0.9,
      together:
        'The rod exceeds 78 and the sleeve is under 83, and in the other direction the gap is under 3.',
    },
    { pair: ['square', 'mean'], key: 'D' },
    {
      pair: ['looseSleeve', 'rod'],
      key: 'E',
      difficulty: 0.8,
      together: 'Errors in opposite directions can add to almost 6.',
    },
  ],
};
