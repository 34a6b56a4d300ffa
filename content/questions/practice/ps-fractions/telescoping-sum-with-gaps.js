import { formatFraction, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  variants: [
    { first: 3, gap: 2, last: 21 },
    { first: 2, gap: 3, last: 32 },
    { first: 5, gap: 2, last: 25 },
    { first: 4, gap: 3, last: 40 },
    { first: 3, gap: 4, last: 39 },
  ],
  build({ first, gap, last }) {
    const difference = 1 / first - 1 / last;
    const answer = difference / gap;
    return {
      stem: `For each number k in the list ${first}, ${first + gap}, ${first + 2 * gap}, …, ${last - gap}, in which consecutive numbers differ by ${gap}, the fraction \\( \\frac{1}{k(k+${gap})} \\) is formed. What is the sum of all these fractions?`,
      answer,
      format: formatFraction,
      solution: `Since 1/k − 1/(k + ${gap}) has numerator ${gap} over the denominator k(k + ${gap}), each fraction is 1/${gap} of such a difference. When the differences are added, all the middle terms cancel, leaving 1/${first} − 1/${last} = ${formatFraction(difference)}. Dividing by ${gap} gives ${formatFraction(answer)}.`,
      distractors: [
        [difference, `cancels the middle terms but forgets to divide by ${gap}.`],
        [(1 / first + 1 / last) / gap, 'adds the two surviving terms instead of subtracting.'],
        [1 / (first * gap), 'lets the final term cancel too.'],
        [difference * gap, `multiplies by ${gap} instead of dividing.`],
      ],
    };
  },
  verify: ({ first, gap, last }) =>
    sum(range(first, last - gap, gap).map((k) => 1 / (k * (k + gap)))),
};
