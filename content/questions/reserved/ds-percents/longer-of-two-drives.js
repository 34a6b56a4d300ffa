import { isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  stem: "Kai and Lucia each drove from home to the same conference. Did Kai's drive take more time than Lucia's?",
  approach:
    "Time is distance divided by speed. Kai takes longer exactly when the ratio of his distance to Lucia's exceeds the ratio of his speed to hers.",
  listCases: () =>
    listCases({
      kaiMiles: [20, 30, 40, 65, 90, 130],
      luciaMiles: [20, 30, 50, 80, 100],
      kaiSpeed: range(30, 60, 10),
      luciaSpeed: range(30, 60, 10),
    }),
  getAnswer: ({ kaiMiles, luciaMiles, kaiSpeed, luciaSpeed }) =>
    kaiMiles * luciaSpeed > luciaMiles * kaiSpeed,
  describeCase: ({ kaiMiles, luciaMiles, kaiSpeed, luciaSpeed }) =>
    `Kai ${kaiMiles} miles at ${kaiSpeed} mph with Lucia ${luciaMiles} miles at ${luciaSpeed} mph`,
  statements: {
    percents: {
      text: 'Kai drove 30 percent farther than Lucia, at an average speed 20 percent greater than hers.',
      holds: ({ kaiMiles, luciaMiles, kaiSpeed, luciaSpeed }) =>
        isClose(kaiMiles, 1.3 * luciaMiles) && isClose(kaiSpeed, 1.2 * luciaSpeed),
      reason: 'His time was 1.3/1.2 of hers, which is more.',
    },
    farther: {
      text: 'Kai drove 10 miles farther than Lucia.',
      holds: ({ kaiMiles, luciaMiles }) => kaiMiles === luciaMiles + 10,
      reason: 'The speeds are unknown.',
    },
    faster: {
      text: "Kai's average speed was 10 miles per hour greater than Lucia's.",
      holds: ({ kaiSpeed, luciaSpeed }) => kaiSpeed === luciaSpeed + 10,
      reason: 'The distances are unknown.',
    },
    slower: {
      text: "Kai's average speed was 80 percent of Lucia's.",
      holds: ({ kaiSpeed, luciaSpeed }) => isClose(kaiSpeed, 0.8 * luciaSpeed),
      reason: 'Kai was slower but may have had much less far to go.',
    },
  },
  variants: [
    { pair: ['faster', 'percents'], key: 'B' },
    {
      pair: ['farther', 'slower'],
      key: 'C',
      difficulty: 0.1,
      together: 'Kai went farther at a lower speed, so he took longer.',
    },
    {
      pair: ['farther', 'faster'],
      key: 'E',
      difficulty: 1,
      together: 'Ten extra miles may be a large or a small fraction of the trip.',
    },
  ],
};
