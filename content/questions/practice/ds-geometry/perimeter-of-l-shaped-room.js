import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
  sum,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [0, 7];
const C = [4, 7];
const D = [4, 3];
const E = [9, 3];
const F = [9, 0];

export default {
  difficulty: 0.5,
  stem: 'In the floor plan shown, every two walls that meet are perpendicular. What is the perimeter of the floor, in meters?',
  figure: {
    alt: 'An L-shaped floor ABCDEF. AB is the whole left side and AF the whole bottom; BC, CD, DE and EF form a step',
    shapes: [
      drawPolygon([A, B, C, D, E, F]),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'nw'),
      drawLabel('C', C, 'ne'),
      drawLabel('D', D, 'ne'),
      drawLabel('E', E, 'ne'),
      drawLabel('F', F, 'se'),
    ],
  },
  approach:
    'Push the notch outward: BC + DE = AF and CD + EF = AB. The perimeter is 2(AB + AF), whatever the size of the notch.',
  listCases: () =>
    listCases({ bc: range(1, 9), cd: range(1, 9), de: range(1, 9), ef: range(1, 9) }),
  getAnswer: ({ bc, cd, de, ef }) => 2 * (bc + cd + de + ef),
  describeCase: ({ bc, cd, de, ef }) =>
    `BC = ${formatNumber(bc)}, CD = ${formatNumber(cd)}, DE = ${formatNumber(de)}, EF = ${formatNumber(ef)}`,
  statements: {
    outer: {
      text: 'AB + AF = 18 meters',
      holds: ({ bc, cd, de, ef }) => bc + cd + de + ef === 18,
      reason: 'The perimeter is 2 × 18 = 36.',
    },
    path: {
      text: 'The path along the walls from B through C, D, and E to F is 18 meters long.',
      holds: ({ bc, cd, de, ef }) => sum([bc, cd, de, ef]) === 18,
      reason: 'That path is half of the perimeter, which is 36.',
    },
    left: {
      text: 'AB = 8 meters',
      holds: ({ cd, ef }) => cd + ef === 8,
      reason: 'The horizontal walls are unknown.',
    },
    horizontal: {
      text: 'BC = 4 meters and DE = 6 meters',
      holds: ({ bc, de }) => bc === 4 && de === 6,
      reason: 'The vertical walls are unknown.',
    },
    vertical: {
      text: 'CD = 5 meters and EF = 3 meters',
      holds: ({ cd, ef }) => cd === 5 && ef === 3,
      reason: 'The horizontal walls are unknown.',
    },
  },
  variants: [
    { pair: ['outer', 'vertical'], key: 'A' },
    { pair: ['left', 'path'], key: 'B', difficulty: 0.7 },
    {
      pair: ['left', 'horizontal'],
      key: 'C',
      difficulty: 0.2,
      together: 'With AF = 10 and AB = 8, the perimeter is 36.',
    },
    { pair: ['path', 'outer'], key: 'D', difficulty: 0.7 },
    {
      pair: ['vertical', 'left'],
      key: 'E',
      difficulty: -0.6,
      together: 'Neither statement gives a horizontal length.',
    },
  ],
};
