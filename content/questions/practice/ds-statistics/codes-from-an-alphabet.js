import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  stem: 'A warehouse labels its bins with codes of k letters, each chosen from the same set of n letters, with repeats allowed. If n and k are each at least 2, how many different codes are possible?',
  approach: 'There are nᵏ codes. One more position multiplies the count by n.',
  listCases: () => listCases({ n: range(2, 26), k: range(2, 7) }),
  getAnswer: ({ n, k }) => n ** k,
  describeCase: ({ n, k }) => `(n, k) = (${formatNumber(n)}, ${formatNumber(k)})`,
  statements: {
    longer: {
      text: 'Making the codes one letter longer would add 100 possible codes.',
      holds: ({ n, k }) => n ** k * (n - 1) === 100,
      reason:
        'In nᵏ(n − 1) = 100, n² divides 100, so n is 2, 5 or 10. Only n = 5 with k = 2 works, giving 25.',
    },
    total: {
      text: 'n + k = 4',
      holds: ({ n, k }) => n + k === 4,
      reason: 'Each is at least 2, so both are 2 and there are 4 codes.',
    },
    firstFixed: {
      text: 'Exactly 5 of the possible codes begin with any given letter of the set.',
      holds: ({ n, k }) => n ** (k - 1) === 5,
      reason: 'Since 5 is prime, n = 5 and k = 2, giving 25.',
    },
    uniform: {
      text: 'Exactly 5 of the possible codes consist of one letter repeated throughout.',
      holds: ({ n }) => n === 5,
      reason: 'This gives n = 5 but not k.',
    },
    length: {
      text: 'Each code has 2 letters.',
      holds: ({ k }) => k === 2,
      reason: 'The number of letters available is unknown.',
    },
    order: {
      text: 'n > k',
      holds: ({ n, k }) => n > k,
      reason: 'An order gives no values.',
    },
  },
  variants: [
    { pair: ['longer', 'length'], key: 'A', difficulty: 2.2 },
    { pair: ['length', 'total'], key: 'B' },
    { pair: ['uniform', 'length'], key: 'C', difficulty: 0, together: 'There are 5² = 25 codes.' },
    { pair: ['firstFixed', 'longer'], key: 'D', difficulty: 2.2 },
    {
      pair: ['order', 'uniform'],
      key: 'E',
      difficulty: 0.2,
      together: 'The codes may have 2, 3 or 4 letters.',
    },
  ],
};
