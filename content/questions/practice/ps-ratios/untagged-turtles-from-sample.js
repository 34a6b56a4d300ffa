import { findOnly, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { tagged: 60, sample: 80, found: 5 },
    { tagged: 45, sample: 70, found: 6 },
    { tagged: 90, sample: 50, found: 4 },
    { tagged: 48, sample: 75, found: 9 },
    { tagged: 72, sample: 100, found: 12 },
  ],
  build({ tagged, sample, found }) {
    const answer = (tagged * (sample - found)) / found;
    return {
      stem: `Biologists marked ${tagged} of the turtles in a marsh. Later they caught ${sample} turtles there and found that ${found} of them were marked. If the ratio of marked to unmarked turtles in this catch is the same as in the whole marsh, how many turtles in the marsh are unmarked?`,
      answer,
      solution: `The catch had ${found} marked turtles and ${sample - found} unmarked ones. The marsh has ${tagged}/${found} times as many marked turtles as the catch, so it has ${sample - found} × ${tagged}/${found} = ${formatNumber(answer)} unmarked turtles.`,
      distractors: [
        [answer + tagged, 'is the whole population, marked turtles included.'],
        [answer + tagged - found, `subtracts only the ${found} marked turtles that were caught.`],
        [
          answer + 2 * tagged,
          'adds the marked turtles to the population instead of subtracting them.',
        ],
        [
          tagged * (sample - found),
          `forgets to divide by the ${found} marked turtles in the catch.`,
        ],
      ],
    };
  },
  verify: ({ tagged, sample, found }) =>
    findOnly(range(1, 3000), (unmarked) => isClose(tagged / (tagged + unmarked), found / sample)),
};
