import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  variants: [
    { frames: 3, colors: 5, baskets: 2 },
    { frames: 4, colors: 6, baskets: 3 },
    { frames: 5, colors: 4, baskets: 2 },
    { frames: 3, colors: 7, baskets: 4 },
    { frames: 6, colors: 5, baskets: 3 },
  ],
  build({ frames, colors, baskets }) {
    return {
      stem: `A customer ordering a bicycle must choose one of ${frames} frames and one of ${colors} colors. The customer may also add one of ${baskets} baskets or may order no basket. How many different orders for one bicycle are possible?`,
      answer: frames * colors * (baskets + 1),
      solution: `Independent choices multiply. Ordering no basket is one more option, so the basket decision has ${baskets + 1} outcomes. That gives ${frames} × ${colors} × ${baskets + 1} = ${frames * colors * (baskets + 1)} different orders.`,
      distractors: [
        [frames * colors * baskets, 'leaves out the orders with no basket.'],
        [
          frames * colors * baskets + 1,
          'adds just one order with no basket, though every frame and color allows one.',
        ],
        [frames + colors + baskets + 1, 'adds the options instead of multiplying them.'],
        [frames * colors, 'counts only the orders with no basket.'],
      ],
    };
  },
  verify: ({ frames, colors, baskets }) =>
    listCases({ frame: range(1, frames), color: range(1, colors), basket: range(0, baskets) })
      .length,
};
