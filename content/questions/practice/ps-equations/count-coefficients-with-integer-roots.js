import { countWhere, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { constant: 36 },
    { constant: 16 },
    { constant: 64 },
    { constant: 144 },
    { constant: 100 },
  ],
  build({ constant }) {
    const smaller = listDivisors(constant).filter((divisor) => divisor ** 2 < constant);
    const pairCount = smaller.length;
    const root = Math.sqrt(constant);
    return {
      stem: `For how many different values of the constant b does the equation x² + bx + ${constant} = 0 have two different solutions that are both integers?`,
      answer: 2 * pairCount,
      solution: `The solutions multiply to ${constant}, and b is the opposite of their sum. The pairs of different positive factors are ${smaller.map((divisor) => `${divisor} × ${constant / divisor}`).join(', ')}. Each pair has its own sum, and each can also be made negative, so b has ${2 * pairCount} values.`,
      distractors: [
        [pairCount, 'overlooks the pairs of negative solutions.'],
        [2 * pairCount + 2, `includes the repeated solutions ${root} and −${root}.`],
        [pairCount + 1, `counts only positive pairs and includes ${root} × ${root}.`],
        [2 * pairCount + 1, `counts the positive divisors of ${constant}.`],
        [4 * pairCount, 'counts each pair in both orders, although the order does not change b.'],
        [2 * pairCount - 2, `overlooks the factor pair 1 × ${constant}.`],
      ],
    };
  },
  verify: ({ constant }) =>
    countWhere(range(-200, 200), (b) => {
      const discriminant = b * b - 4 * constant;
      return discriminant > 0 && Number.isInteger((Math.sqrt(discriminant) - b) / 2);
    }),
};
