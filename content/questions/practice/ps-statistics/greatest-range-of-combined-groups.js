import { formatMoney, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.5,
  variants: [
    { firstRange: 30, secondRange: 18, gap: 8 },
    { firstRange: 24, secondRange: 16, gap: 5 },
    { firstRange: 40, secondRange: 22, gap: 12 },
    { firstRange: 36, secondRange: 20, gap: 9 },
    { firstRange: 28, secondRange: 14, gap: 6 },
  ],
  build({ firstRange, secondRange, gap }) {
    return {
      stem: `The prices of the 9 paintings in one room of a gallery have a range of ${formatMoney(100 * firstRange)}, and those of the 7 paintings in another room have a range of ${formatMoney(100 * secondRange)}. The two rooms' median prices differ by ${formatMoney(100 * gap)}. If prices may be equal, what is the greatest possible range of all 16 prices?`,
      answer: 100 * (firstRange + secondRange + gap),
      format: formatMoney,
      solution: `Repeated prices let a median sit at either end of its group. Let the room with the lower median stretch entirely below that median, and the other room entirely above its own. The spans then lie end to end with the gap between them: ${formatMoney(100 * firstRange)} + ${formatMoney(100 * gap)} + ${formatMoney(100 * secondRange)} = ${formatMoney(100 * (firstRange + secondRange + gap))}.`,
      distractors: [
        [
          100 * ((firstRange + secondRange) / 2 + gap),
          "assumes that each median lies midway between its room's extremes.",
        ],
        [
          100 * (firstRange + secondRange),
          'adds the ranges but omits the gap between the medians.',
        ],
        [100 * (firstRange + gap), 'stretches only one of the rooms away from the other.'],
        [100 * firstRange, 'is the least possible combined range.'],
      ],
    };
  },
  verify({ firstRange, secondRange, gap }) {
    const cases = listCases({
      firstLow: range(-firstRange, 0),
      secondLow: range(gap - secondRange, gap),
    });
    return (
      100 *
      Math.max(
        ...cases.map(
          ({ firstLow, secondLow }) =>
            Math.max(firstLow + firstRange, secondLow + secondRange) -
            Math.min(firstLow, secondLow),
        ),
      )
    );
  },
};
