import {
  drawCircle,
  drawDot,
  drawLabel,
  drawPolygon,
  formatNumber,
  formatRadical,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const O = [0, 0];
const T = [1.8, 2.4];
const P = [5, 0];
const Q = [3, 0];

export default {
  difficulty: 0.7,
  stem: 'In the figure, PT is tangent at T to the circle with center O, and OP meets the circle at Q. What is the radius of the circle?',
  figure: {
    alt: 'A circle with center O. Segment PT is tangent to the circle at T, and segment OP crosses the circle at Q',
    shapes: [
      drawCircle(O, 3),
      drawPolygon([O, T, P]),
      drawDot(Q),
      drawLabel('O', O, 'w'),
      drawLabel('T', T, 'n'),
      drawLabel('P', P, 'e'),
      drawLabel('Q', Q, 'se'),
    ],
  },
  approach: 'A tangent is perpendicular to the radius, so r² + PT² = (r + PQ)².',
  listCases: () =>
    listCases({ radius: range(0.5, 40, 0.5), outside: range(1, 24) }).map(
      ({ radius, outside }) => ({
        radius,
        outside,
        tangent: Math.sqrt(outside * (outside + 2 * radius)),
      }),
    ),
  getAnswer: ({ radius }) => radius,
  describeCase: ({ outside, tangent }) =>
    `PQ = ${formatNumber(outside)} with PT = ${formatRadical(tangent)}`,
  statements: {
    difference: {
      text: 'OP is 6 longer than PQ.',
      holds: ({ radius }) => radius === 6,
      reason: 'The difference is the radius OQ.',
    },
    squares: {
      text: 'The square of OP is 36 more than the square of PT.',
      holds: ({ radius, outside, tangent }) => isClose((radius + outside) ** 2 - tangent ** 2, 36),
      reason: 'That difference is r², so r = 6.',
    },
    tangent: {
      text: 'PT = 8',
      holds: ({ tangent }) => isClose(tangent, 8),
      reason: 'A tangent of length 8 can be drawn to any circle.',
    },
    outside: {
      text: 'PQ = 4',
      holds: ({ outside }) => outside === 4,
      reason: 'A point can be 4 away from any circle.',
    },
    midpoint: {
      text: 'Q is the midpoint of OP.',
      holds: ({ radius, outside }) => outside === radius,
      reason: 'This fixes the shape but not the size.',
    },
    angle: {
      text: 'Angle OPT measures 30°.',
      holds: ({ radius, outside }) => 2 * radius === radius + outside,
      reason: 'This fixes the shape but not the size.',
    },
  },
  variants: [
    { pair: ['difference', 'tangent'], key: 'A', difficulty: -0.5 },
    { pair: ['outside', 'squares'], key: 'B', difficulty: 0.8 },
    {
      pair: ['tangent', 'outside'],
      key: 'C',
      difficulty: 1.2,
      together: 'From r² + 64 = (r + 4)², r = 6.',
    },
    { pair: ['squares', 'difference'], key: 'D' },
    {
      pair: ['midpoint', 'angle'],
      key: 'E',
      difficulty: 0.6,
      together: 'Neither statement gives a length.',
    },
  ],
};
