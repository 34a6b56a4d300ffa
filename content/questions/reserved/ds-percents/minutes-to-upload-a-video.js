import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.3,
  stem: 'A video file was uploaded to a server at a constant rate and without interruption. How many minutes did the upload take?',
  approach:
    'Time is size divided by rate, but a statement about a fraction of the job can give the time directly.',
  listCases: () => listCases({ size: range(100, 1200, 100), rate: [10, 20, 25, 50, 100] }),
  getAnswer: ({ size, rate }) => size / rate,
  describeCase: ({ size, rate }) => `${size} megabytes at ${rate} per minute`,
  statements: {
    quarter: {
      text: 'The first 25 percent of the file was uploaded in 3 minutes.',
      holds: ({ size, rate }) => size / 4 === 3 * rate,
      reason: 'Four quarters take 4 × 3 = 12 minutes.',
    },
    doubled: {
      text: 'At twice the rate, the upload would have taken 6 minutes less.',
      holds: ({ size, rate }) => size / rate - size / (2 * rate) === 6,
      reason: 'Doubling the rate saves half the time, so the whole time was 12 minutes.',
    },
    size: {
      text: 'The size of the file was 600 megabytes.',
      holds: ({ size }) => size === 600,
      reason: 'The rate is unknown.',
    },
    rate: {
      text: 'The file was uploaded at 50 megabytes per minute.',
      holds: ({ rate }) => rate === 50,
      reason: 'The size is unknown.',
    },
  },
  variants: [
    { pair: ['size', 'quarter'], key: 'B' },
    { pair: ['rate', 'size'], key: 'C', difficulty: -1.9, together: '600 ÷ 50 = 12 minutes.' },
    { pair: ['quarter', 'doubled'], key: 'D', difficulty: -0.2 },
  ],
};
