import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { total: 80, first: 47, second: 38, neither: 12 },
    { total: 120, first: 70, second: 55, neither: 21 },
    { total: 65, first: 34, second: 40, neither: 8 },
    { total: 150, first: 88, second: 79, neither: 25 },
    { total: 90, first: 52, second: 45, neither: 16 },
  ],
  build({ total, first, second, neither }) {
    const either = total - neither;
    const both = first + second - either;
    return {
      stem: `Of the ${total} apartments in a building, ${first} have a balcony, ${second} have a dishwasher, and ${neither} have neither. How many of the apartments have both a balcony and a dishwasher?`,
      answer: both,
      solution: `Removing the ${neither} with neither leaves ${either} apartments with at least one feature. The two lists total ${first} + ${second} = ${first + second}. The excess, ${first + second} − ${either} = ${both}, is the apartments that were counted on both lists.`,
      distractors: [
        [first + second - total, 'forgets the apartments that have neither feature.'],
        [first - both, 'counts those with a balcony only.'],
        [second - both, 'counts those with a dishwasher only.'],
        [either - both, 'counts those with exactly one feature.'],
        [either, 'counts those with at least one feature.'],
      ],
    };
  },
  verify: ({ total, first, second, neither }) =>
    findOnly(range(0, total), (both) => first - both + (second - both) + both + neither === total),
};
