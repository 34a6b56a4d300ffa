import { findOnly, formatCount, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { slowPace: 1, slowSteps: 28, fastPace: 2, fastSteps: 42 },
    { slowPace: 2, slowSteps: 36, fastPace: 3, fastSteps: 42 },
    { slowPace: 1, slowSteps: 18, fastPace: 3, fastSteps: 36 },
    { slowPace: 2, slowSteps: 40, fastPace: 3, fastSteps: 48 },
    { slowPace: 1, slowSteps: 24, fastPace: 2, fastSteps: 32 },
  ],
  build({ slowPace, slowSteps, fastPace, fastSteps }) {
    const slowTime = slowSteps / slowPace;
    const fastTime = fastSteps / fastPace;
    const speed = (fastSteps - slowSteps) / (slowTime - fastTime);
    return {
      stem: `Walking up a rising escalator at ${formatCount(slowPace, 'step')} per second, Lucan takes ${slowSteps} steps to reach the top. Walking up at ${fastPace} steps per second, he takes ${fastSteps} steps. If the escalator moves at a constant speed, how many steps would he take to climb it when it is stopped?`,
      answer: slowSteps + speed * slowTime,
      solution: `The trips last ${slowTime} and ${fastTime} seconds. On the quicker trip he climbs ${fastSteps - slowSteps} more steps himself because the escalator helps for ${slowTime - fastTime} fewer seconds, so it supplies ${formatCount(speed, 'step')} per second. The full height is ${slowSteps} + ${speed} × ${slowTime} = ${slowSteps + speed * slowTime} steps.`,
      distractors: [
        [slowSteps + fastSteps, 'adds the steps taken on the two trips.'],
        [
          (slowSteps + fastSteps) / 2,
          'averages the two counts, though the escalator helped on both trips.',
        ],
        [speed * slowTime, 'counts only the steps that the escalator supplies on the slower trip.'],
        [
          slowSteps + speed * fastTime,
          "pairs the slower trip's steps with the quicker trip's time.",
        ],
        [
          fastSteps + speed * slowTime,
          "pairs the quicker trip's steps with the slower trip's time.",
        ],
        [
          speed * fastTime,
          'counts only the steps that the escalator supplies on the quicker trip.',
        ],
      ],
    };
  },
  verify: ({ slowPace, slowSteps, fastPace, fastSteps }) =>
    findOnly(range(fastSteps, 300), (height) =>
      isClose(
        ((height - slowSteps) * slowPace) / slowSteps,
        ((height - fastSteps) * fastPace) / fastSteps,
      ),
    ),
};
