import {
  drawLabel,
  drawPolygon,
  drawRightAngle,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [2, 4];
const C = [6, 4];
const D = [9, 0];

export default {
  difficulty: 0.6,
  stem: 'The figure shows a flower bed ABCD in which BC is parallel to AD and the distance between those sides is 4 meters. What is the area of the bed, in square meters?',
  figure: {
    alt: 'Trapezoid ABCD with BC parallel to AD and a height of 4',
    shapes: [
      drawPolygon([A, B, C, D]),
      drawSegment(B, [2, 0], { dashed: true }),
      drawRightAngle([2, 0], B, D),
      drawLabel('4', [2, 2], 'e'),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'nw'),
      drawLabel('C', C, 'ne'),
      drawLabel('D', D, 'se'),
    ],
  },
  approach:
    'The area is the height times the average of the parallel sides, so you need only BC + AD.',
  listCases: () =>
    listCases({ top: range(1, 20, 0.5), bottom: range(1, 30, 0.5) }).filter(
      ({ top, bottom }) => top < bottom,
    ),
  getAnswer: ({ top, bottom }) => 2 * (top + bottom),
  describeCase: ({ top, bottom }) => `BC = ${formatNumber(top)} with AD = ${formatNumber(bottom)}`,
  statements: {
    total: {
      text: 'BC and AD have a combined length of 16 meters.',
      holds: ({ top, bottom }) => top + bottom === 16,
      reason: 'The area is 4 × 8 = 32.',
    },
    midline: {
      text: 'The segment joining the midpoints of AB and CD is 8 meters long.',
      holds: ({ top, bottom }) => (top + bottom) / 2 === 8,
      reason: 'That segment is the average of the parallel sides, so the area is 32.',
    },
    triangle: {
      text: 'Triangle ABD has an area of 20 square meters.',
      holds: ({ bottom }) => 2 * bottom === 20,
      reason: 'This gives AD = 10 but not BC.',
    },
    gap: {
      text: 'AD is 4 meters longer than BC.',
      holds: ({ top, bottom }) => bottom - top === 4,
      reason: 'A difference does not give the sum.',
    },
    otherTriangle: {
      text: 'Triangle ACD has an area of 20 square meters.',
      holds: ({ bottom }) => (4 * bottom) / 2 === 20,
      reason: 'With base AD and height 4, this gives AD = 10 but not BC.',
    },
  },
  variants: [
    { pair: ['total', 'gap'], key: 'A', difficulty: -0.5 },
    { pair: ['triangle', 'midline'], key: 'B', difficulty: 0.8 },
    {
      pair: ['triangle', 'gap'],
      key: 'C',
      difficulty: 0.2,
      together: 'The parallel sides are 10 and 6, so the area is 32.',
    },
    { pair: ['midline', 'total'], key: 'D' },
    {
      pair: ['triangle', 'otherTriangle'],
      key: 'E',
      difficulty: 0.9,
      together: 'The triangles share a base and a height, so both statements give only AD.',
    },
  ],
};
