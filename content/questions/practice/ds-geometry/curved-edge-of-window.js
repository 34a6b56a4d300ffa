import {
  drawArc,
  drawLabel,
  drawPolygon,
  formatNumber,
  formatPi,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [0, 4];
const C = [6, 4];
const D = [6, 0];

export default {
  difficulty: -0.9,
  stem: 'The window shown consists of rectangle ABCD and a semicircle with diameter BC. What is the length, in feet, of the curved edge of the window?',
  figure: {
    alt: 'A window made of rectangle ABCD topped by a semicircle with diameter BC',
    shapes: [
      drawPolygon([A, B, C, D]),
      drawArc([3, 4], 3, 0, 180),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'w'),
      drawLabel('C', C, 'e'),
      drawLabel('D', D, 'se'),
    ],
  },
  approach: 'The curved edge is π times the radius, so you need only the width of the window.',
  listCases: () => listCases({ width: range(1, 24), height: range(1, 24) }),
  getAnswer: ({ width }) => (Math.PI * width) / 2,
  describeCase: ({ width, height }) =>
    `AD = ${formatNumber(width)} with AB = ${formatNumber(height)}`,
  format: formatPi,
  statements: {
    width: {
      text: 'AD = 6 feet',
      holds: ({ width }) => width === 6,
      reason: 'The radius is 3, so the edge is 3π.',
    },
    semicircle: {
      text: 'The area of the semicircle is 4.5π square feet.',
      holds: ({ width }) => width ** 2 / 8 === 4.5,
      reason: 'The full circle would have area 9π, so the radius is 3.',
    },
    height: {
      text: 'AB = 4 feet',
      holds: ({ height }) => height === 4,
      reason: 'The height does not give the width.',
    },
    area: {
      text: 'The area of the rectangle is 24 square feet.',
      holds: ({ width, height }) => width * height === 24,
      reason: 'Many widths give this area.',
    },
    wider: {
      text: 'AD is longer than AB.',
      holds: ({ width, height }) => width > height,
      reason: 'This gives no length.',
    },
  },
  variants: [
    { pair: ['width', 'height'], key: 'A', difficulty: -1.5 },
    { pair: ['area', 'semicircle'], key: 'B', difficulty: -0.8 },
    {
      pair: ['height', 'area'],
      key: 'C',
      difficulty: -1.2,
      together: 'The width is 6, so the edge is 3π.',
    },
    { pair: ['semicircle', 'width'], key: 'D' },
    { pair: ['wider', 'area'], key: 'E', together: 'Several wide rectangles have an area of 24.' },
  ],
};
