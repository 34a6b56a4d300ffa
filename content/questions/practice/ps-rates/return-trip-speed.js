import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { miles: 120, outbound: 40, average: 48 },
    { miles: 60, outbound: 20, average: 30 },
    { miles: 180, outbound: 60, average: 40 },
    { miles: 90, outbound: 45, average: 36 },
    { miles: 120, outbound: 30, average: 40 },
  ],
  build({ miles, outbound, average }) {
    const totalHours = (2 * miles) / average;
    const returnHours = totalHours - miles / outbound;
    const answer = miles / returnHours;
    return {
      stem: `A courier drove ${miles} miles to a depot at an average speed of ${outbound} miles per hour and returned by the same route. If the average speed for the round trip was ${average} miles per hour, what was the average speed, in miles per hour, on the return trip?`,
      answer,
      solution: `Speeds cannot be averaged, but times add. The round trip took ${2 * miles}/${average} = ${totalHours} hours and the trip out took ${miles / outbound}, which leaves ${returnHours} for the return. So the return speed was ${miles}/${returnHours} = ${formatNumber(answer)} miles per hour.`,
      distractors: [
        [2 * average - outbound, 'treats the round-trip speed as the mean of the two speeds.'],
        [(average + outbound) / 2, 'averages the two speeds that are given.'],
        [2 * answer, 'divides the round-trip distance by the return time.'],
        [miles / totalHours, 'divides the one-way distance by the round-trip time.'],
        [average, 'repeats the speed for the whole trip.'],
      ],
    };
  },
  verify: ({ miles, outbound, average }) =>
    findRoot((speed) => (2 * miles) / (miles / outbound + miles / speed) - average, 1, 500),
};
