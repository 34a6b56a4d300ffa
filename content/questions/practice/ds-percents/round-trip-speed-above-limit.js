import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.7,
  stem: "A courier drove from a depot to an airport at one constant speed and returned by the same route at another. Was the courier's average speed for the round trip greater than 40 miles per hour?",
  approach:
    'Average speed is total distance over total time. For equal distances it lies between the two speeds, at or below their simple average, and below twice the slower speed.',
  listCases: () => listCases({ out: range(5, 120), back: range(5, 120) }),
  getAnswer: ({ out, back }) => 2 * out * back > 40 * (out + back),
  describeCase: ({ out, back }) =>
    `${formatNumber(out)} mph out with ${formatNumber(back)} mph back`,
  statements: {
    slowOut: {
      text: 'The speed to the airport was 20 miles per hour.',
      holds: ({ out }) => out === 20,
      reason:
        'The first leg alone used all the time that a 40 mph round trip allows: a definite no.',
    },
    meanSpeed: {
      text: 'The sum of the two speeds was 78 miles per hour.',
      holds: ({ out, back }) => out + back === 78,
      reason: 'The simple average is 39, and the true average cannot be higher: a definite no.',
    },
    moderateOut: {
      text: 'The speed to the airport was 30 miles per hour.',
      holds: ({ out }) => out === 30,
      reason: 'The average tops 40 only if the return speed tops 60.',
    },
    fastBack: {
      text: 'The return speed was greater than 60 miles per hour.',
      holds: ({ back }) => back > 60,
      reason: 'A slow first leg can cancel any return speed.',
    },
    moderateBack: {
      text: 'The return speed was greater than 50 miles per hour.',
      holds: ({ back }) => back > 50,
      reason: 'The first leg could have been very slow or fast.',
    },
  },
  variants: [
    {
      pair: ['slowOut', 'fastBack'],
      key: 'A',
      difficulty: 1.9,
      trap: 'The return speed looks necessary, but no speed can win back time already spent.',
    },
    { pair: ['moderateBack', 'meanSpeed'], key: 'B' },
    {
      pair: ['moderateOut', 'fastBack'],
      key: 'C',
      difficulty: 1.2,
      together:
        'On a 60-mile route the legs take 2 hours and under 1 hour, so 120 miles take under 3 hours: yes.',
    },
    { pair: ['meanSpeed', 'slowOut'], key: 'D', difficulty: 2.2 },
    {
      pair: ['moderateBack', 'moderateOut'],
      key: 'E',
      difficulty: 1.5,
      together:
        'Speeds of 30 and 50 average to 40 only over equal times. Here the return speed would have to exceed 60.',
    },
  ],
};
