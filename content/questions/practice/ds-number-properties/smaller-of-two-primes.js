import { formatNumber, isPrime, listCases, range } from '@ascentile/content/authoring';

const PRIMES = range(2, 150).filter(isPrime);

export default {
  difficulty: 0.3,
  stem: 'If p and q are prime numbers and p < q, what is the value of p?',
  approach: 'The only even prime is 2, so any sign that one of the primes is even fixes p.',
  listCases: () => listCases({ p: PRIMES, q: PRIMES }).filter(({ p, q }) => p < q),
  getAnswer: ({ p }) => p,
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    oddGap: {
      text: 'The units digit of q − p is 7.',
      holds: ({ p, q }) => (q - p) % 10 === 7,
      reason: 'The difference is odd, so one prime is even. That is 2, the smaller one.',
    },
    evenProduct: {
      text: 'pq + 1 is odd.',
      holds: ({ p, q }) => (p * q + 1) % 2 === 1,
      reason: 'Then pq is even, so the smaller prime is 2.',
    },
    total: {
      text: 'p + q = 36',
      holds: ({ p, q }) => p + q === 36,
      reason: 'The pairs are 5 and 31, 7 and 29, 13 and 23, and 17 and 19.',
    },
    twin: {
      text: 'q − p = 2',
      holds: ({ p, q }) => q - p === 2,
      reason: 'Many pairs of primes differ by 2.',
    },
    lastDigit: {
      text: 'The units digit of q is 9.',
      holds: ({ q }) => q % 10 === 9,
      reason: 'This allows any smaller prime as p.',
    },
  },
  variants: [
    { pair: ['oddGap', 'lastDigit'], key: 'A', difficulty: 0.8 },
    { pair: ['lastDigit', 'evenProduct'], key: 'B', difficulty: 0 },
    {
      pair: ['twin', 'total'],
      key: 'C',
      difficulty: -0.6,
      together: 'Subtracting gives 2p = 34, so p = 17.',
    },
    { pair: ['evenProduct', 'oddGap'], key: 'D', difficulty: 0.8 },
    { pair: ['total', 'lastDigit'], key: 'E', together: 'Both 29 and 19 end in 9.' },
  ],
};
