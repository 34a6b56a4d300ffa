import { drawPolygon, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'The solid block of wax shown is a cube. What is the total surface area of the block, in square centimeters?',
  figure: {
    alt: 'A cube',
    shapes: [
      drawPolygon([
        [0, 0],
        [4, 0],
        [4, 4],
        [0, 4],
      ]),
      drawPolygon([
        [0, 4],
        [1.6, 5.3],
        [5.6, 5.3],
        [4, 4],
      ]),
      drawPolygon([
        [4, 0],
        [5.6, 1.3],
        [5.6, 5.3],
        [4, 4],
      ]),
    ],
  },
  approach: 'A cube with edge e has surface area 6e², so any measurement that fixes e is enough.',
  listCases: () => listCases({ edge: range(0.5, 20, 0.5) }),
  getAnswer: ({ edge }) => 6 * edge ** 2,
  describeCase: ({ edge }) => `an edge of ${formatNumber(edge)}`,
  statements: {
    volume: {
      text: 'The volume of the block is 125 cubic centimeters.',
      holds: ({ edge }) => edge ** 3 === 125,
      reason: 'The edge is 5, so the area is 150.',
    },
    edges: {
      text: 'The lengths of all the edges add to 60 centimeters.',
      holds: ({ edge }) => 12 * edge === 60,
      reason: 'A cube has 12 edges, so each is 5 and the area is 150.',
    },
    integer: {
      text: 'The length of an edge is a whole number of centimeters.',
      holds: ({ edge }) => Number.isInteger(edge),
      reason: 'Any whole number fits.',
    },
    bounds: {
      text: 'The volume is between 70 and 200 cubic centimeters.',
      holds: ({ edge }) => edge ** 3 > 70 && edge ** 3 < 200,
      reason: 'The edge need not be a whole number.',
    },
    face: {
      text: 'Each face has an area of less than 36 square centimeters.',
      holds: ({ edge }) => edge < 6,
      reason: 'This gives only e < 6.',
    },
  },
  variants: [
    { pair: ['volume', 'integer'], key: 'A', difficulty: -1.5 },
    { pair: ['bounds', 'edges'], key: 'B' },
    {
      pair: ['integer', 'bounds'],
      key: 'C',
      difficulty: -0.5,
      together: 'Since 4³ = 64 and 6³ = 216, the edge is 5.',
    },
    { pair: ['edges', 'volume'], key: 'D', difficulty: -1.2 },
    {
      pair: ['face', 'bounds'],
      key: 'E',
      difficulty: -0.2,
      together: 'Every edge allowed by the volume is already less than 6.',
    },
  ],
};
