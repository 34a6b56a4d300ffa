import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { loss: 6, shown: 270 },
    { loss: 10, shown: 300 },
    { loss: 12, shown: 240 },
  ],
  build({ loss, shown }) {
    const hours = shown / (60 - loss);
    return {
      stem: `A faulty kiln timer runs at a constant rate but loses ${loss} minutes in every hour of actual time. If the timer shows that a firing lasted ${shown} minutes, how many minutes did the firing actually last?`,
      answer: 60 * hours,
      solution: `In each actual hour the timer advances only ${60 - loss} minutes. To show ${shown} minutes it needs ${shown} ÷ ${60 - loss} = ${hours} actual hours, which is ${60 * hours} minutes.`,
      distractors: [
        [
          shown + (shown * loss) / 60,
          'adds the loss for each hour shown rather than for each actual hour.',
        ],
        [
          shown - (shown * loss) / 60,
          'subtracts the loss, though a slow timer shows too little time.',
        ],
        [shown + loss, 'adds the loss for only one hour.'],
        [loss * hours, 'is the time lost, not the time elapsed.'],
      ],
    };
  },
  verify: ({ loss, shown }) =>
    findOnly(range(1, 600), (minutes) => isClose(minutes - (loss * minutes) / 60, shown)),
};
