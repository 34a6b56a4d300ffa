import {
  drawLabel,
  drawPolygon,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

const P = [0, 0];
const Q = [1.5, 4];
const R = [6, 5];
const S = [8, 0];

export default {
  difficulty: -0.7,
  stem: 'The figure shows a four-sided building lot PQRS. What is the measure, in degrees, of the interior angle at P?',
  figure: {
    alt: 'Quadrilateral PQRS',
    shapes: [
      drawPolygon([P, Q, R, S]),
      drawLabel('P', P, 'sw'),
      drawLabel('Q', Q, 'nw'),
      drawLabel('R', R, 'ne'),
      drawLabel('S', S, 'se'),
    ],
  },
  approach: 'The four interior angles add to 360°, so you need the total of the other three.',
  listCases: () =>
    listCases({ p: range(40, 170, 10), q: range(40, 170, 10), r: range(40, 170, 10) })
      .map(({ p, q, r }) => ({ p, q, r, s: 360 - p - q - r }))
      .filter(({ s }) => s >= 30 && s < 180),
  getAnswer: ({ p }) => p,
  describeCase: ({ p, q, r, s }) =>
    `angles of ${formatNumber(p)}°, ${formatNumber(q)}°, ${formatNumber(r)}°, ${formatNumber(s)}° from P to S`,
  statements: {
    others: {
      text: 'The angles at Q, R, and S add to 300°.',
      holds: ({ q, r, s }) => q + r + s === 300,
      reason: 'The angle at P is 60°.',
    },
    fraction: {
      text: 'The angle at P is 1/5 of the sum of the other three angles.',
      holds: ({ p, q, r, s }) => 5 * p === q + r + s,
      reason: 'It is 1/6 of 360°, or 60°.',
    },
    pair: {
      text: 'The angles at R and S add to 180°.',
      holds: ({ r, s }) => r + s === 180,
      reason: 'The angles at P and Q share the other 180°.',
    },
    double: {
      text: 'The angle at Q is twice the angle at P.',
      holds: ({ p, q }) => q === 2 * p,
      reason: 'The other two angles are unknown.',
    },
    parallel: {
      text: 'QR is parallel to PS.',
      holds: ({ p, q }) => p + q === 180,
      reason: 'The angles at P and Q add to 180°, in any split.',
    },
  },
  variants: [
    { pair: ['others', 'double'], key: 'A', difficulty: -1.6 },
    { pair: ['pair', 'fraction'], key: 'B', difficulty: -0.6 },
    {
      pair: ['pair', 'double'],
      key: 'C',
      together: 'Three times the angle at P is 180°, so it is 60°.',
    },
    { pair: ['fraction', 'others'], key: 'D', difficulty: -0.8 },
    {
      pair: ['parallel', 'pair'],
      key: 'E',
      difficulty: 0.1,
      together: 'The two statements are equivalent.',
    },
  ],
};
