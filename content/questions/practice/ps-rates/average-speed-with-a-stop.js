import { formatCount, mean } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { firstHours: 3, firstSpeed: 50, secondHours: 1, secondSpeed: 30 },
    { firstHours: 2, firstSpeed: 45, secondHours: 3, secondSpeed: 70 },
    { firstHours: 1, firstSpeed: 30, secondHours: 3, secondSpeed: 70 },
    { firstHours: 2, firstSpeed: 70, secondHours: 1, secondSpeed: 40 },
    { firstHours: 4, firstSpeed: 65, secondHours: 1, secondSpeed: 40 },
  ],
  build({ firstHours, firstSpeed, secondHours, secondSpeed }) {
    const miles = firstHours * firstSpeed + secondHours * secondSpeed;
    const drivingHours = firstHours + secondHours;
    return {
      stem: `A bus traveled ${firstHours * firstSpeed} miles at ${firstSpeed} miles per hour, stopped for one hour, and then traveled ${secondHours * secondSpeed} miles at ${secondSpeed} miles per hour. What was its average speed, in miles per hour, for the whole journey, including the stop?`,
      answer: miles / (drivingHours + 1),
      solution: `Average speed is total distance over total time. The first leg took ${formatCount(firstHours, 'hour')} and the second took ${formatCount(secondHours, 'hour')}, so with the stop the journey lasted ${drivingHours + 1} hours. The average is ${miles}/${drivingHours + 1} = ${miles / (drivingHours + 1)}.`,
      distractors: [
        [miles / drivingHours, 'leaves the stop out of the total time.'],
        [(firstSpeed + secondSpeed) / 2, 'averages the two speeds without regard to time.'],
        [
          miles / (drivingHours - 1),
          'subtracts the stop from the driving time instead of adding it.',
        ],
        [Math.max(firstSpeed, secondSpeed), 'is the speed on the longer leg alone.'],
      ],
    };
  },
  verify: ({ firstHours, firstSpeed, secondHours, secondSpeed }) =>
    mean([...Array(firstHours).fill(firstSpeed), 0, ...Array(secondHours).fill(secondSpeed)]),
};
