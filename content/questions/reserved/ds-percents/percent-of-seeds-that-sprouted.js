import { formatPercent, isWhole, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.7,
  stem: 'A gardener planted a batch of pepper seeds in March. What percent of the seeds in the batch sprouted?',
  approach: 'A percent needs either both the part and the whole, or the ratio between them.',
  listCases: () =>
    listCases({ sprouted: range(10, 200, 10), failed: [10, 30, 40, 80, 120] }).filter(
      ({ sprouted, failed }) => isWhole((100 * sprouted) / (sprouted + failed)),
    ),
  getAnswer: ({ sprouted, failed }) => (100 * sprouted) / (sprouted + failed),
  format: formatPercent,
  describeCase: ({ sprouted, failed }) => `${sprouted} of ${sprouted + failed} seeds`,
  statements: {
    ratio: {
      text: 'Four seeds sprouted for every seed that did not.',
      holds: ({ sprouted, failed }) => sprouted === 4 * failed,
      reason: 'Four of every five seeds sprouted, which is 80%.',
    },
    sprouted: {
      text: 'Exactly 120 of the seeds sprouted.',
      holds: ({ sprouted }) => sprouted === 120,
      reason: 'The size of the batch is unknown.',
    },
    failed: {
      text: 'Exactly 30 of the seeds did not sprout.',
      holds: ({ failed }) => failed === 30,
      reason: 'The number that sprouted is unknown.',
    },
    bound: {
      text: 'The batch contained more than 140 seeds.',
      holds: ({ sprouted, failed }) => sprouted + failed > 140,
      reason: 'This gives neither the part nor the whole.',
    },
  },
  variants: [
    { pair: ['ratio', 'sprouted'], key: 'A', difficulty: -1 },
    {
      pair: ['sprouted', 'failed'],
      key: 'C',
      difficulty: -2,
      together: '120 of 150 seeds is 80%.',
    },
    { pair: ['bound', 'sprouted'], key: 'E', together: 'The whole is still not fixed.' },
  ],
};
