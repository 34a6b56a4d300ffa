import { range } from '@ascentile/content/authoring';

function countFactorialFactors(n, prime) {
  return n < prime
    ? 0
    : Math.floor(n / prime) + countFactorialFactors(Math.floor(n / prime), prime);
}

export default {
  difficulty: 1.5,
  variants: [{ n: 30 }, { n: 28 }, { n: 40 }, { n: 22 }, { n: 50 }],
  build({ n }) {
    const threes = countFactorialFactors(n, 3);
    const twos = countFactorialFactors(n, 2);
    const answer = Math.floor(threes / 2);
    return {
      stem: `The number P is the product of all the integers from 1 to ${n}, inclusive. What is the greatest integer k for which 18ᵏ is a factor of P?`,
      answer,
      solution: `Each 18 = 2 × 3² needs one 2 and two 3s. Count the 3s in P by adding the numbers of multiples of 3, 9 and 27: ${Math.floor(n / 3)} + ${Math.floor(n / 9)} + ${Math.floor(n / 27)} = ${threes}. They form ${answer} complete pairs, and P has more than enough 2s, so k = ${answer}.`,
      distractors: [
        [threes, 'counts the 3s but forgets that each 18 uses two.'],
        [
          Math.floor(n / 6),
          'counts a single 3 in each multiple of 3, missing the extra ones in multiples of 9.',
        ],
        [Math.floor(n / 18), 'counts only the multiples of 18.'],
        [
          Math.floor(n / 9),
          'counts only the multiples of 9, although two separate 3s also make a 9.',
        ],
        [twos, 'counts the 2s, which are not the scarce factor.'],
      ],
    };
  },
  verify({ n }) {
    const product = range(1, n).reduce((total, factor) => total * BigInt(factor), 1n);
    return range(0, n).findLast((k) => product % 18n ** BigInt(k) === 0n);
  },
};
