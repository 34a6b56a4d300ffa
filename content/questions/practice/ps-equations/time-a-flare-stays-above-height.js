import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.6,
  variants: [
    { speed: 40, start: 10, height: 70 },
    { speed: 45, start: 20, height: 90 },
    { speed: 50, start: 15, height: 120 },
    { speed: 55, start: 10, height: 130 },
    { speed: 60, start: 25, height: 125 },
  ],
  build({ speed, start, height }) {
    const total = speed / 5;
    const product = (height - start) / 5;
    const answer = Math.sqrt(total ** 2 - 4 * product);
    const rising = (total - answer) / 2;
    const falling = rising + answer;
    return {
      stem: `The height of a signal flare t seconds after it is fired from a cliff is ${start} + ${speed}t − 5t² meters above the sea. For how many seconds is the flare at least ${height} meters above the sea?`,
      answer,
      solution: `Set the height equal to ${height} and divide by −5 to get t² − ${total}t + ${product} = 0, or (t − ${rising})(t − ${falling}) = 0. The flare passes that height going up at t = ${rising} and coming down at t = ${falling}, and it is higher for the ${answer} seconds between.`,
      distractors: [
        [falling, 'is the time at which the flare drops below that height.'],
        [
          answer + 1,
          `counts the whole numbers from ${rising} to ${falling} instead of the time between them.`,
        ],
        [total, 'adds the two times instead of subtracting.'],
        [product, 'multiplies the two times.'],
      ],
    };
  },
  verify({ speed, start, height }) {
    const getClearance = (t) => start + speed * t - 5 * t * t - height;
    return findRoot(getClearance, speed / 10, 100) - findRoot(getClearance, 0, speed / 10);
  },
};
