import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [3, 4];
const C = [6, 0];
const D = [9, 0];

export default {
  difficulty: -1,
  stem: 'In the figure, side AC of triangle ABC is extended to point D. What is the value of z?',
  figure: {
    alt: 'Triangle ABC with side AC extended past C to D. Angle A is x degrees, angle B is y degrees and angle BCD is z degrees',
    shapes: [
      drawPolygon([A, B, C]),
      drawSegment(C, D),
      drawLabel('x°', [1.1, 0.5]),
      drawLabel('y°', [3, 2.9]),
      drawLabel('z°', [6.3, 0.6]),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 's'),
      drawLabel('D', D, 'se'),
    ],
  },
  approach: 'An exterior angle equals the sum of the two far interior angles, so z = x + y.',
  listCases: () =>
    listCases({ x: range(5, 170, 5), y: range(5, 170, 5) }).filter(({ x, y }) => x + y < 180),
  getAnswer: ({ x, y }) => x + y,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    total: {
      text: 'x + y = 130',
      holds: ({ x, y }) => x + y === 130,
      reason: 'This is z itself.',
    },
    adjacent: {
      text: 'Angle BCA measures 50°.',
      holds: ({ x, y }) => 180 - x - y === 50,
      reason: 'Angles on a line add to 180°, so z = 130.',
    },
    base: {
      text: 'x = 50',
      holds: ({ x }) => x === 50,
      reason: 'The value of y is unknown.',
    },
    isosceles: {
      text: 'AB = BC',
      holds: ({ x, y }) => x === 180 - x - y,
      reason: 'The angles at A and C are equal, but their size is unknown.',
    },
    order: {
      text: 'y > x',
      holds: ({ x, y }) => y > x,
      reason: 'An order gives no measure.',
    },
  },
  variants: [
    { pair: ['total', 'base'], key: 'A' },
    { pair: ['isosceles', 'adjacent'], key: 'B', difficulty: -1.4 },
    {
      pair: ['base', 'isosceles'],
      key: 'C',
      difficulty: -0.5,
      together: 'Angle BCA is also 50°, so z = 130.',
    },
    { pair: ['adjacent', 'total'], key: 'D' },
    {
      pair: ['order', 'base'],
      key: 'E',
      difficulty: -1.2,
      together: 'This shows only that z > 100.',
    },
  ],
};
