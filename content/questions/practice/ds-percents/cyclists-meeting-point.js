import {
  formatFraction,
  formatNumber,
  isClose,
  listCases,
  range,
} from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  stem: 'Anouk and Bertil started at the same time from opposite ends of a 60-kilometer trail and cycled toward each other at constant speeds. How far had Anouk cycled when they met?',
  approach:
    'They ride for the same time, so they split the 60 kilometers in the ratio of their speeds.',
  listCases: () => listCases({ anouk: range(4, 40), bertil: range(4, 40) }),
  getAnswer: ({ anouk, bertil }) => (60 * anouk) / (anouk + bertil),
  describeCase: ({ anouk, bertil }) =>
    `Anouk at ${formatNumber(anouk)} km/h with Bertil at ${formatNumber(bertil)} km/h`,
  format: formatFraction,
  statements: {
    ratio: {
      text: "Anouk's speed was 50 percent greater than Bertil's.",
      holds: ({ anouk, bertil }) => anouk === 1.5 * bertil,
      reason: 'The split is 3 to 2, so Anouk covers 36 kilometers.',
    },
    times: {
      text: 'Anouk would need 2/3 as much time as Bertil to cycle the whole trail.',
      holds: ({ anouk, bertil }) => isClose(60 / anouk, (2 / 3) * (60 / bertil)),
      reason: 'Her speed is 3/2 of his, so she covers 3/5 of 60, or 36 kilometers.',
    },
    gap: {
      text: 'Anouk cycled 6 kilometers per hour faster than Bertil.',
      holds: ({ anouk, bertil }) => anouk - bertil === 6,
      reason: 'A difference in speeds does not fix their ratio.',
    },
    meeting: {
      text: 'They met 2 hours after starting.',
      holds: ({ anouk, bertil }) => anouk + bertil === 30,
      reason: 'The speeds add to 30 kilometers per hour, in any split.',
    },
    halfway: {
      text: 'One hour after starting, they had not yet met and were 30 kilometers apart.',
      holds: ({ anouk, bertil }) => 60 - anouk - bertil === 30,
      reason: 'This gives only their combined speed.',
    },
  },
  variants: [
    {
      pair: ['ratio', 'meeting'],
      key: 'A',
      trap: 'The time would give the actual speeds, but their ratio is all you need.',
    },
    { pair: ['gap', 'times'], key: 'B', difficulty: 1 },
    {
      pair: ['gap', 'meeting'],
      key: 'C',
      difficulty: 0.3,
      together: 'In 2 hours Anouk rides 12 kilometers farther, so the split is 36 and 24.',
    },
    { pair: ['times', 'ratio'], key: 'D', difficulty: 1 },
    {
      pair: ['halfway', 'meeting'],
      key: 'E',
      difficulty: 0.5,
      together: 'Both say that the speeds add to 30.',
    },
  ],
};
