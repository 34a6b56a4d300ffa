import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.2,
  variants: [
    { looms: 6, meters: 240, hours: 8, newMeters: 600, newHours: 4 },
    { looms: 4, meters: 180, hours: 9, newMeters: 450, newHours: 6 },
    { looms: 8, meters: 320, hours: 10, newMeters: 480, newHours: 5 },
    { looms: 6, meters: 270, hours: 15, newMeters: 540, newHours: 10 },
    { looms: 9, meters: 360, hours: 8, newMeters: 720, newHours: 6 },
  ],
  build({ looms, meters, hours, newMeters, newHours }) {
    const rate = meters / looms / hours;
    const answer = newMeters / rate / newHours;
    return {
      stem: `Running at the same constant rate, ${looms} identical looms weave a total of ${meters} meters of cloth in ${hours} hours. How many such looms are needed to weave ${newMeters} meters in ${newHours} hours?`,
      answer,
      solution: `One loom weaves ${meters} ÷ (${looms} × ${hours}) = ${rate} meters an hour, or ${rate * newHours} meters in ${newHours} hours. The order therefore needs ${newMeters}/${rate * newHours} = ${answer} looms.`,
      distractors: [
        [(looms * newMeters) / meters, 'allows for the larger order but not the shorter time.'],
        [(looms * hours) / newHours, 'allows for the shorter time but not the larger order.'],
        [answer - looms, 'is the number of looms to add, not the number needed.'],
        [newMeters / newHours, 'is the required output in meters per hour.'],
        [rate, "is one loom's output in meters per hour."],
        [newMeters / rate, 'is the number of loom-hours that the order takes.'],
      ],
    };
  },
  verify: ({ looms, meters, hours, newMeters, newHours }) =>
    findOnly(range(1, 100), (count) => count * newHours * meters === newMeters * looms * hours),
};
