import {
  binomial,
  formatFraction,
  listCombinations,
  mean,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { total: 10, faulty: 3 },
    { total: 8, faulty: 2 },
    { total: 9, faulty: 4 },
    { total: 12, faulty: 3 },
    { total: 10, faulty: 4 },
  ],
  build({ total, faulty }) {
    const sound = total - faulty;
    const neither = (sound * (sound - 1)) / (total * (total - 1));
    return {
      stem: `A carton holds ${total} smoke alarms, of which ${faulty} are faulty. An inspector selects 2 of the alarms at random, without replacement. What is the probability that at least one of the selected alarms is faulty?`,
      answer: 1 - neither,
      format: formatFraction,
      solution: `For "at least one," find the chance of none and subtract it from 1. Both alarms are sound with probability ${sound}/${total} × ${sound - 1}/${total - 1} = ${formatFraction(neither)}. So at least one is faulty with probability ${formatFraction(1 - neither)}.`,
      distractors: [
        [neither, 'is the probability that neither alarm is faulty.'],
        [
          (faulty * sound) / binomial(total, 2),
          'covers exactly one faulty alarm and omits the case of two.',
        ],
        [1 - (sound / total) ** 2, 'replaces the first alarm before drawing the second.'],
        [
          (2 * faulty) / total,
          "adds the two draws' chances and so counts two faulty alarms twice.",
        ],
        [binomial(faulty, 2) / binomial(total, 2), 'is the probability that both are faulty.'],
      ],
    };
  },
  verify: ({ total, faulty }) =>
    mean(
      listCombinations(range(1, total), 2).map((pair) =>
        Number(pair.some((alarm) => alarm <= faulty)),
      ),
    ),
};
