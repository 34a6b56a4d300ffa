import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'In the xy-plane, M is the midpoint of the segment that joins the point P(2, 5) to the point Q(a, b). What is the x-coordinate of M?',
  approach: 'The x-coordinate of M is (2 + a)/2, so you need a.',
  listCases: () => listCases({ a: range(-12, 16, 0.5), b: range(-12, 16, 0.5) }),
  getAnswer: ({ a }) => (2 + a) / 2,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    vertical: {
      text: 'Q lies on the line x = 8.',
      holds: ({ a }) => a === 8,
      reason: 'The coordinate is (2 + 8)/2 = 5.',
    },
    equidistant: {
      text: 'Q is equally far from the points (6, 0) and (10, 0).',
      holds: ({ a }) => (a - 6) ** 2 === (a - 10) ** 2,
      reason: 'Such points lie on the line x = 8, so the coordinate is 5.',
    },
    horizontal: {
      text: 'Segment PQ is parallel to the x-axis.',
      holds: ({ b }) => b === 5,
      reason: 'This gives b = 5 but not a.',
    },
    line: {
      text: 'Q lies on the line y = x − 3.',
      holds: ({ a, b }) => b === a - 3,
      reason: 'The point can be anywhere on that line.',
    },
    length: {
      text: 'Segment PQ has length 6.',
      holds: ({ a, b }) => (a - 2) ** 2 + (b - 5) ** 2 === 36,
      reason: 'The direction from P is unknown.',
    },
  },
  variants: [
    { pair: ['vertical', 'horizontal'], key: 'A', difficulty: -1.1 },
    { pair: ['length', 'equidistant'], key: 'B', difficulty: 0.7 },
    {
      pair: ['horizontal', 'line'],
      key: 'C',
      difficulty: -0.5,
      together: 'With b = 5, a = 8 and the coordinate is 5.',
    },
    { pair: ['equidistant', 'vertical'], key: 'D', difficulty: 0.6 },
    {
      pair: ['length', 'horizontal'],
      key: 'E',
      together: 'Point Q may be to the left or to the right of P.',
    },
  ],
};
