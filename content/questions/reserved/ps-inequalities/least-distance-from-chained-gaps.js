import { listSequences } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { first: 7, second: 12, third: 9 },
    { first: 8, second: 15, third: 10 },
    { first: 6, second: 13, third: 11 },
  ],
  build: ({ first, second, third }) => ({
    stem: `If p, q, r, and s are numbers such that |p − q| = ${first}, |q − r| = ${second}, and |r − s| = ${third}, what is the least possible value of |p − s|?`,
    answer: first + third - second,
    solution: `Going from p to s takes jumps of ${first}, ${second} and ${third}, each to the left or the right. They cancel best when the two shorter jumps oppose the longest: ${first} + ${third} − ${second} = ${first + third - second}.`,
    distractors: [
      [first + second - third, 'reverses only the last jump.'],
      [second + third - first, 'reverses only the first jump.'],
      [first + second + third, 'is the greatest possible distance.'],
      [first, 'assumes that the distance cannot be less than the shortest jump.'],
    ],
  }),
  verify: ({ first, second, third }) =>
    Math.min(
      ...listSequences([-1, 1], 3).map(([a, b, c]) => Math.abs(a * first + b * second + c * third)),
    ),
};
