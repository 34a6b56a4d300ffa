import { findOnly, isPrime, listCombinations, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { total: 62, gap: 14 },
    { total: 56, gap: 20 },
    { total: 74, gap: 10 },
    { total: 80, gap: 16 },
    { total: 68, gap: 28 },
  ],
  build({ total, gap }) {
    const r = (total - 2 + gap) / 2;
    return {
      stem: `The sum of three prime numbers p, q, and r is ${total}, where p < q < r. If r is ${gap} greater than q, what is the value of r − p?`,
      answer: r - 2,
      solution: `Three odd numbers have an odd sum, so one of these primes is even: p = 2. Then q + r = ${total - 2} and r − q = ${gap}, which give r = ${r} and q = ${r - gap}. So r − p = ${r - 2}.`,
      distractors: [
        [r, 'is r itself.'],
        [r - gap - 2, 'is q − p.'],
        [r - gap, 'is q.'],
        [(total - 2) / 2 - 2, `splits ${total - 2} equally between q and r.`],
        [r - 1, 'forgets to remove p from the sum before solving for r.'],
        [gap, 'is r − q.'],
      ],
    };
  },
  verify({ total, gap }) {
    const [least, , greatest] = findOnly(
      listCombinations(range(2, total).filter(isPrime), 3),
      ([p, q, r]) => p + q + r === total && r - q === gap,
    );
    return greatest - least;
  },
};
