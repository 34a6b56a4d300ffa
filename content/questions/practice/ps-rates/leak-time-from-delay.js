import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { normal: 6, delayed: 8 },
    { normal: 4, delayed: 6 },
    { normal: 9, delayed: 12 },
    { normal: 10, delayed: 12 },
    { normal: 12, delayed: 16 },
  ],
  build({ normal, delayed }) {
    const delay = delayed - normal;
    const answer = (normal * delayed) / delay;
    return {
      stem: `An inlet pipe normally fills an empty cistern in ${normal} hours. Because of a leak that drains water at a constant rate, filling it took ${delayed} hours. With the inlet closed, how many hours would the leak take to empty the full cistern?`,
      answer,
      solution: `The leak is the difference between the normal rate and the actual rate: 1/${normal} − 1/${delayed} = 1/${answer} of the cistern per hour. Time is the reciprocal of rate, so the leak alone empties the cistern in ${answer} hours.`,
      distractors: [
        [delay, 'subtracts the times instead of the rates.'],
        [normal + delayed, 'adds the two filling times.'],
        [
          normal ** 2 / delay,
          `spreads the lost water over ${normal} hours, although the leak ran for ${delayed}.`,
        ],
        [(normal + delayed) / 2, 'averages the two filling times.'],
      ],
    };
  },
  verify: ({ normal, delayed }) =>
    findRoot((hours) => delayed / normal - delayed / hours - 1, 1, 500),
};
