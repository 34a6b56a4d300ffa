import { formatNumber, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.9,
  stem: 'A jar filled with honey weighs 900 grams, including the jar itself. How many grams does the empty jar weigh?',
  approach: 'With jar j and honey h, j + h = 900. One more independent equation is enough.',
  listCases: () => range(10, 890, 10).map((jar) => ({ jar, honey: 900 - jar })),
  getAnswer: ({ jar }) => jar,
  describeCase: ({ honey }) => `${formatNumber(honey)} grams of honey`,
  statements: {
    half: {
      text: 'With half of the honey removed, the jar and its contents weigh 600 grams.',
      holds: ({ jar, honey }) => jar + honey / 2 === 600,
      reason: 'Half of the honey weighs 300, so the jar weighs 300.',
    },
    ratio: {
      text: 'The honey weighs twice as much as the empty jar.',
      holds: ({ jar, honey }) => honey === 2 * jar,
      reason: 'The jar is 1/3 of 900.',
    },
    three: {
      text: 'Three such filled jars weigh 2,700 grams.',
      holds: ({ jar, honey }) => 3 * (jar + honey) === 2700,
      reason: 'This only repeats the stem.',
    },
    floor: {
      text: 'The honey weighs at least 600 grams.',
      holds: ({ honey }) => honey >= 600,
      reason: 'The jar weighs at most 300.',
    },
    share: {
      text: 'The empty jar accounts for at least 1/3 of the total weight.',
      holds: ({ jar }) => 3 * jar >= 900,
      reason: 'The jar weighs at least 300.',
    },
  },
  variants: [
    { pair: ['half', 'three'], key: 'A', difficulty: -0.8 },
    { pair: ['floor', 'ratio'], key: 'B', difficulty: -1.3 },
    {
      pair: ['floor', 'share'],
      key: 'C',
      difficulty: 0.3,
      together: 'At most 300 and at least 300 means exactly 300.',
    },
    { pair: ['ratio', 'half'], key: 'D' },
    {
      pair: ['three', 'floor'],
      key: 'E',
      difficulty: -1.2,
      together: 'Any weight up to 300 grams fits.',
    },
  ],
};
