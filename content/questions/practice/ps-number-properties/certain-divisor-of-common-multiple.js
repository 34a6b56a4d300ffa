import { findOnly, gcd, lcm, listPrimeFactors, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { a: 12, b: 18, choices: [36, 8, 24, 27, 216] },
    { a: 10, b: 12, choices: [15, 8, 24, 40, 120] },
    { a: 14, b: 20, choices: [35, 8, 25, 40, 280] },
    { a: 15, b: 18, choices: [45, 12, 20, 27, 36] },
    { a: 21, b: 12, choices: [28, 8, 9, 18, 24] },
  ],
  build({ a, b, choices: [answer, ...others] }) {
    const multiple = lcm(a, b);
    return {
      stem: `A shipment of candles can be packed in boxes of ${a} with none left over, and it can also be packed in boxes of ${b} with none left over. The number of candles in the shipment must be divisible by which of the following?`,
      answer,
      solution: `The number is a multiple of the least common multiple of ${a} and ${b}, which is ${multiple}, and it could be ${multiple} itself. So only the divisors of ${multiple} are certain, and ${multiple} = ${answer} × ${multiple / answer}.`,
      distractors: others.map((choice) => [
        choice,
        choice === a * b
          ? `multiplies ${a} by ${b}, counting their shared factor twice.`
          : `needs more factors of ${listPrimeFactors(choice / gcd(choice, multiple))[0]} than ${multiple} has.`,
      ]),
    };
  },
  verify({ a, b, choices }) {
    const totals = range(1, 1000).filter((total) => total % a === 0 && total % b === 0);
    return findOnly(choices, (choice) => totals.every((total) => total % choice === 0));
  },
};
