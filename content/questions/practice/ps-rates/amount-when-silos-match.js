import { findRoot, formatNumber } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { high: 900, low: 300, drain: 20, fill: 10 },
    { high: 840, low: 120, drain: 24, fill: 6 },
    { high: 1000, low: 200, drain: 25, fill: 15 },
    { high: 720, low: 240, drain: 16, fill: 8 },
    { high: 1080, low: 360, drain: 36, fill: 24 },
  ],
  build({ high, low, drain, fill }) {
    const hours = (high - low) / (drain + fill);
    return {
      stem: `One silo holds ${formatNumber(high)} tons of grain and is being emptied at ${drain} tons per hour. Another holds ${low} tons and is being filled from a ship at ${fill} tons per hour. How many tons will each silo hold at the moment when they hold equal amounts?`,
      answer: low + fill * hours,
      solution: `The gap of ${high - low} tons closes from both sides, at ${drain} + ${fill} = ${drain + fill} tons per hour, so it takes ${hours} hours. By then the second silo holds ${low} + ${fill} × ${hours} = ${low + fill * hours} tons.`,
      distractors: [
        [(high + low) / 2, 'averages the two amounts, which needs equal rates.'],
        [low + drain * hours, "fills the second silo at the first silo's rate."],
        [fill * hours, 'is only the amount added to the second silo.'],
        [high - low, 'is the gap between the silos at the start.'],
        [2 * (low + fill * hours), 'is the amount in both silos together.'],
      ],
    };
  },
  verify: ({ high, low, drain, fill }) =>
    findRoot((tons) => (high - tons) / drain - (tons - low) / fill, low, high),
};
