import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const A = [0, 0];
const B = [0, 5];
const C = [9, 5];
const D = [9, 0];
const P = [3.4, 2];

export default {
  difficulty: 1.2,
  stem: 'Point P lies inside rectangle ABCD, as shown. What is the total area of the two shaded triangles?',
  figure: {
    alt: 'Rectangle ABCD with an interior point P joined to all four corners. Triangles APB and CPD, on the left and right, are shaded',
    shapes: [
      drawPolygon([A, B, C, D]),
      drawPolygon([A, P, B], { shaded: true }),
      drawPolygon([C, P, D], { shaded: true }),
      drawLabel('A', A, 'sw'),
      drawLabel('B', B, 'nw'),
      drawLabel('C', C, 'ne'),
      drawLabel('D', D, 'se'),
      drawLabel('P', P, 'n'),
    ],
  },
  approach:
    "The shaded triangles have equal bases, and their heights add to the rectangle's width. They cover half of the rectangle wherever P is.",
  listCases: () =>
    listCases({
      left: range(1, 10),
      right: range(1, 10),
      below: range(1, 8),
      above: range(1, 8),
    }).map((gaps) => ({ ...gaps, width: gaps.left + gaps.right, height: gaps.below + gaps.above })),
  getAnswer: ({ left, right, height }) => (height * left) / 2 + (height * right) / 2,
  describeCase: ({ left, below, width, height }) =>
    `AD = ${formatNumber(width)} and AB = ${formatNumber(height)} with P ${formatNumber(left)} from AB and ${formatNumber(below)} from AD`,
  statements: {
    area: {
      text: 'The area of the rectangle is 60.',
      holds: ({ width, height }) => width * height === 60,
      reason: 'Half of 60 is 30.',
    },
    diagonal: {
      text: 'The area of triangle ABD is 30.',
      holds: ({ width, height }) => (width * height) / 2 === 30,
      reason: 'That triangle is also half of the rectangle, so the answer is 30.',
    },
    top: {
      text: 'The area of triangle BPC is 20.',
      holds: ({ above, width }) => width * above === 40,
      reason: 'This is only part of the unshaded half.',
    },
    bottom: {
      text: 'The area of triangle APD is 10.',
      holds: ({ below, width }) => width * below === 20,
      reason: 'This is only part of the unshaded half.',
    },
    left: {
      text: 'The area of triangle APB is 12.',
      holds: ({ left, height }) => height * left === 24,
      reason: 'The other shaded triangle is unknown.',
    },
  },
  variants: [
    {
      pair: ['area', 'left'],
      key: 'A',
      difficulty: 1,
      trap: 'The position of P seems to matter, but it only moves area from one shaded triangle to the other.',
    },
    { pair: ['top', 'diagonal'], key: 'B' },
    {
      pair: ['top', 'bottom'],
      key: 'C',
      difficulty: 1.4,
      together: 'The unshaded half is 30, so the shaded half is too.',
    },
    { pair: ['diagonal', 'area'], key: 'D', difficulty: 1.1 },
    {
      pair: ['left', 'top'],
      key: 'E',
      difficulty: 1.3,
      together: 'Two neighboring triangles do not make up a fixed share of the rectangle.',
    },
  ],
};
