import {
  binomial,
  formatFraction,
  formatNumber,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'From a team of n analysts that includes Halvard and Imke, k will be chosen at random to attend a conference, where 2 ≤ k < n. What is the probability that both Halvard and Imke are chosen?',
  approach:
    'Halvard is chosen with probability k/n, and then Imke with probability (k − 1)/(n − 1). The answer is the product.',
  listCases: () => listCases({ n: range(3, 40), k: range(2, 39) }).filter(({ n, k }) => k < n),
  getAnswer: ({ n, k }) => (k * (k - 1)) / (n * (n - 1)),
  describeCase: ({ n, k }) => `(n, k) = (${formatNumber(n)}, ${formatNumber(k)})`,
  format: formatFraction,
  statements: {
    complement: {
      text: 'The probability that at least one of the two is left out is 13/15.',
      holds: ({ n, k }) => 15 * k * (k - 1) === 2 * n * (n - 1),
      reason: 'Both being chosen is the complement, 2/15.',
    },
    counts: {
      text: 'Of the 210 possible groups, 28 include both Halvard and Imke.',
      holds: ({ n, k }) => binomial(n, k) === 210 && binomial(n - 2, k - 2) === 28,
      reason: 'The groups are equally likely, so the probability is 28/210 = 2/15.',
    },
    single: {
      text: 'The probability that Halvard is chosen is 2/5.',
      holds: ({ n, k }) => 5 * k === 2 * n,
      reason: 'The two choices are not independent, so you cannot just square 2/5.',
    },
    left: {
      text: 'Exactly 6 analysts will not be chosen.',
      holds: ({ n, k }) => n - k === 6,
      reason: 'The number chosen is unknown.',
    },
    size: {
      text: 'n = 10',
      holds: ({ n }) => n === 10,
      reason: 'The number chosen is unknown.',
    },
    groups: {
      text: 'There are 210 possible groups of k analysts.',
      holds: ({ n, k }) => binomial(n, k) === 210,
      reason: 'Choosing 4 of 10 and choosing 6 of 10 both give 210 groups.',
    },
  },
  variants: [
    { pair: ['complement', 'single'], key: 'A' },
    { pair: ['size', 'counts'], key: 'B', difficulty: 0.3 },
    {
      pair: ['single', 'left'],
      key: 'C',
      difficulty: 1.2,
      together: 'The 6 left out are 3/5 of the team, so n = 10 and k = 4. The probability is 2/15.',
    },
    { pair: ['counts', 'complement'], key: 'D', difficulty: 0.7 },
    {
      pair: ['size', 'groups'],
      key: 'E',
      difficulty: 1.8,
      together: 'With n = 10, k may still be 4 or 6.',
    },
  ],
};
