import { isPrime, listPrimeFactors, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { low: 48, high: 60, traps: [51, 57] },
    { low: 80, high: 95, traps: [87, 91] },
    { low: 68, high: 80, traps: [69, 77] },
    { low: 86, high: 102, traps: [91, 93] },
    { low: 54, high: 70, traps: [57, 69] },
  ],
  build({ low, high, traps }) {
    const primes = range(low + 1, high - 1).filter(isPrime);
    const answer = sum(primes);
    return {
      stem: `The lockers in a corridor are numbered with the integers from ${low} through ${high}. What is the sum of all the locker numbers in this corridor that are prime numbers?`,
      answer,
      solution: `A number below 121 is prime if it is greater than 7 and has none of the factors 2, 3, 5 and 7. Cross out the even numbers and those ending in 5, then test the rest for 3 and 7. What survives is ${primes.join(' + ')} = ${answer}.`,
      distractors: [
        ...traps.map((trap) => [
          answer + trap,
          `includes ${trap}, which is ${listPrimeFactors(trap).join(' × ')}.`,
        ]),
        [answer + sum(traps), `includes both ${traps.join(' and ')}, neither of which is prime.`],
        [sum(range(low, high).filter((number) => number % 2 === 1)), 'adds all the odd numbers.'],
      ],
    };
  },
  verify: ({ low, high }) =>
    sum(
      range(low, high).filter((number) =>
        range(2, number - 1).every((divisor) => number % divisor !== 0),
      ),
    ),
};
