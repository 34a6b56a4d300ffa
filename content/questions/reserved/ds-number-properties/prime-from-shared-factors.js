import { isPrime, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  stem: 'The number of kilns in a pottery studio is a prime number p. What is the value of p?',
  approach: 'Break each number into primes, and remember that 2 is the only even prime.',
  listCases: () => listCases({ p: range(2, 100).filter(isPrime) }),
  getAnswer: ({ p }) => p,
  describeCase: ({ p }) => `p = ${p}`,
  statements: {
    power: {
      text: 'p is a factor of 64.',
      holds: ({ p }) => 64 % p === 0,
      reason: 'Since 64 = 2⁶, its only prime factor is 2.',
    },
    shifted: {
      text: 'p + 15 is also a prime number.',
      holds: ({ p }) => isPrime(p + 15),
      reason: 'If p were odd, p + 15 would be even and greater than 2. So p = 2.',
    },
    thirty: {
      text: 'p is a factor of 30.',
      holds: ({ p }) => 30 % p === 0,
      reason: 'The prime factors of 30 are 2, 3 and 5.',
    },
    fortyTwo: {
      text: 'p is a factor of 42.',
      holds: ({ p }) => 42 % p === 0,
      reason: 'The prime factors of 42 are 2, 3 and 7.',
    },
  },
  variants: [
    { pair: ['power', 'thirty'], key: 'A', difficulty: -1 },
    { pair: ['shifted', 'power'], key: 'D', difficulty: 0.4 },
    {
      pair: ['thirty', 'fortyTwo'],
      key: 'E',
      difficulty: -0.9,
      together: 'The two numbers share two primes.',
    },
  ],
};
