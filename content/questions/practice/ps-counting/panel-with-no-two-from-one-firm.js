import {
  binomial,
  countWhere,
  factorial,
  formatPower,
  listCombinations,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { firms: 5, perFirm: 2, size: 3 },
    { firms: 6, perFirm: 2, size: 3 },
    { firms: 4, perFirm: 3, size: 3 },
    { firms: 6, perFirm: 2, size: 4 },
    { firms: 5, perFirm: 3, size: 3 },
  ],
  build({ firms, perFirm, size }) {
    const firmWays = binomial(firms, size);
    const answer = firmWays * perFirm ** size;
    const all = binomial(firms * perFirm, size);
    return {
      stem: `Each of ${firms} firms sends ${perFirm} delegates to a meeting. A working group of ${size} delegates is to be formed so that no two of its members come from the same firm. How many different working groups are possible?`,
      answer,
      solution: `Choose the firms first, then the people. The ${size} firms can be chosen in C(${firms}, ${size}) = ${firmWays} ways, and each supplies any one of its ${perFirm} delegates. That gives ${firmWays} × ${formatPower(perFirm, size)} = ${answer} groups.`,
      distractors: [
        [firmWays, 'chooses the firms but not the delegates.'],
        [firmWays * perFirm, 'chooses a delegate for only one of the firms.'],
        [all - answer, 'counts the groups that break the rule.'],
        [perFirm ** size, 'chooses the delegates but not the firms.'],
        [
          answer * factorial(size),
          'picks the members one by one and never divides out their order.',
        ],
        [all, 'ignores the rule about firms.'],
      ],
    };
  },
  verify: ({ firms, perFirm, size }) =>
    countWhere(
      listCombinations(range(1, firms * perFirm), size),
      (group) => new Set(group.map((delegate) => delegate % firms)).size === size,
    ),
};
