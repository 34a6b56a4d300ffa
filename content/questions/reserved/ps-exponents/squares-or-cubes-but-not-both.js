import { countWhere, formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.8,
  variants: [
    { root: 4, limit: '2¹²' },
    { root: 10, limit: '10⁶' },
    { root: 9, limit: '3¹²' },
  ],
  build({ root, limit }) {
    const squares = root ** 3;
    const cubes = root ** 2;
    return {
      stem: `How many of the integers from 1 to ${limit}, inclusive, are either the square of an integer or the cube of an integer, but not both?`,
      answer: squares + cubes - 2 * root,
      solution: `The square root of ${limit} is ${formatNumber(squares)} and its cube root is ${cubes}; these count the squares and the cubes. A number that is both is a sixth power, and there are ${root} of those. Remove them from each list: ${squares - root} + ${cubes - root} = ${formatNumber(squares + cubes - 2 * root)}.`,
      distractors: [
        [squares + cubes - root, 'still counts each sixth power once.'],
        [squares + cubes, 'counts each sixth power twice.'],
        [squares + cubes - 2, 'supposes that only 1 is both a square and a cube.'],
        [squares + cubes + root, 'adds the sixth powers instead of removing them.'],
      ],
    };
  },
  verify({ root }) {
    const squares = range(1, 1000).map((n) => n ** 2);
    const cubes = range(1, 100).map((n) => n ** 3);
    return countWhere(
      [...squares, ...cubes],
      (n) => n <= root ** 6 && squares.includes(n) !== cubes.includes(n),
    );
  },
};
