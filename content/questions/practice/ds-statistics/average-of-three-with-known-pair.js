import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'Three puppies in a litter weigh a, b, and c kilograms. What is the average (arithmetic mean) weight of the three puppies, in kilograms?',
  approach: 'You need the total a + b + c, not the separate weights.',
  listCases: () => listCases({ a: range(1, 12, 0.5), b: range(1, 12, 0.5), c: range(1, 12, 0.5) }),
  getAnswer: ({ a, b, c }) => (a + b + c) / 3,
  describeCase: ({ a, b, c }) =>
    `(a, b, c) = (${formatNumber(a)}, ${formatNumber(b)}, ${formatNumber(c)})`,
  format: formatFraction,
  statements: {
    rest: {
      text: 'a + b = 15 − c',
      holds: ({ a, b, c }) => a + b === 15 - c,
      reason: 'The total is 15, so the average is 5.',
    },
    gain: {
      text: 'If each puppy gained 2 kilograms, the three would weigh 21 kilograms in all.',
      holds: ({ a, b, c }) => a + b + c + 6 === 21,
      reason: 'The total is now 15, so the average is 5.',
    },
    pair: {
      text: 'The average of a and b is 4.',
      holds: ({ a, b }) => a + b === 8,
      reason: 'The third weight is unknown.',
    },
    third: {
      text: 'c = 7',
      holds: ({ c }) => c === 7,
      reason: 'The other two are unknown.',
    },
    heaviest: {
      text: 'The puppy that weighs c kilograms is the heaviest.',
      holds: ({ a, b, c }) => c > a && c > b,
      reason: 'This gives no weight.',
    },
  },
  variants: [
    { pair: ['rest', 'third'], key: 'A', difficulty: -1.2 },
    { pair: ['pair', 'gain'], key: 'B' },
    {
      pair: ['pair', 'third'],
      key: 'C',
      difficulty: -1.5,
      together: 'The total is 8 + 7 = 15, so the average is 5.',
    },
    { pair: ['gain', 'rest'], key: 'D', difficulty: -1.1 },
    { pair: ['heaviest', 'pair'], key: 'E', together: 'The third weight has no ceiling.' },
  ],
};
