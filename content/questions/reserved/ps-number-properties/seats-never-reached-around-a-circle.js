import { gcd, lcm, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { children: 30, step: 12 },
    { children: 28, step: 8 },
    { children: 40, step: 15 },
  ],
  build({ children, step }) {
    const divisor = gcd(children, step);
    const reached = children / divisor;
    return {
      stem: `In a game, ${children} children stand in a circle, and one of them holds a ball. Whoever has the ball throws it to the child ${step} places to the left. If the throwing continues indefinitely, how many of the children never hold the ball?`,
      answer: children - reached,
      solution: `The ball first returns to its starting point after moving ${lcm(children, step)} places, the least common multiple of ${children} and ${step}. That takes ${reached} throws, so ${reached} children hold it before the pattern repeats. The other ${children - reached} never do.`,
      distractors: [
        [reached, 'counts the children who do hold the ball.'],
        [
          children - divisor,
          'subtracts the greatest common divisor instead of dividing by it first.',
        ],
        [
          children - Math.ceil(children / step),
          'follows the ball for only one trip around the circle.',
        ],
        [0, 'assumes that the ball must eventually reach everyone.'],
        [children - step, 'subtracts the length of one throw.'],
        [step - 1, 'counts the children skipped by a single throw.'],
      ],
    };
  },
  verify: ({ children, step }) =>
    children - new Set(range(0, 200).map((throws) => (throws * step) % children)).size,
};
