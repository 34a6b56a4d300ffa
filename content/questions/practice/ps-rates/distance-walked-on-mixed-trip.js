import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { walkSpeed: 4, rideSpeed: 16, walkHours: 1.5, rideHours: 2.5 },
    { walkSpeed: 3, rideSpeed: 15, walkHours: 2, rideHours: 3 },
    { walkSpeed: 4, rideSpeed: 12, walkHours: 0.5, rideHours: 2.5 },
    { walkSpeed: 5, rideSpeed: 20, walkHours: 1.2, rideHours: 2.8 },
    { walkSpeed: 4, rideSpeed: 18, walkHours: 1.5, rideHours: 3.5 },
  ],
  build({ walkSpeed, rideSpeed, walkHours, rideHours }) {
    const hours = walkHours + rideHours;
    const walked = walkSpeed * walkHours;
    const total = walked + rideSpeed * rideHours;
    return {
      stem: `Marisol cycled at ${rideSpeed} kilometers per hour until her chain broke and then walked the rest of the way at ${walkSpeed} kilometers per hour. If she covered ${total} kilometers in a total of ${hours} hours, how many kilometers did she walk?`,
      answer: walked,
      solution: `Cycling for all ${hours} hours would have covered ${rideSpeed * hours} kilometers, which is ${rideSpeed * hours - total} too many. Each hour of walking loses ${rideSpeed - walkSpeed} kilometers, so she walked for ${walkHours} hours. At ${walkSpeed} kilometers per hour, that is ${walked} kilometers.`,
      distractors: [
        [total - walked, 'is the distance that she cycled.'],
        [rideSpeed * hours - total, 'is the distance lost by walking, not the distance walked.'],
        [(walkSpeed * hours) / 2, 'assumes that she walked for half of the time.'],
        [total / 2, 'assumes that she walked half of the distance.'],
        [walkHours, 'is the number of hours that she walked.'],
        [walkSpeed * hours, 'has her walk for the whole time.'],
      ],
    };
  },
  verify({ walkSpeed, rideSpeed, walkHours, rideHours }) {
    const total = walkSpeed * walkHours + rideSpeed * rideHours;
    return findRoot(
      (distance) => distance / walkSpeed + (total - distance) / rideSpeed - walkHours - rideHours,
      0,
      total,
    );
  },
};
