import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  stem: "Last year Store P had revenue p and costs c, and Store Q had revenue q and costs d, all in millions of dollars. Was Store P's profit (revenue minus costs) greater than Store Q's?",
  approach:
    'The question is whether p − c > q − d. Inequalities may be added when they point the same way, but never subtracted.',
  listCases: () => listCases({ p: range(4, 12), c: range(1, 7), q: range(4, 12), d: range(1, 7) }),
  getAnswer: ({ p, c, q, d }) => p - c > q - d,
  describeCase: ({ p, c, q, d }) =>
    `(p, c, q, d) = (${formatNumber(p)}, ${formatNumber(c)}, ${formatNumber(q)}, ${formatNumber(d)})`,
  statements: {
    crossSum: {
      text: 'p + d > q + c',
      holds: ({ p, c, q, d }) => p + d > q + c,
      reason: 'Subtracting c and d from both sides gives p − c > q − d.',
    },
    gaps: {
      text: "Store P's revenue was $3 million more than Store Q's, and its costs were $2 million more.",
      holds: ({ p, c, q, d }) => p - q === 3 && c - d === 2,
      reason: "Store P's profit was greater by 3 − 2 = 1 million dollars.",
    },
    revenue: {
      text: 'Store P had the greater revenue.',
      holds: ({ p, q }) => p > q,
      reason: 'Its costs may have been greater too.',
    },
    lowerCosts: {
      text: 'Store P had the lower costs.',
      holds: ({ c, d }) => c < d,
      reason: 'Its revenue may have been lower too.',
    },
    higherCosts: {
      text: 'Store P had the greater costs.',
      holds: ({ c, d }) => c > d,
      reason: 'Nothing is known about revenue.',
    },
  },
  variants: [
    { pair: ['crossSum', 'revenue'], key: 'A' },
    { pair: ['higherCosts', 'crossSum'], key: 'B', difficulty: 0 },
    {
      pair: ['revenue', 'lowerCosts'],
      key: 'C',
      difficulty: -1.1,
      together: 'More revenue and lower costs must give more profit.',
    },
    { pair: ['gaps', 'crossSum'], key: 'D' },
    {
      pair: ['revenue', 'higherCosts'],
      key: 'E',
      difficulty: -0.7,
      together: 'The answer depends on which gap is larger.',
    },
  ],
};
