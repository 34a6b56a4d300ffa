import { findOnly, formatTerms, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { from: [2, 5], to: [4, 7], added: 12 },
    { from: [3, 7], to: [3, 5], added: 15 },
    { from: [1, 4], to: [2, 5], added: 7 },
    { from: [3, 8], to: [1, 2], added: 14 },
    { from: [4, 9], to: [2, 3], added: 18 },
  ],
  build({ from: [a, b], to: [c, d], added }) {
    const unit = (added * (d - c)) / (b * c - a * d);
    const answer = (a + b) * unit;
    return {
      stem: `A fraction that is not in lowest terms is equal to ${a}/${b}. If ${added} is added to both its numerator and its denominator, the new fraction is equal to ${c}/${d}. What is the sum of the numerator and the denominator of the original fraction?`,
      answer,
      solution: `The numerator and denominator are ${formatTerms([a, 'k'])} and ${b}k for some k. Cross-multiplying, ${d} × (${formatTerms([a, 'k'], [added])}) = ${c} × (${b}k + ${added}), so k = ${unit}. The fraction is ${a * unit}/${b * unit}, and its terms add up to ${answer}.`,
      distractors: [
        [answer + 2 * added, 'adds the terms of the new fraction.'],
        [b * unit, 'is the original denominator alone.'],
        [a + b, 'adds the terms of the reduced fraction.'],
        [a * unit, 'is the original numerator alone.'],
        [(b - a) * unit, 'subtracts the terms instead of adding them.'],
        [(c + d) * unit, `scales ${c}/${d} by k instead of ${a}/${b}.`],
      ],
    };
  },
  verify({ from: [a, b], to: [c, d], added }) {
    const { top, bottom } = findOnly(
      listCases({ top: range(1, 40), bottom: range(1, 80) }),
      (terms) =>
        terms.top * b === terms.bottom * a &&
        (terms.top + added) * d === (terms.bottom + added) * c,
    );
    return top + bottom;
  },
};
