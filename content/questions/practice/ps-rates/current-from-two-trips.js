import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  variants: [
    { miles: 36, downHours: 2, upHours: 3 },
    { miles: 48, downHours: 2, upHours: 4 },
    { miles: 60, downHours: 3, upHours: 5 },
    { miles: 72, downHours: 3, upHours: 6 },
    { miles: 80, downHours: 4, upHours: 10 },
  ],
  build({ miles, downHours, upHours }) {
    const down = miles / downHours;
    const up = miles / upHours;
    return {
      stem: `A launch travels ${miles} miles down a river in ${downHours} hours and makes the return trip in ${upHours} hours. If the launch's speed in still water and the speed of the current are both constant, what is the speed of the current, in miles per hour?`,
      answer: (down - up) / 2,
      solution: `The launch makes ${down} miles per hour downstream and ${up} upstream. The current is added one way and subtracted the other, so the two speeds differ by twice the current: (${down} − ${up})/2 = ${(down - up) / 2}.`,
      distractors: [
        [down - up, 'is the whole difference in speeds, which counts the current twice.'],
        [(down + up) / 2, "is the launch's speed in still water."],
        [up, 'is the net speed upstream.'],
        [down, 'is the net speed downstream.'],
        [miles / (upHours - downHours), 'divides the distance by the difference in times.'],
        [(2 * miles) / (upHours + downHours), 'is the average speed for the round trip.'],
      ],
    };
  },
  verify: ({ miles, downHours, upHours }) =>
    findOnly(
      listCases({ boat: range(1, 30), current: range(1, 15) }),
      ({ boat, current }) =>
        (boat + current) * downHours === miles && (boat - current) * upHours === miles,
    ).current,
};
