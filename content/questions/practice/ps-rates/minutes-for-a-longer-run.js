import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -1.4,
  variants: [
    { miles: 3, minutes: 24, target: 7 },
    { miles: 4, minutes: 36, target: 10 },
    { miles: 2, minutes: 15, target: 8 },
    { miles: 5, minutes: 40, target: 9 },
    { miles: 4, minutes: 30, target: 14 },
  ],
  build({ miles, minutes, target }) {
    const pace = minutes / miles;
    return {
      stem: `Keiko ran the first ${miles} miles of a trail in ${minutes} minutes. The trail is ${target} miles long. If she keeps the same pace, how many more minutes will she need to finish it?`,
      answer: pace * (target - miles),
      solution: `Her pace is ${minutes}/${miles} = ${pace} minutes per mile. The question asks only about the ${target} − ${miles} = ${target - miles} miles that remain, and those take ${target - miles} × ${pace} = ${pace * (target - miles)} minutes.`,
      distractors: [
        [pace * target, 'is the time for the whole trail.'],
        [pace * target + minutes, 'adds the time already run instead of subtracting it.'],
        [minutes * (target - miles), `allows ${minutes} minutes for each remaining mile.`],
        [
          pace * target - miles,
          `subtracts the ${miles} miles, rather than the ${minutes} minutes, from the total time.`,
        ],
      ],
    };
  },
  verify: ({ miles, minutes, target }) =>
    findRoot((extra) => (miles / minutes) * (minutes + extra) - target, 0, 500),
};
