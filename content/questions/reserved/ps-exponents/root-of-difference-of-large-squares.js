import { findOnly, listPrimeFactors, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { large: 85, small: 77 },
    { large: 58, small: 42 },
    { large: 73, small: 55 },
  ],
  build({ large, small }) {
    const gap = large - small;
    const total = large + small;
    const root = Math.sqrt(gap * total);
    return {
      stem: `If k is a positive number and the sum of k² and ${small}² is equal to ${large}², what is the value of k?`,
      answer: root,
      solution: `Factor instead of squaring: k² = ${large}² − ${small}² = (${large} − ${small})(${large} + ${small}) = ${gap} × ${total}. That product is ${listPrimeFactors(gap * total).join(' × ')}, and taking one of each pair of primes gives k = ${root}.`,
      distractors: [
        [gap, 'takes the root of each term separately.'],
        [total, 'is only the larger factor of k².'],
        [(gap * total) / 2, 'halves k² instead of taking its root.'],
        [gap * total, 'is k², before the root is taken.'],
        [gap ** 2, 'squares the difference of the two bases.'],
      ],
    };
  },
  verify: ({ large, small }) =>
    findOnly(range(1, large), (k) => k * k + small * small === large * large),
};
