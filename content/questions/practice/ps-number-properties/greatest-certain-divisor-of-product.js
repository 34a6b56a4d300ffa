import { gcd, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    {
      kind: 'even integer',
      step: 2,
      offsets: [2, 4],
      answer: 48,
      reasoning:
        'With n = 2k, the product is 8k(k + 1)(k + 2). Three consecutive integers always supply a 2 and a 3, so 8 × 6 = 48 divides it',
    },
    {
      kind: 'multiple of 3',
      step: 3,
      offsets: [3, 6],
      answer: 162,
      reasoning:
        'With n = 3k, the product is 27k(k + 1)(k + 2). Three consecutive integers always supply a 2 and a 3, so 27 × 6 = 162 divides it',
    },
    {
      kind: 'even integer',
      step: 2,
      offsets: [1, 2],
      answer: 24,
      reasoning:
        'Of the consecutive even integers n and n + 2, one is a multiple of 4, so together they supply 8. One of any three consecutive integers is a multiple of 3, so 24 divides the product',
    },
    {
      kind: 'multiple of 4',
      step: 4,
      offsets: [4, 8],
      answer: 384,
      reasoning:
        'With n = 4k, the product is 64k(k + 1)(k + 2). Three consecutive integers always supply a 2 and a 3, so 64 × 6 = 384 divides it',
    },
    {
      kind: 'multiple of 4',
      step: 4,
      offsets: [2, 4],
      answer: 192,
      reasoning:
        'Of n and n + 4, both are multiples of 4 and one is a multiple of 8, and n + 2 supplies one more 2, making 64. One of the three factors is a multiple of 3, so 192 divides the product',
    },
  ],
  build({ kind, step, offsets: [a, b], answer, reasoning }) {
    return {
      stem: `If n can be any positive ${kind}, what is the greatest integer that must be a divisor of the product n(n + ${a})(n + ${b})?`,
      answer,
      solution: `${reasoning}. Nothing greater is certain, because n = ${step} makes the product exactly ${answer}.`,
      distractors: [
        [answer / 2, 'always divides the product but misses one certain factor of 2.'],
        [answer / 3, 'always divides the product but misses a certain factor of 3.'],
        [answer / 6, 'takes only what each factor is sure to supply by itself.'],
        [
          6,
          'applies the rule for any three consecutive integers and ignores what is known about n.',
        ],
        [2 * answer, `fails when n = ${step}.`],
      ],
    };
  },
  verify: ({ step, offsets: [a, b] }) =>
    range(step, 200, step)
      .map((n) => n * (n + a) * (n + b))
      .reduce((common, product) => gcd(common, product)),
};
