import { mean, median } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  variants: [
    { counts: [14, 9, 30, 22, 11, 16] },
    { counts: [21, 12, 40, 26, 15, 18] },
    { counts: [8, 13, 35, 19, 10, 5] },
  ],
  build({ counts }) {
    const sorted = counts.toSorted((a, b) => a - b);
    return {
      stem: `On six consecutive days, a florist made ${counts.slice(0, 5).join(', ')}, and ${counts[5]} deliveries. What was the median number of deliveries per day for these six days?`,
      answer: (sorted[2] + sorted[3]) / 2,
      solution: `Put the numbers in order first: ${sorted.join(', ')}. With an even number of values, the median is halfway between the two in the middle, ${sorted[2]} and ${sorted[3]}.`,
      distractors: [
        [mean(counts), 'is the mean, which the busiest day pulls upward.'],
        [(counts[2] + counts[3]) / 2, 'averages the middle pair without sorting the list.'],
        [sorted[3], 'takes the greater of the two middle values.'],
        [(sorted[0] + sorted[5]) / 2, 'averages the least and greatest values.'],
        [sorted[5] - sorted[0], 'is the range.'],
      ],
    };
  },
  verify: ({ counts }) => median(counts),
};
