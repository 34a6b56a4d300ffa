import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: "A workshop's oven dial uses a scale on which a setting of s corresponds to a temperature of ks + 40 degrees, where k is a positive constant. What temperature corresponds to a setting of 9?",
  approach: 'The temperature is 9k + 40, so any statement that gives k is enough.',
  listCases: () => listCases({ k: range(0.25, 60, 0.25) }),
  getAnswer: ({ k }) => 9 * k + 40,
  describeCase: ({ k }) => `k = ${formatNumber(k)}`,
  statements: {
    point: {
      text: 'A setting of 4 corresponds to 140 degrees.',
      holds: ({ k }) => 4 * k + 40 === 140,
      reason: 'From 4k = 100, k = 25.',
    },
    ratio: {
      text: 'The temperature at a setting of 8 is 6 times the temperature at a setting of 0.',
      holds: ({ k }) => 8 * k + 40 === 6 * 40,
      reason: 'A setting of 0 gives 40, so 8k + 40 = 240 and k = 25.',
    },
    multiple: {
      text: 'k is a multiple of 5.',
      holds: ({ k }) => k % 5 === 0,
      reason: 'Many values of k fit.',
    },
    bounds: {
      text: 'A setting of 2 corresponds to between 84 and 96 degrees.',
      holds: ({ k }) => 2 * k + 40 > 84 && 2 * k + 40 < 96,
      reason: 'This gives 22 < k < 28.',
    },
    integer: {
      text: 'k is an odd integer.',
      holds: ({ k }) => k % 2 === 1,
      reason: 'Many values of k fit.',
    },
  },
  variants: [
    { pair: ['point', 'multiple'], key: 'A', difficulty: -1.5 },
    { pair: ['bounds', 'ratio'], key: 'B', difficulty: -0.5 },
    {
      pair: ['multiple', 'bounds'],
      key: 'C',
      difficulty: -0.6,
      together: 'The only multiple of 5 between 22 and 28 is 25.',
    },
    { pair: ['ratio', 'point'], key: 'D' },
    { pair: ['bounds', 'integer'], key: 'E', together: 'The values 23, 25 and 27 remain.' },
  ],
};
