import { countWhere, formatPercent, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { shares: [85, 75, 70] },
    { shares: [90, 80, 65] },
    { shares: [88, 72, 64] },
    { shares: [92, 84, 78] },
    { shares: [80, 74, 62] },
  ],
  build({ shares }) {
    const missing = shares.map((share) => 100 - share);
    return {
      stem: `In a survey of hotels, ${shares[0]} percent offered breakfast, ${shares[1]} percent offered parking, and ${shares[2]} percent had a gym. What is the least possible percent of the hotels surveyed that had all three of these amenities?`,
      answer: 100 - sum(missing),
      format: formatPercent,
      solution: `Count the hotels that lack something: ${missing[0]}% lack breakfast, ${missing[1]}% lack parking and ${missing[2]}% lack a gym. If no hotel is in two of these groups, they cover as many hotels as they can, ${sum(missing)}%. The other ${100 - sum(missing)}% must have all three.`,
      distractors: [
        [shares[2], 'is the greatest possible overlap, not the least.'],
        [shares[1] + shares[2] - 100, 'is the least overlap of parking and a gym only.'],
        [sum(missing), 'is the greatest percent that could lack an amenity.'],
        [shares[0] + shares[1] - 100, 'is the least overlap of breakfast and parking only.'],
        [shares[0] + shares[2] - 100, 'is the least overlap of breakfast and a gym only.'],
      ],
    };
  },
  verify({ shares }) {
    const amenityCounts = Array(100).fill(0);
    for (const share of shares) {
      amenityCounts.sort((a, b) => a - b);
      for (let index = 0; index < share; index++) amenityCounts[index]++;
    }
    return countWhere(amenityCounts, (count) => count === 3);
  },
};
