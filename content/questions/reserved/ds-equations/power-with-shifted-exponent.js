import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  stem: 'If x is a number, not necessarily an integer, and n = 2ˣ⁺³, what is the value of n?',
  approach: 'Since n = 8 × 2ˣ, the value of 2ˣ is enough; x itself is not needed.',
  listCases: () => listCases({ power: range(0.25, 20, 0.25) }),
  getAnswer: ({ power }) => 8 * power,
  describeCase: ({ power }) => `2ˣ = ${power}`,
  statements: {
    square: {
      text: '4ˣ = 25',
      holds: ({ power }) => power ** 2 === 25,
      reason: '4ˣ is the square of 2ˣ, which is always positive. So 2ˣ = 5.',
    },
    total: {
      text: '2ˣ + 2ˣ⁺¹ = 15',
      holds: ({ power }) => power + 2 * power === 15,
      reason: 'The left side is 3 × 2ˣ, so 2ˣ = 5.',
    },
    above: {
      text: '2ˣ > 4',
      holds: ({ power }) => power > 4,
      reason: 'This shows only that n > 32.',
    },
    below: {
      text: 'x < 4',
      holds: ({ power }) => Math.log2(power) < 4,
      reason: 'This shows only that n < 128.',
    },
  },
  variants: [
    { pair: ['square', 'above'], key: 'A', difficulty: 0.5 },
    { pair: ['total', 'square'], key: 'D', difficulty: 0.5 },
    {
      pair: ['above', 'below'],
      key: 'E',
      difficulty: -0.5,
      together: 'x lies between 2 and 4 but need not be 3.',
    },
  ],
};
