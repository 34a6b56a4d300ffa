import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.2,
  stem: 'A tram traveled along a straight stretch of track at a constant speed. Was its speed greater than 15 meters per second? (1 kilometer = 1,000 meters)',
  approach:
    'Convert the threshold once: 15 meters per second is 900 meters per minute, or 54 kilometers per hour.',
  listCases: () => listCases({ speed: range(5, 30, 0.25) }),
  getAnswer: ({ speed }) => speed > 15,
  describeCase: ({ speed }) => `${speed} meters per second`,
  statements: {
    slow: {
      text: 'Its speed was less than 50 kilometers per hour.',
      holds: ({ speed }) => speed * 3.6 < 50,
      reason: 'This is below 54 kilometers per hour, so the answer is a definite no.',
    },
    time: {
      text: 'It took more than 40 seconds to travel half a kilometer.',
      holds: ({ speed }) => 500 / speed > 40,
      reason:
        'The speed was below 500/40 = 12.5 meters per second, so the answer is a definite no.',
    },
    floor: {
      text: 'Its speed was greater than 36 kilometers per hour.',
      holds: ({ speed }) => speed * 3.6 > 36,
      reason: 'This means only more than 10 meters per second.',
    },
    minute: {
      text: 'It traveled less than 1 kilometer per minute.',
      holds: ({ speed }) => speed * 60 < 1000,
      reason: 'The speed could be above or below 900 meters per minute.',
    },
  },
  variants: [
    { pair: ['slow', 'floor'], key: 'A' },
    { pair: ['minute', 'time'], key: 'B', difficulty: 0.6 },
    { pair: ['time', 'slow'], key: 'D', difficulty: 0.5 },
  ],
};
