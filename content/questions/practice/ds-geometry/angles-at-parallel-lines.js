import { drawLabel, drawSegment, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'In the figure, lines m and n are parallel and are crossed by a third line. What is the value of b?\n\nNote: Figure not drawn to scale.',
  figure: {
    alt: 'Parallel lines m and n cut by a transversal. Above m, the angle to the right of the transversal is a degrees. Above n, the angle to the left is b degrees and the angle to the right is c degrees',
    shapes: [
      drawSegment([0, 3], [9, 3]),
      drawSegment([0, 0], [9, 0]),
      drawSegment([2.5, -1.5], [6.7, 4.8]),
      drawLabel('m', [9, 3], 'e'),
      drawLabel('n', [9, 0], 'e'),
      drawLabel('a°', [6.6, 3.5]),
      drawLabel('b°', [3.1, 0.5]),
      drawLabel('c°', [4.6, 0.5]),
    ],
  },
  approach:
    'Corresponding angles are equal, so a = c, and b + c = 180. A statement helps only if it adds to those facts.',
  listCases: () => range(5, 175, 5).map((a) => ({ a, b: 180 - a, c: a })),
  getAnswer: ({ b }) => b,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    total: {
      text: 'a + c = 120',
      holds: ({ a, c }) => a + c === 120,
      reason: 'Equal angles that add to 120 are 60 each, so b = 120.',
    },
    double: {
      text: 'b = 2a',
      holds: ({ a, b }) => b === 2 * a,
      reason: 'Then 3a = 180, so b = 120.',
    },
    supplement: {
      text: 'a + b = 180',
      holds: ({ a, b }) => a + b === 180,
      reason: 'This is true for any line crossing two parallels.',
    },
    multiple: {
      text: 'c is a multiple of 60.',
      holds: ({ c }) => c % 60 === 0,
      reason: 'The value of c could be 60 or 120.',
    },
    order: {
      text: 'b > a',
      holds: ({ a, b }) => b > a,
      reason: 'This shows only that b > 90.',
    },
  },
  variants: [
    { pair: ['total', 'supplement'], key: 'A' },
    { pair: ['order', 'double'], key: 'B', difficulty: -0.7 },
    {
      pair: ['multiple', 'order'],
      key: 'C',
      difficulty: -0.4,
      together: 'Since c is the smaller angle, c = 60 and b = 120.',
    },
    { pair: ['double', 'total'], key: 'D', difficulty: -0.7 },
    {
      pair: ['supplement', 'order'],
      key: 'E',
      difficulty: -0.5,
      together: 'Any obtuse value of b fits.',
    },
  ],
};
