import { formatFraction, formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  stem: "A cook mixed a brine that is 4 percent salt by weight with a brine that is 16 percent salt by weight. What fraction of the mixture's weight came from the stronger brine?",
  approach:
    'The strength of a mixture fixes the ratio of its parts, and the ratio fixes the strength. No actual weights are needed.',
  listCases: () => listCases({ weak: range(0.5, 30, 0.5), strong: range(0.5, 30, 0.5) }),
  getAnswer: ({ weak, strong }) => strong / (weak + strong),
  describeCase: ({ weak, strong }) =>
    `${formatNumber(weak)} kg weak with ${formatNumber(strong)} kg strong`,
  format: formatFraction,
  statements: {
    strength: {
      text: 'The mixture is 7 percent salt by weight.',
      holds: ({ weak, strong }) => 4 * weak + 16 * strong === 7 * (weak + strong),
      reason: 'Seven is 3/12 of the way from 4 to 16, so the stronger brine is 1/4 of the mixture.',
    },
    saltRatio: {
      text: 'The stronger brine supplied 4/3 as much salt as the weaker brine.',
      holds: ({ weak, strong }) => 3 * 16 * strong === 4 * 4 * weak,
      reason:
        'It is 4 times as salty, so it weighed 1/3 as much as the weaker brine: 1/4 of the total.',
    },
    total: {
      text: 'The mixture weighs 12 kilograms.',
      holds: ({ weak, strong }) => weak + strong === 12,
      reason: 'The total can be split in any way.',
    },
    gap: {
      text: 'The cook used 6 kilograms more of the weaker brine than of the stronger.',
      holds: ({ weak, strong }) => weak - strong === 6,
      reason: 'A difference does not fix a ratio.',
    },
    bound: {
      text: 'The mixture is less than 10 percent salt by weight.',
      holds: ({ weak, strong }) => 4 * weak + 16 * strong < 10 * (weak + strong),
      reason: 'This shows only that the fraction is below 1/2.',
    },
  },
  variants: [
    {
      pair: ['strength', 'total'],
      key: 'A',
      trap: 'The total weight would matter only if the question asked for kilograms.',
    },
    { pair: ['gap', 'saltRatio'], key: 'B', difficulty: 1 },
    {
      pair: ['total', 'gap'],
      key: 'C',
      difficulty: -0.4,
      together: 'The weights are 9 and 3 kilograms, so the fraction is 1/4.',
    },
    { pair: ['saltRatio', 'strength'], key: 'D', difficulty: 1 },
    {
      pair: ['bound', 'total'],
      key: 'E',
      difficulty: 0.1,
      together: 'The stronger brine can weigh anything under 6 kilograms.',
    },
  ],
};
