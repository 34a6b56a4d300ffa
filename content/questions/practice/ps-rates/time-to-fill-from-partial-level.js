import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.8,
  variants: [
    { capacity: 800, numerator: 1, denominator: 4, inflow: 30, outflow: 10 },
    { capacity: 900, numerator: 1, denominator: 3, inflow: 30, outflow: 20 },
    { capacity: 480, numerator: 3, denominator: 8, inflow: 20, outflow: 10 },
    { capacity: 1200, numerator: 2, denominator: 5, inflow: 24, outflow: 12 },
    { capacity: 720, numerator: 1, denominator: 6, inflow: 25, outflow: 15 },
  ],
  build({ capacity, numerator, denominator, inflow, outflow }) {
    const present = (capacity * numerator) / denominator;
    const room = capacity - present;
    const net = inflow - outflow;
    return {
      stem: `A tank that holds ${formatNumber(capacity)} liters is ${numerator}/${denominator} full. Water flows in at ${inflow} liters per minute while a valve lets water out at ${outflow} liters per minute. In how many minutes will the tank be full?`,
      answer: room / net,
      solution: `The tank already holds ${present} liters, so it needs ${room} more. The level rises at the net rate, ${inflow} − ${outflow} = ${net} liters per minute, so filling takes ${room}/${net} = ${room / net} minutes.`,
      distractors: [
        [room / inflow, 'ignores the water that flows out.'],
        [room / (inflow + outflow), 'adds the two rates, although they work against each other.'],
        [present / net, 'uses the water already present instead of the space remaining.'],
        [capacity / net, 'starts from an empty tank.'],
      ],
    };
  },
  verify: ({ capacity, numerator, denominator, inflow, outflow }) =>
    range(1, 500).find(
      (minutes) =>
        (capacity * numerator) / denominator + inflow * minutes >= capacity + outflow * minutes,
    ),
};
