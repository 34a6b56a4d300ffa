import { formatPercent, mean } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { first: 200, firstRate: 90, second: 300, secondRate: 70 },
    { first: 150, firstRate: 60, second: 450, secondRate: 80 },
    { first: 400, firstRate: 85, second: 100, secondRate: 65 },
    { first: 120, firstRate: 95, second: 280, secondRate: 75 },
    { first: 350, firstRate: 80, second: 150, secondRate: 50 },
  ],
  build({ first, firstRate, second, secondRate }) {
    const firstCount = (first * firstRate) / 100;
    const secondCount = (second * secondRate) / 100;
    const total = first + second;
    const answer = (100 * (firstCount + secondCount)) / total;
    return {
      stem: `Last month ${firstRate} percent of a railroad's ${first} express trains and ${secondRate} percent of its ${second} local trains arrived on time. What percent of these ${total} trains arrived on time?`,
      answer,
      format: formatPercent,
      solution: `Percents of different totals cannot simply be averaged, so count the trains. On time were ${firstCount} express trains and ${secondCount} local trains. That is ${firstCount + secondCount} of ${total}, or ${formatPercent(answer)}.`,
      distractors: [
        [(firstRate + secondRate) / 2, 'averages the two percents without weighting them.'],
        [firstRate + secondRate - answer, 'weights each percent by the other group’s size.'],
        [100 - answer, 'is the percent that arrived late.'],
        [(100 * firstCount) / total, 'counts only the express trains that were on time.'],
        [(100 * secondCount) / total, 'counts only the local trains that were on time.'],
      ],
    };
  },
  verify: ({ first, firstRate, second, secondRate }) =>
    mean([...Array(first).fill(firstRate), ...Array(second).fill(secondRate)]),
};
