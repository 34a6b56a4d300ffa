import { range } from '@ascentile/content/authoring';

const formatClock = (minutes) =>
  `${((Math.floor(minutes / 60) - 1) % 12) + 1}:${String(minutes % 60).padStart(2, '0')} ${minutes < 720 ? 'a.m.' : 'p.m.'}`;

export default {
  difficulty: -0.7,
  variants: [
    { startHour: 9, miles: 135, speed: 60, rest: 20 },
    { startHour: 8, miles: 110, speed: 40, rest: 30 },
    { startHour: 10, miles: 120, speed: 50, rest: 25 },
    { startHour: 7, miles: 175, speed: 50, rest: 45 },
    { startHour: 9, miles: 108, speed: 45, rest: 15 },
  ],
  build({ startHour, miles, speed, rest }) {
    const start = 60 * startHour;
    const hours = miles / speed;
    const driving = (60 * miles) / speed;
    const wholeMinutes = 60 * Math.floor(hours);
    const hundredths = Math.round(100 * (hours % 1));
    return {
      stem: `A coach left a depot at ${formatClock(start)} for a town ${miles} miles away in the same time zone. It averaged ${speed} miles per hour while moving and made one stop, which lasted ${rest} minutes. At what time did it reach the town?`,
      answer: start + driving + rest,
      format: formatClock,
      solution: `Driving took ${miles}/${speed} = ${hours} hours, which is ${Math.floor(hours)} hours ${driving % 60} minutes. Without a stop the coach would have arrived at ${formatClock(start + driving)}, so with the ${rest}-minute stop it arrived at ${formatClock(start + driving + rest)}`,
      distractors: [
        [start + driving, 'leaves out the stop.'],
        [
          start + wholeMinutes + hundredths + rest,
          `reads ${hours} hours as ${Math.floor(hours)} hours ${hundredths} minutes.`,
        ],
        [
          start + wholeMinutes + 60 + rest,
          'rounds the driving time up to a whole number of hours.',
        ],
        [start + driving - rest, 'subtracts the stop instead of adding it.'],
        [start + wholeMinutes + rest, 'drops the fraction of an hour from the driving time.'],
      ],
    };
  },
  verify: ({ startHour, miles, speed, rest }) =>
    range(60 * startHour, 1440).find(
      (minute) => (minute - 60 * startHour - rest) * speed >= 60 * miles,
    ),
};
