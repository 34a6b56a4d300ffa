import { findRoot, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { slow: 40, fast: 60, delay: 45 },
    { slow: 48, fast: 60, delay: 30 },
    { slow: 45, fast: 60, delay: 40 },
    { slow: 36, fast: 54, delay: 50 },
    { slow: 42, fast: 56, delay: 60 },
  ],
  build({ slow, fast, delay }) {
    const lead = (slow * delay) / 60;
    const hours = lead / (fast - slow);
    return {
      stem: `A truck left a warehouse and traveled at a constant ${slow} miles per hour. A van left the warehouse ${delay} minutes later and followed the same road at a constant ${fast} miles per hour. How many miles from the warehouse did the van catch up with the truck?`,
      answer: fast * hours,
      solution: `The truck's head start is ${lead} miles. The van closes the gap at ${fast} − ${slow} = ${fast - slow} miles per hour, which takes ${lead} ÷ ${fast - slow} = ${formatFraction(hours)} hours. In that time the van travels ${formatNumber(fast * hours)} miles.`,
      distractors: [
        [
          slow * hours,
          'is how far the truck travels after the van starts, without its head start.',
        ],
        [lead, "is only the truck's head start."],
        [
          fast * hours + lead,
          "adds the head start to the van's distance, which already includes it.",
        ],
        [fast * (hours + delay / 60), "multiplies the van's speed by the truck's time."],
        [(fast * delay) / 60, `has the van drive for only ${delay} minutes.`],
      ],
    };
  },
  verify: ({ slow, fast, delay }) =>
    findRoot((miles) => (60 * miles) / slow - (60 * miles) / fast - delay, 0, 1000),
};
