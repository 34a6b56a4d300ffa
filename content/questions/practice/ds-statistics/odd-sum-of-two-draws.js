import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: 'A box holds cards, each printed with one integer. A card is drawn at random and put back, and then a card is drawn at random again. What is the probability that the sum of the two numbers drawn is odd?',
  approach:
    'If a fraction p of the cards are odd, an odd sum needs one odd and one even draw: 2p(1 − p). Swapping odd and even leaves this unchanged.',
  listCases: () => listCases({ odd: range(1, 40), even: range(1, 40) }),
  getAnswer: ({ odd, even }) => (2 * odd * even) / (odd + even) ** 2,
  describeCase: ({ odd, even }) => `${formatNumber(odd)} odd with ${formatNumber(even)} even`,
  format: formatFraction,
  statements: {
    eitherWay: {
      text: 'One kind of number, odd or even, is on twice as many cards as the other kind.',
      holds: ({ odd, even }) => odd === 2 * even || even === 2 * odd,
      reason: 'Whether p is 1/3 or 2/3, the probability is 4/9.',
    },
    product: {
      text: 'The probability that the product of the two numbers is odd is 4/9.',
      holds: ({ odd, even }) => 9 * odd ** 2 === 4 * (odd + even) ** 2,
      reason: 'An odd product needs two odd draws, so p² = 4/9 and p = 2/3. The answer is 4/9.',
    },
    gap: {
      text: 'The numbers of odd cards and even cards differ by 4.',
      holds: ({ odd, even }) => Math.abs(odd - even) === 4,
      reason: 'A difference does not give p.',
    },
    total: {
      text: 'The box holds 12 cards.',
      holds: ({ odd, even }) => odd + even === 12,
      reason: 'The split is unknown.',
    },
    moreOdd: {
      text: 'More than half of the cards are odd.',
      holds: ({ odd, even }) => odd > even,
      reason: 'This gives only p > 1/2.',
    },
  },
  variants: [
    {
      pair: ['eitherWay', 'moreOdd'],
      key: 'A',
      difficulty: 1.9,
      trap: 'It seems to matter which kind is more common, but the formula is symmetric.',
    },
    { pair: ['total', 'product'], key: 'B', difficulty: 1.3 },
    {
      pair: ['gap', 'total'],
      key: 'C',
      together: 'The split is 8 and 4, and either order gives 4/9.',
    },
    { pair: ['product', 'eitherWay'], key: 'D', difficulty: 1.9 },
    {
      pair: ['moreOdd', 'gap'],
      key: 'E',
      difficulty: 1,
      together: 'The size of the box is still unknown.',
    },
  ],
};
