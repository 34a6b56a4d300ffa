import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'A rectangular carton is completely filled, with no gaps, by wooden cubes that measure 2 inches on each edge. How many cubes are in the carton?',
  approach:
    "Each cube takes up 8 cubic inches, so the carton's inside volume is all that is needed.",
  listCases: () =>
    listCases({ length: range(2, 20, 2), width: range(2, 20, 2), height: range(2, 12, 2) }),
  getAnswer: ({ length, width, height }) => (length * width * height) / 8,
  describeCase: ({ length, width, height }) => `a carton ${length} by ${width} by ${height}`,
  statements: {
    volume: {
      text: 'The inside volume of the carton is 480 cubic inches.',
      holds: ({ length, width, height }) => length * width * height === 480,
      reason: 'There are 480 ÷ 8 = 60 cubes.',
    },
    layer: {
      text: 'Exactly 20 cubes touch the bottom of the carton.',
      holds: ({ length, width }) => length * width === 80,
      reason: 'The number of layers is unknown.',
    },
    height: {
      text: 'The inside height of the carton is 6 inches.',
      holds: ({ height }) => height === 6,
      reason: 'There are 3 layers, of unknown size.',
    },
    length: {
      text: 'The inside length of the bottom of the carton is 10 inches.',
      holds: ({ length }) => length === 10,
      reason: 'The width and height are unknown.',
    },
  },
  variants: [
    { pair: ['height', 'volume'], key: 'B' },
    { pair: ['layer', 'height'], key: 'C', together: 'Three layers of 20 make 60 cubes.' },
    {
      pair: ['length', 'layer'],
      key: 'E',
      difficulty: -0.6,
      together: 'The bottom is 10 by 8 inches, but the height is still unknown.',
    },
  ],
};
