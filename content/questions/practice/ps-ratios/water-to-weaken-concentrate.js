import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: -0.5,
  variants: [
    { liters: 30, syrup: 2, water: 3, target: 4 },
    { liters: 24, syrup: 3, water: 5, target: 3 },
    { liters: 28, syrup: 2, water: 5, target: 6 },
    { liters: 40, syrup: 3, water: 7, target: 5 },
    { liters: 36, syrup: 4, water: 5, target: 3 },
  ],
  build({ liters, syrup, water, target }) {
    const unit = liters / (syrup + water);
    const syrupLiters = syrup * unit;
    const needed = target * syrupLiters;
    const answer = needed - water * unit;
    return {
      stem: `A dispenser holds ${liters} liters of a drink made of syrup and water in the ratio ${syrup} to ${water}. How many liters of water must be added to make the ratio of syrup to water 1 to ${target}?`,
      answer,
      solution: `The drink has ${syrupLiters} liters of syrup and ${water * unit} of water. The syrup does not change, so the new ratio needs ${target} × ${syrupLiters} = ${needed} liters of water. That is ${answer} more than there is now.`,
      distractors: [
        [needed, 'is the total amount of water in the new drink.'],
        [needed - liters, `makes the syrup 1/${target} of the whole drink.`],
        [needed + syrupLiters, 'is the volume of the new drink.'],
        [needed - syrupLiters, 'subtracts the syrup instead of the water already present.'],
        [syrupLiters, 'is the amount of syrup.'],
      ],
    };
  },
  verify: ({ liters, syrup, water, target }) =>
    findRoot(
      (added) => (liters * syrup) / (syrup + water) / (liters + added) - 1 / (1 + target),
      0,
      500,
    ),
};
