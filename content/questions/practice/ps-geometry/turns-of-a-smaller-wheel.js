import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { large: 30, small: 20, turns: 120 },
    { large: 24, small: 18, turns: 180 },
    { large: 40, small: 16, turns: 100 },
    { large: 28, small: 21, turns: 144 },
    { large: 36, small: 24, turns: 300 },
  ],
  build({ large, small, turns }) {
    const smallTurns = (turns * large) / small;
    return {
      stem: `A cart's rear wheels are ${large} inches in diameter and its front wheels are ${small} inches in diameter. If the cart rolls straight ahead without slipping until each rear wheel has made ${turns} revolutions, how many more revolutions than a rear wheel has a front wheel made?`,
      answer: smallTurns - turns,
      solution: `Both wheels cover the same distance, ${turns} × ${large}π inches. A front wheel covers ${small}π inches per revolution, so it turns ${turns} × ${large}/${small} = ${smallTurns} times. That is ${smallTurns - turns} more than a rear wheel.`,
      distractors: [
        [smallTurns, "is the front wheel's total, not the difference."],
        [turns - (turns * small) / large, 'inverts the ratio of the diameters.'],
        [
          (turns * large ** 2) / small ** 2 - turns,
          "compares the wheels' areas instead of their circumferences.",
        ],
        [large - small, 'is the difference between the diameters.'],
      ],
    };
  },
  verify: ({ large, small, turns }) =>
    findRoot((extra) => (turns + extra) * Math.PI * small - turns * Math.PI * large, 0, 1000),
};
