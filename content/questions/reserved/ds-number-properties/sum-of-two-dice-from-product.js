import { isPrime, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  stem: 'Noor rolled two dice, each with faces numbered from 1 to 6. What was the sum of the two numbers that she rolled?',
  approach:
    'List the pairs of numbers from 1 to 6 that each statement allows; their order does not matter.',
  listCases: () =>
    listCases({ low: range(1, 6), high: range(1, 6) }).filter(({ low, high }) => low <= high),
  getAnswer: ({ low, high }) => low + high,
  describeCase: ({ low, high }) => `${low} with ${high}`,
  statements: {
    eighteen: {
      text: 'The product of the two numbers was 18.',
      holds: ({ low, high }) => low * high === 18,
      reason: 'A die cannot show 9 or 18, so the numbers were 3 and 6.',
    },
    twelve: {
      text: 'The product of the two numbers was 12.',
      holds: ({ low, high }) => low * high === 12,
      reason: 'Two factor pairs of 12 fit on dice.',
    },
    oneOdd: {
      text: 'Exactly one of the two numbers was odd.',
      holds: ({ low, high }) => (low + high) % 2 === 1,
      reason: 'This shows only that the sum was odd.',
    },
    onePrime: {
      text: 'Exactly one of the two numbers was prime.',
      holds: ({ low, high }) => isPrime(low) !== isPrime(high),
      reason: 'Any of 2, 3 and 5 could go with any of 1, 4 and 6.',
    },
  },
  variants: [
    { pair: ['oneOdd', 'eighteen'], key: 'B', difficulty: -1 },
    { pair: ['twelve', 'oneOdd'], key: 'C', together: 'Only the pair 3 and 4 has an odd member.' },
    {
      pair: ['onePrime', 'twelve'],
      key: 'E',
      difficulty: -0.2,
      together: 'Since 2 is prime, each factor pair has exactly one prime.',
    },
  ],
};
