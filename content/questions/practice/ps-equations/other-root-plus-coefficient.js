import { findOnly, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { lead: 2, root: 3, constant: -30 },
    { lead: 3, root: 2, constant: -24 },
    { lead: 2, root: 4, constant: -56 },
    { lead: 3, root: 5, constant: -30 },
    { lead: 4, root: 2, constant: -48 },
  ],
  build({ lead, root, constant }) {
    const answer = constant / (lead * root);
    const k = -lead * (root + answer);
    return {
      stem: `In the equation ${lead}x² + kx − ${-constant} = 0, k is a constant. If x = ${root} is one solution of the equation, what is the other solution?`,
      answer,
      solution: `There is no need to find k. The solutions of ax² + bx + c = 0 have the product c/a, which here is ${formatNumber(constant)}/${lead} = ${formatNumber(constant / lead)}. One solution is ${root}, so the other is ${formatNumber(answer)}.`,
      distractors: [
        [-answer, 'takes the number in the second factor without changing its sign.'],
        [constant / root, `ignores the leading coefficient, ${lead}.`],
        [k, 'is the value of k.'],
        [-root, 'assumes that the solutions are opposites, which needs k = 0.'],
        [constant / lead, 'is the product of the two solutions.'],
        [root + answer, 'is the sum of the two solutions.'],
      ],
    };
  },
  verify({ lead, root, constant }) {
    const k = findOnly(range(-50, 50), (value) => lead * root ** 2 + value * root + constant === 0);
    return findOnly(range(-50, 50), (x) => x !== root && lead * x * x + k * x + constant === 0);
  },
};
