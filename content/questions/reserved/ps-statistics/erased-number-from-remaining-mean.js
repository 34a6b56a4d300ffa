import {
  findOnly,
  formatFraction,
  isClose,
  listCases,
  mean,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 2.4,
  variants: [
    { last: 27, erased: 8 },
    { last: 35, erased: 10 },
    { last: 23, erased: 18 },
  ],
  build({ last, erased }) {
    const total = (last * (last + 1)) / 2;
    const average = (total - erased) / (last - 1);
    return {
      stem: `The integers from 1 to n, inclusive, were written on a board, and then one of them was erased. If the average (arithmetic mean) of the remaining integers is ${formatFraction(average)}, which integer was erased?`,
      answer: erased,
      solution: `The remaining sum is an integer, so n − 1 is a multiple of ${(last - 1) / 2}. Erasing one number moves the mean, (n + 1)/2, by at most 1/2, and the new mean is close to ${Math.round(average)}; so n − 1 = ${last - 1}. The sum fell from ${total} to ${total - erased}, a drop of ${erased}.`,
      distractors: [
        [last, 'is n, the greatest integer written.'],
        [last - 1, 'is the number of integers that remain.'],
        [(last + 1) / 2, 'is the original mean, whose removal would change nothing.'],
        [last + 1 - erased, 'would move the mean equally far in the opposite direction.'],
        [(last - 1) / 2, 'is only the denominator of the new mean.'],
      ],
    };
  },
  verify({ last, erased }) {
    const average = mean(range(1, last).filter((n) => n !== erased));
    return findOnly(
      listCases({ n: range(2, 70), k: range(1, 70) }),
      ({ n, k }) => k <= n && isClose(((n * (n + 1)) / 2 - k) / (n - 1), average),
    ).k;
  },
};
