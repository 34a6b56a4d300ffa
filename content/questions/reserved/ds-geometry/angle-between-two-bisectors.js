import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'In triangle ABC, the line that bisects angle B and the line that bisects angle C meet at point P. What is the measure, in degrees, of angle BPC?',
  approach: 'Angle BPC is 180° − (B + C)/2. Only the sum B + C matters, and that sum is 180° − A.',
  listCases: () =>
    listCases({ b: range(10, 150, 10), c: range(10, 150, 10) })
      .map(({ b, c }) => ({ a: 180 - b - c, b, c }))
      .filter(({ a }) => a > 0),
  getAnswer: ({ b, c }) => 180 - (b + c) / 2,
  describeCase: ({ b, c }) => `B = ${b}° with C = ${c}°`,
  statements: {
    apex: {
      text: 'Angle BAC measures 60°.',
      holds: ({ a }) => a === 60,
      reason: 'B + C = 120°, so angle BPC is 120°.',
    },
    double: {
      text: 'Angle BPC is twice as large as angle BAC.',
      holds: ({ a, b, c }) => 180 - (b + c) / 2 === 2 * a,
      reason: 'Angle BPC equals 90° + A/2. Setting this equal to 2A gives A = 60°, so it is 120°.',
    },
    base: {
      text: 'Angle ABC measures 80°.',
      holds: ({ b }) => b === 80,
      reason: 'Angle C is unknown.',
    },
    equal: {
      text: 'Segments PB and PC have the same length.',
      holds: ({ b, c }) => b === c,
      reason: 'Angles B and C are equal, but of unknown size.',
    },
  },
  variants: [
    { pair: ['apex', 'base'], key: 'A', difficulty: 1.2 },
    { pair: ['equal', 'double'], key: 'B', difficulty: 2 },
    { pair: ['double', 'apex'], key: 'D', difficulty: 1.9 },
  ],
};
