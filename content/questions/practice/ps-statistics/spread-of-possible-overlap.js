import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { total: 60, first: 42, second: 31, neither: 7 },
    { total: 80, first: 55, second: 46, neither: 10 },
    { total: 100, first: 68, second: 57, neither: 12 },
    { total: 50, first: 36, second: 24, neither: 6 },
    { total: 120, first: 84, second: 65, neither: 15 },
  ],
  build({ total, first, second, neither }) {
    const least = first + second - total + neither;
    return {
      stem: `Of the ${total} cars on a dealer's lot, ${first} have heated seats, ${second} have a sunroof, and at least ${neither} have neither feature. What is the difference between the greatest and the least possible numbers of cars that have both features?`,
      answer: second - least,
      solution: `The overlap is greatest, ${second}, when every car with a sunroof also has heated seats; then ${total - first} have neither, which is allowed. It is least when only ${neither} have neither: ${first} + ${second} − ${total - neither} = ${least}. The difference is ${second - least}.`,
      distractors: [
        [total - first, 'ignores the cars that must have neither feature.'],
        [least, 'is the least possible overlap.'],
        [second, 'is the greatest possible overlap.'],
        [first - least, `lets the overlap be ${first}, more than the number of sunroofs.`],
      ],
    };
  },
  verify({ total, first, second, neither }) {
    const overlaps = range(0, total).filter(
      (both) => both <= first && both <= second && total - (first + second - both) >= neither,
    );
    return overlaps.at(-1) - overlaps[0];
  },
};
