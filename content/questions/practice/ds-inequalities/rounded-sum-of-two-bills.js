import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const roundToTen = (value) => 10 * Math.round(value / 10);

export default {
  difficulty: 0.6,
  stem: 'Two invoices were for x dollars and y dollars, where x and y are not necessarily integers. Was the total of the two invoices less than $100?',
  approach:
    'A rounded amount stands for a range. Add the tops of the ranges to test for a yes, and the bottoms to test for a no.',
  listCases: () => listCases({ x: range(20, 70, 0.5), y: range(30, 80, 0.5) }),
  getAnswer: ({ x, y }) => x + y < 100,
  describeCase: ({ x, y }) => `(x, y) = (${formatNumber(x)}, ${formatNumber(y)})`,
  statements: {
    total: {
      text: 'Rounded to the nearest ten dollars, the total was $90.',
      holds: ({ x, y }) => roundToTen(x + y) === 90,
      reason: 'The total was under $95.',
    },
    roundedSum: {
      text: 'When each invoice is rounded to the nearest ten dollars, the rounded amounts add to $90.',
      holds: ({ x, y }) => roundToTen(x) + roundToTen(y) === 90,
      reason: 'Each rounding hides less than $5, so the total was under $100.',
    },
    first: {
      text: 'Rounded to the nearest ten, x is 40.',
      holds: ({ x }) => roundToTen(x) === 40,
      reason: 'The other invoice is unknown.',
    },
    second: {
      text: 'Rounded to the nearest ten, y is 50.',
      holds: ({ y }) => roundToTen(y) === 50,
      reason: 'The other invoice is unknown.',
    },
    hundred: {
      text: 'Rounded to the nearest ten dollars, the total was $100.',
      holds: ({ x, y }) => roundToTen(x + y) === 100,
      reason: 'The total was at least $95 and under $105.',
    },
  },
  variants: [
    { pair: ['total', 'first'], key: 'A', difficulty: -0.5 },
    { pair: ['hundred', 'roundedSum'], key: 'B', difficulty: 1.2 },
    {
      pair: ['first', 'second'],
      key: 'C',
      together: 'With x < 45 and y < 55, the total was under $100.',
    },
    { pair: ['roundedSum', 'total'], key: 'D', difficulty: 1 },
    {
      pair: ['hundred', 'second'],
      key: 'E',
      difficulty: 0.1,
      together: 'The total can still be on either side of $100.',
    },
  ],
};
