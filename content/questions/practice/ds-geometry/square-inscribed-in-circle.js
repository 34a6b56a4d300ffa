import {
  drawCircle,
  drawDot,
  drawLabel,
  drawPolygon,
  formatNumber,
  formatPi,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [-1, -1];
const B = [-1, 1];
const C = [1, 1];
const D = [1, -1];
const P = [0.3, -1];

export default {
  difficulty: 0.4,
  stem: 'Square ABCD is inscribed in a circle, and P lies on side AD, as shown. What is the area of the circle?',
  figure: {
    alt: 'Square ABCD inscribed in a circle, with point P on side AD',
    shapes: [
      drawCircle([0, 0], Math.SQRT2),
      drawPolygon([A, B, C, D]),
      drawDot(P),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'nw'),
      drawLabel('C', C, 'ne'),
      drawLabel('D', D, 'se'),
      drawLabel('P', P, 'n'),
    ],
  },
  approach:
    "The square's diagonal is a diameter, so a side of s gives an area of πs²/2. Anything that fixes s is enough.",
  listCases: () => listCases({ left: range(0.5, 16, 0.5), right: range(0.5, 16, 0.5) }),
  getAnswer: ({ left, right }) => (Math.PI * (left + right) ** 2) / 2,
  describeCase: ({ left, right }) => `AP = ${formatNumber(left)} with PD = ${formatNumber(right)}`,
  format: formatPi,
  statements: {
    perimeter: {
      text: 'The perimeter of the square is 24.',
      holds: ({ left, right }) => 4 * (left + right) === 24,
      reason: 'The side is 6, so the area is 18π.',
    },
    triangle: {
      text: 'The area of triangle BPC is 18.',
      holds: ({ left, right }) => (left + right) ** 2 / 2 === 18,
      reason:
        'Wherever P lies, the triangle has base s and height s. So s²/2 = 18 and the area is 18π.',
    },
    left: {
      text: 'AP = 4',
      holds: ({ left }) => left === 4,
      reason: 'The rest of the side is unknown.',
    },
    ratio: {
      text: 'AP is twice as long as PD.',
      holds: ({ left, right }) => left === 2 * right,
      reason: 'A ratio gives no size.',
    },
    fraction: {
      text: 'The area of triangle ABP is 1/3 of the area of the square.',
      holds: ({ left, right }) => 3 * left === 2 * (left + right),
      reason: 'This places P two thirds of the way along AD but gives no size.',
    },
  },
  variants: [
    { pair: ['perimeter', 'ratio'], key: 'A', difficulty: -0.6 },
    { pair: ['left', 'triangle'], key: 'B', difficulty: 1 },
    {
      pair: ['left', 'ratio'],
      key: 'C',
      difficulty: -0.2,
      together: 'The side is 4 + 2 = 6, so the area is 18π.',
    },
    { pair: ['triangle', 'perimeter'], key: 'D', difficulty: 0.9 },
    {
      pair: ['ratio', 'fraction'],
      key: 'E',
      together: 'Neither statement contains a length or an area in units.',
    },
  ],
};
