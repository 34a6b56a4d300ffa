import { formatFraction, gcd, isWhole, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { first: [3, 4], second: [5, 6], third: [2, 9] },
    { first: [2, 3], second: [1, 6], third: [3, 10] },
    { first: [5, 6], second: [3, 10], third: [4, 9] },
    { first: [3, 8], second: [5, 6], third: [1, 10] },
    { first: [4, 9], second: [5, 6], third: [2, 15] },
  ],
  build({ first: [a, b], second: [c, d], third: [e, f] }) {
    const nestedDenominator = (b * d) / gcd(a * c, b * d);
    const answer = lcm(lcm(b, nestedDenominator), f);
    return {
      stem: `Exactly ${a}/${b} of the members of a sailing club own a boat, and exactly ${c}/${d} of the boat owners race. Exactly ${e}/${f} of all the members are instructors. What is the least possible number of members of the club?`,
      answer,
      solution: `Write every group as a fraction of the whole club. The owners who race are ${a}/${b} × ${c}/${d} = ${formatFraction((a * c) / (b * d))} of it. Each group is a whole number of people, so the membership is a multiple of ${b}, ${nestedDenominator} and ${f}. The least such number is ${answer}.`,
      distractors: [
        [lcm(lcm(b, d), f), `treats ${c}/${d} as a fraction of the whole club.`],
        [b * d * f, 'multiplies the three denominators, which works but is not the least.'],
        [lcm(b, nestedDenominator), 'leaves a fractional number of instructors.'],
        [lcm(b * d, f), 'does not reduce the product of the first two fractions.'],
        [b * d, 'multiplies the first two denominators and ignores the instructors.'],
        [b + d + f, 'adds the denominators instead of finding a common multiple.'],
        [b * f, 'multiplies the denominators for owners and instructors and ignores the racers.'],
      ],
    };
  },
  verify: ({ first: [a, b], second: [c, d], third: [e, f] }) =>
    range(1, 2000).find((size) =>
      [(size * a) / b, (((size * a) / b) * c) / d, (size * e) / f].every(isWhole),
    ),
};
