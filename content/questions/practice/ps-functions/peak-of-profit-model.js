import { formatMoney, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { scale: 2, peak: 10, cost: 50 },
    { scale: 3, peak: 8, cost: 42 },
    { scale: 5, peak: 6, cost: 60 },
    { scale: 2, peak: 15, cost: 130 },
    { scale: 4, peak: 9, cost: 74 },
  ],
  build({ scale, peak, cost }) {
    const gain = scale * peak ** 2;
    return {
      stem: `A nursery estimates that if it plants x acres of lavender, its profit, in hundreds of dollars, will be −${scale}x² + ${2 * scale * peak}x − ${cost}. According to this estimate, what is the greatest profit that the nursery can make?`,
      answer: 100 * (gain - cost),
      format: formatMoney,
      solution: `Write the profit as ${scale}x(${2 * peak} − x) − ${cost}. The product is zero at x = 0 and x = ${2 * peak}, and a parabola peaks midway, at x = ${peak}. There the profit is ${gain} − ${cost} = ${gain - cost} hundred dollars.`,
      distractors: [
        [100 * gain, `finds the peak but leaves out the constant −${cost}.`],
        [100 * (gain + cost), 'adds the constant instead of subtracting it.'],
        [100 * (3 * gain - cost), 'treats the squared term as positive.'],
        [100 * (2 * gain - cost), 'leaves out the squared term when substituting.'],
        [100 * peak, 'reports the best number of acres as though it were the profit.'],
      ],
    };
  },
  verify: ({ scale, peak, cost }) =>
    100 * Math.max(...range(0, 50, 0.25).map((x) => -scale * x * x + 2 * scale * peak * x - cost)),
};
