import { formatPower } from '@ascentile/content/authoring';

export default {
  difficulty: -0.6,
  variants: [
    { factor: 2, step: 3, low: 9, high: 24 },
    { factor: 3, step: 2, low: 4, high: 12 },
    { factor: 2, step: 5, low: 10, high: 40 },
  ],
  build({ factor, step, low, high }) {
    const steps = (high - low) / step;
    return {
      stem: `On a certain amplifier, the output power is multiplied by ${factor} each time the dial setting is increased by ${step}. The power at a setting of ${high} is how many times the power at a setting of ${low}?`,
      answer: factor ** steps,
      solution: `The setting rises by ${high - low}, which is ${steps} increases of ${step}. Each multiplies the power by ${factor}, so together they multiply it by ${formatPower(factor, steps)} = ${factor ** steps}.`,
      distractors: [
        [
          factor * steps,
          'multiplies the factor by the number of increases instead of raising it to that power.',
        ],
        [factor * (high - low), 'multiplies the change in the setting by the factor.'],
        [high - low, 'is only the change in the setting.'],
        [steps, 'is the number of increases.'],
      ],
    };
  },
  verify({ factor, step, low, high }) {
    let power = 1;
    for (let setting = low; setting < high; setting += step) power *= factor;
    return power;
  },
};
