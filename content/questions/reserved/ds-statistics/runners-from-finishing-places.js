import { listCases, median, range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  stem: 'Ivo ran in a race in which every runner finished and no two runners had the same time. How many runners were in the race?',
  approach:
    'The total is the number ahead of any one runner, plus the number behind, plus that runner.',
  listCases: () => listCases({ ahead: range(1, 25), behind: range(1, 25) }),
  getAnswer: ({ ahead, behind }) => ahead + behind + 1,
  describeCase: ({ ahead, behind }) => `${ahead} ahead of Ivo with ${behind} behind`,
  statements: {
    bothEnds: {
      text: "Ivo's time was both the 8th fastest and the 12th slowest.",
      holds: ({ ahead, behind }) => ahead === 7 && behind === 11,
      reason: 'There were 7 + 1 + 11 = 19 runners.',
    },
    middle: {
      text: 'The 10th-fastest time was equal to the median of all the times.',
      holds: ({ ahead, behind }) => median(range(1, ahead + behind + 1)) === 10,
      reason: 'Nine times lie below the median, so nine lie above it, making 19.',
    },
    ahead: {
      text: 'Exactly 7 runners finished ahead of Ivo.',
      holds: ({ ahead }) => ahead === 7,
      reason: 'The number behind him is unknown.',
    },
    faster: {
      text: "Ivo's time was faster than the median time.",
      holds: ({ ahead, behind }) => ahead < behind,
      reason: 'This shows only that more runners were behind him than ahead.',
    },
  },
  variants: [
    { pair: ['bothEnds', 'faster'], key: 'A', difficulty: -1.2 },
    { pair: ['ahead', 'middle'], key: 'B', difficulty: 0.2 },
    { pair: ['middle', 'bothEnds'], key: 'D', difficulty: 0.3 },
  ],
};
