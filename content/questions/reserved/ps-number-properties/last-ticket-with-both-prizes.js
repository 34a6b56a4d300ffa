import { lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { first: 6, second: 8, tickets: 190 },
    { first: 10, second: 15, tickets: 290 },
    { first: 9, second: 12, tickets: 320 },
  ],
  build({ first, second, tickets }) {
    const period = lcm(first, second);
    const findLastMultiple = (step) => tickets - (tickets % step);
    return {
      stem: `Tickets to a fair are numbered from 1 to ${tickets}. A ticket wins a drink if its number is a multiple of ${first} and wins a ride if its number is a multiple of ${second}. What is the greatest number on a ticket that wins both?`,
      answer: findLastMultiple(period),
      solution: `A ticket wins both when its number is a multiple of ${period}, the least common multiple of ${first} and ${second}. The last of these up to ${tickets} is ${period} × ${Math.floor(tickets / period)} = ${findLastMultiple(period)}.`,
      distractors: [
        [
          findLastMultiple(first * second),
          `uses the product ${first * second} in place of the least common multiple.`,
        ],
        [findLastMultiple(first), 'is the last ticket to win a drink, but it wins no ride.'],
        [findLastMultiple(second), 'is the last ticket to win a ride, but it wins no drink.'],
        [period, 'is the first ticket to win both.'],
        [first * second, 'is just the product of the two numbers.'],
      ],
    };
  },
  verify: ({ first, second, tickets }) =>
    range(1, tickets).findLast((n) => n % first === 0 && n % second === 0),
};
