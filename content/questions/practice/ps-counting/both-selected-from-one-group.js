import { formatFraction, listCombinations, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { total: 10, group: 4 },
    { total: 8, group: 3 },
    { total: 9, group: 4 },
    { total: 12, group: 5 },
    { total: 10, group: 3 },
  ],
  build({ total, group }) {
    const answer = (group * (group - 1)) / (total * (total - 1));
    return {
      stem: `Of the ${total} finalists for a design award, ${group} are architects. If two different finalists are chosen at random to be interviewed, what is the probability that both are architects?`,
      answer,
      format: formatFraction,
      solution: `The first person chosen is an architect with probability ${group}/${total}. That leaves ${group - 1} architects among ${total - 1} finalists. Multiply the two stages: ${group}/${total} × ${group - 1}/${total - 1} = ${formatFraction(answer)}.`,
      distractors: [
        [(group / total) ** 2, 'allows the same person to be chosen twice.'],
        [group / total, 'is the probability for the first choice alone.'],
        [
          (group * (group - 1)) / total ** 2,
          'reduces the number of architects but not the number of finalists.',
        ],
        [
          (group - 1) / (total - 1),
          'is the probability for the second choice once the first is an architect.',
        ],
        [2 / total, 'divides the number chosen by the number of finalists.'],
      ],
    };
  },
  verify: ({ total, group }) =>
    mean(
      listCombinations(range(1, total), 2).map((pair) =>
        Number(pair.every((person) => person <= group)),
      ),
    ),
};
