import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { first: 18, second: 12, hours: 2 },
    { first: 16, second: 10, hours: 3 },
    { first: 20, second: 15, hours: 2 },
    { first: 14, second: 10, hours: 2.5 },
    { first: 22, second: 14, hours: 1.5 },
  ],
  build({ first, second, hours }) {
    const distance = (first + second) * hours;
    return {
      stem: `Two cyclists start at the same time from opposite ends of a road ${distance} miles long and ride toward each other, one at a constant ${first} miles per hour and the other at a constant ${second} miles per hour. How many miles has the faster cyclist ridden when they meet?`,
      answer: first * hours,
      solution: `Riding toward each other, they close the gap at ${first} + ${second} = ${first + second} miles per hour, so they meet after ${distance}/${first + second} = ${hours} hours. The faster cyclist covers ${first} × ${hours} = ${first * hours} miles.`,
      distractors: [
        [second * hours, "is the slower cyclist's distance."],
        [distance / 2, 'has them meet midway, which needs equal speeds.'],
        [(first - second) * hours, 'is how much farther the faster cyclist rides.'],
        [first, "is the faster cyclist's distance after only one hour."],
      ],
    };
  },
  verify: ({ first, second, hours }) =>
    findRoot((miles) => miles / first - ((first + second) * hours - miles) / second, 0, 500),
};
