import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const P = [0, 0];
const Q = [2.5, 4];
const R = [7, 0];

export default {
  difficulty: -0.3,
  stem: 'The angles of triangle PQR measure p°, q°, and r°, as shown. Is PQR a right triangle?\n\nNote: Figure not drawn to scale.',
  figure: {
    alt: 'Triangle PQR with angles of p, q and r degrees at P, Q and R',
    shapes: [
      drawPolygon([P, Q, R]),
      drawLabel('p°', [1, 0.5]),
      drawLabel('q°', [2.7, 3.1]),
      drawLabel('r°', [5.7, 0.45]),
      drawLabel('P', P, 'sw'),
      drawLabel('Q', Q, 'n'),
      drawLabel('R', R, 'se'),
    ],
  },
  approach: 'The angles add to 180°, and any one of the three could be the right angle.',
  listCases: () =>
    listCases({ p: range(5, 170, 5), q: range(5, 170, 5) })
      .map(({ p, q }) => ({ p, q, r: 180 - p - q }))
      .filter(({ r }) => r > 0),
  getAnswer: ({ p, q, r }) => [p, q, r].includes(90),
  describeCase: ({ p, q, r }) =>
    `(p, q, r) = (${formatNumber(p)}, ${formatNumber(q)}, ${formatNumber(r)})`,
  statements: {
    total: {
      text: 'q = p + r',
      holds: ({ p, q, r }) => q === p + r,
      reason: 'Then q is half of 180, or 90.',
    },
    ratio: {
      text: 'p : q : r = 2 : 3 : 1',
      holds: ({ p, q, r }) => p === 2 * r && q === 3 * r,
      reason: 'Six parts make 180, so the angles are 60, 90 and 30.',
    },
    double: {
      text: 'p = 2r',
      holds: ({ p, r }) => p === 2 * r,
      reason: 'The size of r is open.',
    },
    average: {
      text: 'p is the average (arithmetic mean) of q and r.',
      holds: ({ p, q, r }) => 2 * p === q + r,
      reason: 'Then 3p = 180 and p = 60, but the other 120 can be split in any way.',
    },
    acute: {
      text: 'p and r are each less than 90.',
      holds: ({ p, r }) => p < 90 && r < 90,
      reason: 'The third angle may or may not be 90.',
    },
  },
  variants: [
    { pair: ['total', 'double'], key: 'A' },
    { pair: ['acute', 'ratio'], key: 'B', difficulty: -0.9 },
    {
      pair: ['average', 'double'],
      key: 'C',
      difficulty: 0.4,
      together: 'With p = 60 and r = 30, q = 90.',
    },
    { pair: ['ratio', 'total'], key: 'D' },
    {
      pair: ['acute', 'average'],
      key: 'E',
      difficulty: 0.4,
      together: 'Now q can be anything between 30 and 120.',
    },
  ],
};
