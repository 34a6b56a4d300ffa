import { countWhere, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.9,
  variants: [
    { slope: 3, constant: 42, shift: 2 },
    { slope: 2, constant: 54, shift: 3 },
    { slope: 5, constant: 80, shift: 4 },
    { slope: 4, constant: 36, shift: 3 },
    { slope: 2, constant: 82, shift: 5 },
  ],
  build({ slope, constant, shift }) {
    const remainder = constant - slope * shift;
    const divisors = listDivisors(remainder);
    const usable = divisors.filter((divisor) => divisor > shift);
    return {
      stem: `For how many positive integers n is the value of the fraction \\( \\frac{${slope}n+${constant}}{n+${shift}} \\) an integer?`,
      answer: usable.length,
      solution: `Split off the whole part. The numerator is ${slope}(n + ${shift}) + ${remainder}, so the fraction equals ${slope} + ${remainder}/(n + ${shift}). Then n + ${shift} must be a divisor of ${remainder} that is greater than ${shift}: ${usable.join(', ')}. There are ${usable.length}.`,
      distractors: [
        [
          divisors.length,
          `counts every positive divisor of ${remainder}, even those for which n is not positive.`,
        ],
        [usable.length - 1, `overlooks ${remainder} as a divisor of itself.`],
        [2 * divisors.length, 'counts all the integers n that work, positive or not.'],
        [
          countWhere(listDivisors(constant), (divisor) => divisor > shift),
          `requires n + ${shift} to divide ${constant} instead of ${remainder}.`,
        ],
        [countWhere(divisors, (divisor) => divisor >= shift), 'includes n = 0.'],
        [remainder - shift, 'is the greatest n that works, not the number of values.'],
      ],
    };
  },
  verify: ({ slope, constant, shift }) =>
    countWhere(range(1, 1000), (n) => (slope * n + constant) % (n + shift) === 0),
};
