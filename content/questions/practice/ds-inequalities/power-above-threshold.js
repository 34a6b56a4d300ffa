import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  stem: 'A video had 5 views on day 0, and its total number of views doubled each day, reaching 5 × 2ⁿ on day n, where n is a positive integer. Did it have more than 600 views on day n?',
  approach: 'You need 2ⁿ > 120. Since 2⁶ = 64 and 2⁷ = 128, the question is whether n ≥ 7.',
  listCases: () => listCases({ n: range(1, 20) }),
  getAnswer: ({ n }) => 5 * 2 ** n > 600,
  describeCase: ({ n }) => `n = ${formatNumber(n)}`,
  statements: {
    floor: {
      text: 'It had more than 350 views on day n.',
      holds: ({ n }) => 5 * 2 ** n > 350,
      reason: 'The totals jump from 320 to 640, so more than 350 means at least 640.',
    },
    gain: {
      text: 'It gained more than 200 views from day n − 1 to day n.',
      holds: ({ n }) => 5 * 2 ** (n - 1) > 200,
      reason: 'The daily gains jump from 160 to 320, and a gain of 320 brings the total to 640.',
    },
    lowFloor: {
      text: 'It had more than 300 views on day n.',
      holds: ({ n }) => 5 * 2 ** n > 300,
      reason: 'This gives n ≥ 6.',
    },
    odd: {
      text: 'n is odd.',
      holds: ({ n }) => n % 2 === 1,
      reason: 'Odd numbers lie on both sides of 7.',
    },
    ceiling: {
      text: 'It had fewer than 2,000 views on day n + 1.',
      holds: ({ n }) => 5 * 2 ** (n + 1) < 2000,
      reason: 'It had fewer than 1,000 on day n, so n ≤ 7.',
    },
  },
  variants: [
    {
      pair: ['floor', 'ceiling'],
      key: 'A',
      trap: 'A bound below 600 is enough because no total falls between it and 600.',
    },
    { pair: ['lowFloor', 'gain'], key: 'B', difficulty: 1.1 },
    {
      pair: ['lowFloor', 'odd'],
      key: 'C',
      difficulty: 0.3,
      together: 'An odd n of at least 6 is at least 7.',
    },
    { pair: ['gain', 'floor'], key: 'D', difficulty: 1.2 },
    {
      pair: ['ceiling', 'lowFloor'],
      key: 'E',
      difficulty: 0.5,
      together: 'Both n = 6 and n = 7 remain.',
    },
  ],
};
