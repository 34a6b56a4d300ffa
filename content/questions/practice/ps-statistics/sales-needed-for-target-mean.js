import { findOnly, isClose, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { days: 4, current: 32, target: 35 },
    { days: 5, current: 46, target: 50 },
    { days: 6, current: 27, target: 30 },
    { days: 7, current: 58, target: 60 },
    { days: 9, current: 41, target: 44 },
  ],
  build({ days, current, target }) {
    const gap = target - current;
    return {
      stem: `A kiosk sold an average (arithmetic mean) of ${current} umbrellas per day over ${days} days. How many umbrellas must it sell on the next day to raise its average for all ${days + 1} days to ${target}?`,
      answer: target + days * gap,
      solution: `Each of the first ${days} days fell ${gap} short of the target on average, a shortfall of ${days * gap} in all. The next day must reach ${target} and also make up that shortfall: ${target} + ${days * gap} = ${target + days * gap}.`,
      distractors: [
        [target + gap, 'gives the new day as much weight as all the earlier days together.'],
        [current + days * gap, 'adds the shortfall to the old average instead of the new one.'],
        [target, 'meets the target for one day but leaves the earlier shortfall.'],
        [days * gap, 'is the shortfall alone.'],
      ],
    };
  },
  verify: ({ days, current, target }) =>
    findOnly(range(0, 200), (sold) => isClose(mean([...Array(days).fill(current), sold]), target)),
};
