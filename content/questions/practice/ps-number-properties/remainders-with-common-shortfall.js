import { lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { divisors: [6, 8, 10], shortfall: 2 },
    { divisors: [6, 9, 15], shortfall: 4 },
    { divisors: [8, 12, 14], shortfall: 3 },
    { divisors: [4, 10, 14], shortfall: 1 },
    { divisors: [9, 12, 15], shortfall: 5 },
  ],
  build({ divisors: [a, b, c], shortfall }) {
    const period = lcm(lcm(a, b), c);
    const multiple = period * Math.floor((999 + shortfall) / period);
    const answer = multiple - shortfall;
    return {
      stem: `What is the greatest three-digit integer that leaves a remainder of ${a - shortfall} when divided by ${a}, a remainder of ${b - shortfall} when divided by ${b}, and a remainder of ${c - shortfall} when divided by ${c}?`,
      answer,
      solution: `Each remainder is ${shortfall} less than its divisor, so adding ${shortfall} to the integer gives a multiple of ${a}, ${b} and ${c}, and thus of ${period}. The greatest multiple of ${period} that will do is ${multiple}, so the integer is ${answer}.`,
      distractors: [
        [
          multiple + shortfall,
          `adds ${shortfall} to the common multiple instead of subtracting it.`,
        ],
        [multiple, 'is the common multiple, which leaves no remainders.'],
        [
          answer - period,
          `has the right remainders, but ${period} more is still a three-digit integer.`,
        ],
        [
          period * Math.ceil((100 + shortfall) / period) - shortfall,
          'is the least such three-digit integer.',
        ],
        [
          multiple - (c - shortfall),
          `subtracts the remainder ${c - shortfall} from the common multiple instead of the shortfall.`,
        ],
      ],
    };
  },
  verify: ({ divisors, shortfall }) =>
    range(100, 999).findLast((n) =>
      divisors.every((divisor) => n % divisor === divisor - shortfall),
    ),
};
