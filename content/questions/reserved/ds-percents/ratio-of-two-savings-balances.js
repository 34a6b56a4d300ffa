import { formatMoney, formatPercent, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0,
  stem: "Hana and Idris each have some money in savings. Hana's savings are what percent of Idris's savings?",
  approach:
    'With savings of h and d dollars, only the ratio h/d is needed. An equation with no constant term gives it.',
  listCases: () =>
    listCases({ hana: range(100, 1500, 50), idris: [100, 200, 400, 500, 800, 1000] }),
  getAnswer: ({ hana, idris }) => (100 * hana) / idris,
  format: formatPercent,
  describeCase: ({ hana, idris }) => `Hana ${formatMoney(hana)} with Idris ${formatMoney(idris)}`,
  statements: {
    percents: {
      text: "Thirty percent of Hana's savings is equal to 45 percent of Idris's savings.",
      holds: ({ hana, idris }) => 30 * hana === 45 * idris,
      reason: '30h = 45d gives h/d = 3/2, or 150%.',
    },
    gift: {
      text: 'If Hana gave 1/6 of her savings to Idris, the two would have equal savings.',
      holds: ({ hana, idris }) => 5 * hana === 6 * idris + hana,
      reason: '5h/6 = d + h/6 gives h/d = 3/2, or 150%.',
    },
    gap: {
      text: 'If Hana gave $100 of her savings to Idris, the two would have equal savings.',
      holds: ({ hana, idris }) => hana - 100 === idris + 100,
      reason: 'h − d = 200 is a difference, not a ratio.',
    },
    total: {
      text: 'Their savings total $1,000.',
      holds: ({ hana, idris }) => hana + idris === 1000,
      reason: 'The total can be split in any ratio.',
    },
  },
  variants: [
    { pair: ['total', 'percents'], key: 'B', difficulty: -0.2 },
    {
      pair: ['gap', 'total'],
      key: 'C',
      difficulty: -0.5,
      together: 'Hana has $600 and Idris has $400.',
    },
    { pair: ['gift', 'percents'], key: 'D', difficulty: 0.6 },
  ],
};
