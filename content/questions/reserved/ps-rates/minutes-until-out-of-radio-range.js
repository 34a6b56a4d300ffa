import { formatFraction, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { slow: 4, fast: 6, reach: 3 },
    { slow: 3, fast: 5, reach: 2 },
    { slow: 4, fast: 5, reach: 6 },
  ],
  build: ({ slow, fast, reach }) => ({
    stem: `Two rangers leave a hut at the same time and walk in opposite directions along a straight path, at ${slow} and ${fast} kilometers per hour. Their radios have a range of ${reach} kilometers. For how many minutes will the rangers remain within range of each other?`,
    answer: (60 * reach) / (slow + fast),
    solution: `In opposite directions the speeds add, so the gap grows by ${slow + fast} kilometers per hour. It reaches ${reach} kilometers after ${formatFraction(reach / (slow + fast))} hour, or ${(60 * reach) / (slow + fast)} minutes.`,
    distractors: [
      [
        (60 * reach) / (fast - slow),
        'subtracts the speeds, as though the rangers walked the same way.',
      ],
      [(120 * reach) / (slow + fast), 'averages the speeds instead of adding them.'],
      [(60 * reach) / fast, 'lets only the faster ranger move.'],
      [(60 * reach) / slow, 'lets only the slower ranger move.'],
    ],
  }),
  verify: ({ slow, fast, reach }) =>
    range(1, 200).findLast((minutes) => fast * minutes + slow * minutes <= 60 * reach),
};
