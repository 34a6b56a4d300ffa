import { formatMoney, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  stem: 'A group of more than 3 hikers rented a cabin and split the rent equally. How many hikers were in the group?',
  approach:
    'With n hikers paying s dollars each, the rent is ns. A percent change in each share depends on n alone, while a dollar change depends on both.',
  listCases: () => listCases({ hikers: range(4, 40), share: range(5, 240) }),
  getAnswer: ({ hikers }) => hikers,
  describeCase: ({ hikers, share }) =>
    `${formatNumber(hikers)} hikers paying ${formatMoney(share)} each`,
  statements: {
    percent: {
      text: 'With 2 more hikers, each share would have been 20 percent smaller.',
      holds: ({ hikers }) => 5 * hikers === 4 * (hikers + 2),
      reason: 'Then n/(n + 2) = 4/5, so n = 8.',
    },
    fraction: {
      text: 'With 2 fewer hikers, each share would have been 1/3 larger.',
      holds: ({ hikers }) => 3 * hikers === 4 * (hikers - 2),
      reason: 'Then n/(n − 2) = 4/3, so n = 8.',
    },
    rent: {
      text: 'The rent was $480.',
      holds: ({ hikers, share }) => hikers * share === 480,
      reason: 'Many group sizes can share $480.',
    },
    dollars: {
      text: 'With 2 more hikers, each share would have been $12 smaller.',
      holds: ({ hikers, share }) => (hikers + 2) * (share - 12) === hikers * share,
      reason: 'This reduces to s = 6n + 12, one equation in two unknowns.',
    },
    bound: {
      text: 'Each hiker paid more than $50.',
      holds: ({ share }) => share > 50,
      reason: 'The rent is unknown.',
    },
  },
  variants: [
    {
      pair: ['percent', 'rent'],
      key: 'A',
      trap: 'The rent seems necessary, but it cancels from a percent change.',
    },
    { pair: ['dollars', 'fraction'], key: 'B', difficulty: 1.3 },
    {
      pair: ['rent', 'dollars'],
      key: 'C',
      difficulty: 1,
      together: 'From n(6n + 12) = 480, n(n + 2) = 80, and the positive root is 8.',
    },
    { pair: ['fraction', 'percent'], key: 'D' },
    {
      pair: ['bound', 'rent'],
      key: 'E',
      difficulty: -0.5,
      together: 'Any group of 4 to 9 pays more than $50 each.',
    },
  ],
};
