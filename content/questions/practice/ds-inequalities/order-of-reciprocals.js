import { formatNumber, listCases, range } from '@ascentile/content/authoring';

const VALUES = range(-6, 6, 0.25).filter((value) => value !== 0);

export default {
  difficulty: 0.7,
  stem: 'If p and q are nonzero numbers such that p < q, is 1/p greater than 1/q?',
  approach:
    'Taking reciprocals reverses the order of two numbers with the same sign and keeps it when the signs differ. The question is whether p and q share a sign.',
  listCases: () => listCases({ p: VALUES, q: VALUES }).filter(({ p, q }) => p < q),
  getAnswer: ({ p, q }) => 1 / p > 1 / q,
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    upperNegative: {
      text: 'q is negative.',
      holds: ({ q }) => q < 0,
      reason: 'Since p is less than q, it is negative too.',
    },
    multiple: {
      text: 'p = 3q',
      holds: ({ p, q }) => p === 3 * q,
      reason: 'A number and its triple share a sign.',
    },
    lowerNegative: {
      text: 'p < −2',
      holds: ({ p }) => p < -2,
      reason: 'The greater number q may have either sign.',
    },
    close: {
      text: 'q − p < 2',
      holds: ({ p, q }) => q - p < 2,
      reason: 'Two close numbers can still lie on opposite sides of 0.',
    },
    negativeSum: {
      text: 'p + q < 0',
      holds: ({ p, q }) => p + q < 0,
      reason: 'This makes p negative, but q may be a small positive number.',
    },
  },
  variants: [
    { pair: ['upperNegative', 'close'], key: 'A', difficulty: 0.3 },
    { pair: ['negativeSum', 'multiple'], key: 'B' },
    {
      pair: ['lowerNegative', 'close'],
      key: 'C',
      difficulty: 1.1,
      together: 'Then q < p + 2 < 0, so both are negative.',
    },
    { pair: ['multiple', 'upperNegative'], key: 'D', difficulty: 0.6 },
    {
      pair: ['negativeSum', 'lowerNegative'],
      key: 'E',
      difficulty: 0.8,
      together: 'A very negative p leaves room for a positive q.',
    },
  ],
};
