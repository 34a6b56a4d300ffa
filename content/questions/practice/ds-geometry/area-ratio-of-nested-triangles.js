import {
  drawLabel,
  drawPolygon,
  drawSegment,
  formatFraction,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [3, 6];
const B = [0, 0];
const C = [8, 0];
const D = [1.35, 2.7];
const E = [5.75, 2.7];

export default {
  difficulty: 0.5,
  stem: 'In triangle ABC shown, DE is parallel to BC. The area of triangle ADE is what fraction of the area of triangle ABC?',
  figure: {
    alt: 'Triangle ABC with D on AB and E on AC. Segment DE is parallel to BC',
    shapes: [
      drawPolygon([A, B, C]),
      drawSegment(D, E),
      drawLabel('A', A, 'n'),
      drawLabel('B', B, 'sw'),
      drawLabel('C', C, 'se'),
      drawLabel('D', D, 'w'),
      drawLabel('E', E, 'e'),
    ],
  },
  approach:
    'The triangles are similar, so their areas are in the square of the ratio of any matching lengths.',
  listCases: () => listCases({ upper: range(1, 12), lower: range(1, 12), cross: range(1, 16) }),
  getAnswer: ({ upper, lower }) => (upper / (upper + lower)) ** 2,
  describeCase: ({ upper, lower, cross }) =>
    `AD = ${formatNumber(upper)}, DB = ${formatNumber(lower)}, DE = ${formatNumber(cross)}`,
  format: formatFraction,
  statements: {
    sides: {
      text: 'AD is twice as long as DB.',
      holds: ({ upper, lower }) => upper === 2 * lower,
      reason: 'Then AD/AB = 2/3, and the fraction is 4/9.',
    },
    perimeters: {
      text: 'The perimeter of ABC is 50 percent greater than the perimeter of ADE.',
      holds: ({ upper, lower }) => upper + lower === 1.5 * upper,
      reason: 'Perimeters scale like sides, so the scale is 2/3 and the fraction is 4/9.',
    },
    cross: {
      text: 'DE = 6',
      holds: ({ cross }) => cross === 6,
      reason: 'One length gives no ratio.',
    },
    base: {
      text: 'BC is 3 units longer than DE.',
      holds: ({ upper, lower, cross }) => cross * lower === 3 * upper,
      reason: 'A difference gives no ratio.',
    },
    lower: {
      text: 'DB = 2',
      holds: ({ lower }) => lower === 2,
      reason: 'The length AD is unknown.',
    },
  },
  variants: [
    { pair: ['sides', 'cross'], key: 'A' },
    { pair: ['base', 'perimeters'], key: 'B', difficulty: 0.9 },
    {
      pair: ['cross', 'base'],
      key: 'C',
      difficulty: 0.4,
      together: 'The scale is 6/9, so the fraction is 4/9.',
    },
    { pair: ['perimeters', 'sides'], key: 'D', difficulty: 1 },
    {
      pair: ['lower', 'cross'],
      key: 'E',
      together: 'These are not matching lengths, so the scale is still unknown.',
    },
  ],
};
