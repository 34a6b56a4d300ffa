import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'An investor bought a number of shares of a stock, all at the same price per share. What was the total cost of the shares?',
  approach:
    'With n shares at p dollars each, the question asks for the product np, which may be known even when n and p are not.',
  listCases: () => listCases({ shares: range(10, 120, 10), price: range(5, 120, 5) }),
  getAnswer: ({ shares, price }) => shares * price,
  format: formatMoney,
  describeCase: ({ shares, price }) => `${shares} shares at $${price}`,
  statements: {
    tenth: {
      text: 'Buying 10 percent more shares at the same price would have cost $120 more.',
      holds: ({ shares, price }) => (shares * price) / 10 === 120,
      reason: '0.1np = 120, so np = 1,200.',
    },
    scaled: {
      text: 'Twice as many shares at 1/3 of the price per share would have cost $800.',
      holds: ({ shares, price }) => 2 * shares * price === 2400,
      reason: '(2/3)np = 800, so np = 1,200.',
    },
    dearer: {
      text: 'At $2 more per share, the same shares would have cost $80 more.',
      holds: ({ shares }) => 2 * shares === 80,
      reason: '2n = 80 gives the number of shares but not the price.',
    },
    more: {
      text: 'Buying 5 more shares at the same price would have cost $150 more.',
      holds: ({ price }) => 5 * price === 150,
      reason: '5p = 150 gives the price but not the number of shares.',
    },
  },
  variants: [
    { pair: ['dearer', 'tenth'], key: 'B', difficulty: 0.6 },
    {
      pair: ['more', 'dearer'],
      key: 'C',
      difficulty: -0.2,
      together: 'Forty shares at $30 cost $1,200.',
    },
    { pair: ['tenth', 'scaled'], key: 'D' },
  ],
};
