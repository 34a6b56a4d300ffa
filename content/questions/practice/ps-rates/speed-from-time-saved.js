import { findOnly, formatCount, formatNumber, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { speed: 40, increase: 10, miles: 200 },
    { speed: 45, increase: 15, miles: 360 },
    { speed: 50, increase: 10, miles: 300 },
    { speed: 30, increase: 6, miles: 360 },
    { speed: 48, increase: 12, miles: 240 },
  ],
  build({ speed, increase, miles }) {
    const hours = miles / speed;
    const newHours = miles / (speed + increase);
    const saved = hours - newHours;
    return {
      stem: `A freight train covered ${miles} miles at a constant speed. If it had traveled ${increase} miles per hour faster, the trip would have taken ${formatCount(saved, 'hour')} less. What was the train's actual speed, in miles per hour?`,
      answer: speed,
      solution: `The condition ${miles}/v − ${miles}/(v + ${increase}) = ${saved} simplifies to v(v + ${increase}) = ${formatNumber(speed * (speed + increase))}. Look for two factors that differ by ${increase}: ${speed} and ${speed + increase}. As a check, the trip takes ${hours} hours at the first speed and ${newHours} at the second.`,
      distractors: [
        [speed + increase, 'is the faster, hypothetical speed.'],
        [speed - increase, `treats ${speed} as the faster speed and subtracts ${increase} again.`],
        [hours, 'is the actual time in hours, not the speed.'],
        [miles / increase, 'divides the distance by the increase in speed.'],
        [speed + increase / 2, 'is midway between the actual and hypothetical speeds.'],
      ],
    };
  },
  verify({ speed, increase, miles }) {
    const saved = miles / speed - miles / (speed + increase);
    return findOnly(range(1, 120), (candidate) =>
      isClose((candidate + increase) * (miles / candidate - saved), miles),
    );
  },
};
