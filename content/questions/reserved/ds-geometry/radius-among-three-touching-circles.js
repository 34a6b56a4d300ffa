import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  stem: 'Three circles with centers P, Q, and R lie in a plane. Each circle touches the other two, and none lies inside another. What is the radius of the circle with center P?',
  approach:
    'Call the radii p, q and r. Each side of triangle PQR is the sum of two radii, so its perimeter is 2(p + q + r).',
  listCases: () => listCases({ p: range(1, 10), q: range(1, 10), r: range(1, 10) }),
  getAnswer: ({ p }) => p,
  describeCase: ({ p, q, r }) => `p = ${p}, q = ${q}, r = ${r}`,
  statements: {
    excess: {
      text: 'The sum of lengths PQ and PR is 6 greater than length QR.',
      holds: ({ p, q, r }) => p + q + p + r === q + r + 6,
      reason: 'In (p + q) + (p + r) = (q + r) + 6, both q and r cancel, so p = 3.',
    },
    perimeter: {
      text: 'The perimeter of triangle PQR is 24.',
      holds: ({ p, q, r }) => p + q + r === 12,
      reason: 'This gives only p + q + r = 12.',
    },
    opposite: {
      text: 'The length of QR is 9.',
      holds: ({ q, r }) => q + r === 9,
      reason: 'q + r = 9 does not involve p.',
    },
    adjacent: {
      text: 'The length of PQ is 7.',
      holds: ({ p, q }) => p + q === 7,
      reason: 'p + q = 7 can be split in many ways.',
    },
  },
  variants: [
    { pair: ['excess', 'perimeter'], key: 'A', difficulty: 1.5 },
    { pair: ['opposite', 'perimeter'], key: 'C', together: 'p = 12 − 9 = 3.' },
    {
      pair: ['perimeter', 'adjacent'],
      key: 'E',
      difficulty: 0.7,
      together: 'These fix r = 5, but not p.',
    },
  ],
};
