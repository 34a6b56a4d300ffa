import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: 'The rectangular box shown has edges of a, b, and c inches. What is the volume of the box, in cubic inches?',
  figure: {
    alt: 'A rectangular box with length a, depth b and height c',
    shapes: [
      drawPolygon([
        [0, 0],
        [6, 0],
        [6, 3],
        [0, 3],
      ]),
      drawPolygon([
        [0, 3],
        [2, 4.5],
        [8, 4.5],
        [6, 3],
      ]),
      drawPolygon([
        [6, 0],
        [8, 1.5],
        [8, 4.5],
        [6, 3],
      ]),
      drawLabel('a', [3, 0], 's'),
      drawLabel('b', [7, 0.75], 'se'),
      drawLabel('c', [0, 1.5], 'w'),
    ],
  },
  approach: 'The volume abc is the area of any face times the edge perpendicular to that face.',
  listCases: () => listCases({ a: range(1, 24), b: range(1, 20), c: range(1, 20) }),
  getAnswer: ({ a, b, c }) => a * b * c,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  statements: {
    halved: {
      text: 'A box with edges half as long would have a volume of 9 cubic inches.',
      holds: ({ a, b, c }) => (a * b * c) / 8 === 9,
      reason: 'Halving three edges divides the volume by 8, so it is 72.',
    },
    quotient: {
      text: 'The top face has an area of 72/c square inches.',
      holds: ({ a, b, c }) => a * b * c === 72,
      reason: "The top's area times the height c is 72.",
    },
    top: {
      text: 'The top face has an area of 24 square inches.',
      holds: ({ a, b }) => a * b === 24,
      reason: 'The height is unknown.',
    },
    front: {
      text: 'The front face has an area of 18 square inches.',
      holds: ({ a, c }) => a * c === 18,
      reason: 'The depth is unknown.',
    },
    depth: {
      text: 'b = 4',
      holds: ({ b }) => b === 4,
      reason: 'One edge is not enough.',
    },
  },
  variants: [
    { pair: ['halved', 'top'], key: 'A' },
    { pair: ['depth', 'quotient'], key: 'B', difficulty: -0.1 },
    {
      pair: ['front', 'depth'],
      key: 'C',
      difficulty: -0.6,
      together: 'The volume is 18 × 4 = 72.',
    },
    { pair: ['quotient', 'halved'], key: 'D', difficulty: 0.2 },
    {
      pair: ['top', 'front'],
      key: 'E',
      difficulty: 0.5,
      together: 'The volume is 24 × 18 divided by the shared edge a, which is unknown.',
    },
  ],
};
