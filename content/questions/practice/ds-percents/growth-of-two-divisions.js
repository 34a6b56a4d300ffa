import {
  formatNumber,
  formatPercent,
  isWhole,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  stem: 'A publisher has only a print division and a digital division. From last year to this year, print revenue fell by 10 percent and digital revenue rose by 30 percent. By what percent did total revenue change?',
  approach:
    "The overall change is an average of −10% and 30%, weighted by last year's revenues. Any ratio between the divisions, in either year, fixes the weights.",
  listCases: () =>
    listCases({ print: range(2.5, 120, 2.5), digital: range(2.5, 120, 2.5) }).filter(
      ({ print, digital }) => isWhole((400 * digital) / (print + digital)),
    ),
  getAnswer: ({ print, digital }) => (30 * digital - 10 * print) / (print + digital),
  describeCase: ({ print, digital }) =>
    `$${formatNumber(print)} million in print with $${formatNumber(digital)} million in digital last year`,
  format: formatPercent,
  statements: {
    changes: {
      text: 'The rise in digital revenue, in dollars, was twice the fall in print revenue.',
      holds: ({ print, digital }) => 3 * digital === 2 * print,
      reason: "From 0.3d = 0.2p, last year's ratio was 3 to 2, so the total rose 6%.",
    },
    thisYear: {
      text: 'This year, the ratio of print revenue to digital revenue is 27 to 26.',
      holds: ({ print, digital }) => 26 * 9 * print === 27 * 13 * digital,
      reason:
        "Last year's revenues were as 27/0.9 to 26/1.3, or 30 to 20. The total went from 50 to 53, up 6%.",
    },
    total: {
      text: 'Total revenue last year was $50 million.',
      holds: ({ print, digital }) => print + digital === 50,
      reason: 'The split is unknown.',
    },
    net: {
      text: 'Total revenue rose by $3 million.',
      holds: ({ print, digital }) => 3 * digital - print === 30,
      reason: 'The base is unknown.',
    },
    larger: {
      text: 'Print revenue was greater than digital revenue last year.',
      holds: ({ print, digital }) => print > digital,
      reason: 'This shows only that the change was below 10%.',
    },
  },
  variants: [
    { pair: ['changes', 'total'], key: 'A', difficulty: 1.6 },
    { pair: ['net', 'thisYear'], key: 'B' },
    { pair: ['total', 'net'], key: 'C', difficulty: -0.3, together: 'The rise is 3/50, or 6%.' },
    { pair: ['thisYear', 'changes'], key: 'D', difficulty: 1.8 },
    {
      pair: ['larger', 'net'],
      key: 'E',
      difficulty: 1,
      together: "Last year's total is still unknown.",
    },
  ],
};
