import {
  drawLabel,
  drawPolygon,
  formatFraction,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [3, 5];
const C = [9, 0];
const D = [5, 0];

export default {
  difficulty: 0.1,
  stem: 'In the figure, triangle ABC has an area of 60, and D lies on side AC. What is the area of shaded triangle ABD?',
  figure: {
    alt: 'Triangle ABC with point D on side AC and segment BD drawn. Triangle ABD is shaded',
    shapes: [
      drawPolygon([A, B, C]),
      drawPolygon([A, B, D], { shaded: true }),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'n'),
      drawLabel('C', C, 'se'),
      drawLabel('D', D, 's'),
    ],
  },
  approach:
    'Triangles ABD and ABC share the height from B, so their areas are in the ratio AD : AC.',
  listCases: () => listCases({ left: range(1, 24), right: range(1, 24) }),
  getAnswer: ({ left, right }) => (60 * left) / (left + right),
  describeCase: ({ left, right }) => `AD = ${formatNumber(left)} with DC = ${formatNumber(right)}`,
  format: formatFraction,
  statements: {
    ratio: {
      text: 'AD : DC = 3 : 2',
      holds: ({ left, right }) => 2 * left === 3 * right,
      reason: 'The shaded area is 3/5 of 60, or 36.',
    },
    gap: {
      text: 'The area of triangle ABD is 12 more than the area of triangle DBC.',
      holds: ({ left, right }) => 60 * (left - right) === 12 * (left + right),
      reason: 'Two areas with sum 60 and difference 12 are 36 and 24.',
    },
    base: {
      text: 'AD = 9',
      holds: ({ left }) => left === 9,
      reason: 'The height is unknown.',
    },
    height: {
      text: 'The distance from B to line AC is 8.',
      holds: ({ left, right }) => left + right === 15,
      reason: 'This gives AC = 15 but does not place D.',
    },
    whole: {
      text: 'AC = 15',
      holds: ({ left, right }) => left + right === 15,
      reason: 'This does not place D.',
    },
  },
  variants: [
    { pair: ['ratio', 'height'], key: 'A', difficulty: 0.7 },
    { pair: ['base', 'gap'], key: 'B', difficulty: -0.2 },
    { pair: ['base', 'height'], key: 'C', difficulty: -0.6, together: 'The area is 9 × 8/2 = 36.' },
    { pair: ['gap', 'ratio'], key: 'D', difficulty: 0.6 },
    {
      pair: ['whole', 'height'],
      key: 'E',
      together: 'Given the area of 60, each statement follows from the other.',
    },
  ],
};
