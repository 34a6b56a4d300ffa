import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.1,
  variants: [
    { liters: 12, weak: 10, strong: 50, target: 20 },
    { liters: 30, weak: 15, strong: 40, target: 25 },
    { liters: 24, weak: 20, strong: 60, target: 30 },
    { liters: 60, weak: 5, strong: 50, target: 20 },
    { liters: 20, weak: 10, strong: 80, target: 30 },
  ],
  build({ liters, weak, strong, target }) {
    const shortfall = target - weak;
    const excess = strong - target;
    const answer = (liters * shortfall) / excess;
    return {
      stem: `A technician has ${liters} liters of a solution that is ${weak} percent glycol by volume. How many liters of a solution that is ${strong} percent glycol must she add to obtain a solution that is ${target} percent glycol?`,
      answer,
      solution: `Balance the distances from the target. Each weak liter is ${shortfall} points below ${target}%, and each strong liter is ${excess} points above. So ${excess}x = ${shortfall} × ${liters}, and x = ${answer} liters.`,
      distractors: [
        [(liters * excess) / shortfall, 'reverses the ratio of the two solutions.'],
        [liters + answer, 'is the volume of the final solution.'],
        [(liters * shortfall) / strong, 'forgets that the added liters also enlarge the total.'],
        [liters, 'uses equal volumes, which would give the midpoint of the two strengths.'],
        [(liters * target) / excess, 'ignores the glycol already in the weak solution.'],
      ],
    };
  },
  verify: ({ liters, weak, strong, target }) =>
    findRoot((added) => (liters * weak + added * strong) / (liters + added) - target, 0, 1000),
};
