import { formatNumber, listCases, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  stem: 'A freight lift can carry at most 900 kilograms. Can it carry a certain load of 12 crates, not necessarily of equal weight, in one trip?',
  approach:
    'The question is whether the crates average at most 75 kilograms. The heaviest crates cap the average, and the lightest put a floor under it.',
  listCases: () =>
    listCases({ light: range(30, 100, 5), heavy: range(35, 160, 5), heavyCount: range(1, 11) })
      .filter(({ light, heavy }) => light < heavy)
      .map((load) => ({
        ...load,
        weights: [
          ...Array(12 - load.heavyCount).fill(load.light),
          ...Array(load.heavyCount).fill(load.heavy),
        ],
      })),
  getAnswer: ({ weights }) => sum(weights) <= 900,
  describeCase: ({ light, heavy, heavyCount }) =>
    `${formatNumber(12 - heavyCount)} at ${formatNumber(light)} kg with ${formatNumber(heavyCount)} at ${formatNumber(heavy)} kg`,
  statements: {
    heaviestFour: {
      text: 'The 4 heaviest crates weigh 290 kilograms in all.',
      holds: ({ weights }) => sum(weights.slice(8)) === 290,
      reason: 'No other set of 4 weighs more, so the load is at most 3 × 290 = 870.',
    },
    lightestThree: {
      text: 'The 3 lightest crates weigh 240 kilograms in all.',
      holds: ({ weights }) => sum(weights.slice(0, 3)) === 240,
      reason: 'No other set of 3 weighs less, so the load is at least 960: a definite no.',
    },
    each: {
      text: 'No crate weighs more than 75 kilograms.',
      holds: ({ heavy }) => heavy <= 75,
      reason: 'The load is at most 12 × 75 = 900.',
    },
    lightestEight: {
      text: 'The 8 lightest crates weigh 480 kilograms in all.',
      holds: ({ weights }) => sum(weights.slice(0, 8)) === 480,
      reason: 'The other 4 have no upper limit.',
    },
    cap: {
      text: 'No crate weighs more than 100 kilograms.',
      holds: ({ heavy }) => heavy <= 100,
      reason: 'This allows up to 1,200 kilograms.',
    },
    lightest: {
      text: 'The lightest crate weighs 60 kilograms.',
      holds: ({ light }) => light === 60,
      reason: 'This shows only that the load is at least 720.',
    },
  },
  variants: [
    { pair: ['heaviestFour', 'lightest'], key: 'A', difficulty: 1 },
    { pair: ['cap', 'lightestThree'], key: 'B', difficulty: 1.1 },
    {
      pair: ['lightestEight', 'cap'],
      key: 'C',
      difficulty: 0.6,
      together: 'The load is at most 480 + 4 × 100 = 880.',
    },
    { pair: ['each', 'heaviestFour'], key: 'D' },
    {
      pair: ['lightest', 'cap'],
      key: 'E',
      difficulty: -0.3,
      together: 'The load can be anywhere from 720 to 1,160.',
    },
  ],
};
