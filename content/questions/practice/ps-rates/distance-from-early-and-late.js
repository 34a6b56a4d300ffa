import { findRoot, formatFraction, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { slow: 12, fast: 18, late: 15, early: 10 },
    { slow: 10, fast: 15, late: 18, early: 6 },
    { slow: 12, fast: 16, late: 9, early: 6 },
    { slow: 15, fast: 20, late: 14, early: 4 },
    { slow: 9, fast: 12, late: 15, early: 5 },
  ],
  build({ slow, fast, late, early }) {
    const gapPerMile = 60 / slow - 60 / fast;
    const answer = (late + early) / gapPerMile;
    return {
      stem: `Renske leaves home at the same time every morning and cycles the same route to work. When she averages ${slow} kilometers per hour she arrives ${late} minutes late, and when she averages ${fast} kilometers per hour she arrives ${early} minutes early. How many kilometers long is the route?`,
      answer,
      solution: `The two trips differ by ${late} + ${early} = ${late + early} minutes. One kilometer takes ${formatFraction(60 / slow)} minutes at the lower speed and ${formatFraction(60 / fast)} at the higher, a difference of ${formatFraction(gapPerMile)}. Dividing the total difference by the difference per kilometer gives ${formatNumber(answer)} kilometers.`,
      distractors: [
        [
          (late - early) / gapPerMile,
          'subtracts the minutes, but late and early lie on opposite sides of the deadline.',
        ],
        [late / gapPerMile, 'treats the faster trip as exactly on time.'],
        [early / gapPerMile, 'treats the slower trip as exactly on time.'],
        [
          (fast * (late + early)) / 60,
          `treats the ${late + early}-minute difference as the time of the faster trip.`,
        ],
        [
          ((fast - slow) * (late + early)) / 60,
          'multiplies the difference in speeds by the difference in times.',
        ],
      ],
    };
  },
  verify: ({ slow, fast, late, early }) =>
    findRoot(
      (distance) => (60 * distance) / slow - late - ((60 * distance) / fast + early),
      0,
      200,
    ),
};
