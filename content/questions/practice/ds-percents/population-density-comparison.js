import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.3,
  stem: 'Population density is population divided by land area. Is the population density of Tarn County greater than that of Wexley County?',
  approach:
    'Compare the ratio of the populations with the ratio of the areas. Differences help only when they pull in the same direction.',
  listCases: () =>
    listCases({
      tarn: range(10000, 90000, 10000),
      wexley: range(10000, 90000, 10000),
      tarnArea: range(100, 900, 100),
      wexleyArea: range(100, 900, 100),
    }),
  getAnswer: ({ tarn, wexley, tarnArea, wexleyArea }) => tarn * wexleyArea > wexley * tarnArea,
  describeCase: ({ tarn, wexley, tarnArea, wexleyArea }) =>
    `Tarn ${formatNumber(tarn)} on ${formatNumber(tarnArea)} square miles with Wexley ${formatNumber(wexley)} on ${formatNumber(wexleyArea)}`,
  statements: {
    ratios: {
      text: 'Tarn has twice the population of Wexley and 1.5 times its land area.',
      holds: ({ tarn, wexley, tarnArea, wexleyArea }) =>
        tarn === 2 * wexley && tarnArea === 1.5 * wexleyArea,
      reason: "Tarn's density is 2/1.5 times Wexley's, which is greater.",
    },
    perPerson: {
      text: 'Tarn has less land per resident than Wexley has.',
      holds: ({ tarn, wexley, tarnArea, wexleyArea }) => tarnArea * wexley < wexleyArea * tarn,
      reason: 'Land per resident is the reciprocal of density, so Tarn is denser.',
    },
    morePeople: {
      text: 'Tarn has 20,000 more residents than Wexley.',
      holds: ({ tarn, wexley }) => tarn - wexley === 20000,
      reason: 'The areas are unknown.',
    },
    lessLand: {
      text: 'Tarn has less land than Wexley.',
      holds: ({ tarnArea, wexleyArea }) => tarnArea < wexleyArea,
      reason: 'The populations are unknown.',
    },
    moreLand: {
      text: 'Tarn has 100 more square miles of land than Wexley.',
      holds: ({ tarnArea, wexleyArea }) => tarnArea - wexleyArea === 100,
      reason: 'The populations are unknown.',
    },
  },
  variants: [
    { pair: ['ratios', 'morePeople'], key: 'A', difficulty: -0.7 },
    { pair: ['moreLand', 'perPerson'], key: 'B' },
    {
      pair: ['morePeople', 'lessLand'],
      key: 'C',
      difficulty: -1,
      together: 'More people on less land means a greater density.',
    },
    { pair: ['perPerson', 'ratios'], key: 'D' },
    {
      pair: ['moreLand', 'morePeople'],
      key: 'E',
      difficulty: -0.1,
      together: 'Either difference may be the larger in percent terms.',
    },
  ],
};
