import { findOnly, isClose, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { before: 72, rise: 2, earlier: 8 },
    { before: 64, rise: 3, earlier: 6 },
    { before: 80, rise: 2, earlier: 5 },
    { before: 55, rise: 4, earlier: 7 },
    { before: 68, rise: 3, earlier: 9 },
  ],
  build({ before, rise, earlier }) {
    const score = before + rise * (earlier + 1);
    return {
      stem: `Before today, a quiz team's average (arithmetic mean) score was ${before} points per match. Today the team scored ${score} points in one match, which raised its average to ${before + rise}. How many matches had the team played before today?`,
      answer: earlier,
      solution: `Today's score is ${score - before - rise} points above the new average. That surplus lifts each earlier match by ${rise} points, so there were ${score - before - rise}/${rise} = ${earlier} earlier matches.`,
      distractors: [
        [earlier + 1, "includes today's match."],
        [score - before - rise, `is the surplus in points, not yet divided by ${rise}.`],
        [score - before, "is the gap between today's score and the old average."],
        [
          earlier + 2,
          "measures the surplus from the old average and then adds today's match as well.",
        ],
      ],
    };
  },
  verify: ({ before, rise, earlier }) =>
    findOnly(range(1, 50), (count) =>
      isClose(mean([...Array(count).fill(before), before + rise * (earlier + 1)]), before + rise),
    ),
};
