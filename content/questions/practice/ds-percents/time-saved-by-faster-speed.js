import { formatNumber, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  stem: 'Marisol drove to a conference at a constant speed. How many minutes would she have saved by driving the same route 25 percent faster?',
  approach:
    'At 5/4 of the speed, the trip takes 4/5 of the time. She would save 1/5 of her actual time, so that time is all you need.',
  listCases: () => listCases({ speed: range(20, 120, 5), minutes: range(20, 300, 5) }),
  getAnswer: ({ minutes }) => minutes / 5,
  describeCase: ({ speed, minutes }) =>
    `${formatNumber(minutes)} minutes at ${formatNumber(speed)} km/h`,
  statements: {
    time: {
      text: 'The drive took 2 hours.',
      holds: ({ minutes }) => minutes === 120,
      reason: 'She would save 1/5 of 120, or 24 minutes.',
    },
    slower: {
      text: 'Driving 25 percent slower would have added 40 minutes.',
      holds: ({ minutes }) => isClose(minutes / 0.75 - minutes, 40),
      reason:
        'At 3/4 of the speed the time grows by 1/3, so the drive took 120 minutes and she would save 24.',
    },
    speed: {
      text: 'She drove at 80 kilometers per hour.',
      holds: ({ speed }) => speed === 80,
      reason: 'The distance is unknown.',
    },
    distance: {
      text: 'The route is 160 kilometers long.',
      holds: ({ speed, minutes }) => speed * minutes === 9600,
      reason: 'The speed is unknown.',
    },
    increase: {
      text: 'Driving 25 percent faster would have meant driving 20 kilometers per hour faster.',
      holds: ({ speed }) => speed / 4 === 20,
      reason: 'This gives a speed of 80 but no distance.',
    },
  },
  variants: [
    {
      pair: ['time', 'speed'],
      key: 'A',
      trap: 'The speed seems necessary, but the saving is a fixed fraction of the time.',
    },
    { pair: ['distance', 'slower'], key: 'B', difficulty: 1.6 },
    {
      pair: ['increase', 'distance'],
      key: 'C',
      difficulty: 0.3,
      together: 'The drive took 160/80 = 2 hours, so she would save 24 minutes.',
    },
    { pair: ['slower', 'time'], key: 'D', difficulty: 1.6 },
    {
      pair: ['speed', 'increase'],
      key: 'E',
      difficulty: 0.3,
      together: 'Both give only the speed.',
    },
  ],
};
