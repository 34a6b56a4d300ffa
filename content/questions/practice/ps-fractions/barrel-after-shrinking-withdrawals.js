import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.1,
  variants: [
    { first: 3, last: 12, liters: 360 },
    { first: 4, last: 15, liters: 420 },
    { first: 5, last: 24, liters: 480 },
    { first: 3, last: 10, liters: 180 },
    { first: 4, last: 16, liters: 240 },
  ],
  build({ first, last, liters }) {
    const answer = (liters * (first - 1)) / last;
    return {
      stem: `A barrel held ${liters} liters of cider. On the first day 1/${first} of the cider was drawn off, on the second day 1/${first + 1} of what remained, on the third day 1/${first + 2} of what then remained, and so on, the denominator increasing by 1 each day. How many liters remained just after the day on which 1/${last} of the contents was drawn off?`,
      answer,
      solution: `Multiply the fractions that stay: (${first - 1}/${first})(${first}/${first + 1})(${first + 1}/${first + 2})…(${last - 1}/${last}). Each denominator cancels the next numerator, leaving ${first - 1}/${last}. That fraction of ${liters} liters is ${answer}.`,
      distractors: [
        [(liters * first) / last, 'starts the product one day late.'],
        [liters - answer, 'is the total amount drawn off.'],
        [(liters * (last - 1)) / last, 'applies only the last withdrawal.'],
        [(liters * (first - 1)) / first, 'applies only the first withdrawal.'],
      ],
    };
  },
  verify: ({ first, last, liters }) =>
    range(first, last).reduce((left, denominator) => left - left / denominator, liters),
};
