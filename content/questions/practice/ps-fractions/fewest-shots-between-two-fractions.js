import { range } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { low: [2, 3], high: [5, 7] },
    { low: [3, 5], high: [5, 8] },
    { low: [3, 7], high: [4, 9] },
    { low: [5, 7], high: [3, 4] },
    { low: [7, 9], high: [4, 5] },
  ],
  build({ low: [a, b], high: [c, d] }) {
    const answer = b + d;
    return {
      stem: `In a practice session, an archer hit the center of the target with more than ${a}/${b} but fewer than ${c}/${d} of the arrows that she shot. What is the least number of arrows that she could have shot?`,
      answer,
      solution: `A fraction with denominator n that exceeds ${a}/${b} does so by at least 1/(${b}n), and one below ${c}/${d} falls short by at least 1/(${d}n). These two gaps total ${answer}/(${b * d}n) and must fit within ${c}/${d} − ${a}/${b} = 1/${b * d}, so n ≥ ${answer}. And ${a + c}/${answer} does lie between the bounds. Testing the choices from the least also works.`,
      distractors: [
        [
          2 * b * d,
          'comes from the midpoint of the bounds, which works but does not have the least denominator.',
        ],
        [
          b * d,
          `is the common denominator, but no whole number lies between ${a * d} and ${b * c}.`,
        ],
        [a + c, 'is the number of hits, not of arrows.'],
        [Math.max(b, d), 'allows the fraction to equal one of the bounds.'],
        [
          Math.max(b, d) + 1,
          'assumes that the next denominator up must give a fraction between the bounds.',
        ],
      ],
    };
  },
  verify: ({ low: [a, b], high: [c, d] }) =>
    range(1, 200).find((shots) =>
      range(0, shots).some((hits) => hits * b > a * shots && hits * d < c * shots),
    ),
};
