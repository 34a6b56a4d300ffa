import { findRoot, formatFraction, formatMoney, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { planned: [3, 4, 5], used: [2, 3, 5], gain: 200 },
    { planned: [4, 5, 6], used: [1, 2, 3], gain: 300 },
    { planned: [2, 3, 4], used: [1, 3, 4], gain: 150 },
  ],
  build({ planned, used, gain }) {
    const plannedShare = planned[2] / sum(planned);
    const usedShare = used[2] / sum(used);
    const total = Math.round(gain / (usedShare - plannedShare));
    return {
      stem: `A fund was to be divided among a school's art, drama, and music clubs in the ratio ${planned.join(' : ')}. By mistake it was divided in the ratio ${used.join(' : ')}, and so the music club received $${gain} more than intended. How much was the music club supposed to receive?`,
      answer: total * plannedShare,
      format: (value) => formatMoney(Math.round(value)),
      solution: `The two ratios have parts of different sizes, so compare fractions of the fund. Music received ${formatFraction(usedShare)} instead of ${formatFraction(plannedShare)}, an extra ${formatFraction(usedShare - plannedShare)}. The fund is therefore ${formatMoney(total)}, and ${formatFraction(plannedShare)} of it is ${formatMoney(total * plannedShare)}.`,
      distractors: [
        [total * usedShare, 'is what the music club actually received.'],
        [total, 'is the whole fund.'],
        [total * (1 - plannedShare), 'is what the other two clubs were supposed to share.'],
        [(total * planned[1]) / sum(planned), "is the drama club's intended share."],
        [(total * planned[0]) / sum(planned), "is the art club's intended share."],
      ],
    };
  },
  verify: ({ planned, used, gain }) =>
    findRoot(
      (music) => (music * sum(planned)) / planned[2] - ((music + gain) * sum(used)) / used[2],
      0,
      100000,
    ),
};
