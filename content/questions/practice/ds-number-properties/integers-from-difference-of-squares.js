import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'A square courtyard of side a meters contains a square pond of side b meters, where a and b are positive integers and b < a. What is the value of a?',
  approach:
    'The dry area is (a + b)(a − b). Each way to write it as a product of two different factors, both odd or both even, gives one solution.',
  listCases: () => listCases({ a: range(2, 70), b: range(1, 69) }).filter(({ a, b }) => b < a),
  getAnswer: ({ a }) => a,
  describeCase: ({ a, b }) => `(a, b) = (${formatNumber(a)}, ${formatNumber(b)})`,
  statements: {
    prime: {
      text: 'The area of the courtyard outside the pond is 13 square meters.',
      holds: ({ a, b }) => a ** 2 - b ** 2 === 13,
      reason: 'A prime forces a + b = 13 and a − b = 1, so a = 7.',
    },
    oneEvenPair: {
      text: 'The area of the courtyard exceeds the area of the pond by 28 square meters.',
      holds: ({ a, b }) => a ** 2 - b ** 2 === 28,
      reason: 'Of 28 × 1, 14 × 2 and 7 × 4, only 14 × 2 has matching parity, so a = 8.',
    },
    areas: {
      text: 'The area of the whole courtyard plus the area of the pond is 100 square meters.',
      holds: ({ a, b }) => a ** 2 + b ** 2 === 100,
      reason: 'The only positive squares that add to 100 are 64 and 36, so a = 8.',
    },
    composite: {
      text: 'The area of the courtyard outside the pond is 45 square meters.',
      holds: ({ a, b }) => a ** 2 - b ** 2 === 45,
      reason: 'The pairs 45 × 1, 15 × 3 and 9 × 5 all work.',
    },
    pond: {
      text: 'The perimeter of the pond is 24 meters.',
      holds: ({ b }) => b === 6,
      reason: 'This gives only b = 6.',
    },
    odd: {
      text: 'a is odd.',
      holds: ({ a }) => a % 2 === 1,
      reason: 'Many odd values are possible.',
    },
  },
  variants: [
    {
      pair: ['prime', 'pond'],
      key: 'A',
      trap: "The pond's size seems necessary, but a prime has only one factor pair.",
    },
    { pair: ['pond', 'oneEvenPair'], key: 'B', difficulty: 1.9 },
    {
      pair: ['composite', 'pond'],
      key: 'C',
      difficulty: 1,
      together: 'Then a² = 45 + 36, so a = 9.',
    },
    { pair: ['oneEvenPair', 'areas'], key: 'D', difficulty: 1.8 },
    {
      pair: ['odd', 'composite'],
      key: 'E',
      together: 'The three solutions have a = 23, 9 and 7, all odd.',
    },
  ],
};
