import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { mLow: 3, mHigh: 12, nLow: -6, nHigh: 4 },
    { mLow: 2, mHigh: 15, nLow: -4, nHigh: 7 },
    { mLow: 5, mHigh: 11, nLow: -9, nHigh: 2 },
    { mLow: 4, mHigh: 18, nLow: -5, nHigh: 6 },
    { mLow: 1, mHigh: 9, nLow: -8, nHigh: 3 },
  ],
  build({ mLow, mHigh, nLow, nHigh }) {
    return {
      stem: `If m and n are integers such that ${mLow} < m < ${mHigh} and ${formatNumber(nLow)} < n < ${nHigh}, what is the greatest possible value of m − n?`,
      answer: mHigh - nLow - 2,
      solution: `A difference is greatest when the first number is as great as possible and the second as small as possible. The inequalities are strict, so m is at most ${mHigh - 1} and n is at least ${formatNumber(nLow + 1)}. Then m − n = ${mHigh - 1} + ${-nLow - 1} = ${mHigh - nLow - 2}.`,
      distractors: [
        [
          mHigh - nLow,
          `uses the endpoints ${mHigh} and ${formatNumber(nLow)}, which are excluded.`,
        ],
        [mHigh - nHigh, 'takes the greatest value of n as well as of m.'],
        [mHigh + nLow, `picks the right values but subtracts ${-nLow - 1} instead of adding it.`],
        [mHigh - 1, 'takes n = 0, overlooking that subtracting a negative adds.'],
      ],
    };
  },
  verify: ({ mLow, mHigh, nLow, nHigh }) =>
    Math.max(
      ...listCases({ m: range(mLow + 1, mHigh - 1), n: range(nLow + 1, nHigh - 1) }).map(
        ({ m, n }) => m - n,
      ),
    ),
};
