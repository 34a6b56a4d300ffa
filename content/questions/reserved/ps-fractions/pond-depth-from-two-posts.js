import {
  findOnly,
  formatFraction,
  formatNumber,
  isClose,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { first: 3, second: 5, total: 330 },
    { first: 4, second: 7, total: 450 },
    { first: 3, second: 4, total: 204 },
  ],
  build({ first, second, total }) {
    const firstScale = first / (first - 1);
    const secondScale = second / (second - 1);
    const depth = total / (firstScale + secondScale);
    return {
      stem: `Two posts stand upright on the level floor of a pool. Exactly 1/${first} of one post and 1/${second} of the other are above the water. If the lengths of the posts total ${total} centimeters, how many centimeters deep is the water?`,
      answer: depth,
      solution: `Both submerged parts equal the depth d. Since d is ${first - 1}/${first} of one post and ${second - 1}/${second} of the other, the posts measure (${formatFraction(firstScale)})d and (${formatFraction(secondScale)})d. So (${formatFraction(firstScale + secondScale)})d = ${total}, and d = ${formatNumber(depth)}.`,
      distractors: [
        [depth * secondScale, 'is the length of the shorter post.'],
        [depth * firstScale, 'is the length of the longer post.'],
        [total / 2, 'is the average length of the posts, dry parts included.'],
        [2 * depth, 'adds the submerged parts of both posts.'],
      ],
    };
  },
  verify({ first, second, total }) {
    const post = findOnly(range(1, total), (length) =>
      isClose(length - length / first, (total - length) * (1 - 1 / second)),
    );
    return post - post / first;
  },
};
