import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'A freight train traveled at a constant speed along a straight track. How many meters long is the train?',
  approach:
    'To pass a point, a train covers its own length. To clear a bridge or tunnel, it covers its length plus that of the structure.',
  listCases: () => listCases({ length: range(20, 900, 10), speed: range(4, 50) }),
  getAnswer: ({ length }) => length,
  describeCase: ({ length, speed }) =>
    `${formatNumber(length)} meters at ${formatNumber(speed)} meters per second`,
  statements: {
    ratio: {
      text: 'The train took 3 times as long to pass completely through a 400-meter tunnel as to pass a signal post.',
      holds: ({ length }) => length + 400 === 3 * length,
      reason: 'At one speed, L + 400 = 3L, so L = 200.',
    },
    twoStructures: {
      text: 'The train took twice as long to pass completely through a 400-meter tunnel as to cross a 100-meter bridge completely.',
      holds: ({ length }) => length + 400 === 2 * (length + 100),
      reason: 'From L + 400 = 2(L + 100), L = 200.',
    },
    post: {
      text: 'The train passed a signal post in 10 seconds.',
      holds: ({ length, speed }) => length === 10 * speed,
      reason: 'The speed is unknown.',
    },
    bridge: {
      text: 'The train crossed a 100-meter bridge completely in 15 seconds.',
      holds: ({ length, speed }) => length + 100 === 15 * speed,
      reason: 'This is one equation in length and speed.',
    },
    extra: {
      text: 'The train took 5 seconds longer to cross a 100-meter bridge completely than to pass a signal post.',
      holds: ({ speed }) => 100 === 5 * speed,
      reason: 'The extra 100 meters took 5 seconds, which gives the speed only.',
    },
    speed: {
      text: "The train's speed was 72 kilometers per hour.",
      holds: ({ speed }) => speed === 20,
      reason: 'No time is given.',
    },
  },
  variants: [
    {
      pair: ['ratio', 'speed'],
      key: 'A',
      difficulty: 1.3,
      trap: 'A ratio of times is a ratio of distances, so the speed is not needed.',
    },
    { pair: ['post', 'twoStructures'], key: 'B' },
    {
      pair: ['post', 'bridge'],
      key: 'C',
      difficulty: 0.8,
      together: 'The extra 100 meters took 5 seconds, so the speed is 20 and the length is 200.',
    },
    { pair: ['twoStructures', 'ratio'], key: 'D' },
    {
      pair: ['extra', 'speed'],
      key: 'E',
      difficulty: 1.5,
      together:
        'A speed of 72 kilometers per hour is 20 meters per second, so the statements say the same thing.',
    },
  ],
};
