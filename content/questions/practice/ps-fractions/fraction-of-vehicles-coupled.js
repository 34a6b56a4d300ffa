import { findRoot, formatFraction, lcm } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { tractors: [3, 4], trailers: [2, 5] },
    { tractors: [2, 3], trailers: [1, 4] },
    { tractors: [4, 5], trailers: [2, 7] },
    { tractors: [5, 6], trailers: [1, 3] },
    { tractors: [6, 7], trailers: [3, 8] },
  ],
  build({ tractors: [a, b], trailers: [c, d] }) {
    const pairs = lcm(a, c);
    const tractorCount = (pairs * b) / a;
    const trailerCount = (pairs * d) / c;
    const total = tractorCount + trailerCount;
    const answer = 1 - (2 * pairs) / total;
    return {
      stem: `A freight yard holds only tractors and trailers, some of them coupled in pairs of one tractor and one trailer. If ${a}/${b} of the tractors and ${c}/${d} of the trailers are coupled, what fraction of all the tractors and trailers in the yard are not coupled?`,
      answer,
      format: formatFraction,
      solution: `Coupled tractors and coupled trailers are equal in number, so match the numerators. With ${pairs} pairs there are ${tractorCount} tractors and ${trailerCount} trailers. Of these ${total} vehicles, ${2 * pairs} are coupled and ${total - 2 * pairs} are not, which is ${formatFraction(answer)}.`,
      distractors: [
        [
          1 - (a / b + c / d) / 2,
          'averages the two uncoupled fractions, as if tractors and trailers were equal in number.',
        ],
        [1 - answer, 'is the fraction that are coupled.'],
        [(1 - a / b) * (1 - c / d), 'multiplies the two uncoupled fractions.'],
        [(trailerCount - pairs) / total, 'counts only the uncoupled trailers.'],
        [(tractorCount - pairs) / total, 'counts only the uncoupled tractors.'],
        [1 - pairs / total, 'removes one vehicle for each pair instead of two.'],
      ],
    };
  },
  verify({ tractors: [a, b], trailers: [c, d] }) {
    const trailerCount = findRoot((count) => (count * c) / d - (100 * a) / b, 0, 1e4);
    return (100 * (1 - a / b) + trailerCount * (1 - c / d)) / (100 + trailerCount);
  },
};
