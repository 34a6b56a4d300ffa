import { findRoot, formatCount, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { pace: [3, 4], reach: [2, 3], distance: 720 },
    { pace: [2, 3], reach: [1, 2], distance: 360 },
    { pace: [4, 5], reach: [3, 5], distance: 900 },
  ],
  build({ pace: [adultSteps, childSteps], reach: [adultReach, childReach], distance }) {
    const pace = childSteps / adultSteps;
    const length = adultReach / childReach;
    return {
      stem: `Wen takes ${adultSteps} steps in the time that his son takes ${childSteps}, and he covers as much ground in ${formatCount(adultReach, 'step')} as his son does in ${childReach}. At these rates, how many meters does the son walk while Wen walks ${distance} meters?`,
      answer: distance * pace * length,
      solution: `Distance is the number of steps times their length. The son takes ${formatFraction(pace)} as many steps, each ${formatFraction(length)} as long, so he covers ${formatFraction(pace * length)} of Wen's distance: ${formatNumber(distance * pace * length)} meters.`,
      distractors: [
        [distance * length, "allows for the son's shorter steps but not his quicker ones."],
        [distance * pace, "allows for the son's quicker steps but not his shorter ones."],
        [distance / (pace * length), 'reverses the roles of Wen and his son.'],
        [(distance * length) / pace, 'gives the son fewer steps instead of more.'],
        [(distance * pace) / length, "makes the son's steps the longer ones."],
      ],
    };
  },
  verify({ pace: [adultSteps, childSteps], reach: [adultReach, childReach], distance }) {
    const time = findRoot((elapsed) => (elapsed * adultSteps) / adultReach - distance, 0, 10000);
    return (time * childSteps) / childReach;
  },
};
