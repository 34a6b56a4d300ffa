import { formatMoney, formatPercent, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'Odette bought a coat during a sale for less than its regular price. By what percent was the regular price reduced?',
  approach:
    'A percent discount needs only the ratio of the sale price to the regular price, not the dollar amounts.',
  listCases: () =>
    listCases({ regular: range(20, 400, 10), percent: range(5, 95, 5) }).map(
      ({ regular, percent }) => ({ regular, sale: (regular * (100 - percent)) / 100 }),
    ),
  getAnswer: ({ regular, sale }) => 100 * (1 - sale / regular),
  describeCase: ({ regular, sale }) => `${formatMoney(regular)} cut to ${formatMoney(sale)}`,
  format: formatPercent,
  statements: {
    fraction: {
      text: 'The sale price was 3/4 of the regular price.',
      holds: ({ regular, sale }) => 4 * sale === 3 * regular,
      reason: 'The reduction was the other 1/4, or 25%.',
    },
    multiple: {
      text: 'The sale price was 3 times the amount of the reduction.',
      holds: ({ regular, sale }) => sale === 3 * (regular - sale),
      reason: 'The regular price is 3 parts paid and 1 part saved, so the reduction was 25%.',
    },
    saving: {
      text: 'The price was reduced by $30.',
      holds: ({ regular, sale }) => regular - sale === 30,
      reason: 'A dollar saving needs a base to become a percent.',
    },
    paid: {
      text: 'The sale price was $90.',
      holds: ({ sale }) => sale === 90,
      reason: 'The regular price is unknown.',
    },
    floor: {
      text: 'The regular price was more than $100.',
      holds: ({ regular }) => regular > 100,
      reason: 'This says nothing about the sale price.',
    },
  },
  variants: [
    { pair: ['fraction', 'saving'], key: 'A' },
    { pair: ['paid', 'multiple'], key: 'B', difficulty: -0.6 },
    {
      pair: ['saving', 'paid'],
      key: 'C',
      difficulty: -1.6,
      together: 'The regular price was $120, and 30/120 is 25%.',
    },
    { pair: ['multiple', 'fraction'], key: 'D', difficulty: -0.7 },
    {
      pair: ['floor', 'saving'],
      key: 'E',
      together: 'The discount was under 30%, but the base is still unknown.',
    },
  ],
};
