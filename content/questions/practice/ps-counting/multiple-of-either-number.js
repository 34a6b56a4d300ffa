import { formatFraction, lcm, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { total: 60, first: 4, second: 6 },
    { total: 120, first: 6, second: 10 },
    { total: 72, first: 6, second: 8 },
    { total: 90, first: 6, second: 9 },
    { total: 100, first: 4, second: 10 },
  ],
  build({ total, first, second }) {
    const firstCount = total / first;
    const secondCount = total / second;
    const both = total / lcm(first, second);
    const either = firstCount + secondCount - both;
    return {
      stem: `Raffle tickets numbered 1 through ${total} are placed in a drum, and one is drawn at random. What is the probability that its number is a multiple of ${first}, a multiple of ${second}, or both?`,
      answer: either / total,
      format: formatFraction,
      solution: `There are ${firstCount} multiples of ${first} and ${secondCount} multiples of ${second}. The ${both} multiples of their least common multiple, ${lcm(first, second)}, are on both lists, so subtract them once. That leaves ${either} tickets out of ${total}, or ${formatFraction(either / total)}.`,
      distractors: [
        [(firstCount + secondCount) / total, 'counts the common multiples twice.'],
        [(either - both) / total, 'removes the common multiples altogether.'],
        [both / total, 'counts only the multiples of both numbers.'],
        [1 / first, `counts only the multiples of ${first}.`],
        [1 / (first * second), 'multiplies the two probabilities.'],
      ],
    };
  },
  verify: ({ total, first, second }) =>
    mean(range(1, total).map((ticket) => Number(ticket % first === 0 || ticket % second === 0))),
};
