import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const J = [-6, 0];
const K = [0, 3.5];
const L = [6, 0];
const M = [0, -3.5];

export default {
  difficulty: 1.3,
  stem: 'The window pane JKLM shown has four sides of equal length. What is the area of the pane?',
  figure: {
    alt: 'Rhombus JKLM with diagonals JL and KM',
    shapes: [
      drawPolygon([J, K, L, M]),
      drawSegment(J, L, { dashed: true }),
      drawSegment(K, M, { dashed: true }),
      drawLabel('J', J, 'w'),
      drawLabel('K', K, 'n'),
      drawLabel('L', L, 'e'),
      drawLabel('M', M, 's'),
    ],
  },
  approach:
    'The diagonals of a rhombus bisect each other at right angles, and the area is half of their product. A side alone does not fix the shape.',
  listCases: () => listCases({ across: range(1, 60), upright: range(1, 60) }),
  getAnswer: ({ across, upright }) => (across * upright) / 2,
  describeCase: ({ across, upright }) =>
    `JL = ${formatNumber(across)} with KM = ${formatNumber(upright)}`,
  statements: {
    rectangle: {
      text: 'A rectangle with sides equal to JL and KM would have an area of 1,200.',
      holds: ({ across, upright }) => across * upright === 1200,
      reason: 'The rhombus has half of that area, 600.',
    },
    midpoints: {
      text: "Joining the midpoints of the pane's sides, in order, forms a figure of area 300.",
      holds: ({ across, upright }) => (across / 2) * (upright / 2) === 300,
      reason:
        "That figure is a rectangle with sides half as long as the diagonals, so it has half of the pane's area of 600.",
    },
    perimeter: {
      text: 'The perimeter of the pane is 100.',
      holds: ({ across, upright }) => across ** 2 + upright ** 2 === 2500,
      reason: 'A rhombus with sides of 25 can be nearly square or nearly flat.',
    },
    diagonal: {
      text: 'JL = 40',
      holds: ({ across }) => across === 40,
      reason: 'The other diagonal is unknown.',
    },
    squares: {
      text: 'The squares of the lengths JL and KM add to 2,500.',
      holds: ({ across, upright }) => across ** 2 + upright ** 2 === 2500,
      reason: 'This does not give the product of the diagonals.',
    },
  },
  variants: [
    { pair: ['rectangle', 'perimeter'], key: 'A', difficulty: 0.5 },
    { pair: ['diagonal', 'midpoints'], key: 'B', difficulty: 1.4 },
    {
      pair: ['perimeter', 'diagonal'],
      key: 'C',
      difficulty: 0.8,
      together: 'A side of 25 and a half-diagonal of 20 leave 15, so KM = 30 and the area is 600.',
    },
    { pair: ['midpoints', 'rectangle'], key: 'D' },
    {
      pair: ['squares', 'perimeter'],
      key: 'E',
      difficulty: 1.8,
      together: 'By the Pythagorean theorem, each statement says only that a side is 25.',
    },
  ],
};
