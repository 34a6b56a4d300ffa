import { formatNumber, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'A closed crate is a rectangular box. Is the greatest straight-line distance between two of its corners more than 10 feet?',
  approach:
    'For edges a, b and c, that distance is √(a² + b² + c²). For a given total of the edges, or a given volume, it is least for a cube.',
  listCases: () =>
    listCombinations(range(0.5, 14, 0.5), 3, { allowRepeats: true }).map(([a, b, c]) => ({
      a,
      b,
      c,
    })),
  getAnswer: ({ a, b, c }) => a ** 2 + b ** 2 + c ** 2 > 100,
  describeCase: ({ a, b, c }) =>
    `a crate ${formatNumber(a)} by ${formatNumber(b)} by ${formatNumber(c)}`,
  statements: {
    face: {
      text: 'One face of the crate measures 6 feet by 8 feet.',
      holds: ({ a, b, c }) => [a, b, c].includes(6) && [a, b, c].includes(8),
      reason: "That face's diagonal is already 10, and the third edge adds to it.",
    },
    volume: {
      text: 'The volume of the crate is 240 cubic feet.',
      holds: ({ a, b, c }) => a * b * c === 240,
      reason: 'Even a cube would have edges above 6, and 3 × 6² > 100.',
    },
    edges: {
      text: 'The length, width, and height add to 16 feet.',
      holds: ({ a, b, c }) => a + b + c === 16,
      reason: 'A near-cube has a diagonal under 10, and a long, thin crate has one over 10.',
    },
    surface: {
      text: 'The surface area of the crate is 136 square feet.',
      holds: ({ a, b, c }) => 2 * (a * b + b * c + a * c) === 136,
      reason: 'A compact crate has a short diagonal and a long, thin one does not.',
    },
    smallVolume: {
      text: 'The volume of the crate is less than 160 cubic feet.',
      holds: ({ a, b, c }) => a * b * c < 160,
      reason: 'A small volume can still be long and thin.',
    },
  },
  variants: [
    { pair: ['face', 'edges'], key: 'A', difficulty: 1.2 },
    { pair: ['smallVolume', 'face'], key: 'B', difficulty: 1 },
    {
      pair: ['edges', 'surface'],
      key: 'C',
      difficulty: 2.1,
      together: 'Here a² + b² + c² = 16² − 136 = 120, which exceeds 100.',
    },
    { pair: ['volume', 'face'], key: 'D', difficulty: 2.2 },
    {
      pair: ['smallVolume', 'edges'],
      key: 'E',
      together:
        'Every crate whose dimensions add to 16 has a volume under 160, so nothing is added.',
    },
  ],
};
