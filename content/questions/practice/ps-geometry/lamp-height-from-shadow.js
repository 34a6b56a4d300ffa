import { drawDot, drawLabel, drawSegment, findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.3,
  variants: [
    { post: 6, shadow: 8, distance: 12 },
    { post: 4, shadow: 6, distance: 15 },
    { post: 5, shadow: 10, distance: 20 },
    { post: 6, shadow: 9, distance: 18 },
    { post: 8, shadow: 10, distance: 20 },
  ],
  build({ post, shadow, distance }) {
    const reach = shadow + distance;
    const answer = (post * reach) / shadow;
    return {
      figure: {
        alt: `A lamp pole and a post of height ${post} stand ${distance} apart. A ray from the lamp passes over the post and meets the ground ${shadow} beyond it.`,
        shapes: [
          drawSegment([0, 0], [reach, 0]),
          drawSegment([0, 0], [0, answer]),
          drawSegment([distance, 0], [distance, post]),
          drawSegment([0, answer], [reach, 0], { dashed: true }),
          drawDot([0, answer]),
          drawLabel(post, [distance, post / 2], 'w'),
          drawLabel(distance, [distance / 2, 0], 's'),
          drawLabel(shadow, [distance + shadow / 2, 0], 's'),
        ],
      },
      stem: `A vertical post ${post} feet tall stands on level ground ${distance} feet from the base of a vertical lamp pole. The lamp at the top of the pole gives the post a shadow ${shadow} feet long, as shown. How many feet tall is the pole?`,
      answer,
      solution: `The post and the pole form similar triangles that share the tip of the shadow. The pole's triangle has base ${distance} + ${shadow} = ${reach}. So height/${reach} = ${post}/${shadow}, and the height is ${answer} feet.`,
      distractors: [
        [
          (post * distance) / shadow,
          `uses ${distance} rather than ${reach} as the base of the large triangle.`,
        ],
        [
          (post * reach) / distance,
          `uses ${distance} rather than ${shadow} as the base of the small triangle.`,
        ],
        [reach, 'is the base of the large triangle, not its height.'],
        [post + distance, 'adds the extra distance to the height instead of scaling.'],
        [2 * post, 'assumes that the post stands halfway to the tip of the shadow.'],
      ],
    };
  },
  verify: ({ post, shadow, distance }) =>
    findRoot((height) => Math.atan2(height - post, distance) - Math.atan2(post, shadow), post, 100),
};
