import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

const O = [0, 0];
const P = [6, 0];
const Q = [0, 4];

export default {
  difficulty: 0.8,
  stem: 'In the xy-plane shown, P lies on the positive x-axis and Q lies on the positive y-axis. What is the area of triangle OPQ?',
  figure: {
    alt: 'In the xy-plane, a line meets the positive x-axis at P and the positive y-axis at Q. Triangle OPQ is shaded',
    shapes: [
      drawSegment([-1, 0], [8, 0]),
      drawSegment([0, -1], [0, 6]),
      drawPolygon([O, P, Q], { shaded: true }),
      drawLabel('x', [8, 0], 'e'),
      drawLabel('y', [0, 6], 'n'),
      drawLabel('O', O, 'sw'),
      drawLabel('P', P, 's'),
      drawLabel('Q', Q, 'w'),
    ],
  },
  approach: 'With intercepts p and q, the area is pq/2.',
  listCases: () => listCases({ p: range(0.5, 30, 0.5), q: range(0.5, 30, 0.5) }),
  getAnswer: ({ p, q }) => (p * q) / 2,
  describeCase: ({ p, q }) => `OP = ${formatNumber(p)} with OQ = ${formatNumber(q)}`,
  statements: {
    midpoint: {
      text: 'The midpoint of PQ is (3, 2).',
      holds: ({ p, q }) => p === 6 && q === 4,
      reason: 'The intercepts are 6 and 4, so the area is 12.',
    },
    product: {
      text: 'The coordinates of the midpoint of PQ have a product of 6.',
      holds: ({ p, q }) => p * q === 24,
      reason: 'From (p/2)(q/2) = 6, pq = 24 and the area is 12.',
    },
    point: {
      text: 'Segment PQ passes through (3, 2).',
      holds: ({ p, q }) => isClose(3 / p + 2 / q, 1),
      reason: 'The segment can pivot about that point.',
    },
    slope: {
      text: 'The slope of PQ is −2/3.',
      holds: ({ p, q }) => 3 * q === 2 * p,
      reason: 'Parallel lines cut off triangles of different sizes.',
    },
    ratio: {
      text: 'OP is 50 percent longer than OQ.',
      holds: ({ p, q }) => p === 1.5 * q,
      reason: 'This fixes the shape but not the size.',
    },
  },
  variants: [
    { pair: ['midpoint', 'slope'], key: 'A' },
    { pair: ['point', 'product'], key: 'B', difficulty: 1.5 },
    {
      pair: ['point', 'slope'],
      key: 'C',
      difficulty: 0.5,
      together: 'The line has intercepts 6 and 4, so the area is 12.',
    },
    { pair: ['product', 'midpoint'], key: 'D', difficulty: 1.4 },
    {
      pair: ['slope', 'ratio'],
      key: 'E',
      difficulty: 0.6,
      together: 'Both statements give the same shape.',
    },
  ],
};
