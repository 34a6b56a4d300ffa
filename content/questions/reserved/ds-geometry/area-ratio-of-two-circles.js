import { formatFraction, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.4,
  stem: 'A park has two circular fountains of different sizes. The area of the larger fountain is how many times the area of the smaller?',
  approach:
    'The ratio of the areas is the square of the ratio of the radii. A difference between the radii does not give that ratio.',
  listCases: () =>
    listCases({ small: range(1, 10), large: range(2, 30) }).filter(
      ({ small, large }) => small < large,
    ),
  getAnswer: ({ small, large }) => (large / small) ** 2,
  format: formatFraction,
  describeCase: ({ small, large }) => `radii of ${large} and ${small}`,
  statements: {
    circumferences: {
      text: 'The circumference of the larger is 3 times that of the smaller.',
      holds: ({ small, large }) => large === 3 * small,
      reason: 'The radii are also in the ratio 3 : 1, so the areas are in the ratio 9 : 1.',
    },
    diameter: {
      text: 'The radius of the larger is 1.5 times the diameter of the smaller.',
      holds: ({ small, large }) => large === 1.5 * 2 * small,
      reason: 'R = 1.5 × 2r = 3r, so the answer is 9.',
    },
    radiusGap: {
      text: 'The radius of the larger is 4 feet greater than that of the smaller.',
      holds: ({ small, large }) => large - small === 4,
      reason: 'Four feet matters more for small circles than for large ones.',
    },
    rimGap: {
      text: 'The circumference of the larger is 8π feet greater than that of the smaller.',
      holds: ({ small, large }) => 2 * large - 2 * small === 8,
      reason: '2πR − 2πr = 8π gives only R − r = 4.',
    },
  },
  variants: [
    { pair: ['circumferences', 'radiusGap'], key: 'A' },
    { pair: ['diameter', 'circumferences'], key: 'D', difficulty: -0.5 },
    {
      pair: ['radiusGap', 'rimGap'],
      key: 'E',
      difficulty: 0.2,
      together: 'Both statements give the same difference.',
    },
  ],
};
