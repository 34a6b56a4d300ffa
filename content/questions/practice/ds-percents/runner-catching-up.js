import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Two runners moved in the same direction along a straight path at constant speeds. At noon, Sunniva was behind Teo and running faster. How many minutes after noon did she catch him?',
  approach:
    'The time is the gap divided by the difference in speeds. The fraction of the gap closed in a known time also gives it.',
  listCases: () =>
    listCases({
      gap: range(50, 900, 50),
      sunniva: range(110, 300, 10),
      teo: range(100, 280, 10),
    }).filter(({ sunniva, teo }) => sunniva > teo),
  getAnswer: ({ gap, sunniva, teo }) => gap / (sunniva - teo),
  describeCase: ({ gap, sunniva, teo }) =>
    `a gap of ${formatNumber(gap)} meters at ${formatNumber(sunniva)} and ${formatNumber(teo)} meters per minute`,
  format: formatFraction,
  statements: {
    fraction: {
      text: 'At 12:03 the gap between them was 3/4 of what it had been at noon, and Teo was still ahead.',
      holds: ({ gap, sunniva, teo }) => 3 * (sunniva - teo) === gap / 4,
      reason: 'A quarter of the gap closes in 3 minutes, so all of it closes in 12.',
    },
    mirror: {
      text: 'At 12:24 Sunniva was as far ahead of Teo as she had been behind him at noon.',
      holds: ({ gap, sunniva, teo }) => 24 * (sunniva - teo) === 2 * gap,
      reason: 'She gains steadily, so she drew level halfway through the 24 minutes.',
    },
    gap: {
      text: 'At noon, Teo was 600 meters ahead.',
      holds: ({ gap }) => gap === 600,
      reason: 'The speeds are unknown.',
    },
    difference: {
      text: 'Sunniva ran 50 meters per minute faster than Teo.',
      holds: ({ sunniva, teo }) => sunniva - teo === 50,
      reason: 'The gap is unknown.',
    },
    ratio: {
      text: 'Sunniva ran 25 percent faster than Teo.',
      holds: ({ sunniva, teo }) => sunniva === 1.25 * teo,
      reason: 'This gives neither the gap nor a speed.',
    },
  },
  variants: [
    { pair: ['fraction', 'gap'], key: 'A' },
    { pair: ['difference', 'mirror'], key: 'B', difficulty: 1.3 },
    {
      pair: ['gap', 'difference'],
      key: 'C',
      difficulty: -0.6,
      together: 'She needs 600/50 = 12 minutes.',
    },
    { pair: ['mirror', 'fraction'], key: 'D', difficulty: 1.4 },
    {
      pair: ['ratio', 'gap'],
      key: 'E',
      difficulty: 0.8,
      together: 'These show where she catches him, after 3,000 meters, but not when.',
    },
  ],
};
