import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  stem: 'Liesel left home at 8:00 a.m., walked to a tram stop, and then traveled to her office. Did she arrive before 8:45 a.m. that day?',
  approach: 'The question is whether the two stages together took less than 45 minutes.',
  listCases: () => listCases({ walk: range(2, 40), ride: range(5, 70) }),
  getAnswer: ({ walk, ride }) => walk + ride < 45,
  describeCase: ({ walk, ride }) =>
    `stages of ${formatNumber(walk)} and ${formatNumber(ride)} minutes`,
  statements: {
    fraction: {
      text: 'The whole journey took less than 2/3 of an hour.',
      holds: ({ walk, ride }) => walk + ride < 40,
      reason: 'Two thirds of an hour is 40 minutes.',
    },
    slower: {
      text: 'If the journey had taken twice as long, she would still have arrived before 9:20 a.m.',
      holds: ({ walk, ride }) => 2 * (walk + ride) < 80,
      reason: 'Twice the journey is under 80 minutes, so it took under 40.',
    },
    walk: {
      text: 'The walk took less than 10 minutes.',
      holds: ({ walk }) => walk < 10,
      reason: 'The rest of the journey is unknown.',
    },
    ratio: {
      text: 'The rest of the journey took 3 times as long as the walk.',
      holds: ({ walk, ride }) => ride === 3 * walk,
      reason: 'No time is given.',
    },
    ride: {
      text: 'The rest of the journey, after the walk, took more than 25 minutes.',
      holds: ({ ride }) => ride > 25,
      reason: 'This sets no ceiling.',
    },
  },
  variants: [
    { pair: ['fraction', 'walk'], key: 'A', difficulty: -1.6 },
    { pair: ['ride', 'slower'], key: 'B', difficulty: -0.9 },
    {
      pair: ['walk', 'ratio'],
      key: 'C',
      difficulty: -0.9,
      together: 'The journey took less than 4 × 10 = 40 minutes.',
    },
    { pair: ['slower', 'fraction'], key: 'D' },
    {
      pair: ['ride', 'walk'],
      key: 'E',
      difficulty: -1.3,
      together: 'The second stage could be of any length above 25 minutes.',
    },
  ],
};
