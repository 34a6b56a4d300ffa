import { findOnly, formatMoney, formatRatio, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { total: 30000, low: 4, high: 6 },
    { total: 24000, low: 3, high: 5 },
    { total: 36000, low: 4, high: 8 },
    { total: 28000, low: 5, high: 9 },
    { total: 45000, low: 2, high: 7 },
  ],
  build({ total, low, high }) {
    const lowPart = (total * high) / (low + high);
    const each = (lowPart * low) / 100;
    const answer = 2 * each;
    return {
      stem: `A trustee divided ${formatMoney(total)} between a bond paying ${low} percent simple annual interest and a bond paying ${high} percent simple annual interest. The two bonds earned equal amounts of interest in the first year. How much interest did they earn in total that year?`,
      answer,
      format: formatMoney,
      solution: `For equal interest, the amounts must be in the reverse ratio of the rates, ${formatRatio(high, low)}. So ${formatMoney(lowPart)} went into the ${low}% bond and earned ${formatMoney(each)}. The other bond earned the same, for a total of ${formatMoney(answer)}.`,
      distractors: [
        [(total * (low + high)) / 200, 'divides the money equally instead of the interest.'],
        [each, 'is the interest from one bond.'],
        [
          (lowPart * high + (total - lowPart) * low) / 100,
          'puts the larger amount at the higher rate.',
        ],
        [(total * (low + high)) / 100, 'applies both rates to the whole sum.'],
        [
          (2 * (total - lowPart) * low) / 100,
          'pairs the smaller amount with the lower rate and doubles the result.',
        ],
        [(total * low) / 100, 'applies the lower rate to the whole sum.'],
      ],
    };
  },
  verify({ total, low, high }) {
    const amount = findOnly(range(0, total, 500), (part) => part * low === (total - part) * high);
    return (amount * low + (total - amount) * high) / 100;
  },
};
