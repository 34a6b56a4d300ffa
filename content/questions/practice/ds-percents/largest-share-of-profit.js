import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: "Three partners, Hale, Iqbal, and Joss, divided a year's profit among themselves, and each received some of it. Did Hale receive more than each of the others?",
  approach:
    'More than half guarantees the largest share, and a third or less rules it out. In between, the split of the rest matters.',
  listCases: () =>
    listCases({ hale: range(1, 98), iqbal: range(1, 98) })
      .map(({ hale, iqbal }) => ({ hale, iqbal, joss: 100 - hale - iqbal }))
      .filter(({ joss }) => joss > 0),
  getAnswer: ({ hale, iqbal, joss }) => hale > iqbal && hale > joss,
  describeCase: ({ hale, iqbal, joss }) =>
    `Hale ${formatNumber(hale)}%, Iqbal ${formatNumber(iqbal)}%, Joss ${formatNumber(joss)}%`,
  statements: {
    half: {
      text: 'Hale received as much as the other two combined.',
      holds: ({ hale }) => hale === 50,
      reason: 'Each of the others received only part of that amount.',
    },
    small: {
      text: 'Hale received 32 percent of the profit.',
      holds: ({ hale }) => hale === 32,
      reason: 'The others share 68%, so one has at least 34%: a definite no.',
    },
    lessThanMean: {
      text: 'Hale received less than the average (arithmetic mean) of the other two shares.',
      holds: ({ hale, iqbal, joss }) => 2 * hale < iqbal + joss,
      reason: 'At least one of them received more: a definite no.',
    },
    middling: {
      text: 'Hale received 40 percent of the profit.',
      holds: ({ hale }) => hale === 40,
      reason: 'The other 60% may be split evenly or unevenly.',
    },
    ratio: {
      text: 'Iqbal received 2/3 as much as Joss.',
      holds: ({ iqbal, joss }) => 3 * iqbal === 2 * joss,
      reason: "Hale's share is unknown.",
    },
    least: {
      text: 'Iqbal received the smallest share.',
      holds: ({ hale, iqbal, joss }) => iqbal < hale && iqbal < joss,
      reason: 'This does not compare Hale with Joss.',
    },
  },
  variants: [
    { pair: ['half', 'least'], key: 'A', difficulty: -0.3 },
    { pair: ['least', 'small'], key: 'B', difficulty: 1.2 },
    {
      pair: ['middling', 'ratio'],
      key: 'C',
      difficulty: 0.3,
      together: 'The others received 24% and 36%, both under 40%.',
    },
    { pair: ['small', 'lessThanMean'], key: 'D', difficulty: 1.4 },
    {
      pair: ['middling', 'least'],
      key: 'E',
      together: 'Joss may have anything from just over 30% to nearly 60%.',
    },
  ],
};
