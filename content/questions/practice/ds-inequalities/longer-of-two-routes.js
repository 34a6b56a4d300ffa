import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'A hiker can reach a summit by the ridge route, which is r kilometers long, or by the valley route, which is v kilometers long. Is the ridge route the longer one?',
  approach:
    'Lengths are positive, so you can divide freely. Reduce each statement to a comparison of r with v.',
  listCases: () => listCases({ r: range(1, 30, 0.5), v: range(1, 30, 0.5) }),
  getAnswer: ({ r, v }) => r > v,
  describeCase: ({ r, v }) => `(r, v) = (${formatNumber(r)}, ${formatNumber(v)})`,
  statements: {
    shifted: {
      text: 'r − 3 > v − 2',
      holds: ({ r, v }) => r - 3 > v - 2,
      reason: 'Then r > v + 1.',
    },
    scaled: {
      text: '2r > 3v',
      holds: ({ r, v }) => 2 * r > 3 * v,
      reason: 'Then r is more than 1.5 times v.',
    },
    weak: {
      text: '3r > 2v',
      holds: ({ r, v }) => 3 * r > 2 * v,
      reason: 'Then r is more than 2/3 of v, which is not enough.',
    },
    total: {
      text: 'r + v < 20',
      holds: ({ r, v }) => r + v < 20,
      reason: 'A bound on the sum does not compare the routes.',
    },
    floor: {
      text: 'r > 10',
      holds: ({ r }) => r > 10,
      reason: 'The valley route is unknown.',
    },
  },
  variants: [
    { pair: ['shifted', 'total'], key: 'A', difficulty: -1.1 },
    { pair: ['weak', 'scaled'], key: 'B', difficulty: -0.5 },
    {
      pair: ['total', 'floor'],
      key: 'C',
      together: 'The valley route is under 10 kilometers and the ridge route is over 10.',
    },
    { pair: ['scaled', 'shifted'], key: 'D', difficulty: -0.7 },
    {
      pair: ['floor', 'weak'],
      key: 'E',
      difficulty: -0.5,
      together: 'The valley route can be up to 1.5 times as long as the ridge route.',
    },
  ],
};
