import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'Two skaters started together from the same point of an oval track and skated in the same direction at different constant speeds. How many laps had the faster skater covered when she first drew level with the slower one again?',
  approach:
    'She must gain one full lap. That takes f/(f − s) of her laps, which depends only on the ratio of the speeds.',
  listCases: () =>
    listCases({
      fast: range(3, 15, 0.5),
      slow: range(2, 14, 0.5),
      track: range(100, 600, 50),
    }).filter(({ fast, slow }) => fast > slow),
  getAnswer: ({ fast, slow }) => fast / (fast - slow),
  describeCase: ({ fast, slow, track }) =>
    `${formatNumber(fast)} and ${formatNumber(slow)} meters per second on a track of ${formatNumber(track)} meters`,
  format: formatFraction,
  statements: {
    ratio: {
      text: "The faster skater's speed was 25 percent greater than the slower skater's.",
      holds: ({ fast, slow }) => fast === 1.25 * slow,
      reason: 'She covers 5 laps while the other covers 4.',
    },
    lapTimes: {
      text: 'The skaters took 40 seconds and 50 seconds per lap.',
      holds: ({ fast, slow, track }) => track === 40 * fast && track === 50 * slow,
      reason: 'In 200 seconds they cover 5 laps and 4 laps.',
    },
    gap: {
      text: 'The speeds differed by 2 meters per second.',
      holds: ({ fast, slow }) => fast - slow === 2,
      reason: 'A difference does not give the ratio.',
    },
    track: {
      text: 'The track is 400 meters around.',
      holds: ({ track }) => track === 400,
      reason: 'This says nothing about the speeds.',
    },
    slow: {
      text: "The slower skater's speed was 8 meters per second.",
      holds: ({ slow }) => slow === 8,
      reason: 'The other speed is unknown.',
    },
  },
  variants: [
    {
      pair: ['ratio', 'track'],
      key: 'A',
      difficulty: 1.5,
      trap: 'The length of the track affects the time but not the number of laps.',
    },
    { pair: ['gap', 'lapTimes'], key: 'B', difficulty: 1.1 },
    {
      pair: ['gap', 'slow'],
      key: 'C',
      difficulty: 1.2,
      together: 'The speeds are in the ratio 5 to 4, so she covers 5 laps on any track.',
    },
    { pair: ['lapTimes', 'ratio'], key: 'D', difficulty: 1.4 },
    {
      pair: ['track', 'gap'],
      key: 'E',
      together: 'She draws level after 200 seconds, but her own speed is unknown.',
    },
  ],
};
