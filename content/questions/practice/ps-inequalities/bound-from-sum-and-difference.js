import { formatNumber, formatTerms, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 2.1,
  variants: [
    { sumLow: 2, sumHigh: 8, gapLow: -2, gapHigh: 4, sumWeight: 3, gapWeight: 1 },
    { sumLow: 1, sumHigh: 7, gapLow: -3, gapHigh: 5, sumWeight: 4, gapWeight: 1 },
    { sumLow: 3, sumHigh: 9, gapLow: -1, gapHigh: 3, sumWeight: 3, gapWeight: 2 },
    { sumLow: 4, sumHigh: 10, gapLow: -4, gapHigh: 2, sumWeight: 5, gapWeight: 2 },
    { sumLow: 1, sumHigh: 5, gapLow: -3, gapHigh: 7, sumWeight: 4, gapWeight: 3 },
  ],
  build({ sumLow, sumHigh, gapLow, gapHigh, sumWeight, gapWeight }) {
    const xWeight = sumWeight - gapWeight;
    const yWeight = sumWeight + gapWeight;
    const target = formatTerms([xWeight, 'x'], [yWeight, 'y']);
    const xMax = (sumHigh + gapHigh) / 2;
    const yMax = (sumHigh - gapLow) / 2;
    const answer = sumWeight * sumHigh - gapWeight * gapLow;
    return {
      stem: `The numbers x and y satisfy both ${sumLow} ≤ x + y ≤ ${sumHigh} and ${formatNumber(gapLow)} ≤ x − y ≤ ${gapHigh}. What is the greatest possible value of ${target}?`,
      answer,
      solution: `The sum and the difference can be chosen independently, but x and y cannot, so rewrite the target: ${target} = ${formatTerms([sumWeight, '(x + y)'], [-gapWeight, '(x − y)'])}. Make x + y as great as possible, ${sumHigh}, and x − y as small as possible, ${formatNumber(gapLow)}. The result is ${sumWeight * sumHigh} + ${-gapWeight * gapLow} = ${answer}.`,
      distractors: [
        [
          xWeight * xMax + yWeight * yMax,
          `uses the greatest x, ${xMax}, with the greatest y, ${yMax}, but together they break the bound on x + y.`,
        ],
        [
          sumWeight * sumHigh - gapWeight * gapHigh,
          'takes both upper bounds, although x − y is subtracted.',
        ],
        [
          sumWeight * sumHigh + gapWeight * gapHigh,
          `maximizes ${formatTerms([yWeight, 'x'], [xWeight, 'y'])}, with the coefficients exchanged.`,
        ],
        [yWeight * sumHigh, `takes x = 0 and y = ${sumHigh}, which breaks the bound on x − y.`],
        [sumWeight * sumHigh, 'assumes that x and y should be equal.'],
      ],
    };
  },
  verify({ sumLow, sumHigh, gapLow, gapHigh, sumWeight, gapWeight }) {
    const points = listCases({ x: range(-10, 12, 0.5), y: range(-10, 12, 0.5) }).filter(
      ({ x, y }) => x + y >= sumLow && x + y <= sumHigh && x - y >= gapLow && x - y <= gapHigh,
    );
    return Math.max(
      ...points.map(({ x, y }) => (sumWeight - gapWeight) * x + (sumWeight + gapWeight) * y),
    );
  },
};
