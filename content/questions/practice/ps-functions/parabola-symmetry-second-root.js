import { findOnly, findRoot, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  variants: [
    { p: -1, q: 9, root: 7 },
    { p: 2, q: 12, root: 10 },
    { p: -3, q: 7, root: 8 },
    { p: 1, q: 11, root: 15 },
    { p: -5, q: 13, root: 9 },
  ],
  build({ p, q, root }) {
    const axis = (p + q) / 2;
    const other = p + q - root;
    return {
      stem: `The function f is defined by f(x) = x² + bx + c, where b and c are constants. If f(${formatNumber(p)}) = f(${q}) and f(${root}) = 0, what is the value of f(0)?`,
      answer: root * other,
      solution: `A parabola takes equal values at points equally far from its axis, so the axis is midway between ${formatNumber(p)} and ${q}, at x = ${axis}. The root ${root} therefore has a mirror image at ${formatNumber(other)}. Finally, f(0) = c is the product of the roots: ${formatNumber(root * other)}.`,
      distractors: [
        [-root * other, 'takes c to be the negative of the product of the roots.'],
        [other, 'is the second root, not f(0).'],
        [p * q, `treats ${formatNumber(p)} and ${q} as the roots.`],
        [-(p + q), 'is the value of b.'],
        [-root * (root + p + q), `uses b = ${p + q} instead of −${p + q}.`],
        [axis, 'is the x-coordinate of the vertex.'],
      ],
    };
  },
  verify({ p, q, root }) {
    const b = findOnly(range(-40, 40), (value) => p * p + value * p === q * q + value * q);
    return findRoot((c) => root * root + b * root + c, -500, 500);
  },
};
