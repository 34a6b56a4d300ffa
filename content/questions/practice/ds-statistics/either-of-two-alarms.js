import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'A warehouse has two smoke alarms that work independently of each other. In a test, what is the probability that at least one of the alarms sounds?',
  approach:
    'If the alarms sound with probabilities p and q, the answer is 1 − (1 − p)(1 − q), which equals p + q − pq.',
  listCases: () => listCases({ p: range(0, 1, 0.02), q: range(0, 1, 0.02) }),
  getAnswer: ({ p, q }) => p + q - p * q,
  describeCase: ({ p, q }) => `(p, q) = (${formatNumber(p)}, ${formatNumber(q)})`,
  statements: {
    neither: {
      text: 'The probability that neither alarm sounds is 0.16.',
      holds: ({ p, q }) => isClose((1 - p) * (1 - q), 0.16),
      reason: 'At least one is the complement of neither: 0.84.',
    },
    each: {
      text: 'Each alarm is 1.5 times as likely to sound as to stay silent.',
      holds: ({ p, q }) => isClose(p, 1.5 * (1 - p)) && isClose(q, 1.5 * (1 - q)),
      reason: 'Each stays silent with probability 0.4, so the answer is 1 − 0.16 = 0.84.',
    },
    both: {
      text: 'The probability that both alarms sound is 0.36.',
      holds: ({ p, q }) => isClose(p * q, 0.36),
      reason: 'This gives pq but not p + q. The alarms need not be alike.',
    },
    exactlyOne: {
      text: 'The probability that exactly one alarm sounds is 0.5.',
      holds: ({ p, q }) => isClose(p + q - 2 * p * q, 0.5),
      reason: 'The chance that both sound must still be added.',
    },
    failure: {
      text: 'The probability that at least one alarm stays silent is 0.64.',
      holds: ({ p, q }) => isClose(1 - p * q, 0.64),
      reason: 'This gives pq = 0.36 but not p + q.',
    },
  },
  variants: [
    { pair: ['neither', 'both'], key: 'A', difficulty: 0.5 },
    { pair: ['failure', 'each'], key: 'B', difficulty: 1 },
    {
      pair: ['both', 'exactlyOne'],
      key: 'C',
      difficulty: 0.7,
      together: 'At least one means exactly one or both: 0.5 + 0.36 = 0.86.',
    },
    { pair: ['each', 'neither'], key: 'D' },
    {
      pair: ['failure', 'both'],
      key: 'E',
      difficulty: 1.2,
      together: 'Each statement is the complement of the other, so together they give only pq.',
    },
  ],
};
