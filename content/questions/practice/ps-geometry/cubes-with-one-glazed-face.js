import { countWhere, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { length: 5, width: 4, height: 3 },
    { length: 6, width: 5, height: 4 },
    { length: 6, width: 4, height: 3 },
    { length: 7, width: 5, height: 3 },
    { length: 7, width: 6, height: 4 },
  ],
  build({ length, width, height }) {
    const top = (length - 2) * (width - 2);
    const perLayer = 2 * (length - 2) + 2 * (width - 2);
    const answer = top + perLayer * (height - 1);
    return {
      stem: `A rectangular cake ${length} inches long, ${width} inches wide, and ${height} inches high is glazed on its top and four sides but not on its bottom. It is then cut into 1-inch cubes. How many of the cubes have glaze on exactly one face?`,
      answer,
      solution: `In the top layer, only the ${length - 2} × ${width - 2} = ${top} cubes away from the rim qualify. In each of the other ${height - 1} layers, the bottom one included, the ${perLayer} outer cubes that are not at corners qualify. The total is ${top} + ${height - 1} × ${perLayer} = ${answer}.`,
      distractors: [
        [2 * top + perLayer * (height - 2), 'treats the bottom as glazed too.'],
        [
          top + perLayer * (height - 2),
          'omits the bottom layer, whose outer cubes have just one glazed face.',
        ],
        [perLayer * (height - 1), 'counts the cubes on the sides but not those on top.'],
        [top * (height - 1), 'counts the cubes with no glaze.'],
        [perLayer + 4 * (height - 1), 'counts the cubes with exactly two glazed faces.'],
      ],
    };
  },
  verify: ({ length, width, height }) =>
    countWhere(
      listCases({ x: range(1, length), y: range(1, width), z: range(1, height) }),
      ({ x, y, z }) =>
        countWhere([x === 1, x === length, y === 1, y === width, z === height], Boolean) === 1,
    ),
};
