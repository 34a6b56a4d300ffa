import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.4,
  stem: 'A trivia contest had 20 questions. A contestant gained 5 points for each right answer, lost 2 points for each wrong answer, and scored 0 for each question skipped. How many questions did Yevgenia answer correctly?',
  approach:
    'Her score is 5r − 2w, with r + w ≤ 20. Two more right and five more wrong leave a score unchanged, so see whether 20 questions leave room for that.',
  listCases: () =>
    listCases({ right: range(0, 20), wrong: range(0, 20) }).filter(
      ({ right, wrong }) => right + wrong <= 20,
    ),
  getAnswer: ({ right }) => right,
  describeCase: ({ right, wrong }) =>
    `${formatNumber(right)} right with ${formatNumber(wrong)} wrong`,
  statements: {
    high: {
      text: 'She scored 71 points.',
      holds: ({ right, wrong }) => 5 * right - 2 * wrong === 71,
      reason:
        'The smallest solution is 15 right and 2 wrong. The next, 17 and 7, needs 24 questions.',
    },
    missed: {
      text: 'She answered correctly 3 times as many questions as she missed or skipped.',
      holds: ({ right }) => right === 3 * (20 - right),
      reason: 'She was right on 3/4 of the 20 questions, or 15.',
    },
    low: {
      text: 'She scored 46 points.',
      holds: ({ right, wrong }) => 5 * right - 2 * wrong === 46,
      reason: 'Ten right and 2 wrong works, and there is room for 7 more answers.',
    },
    skipped: {
      text: 'She skipped more questions than she answered incorrectly.',
      holds: ({ right, wrong }) => 20 - right - wrong > wrong,
      reason: 'This gives no count.',
    },
    someSkipped: {
      text: 'She skipped at least 1 question.',
      holds: ({ right, wrong }) => right + wrong < 20,
      reason: 'This gives no count.',
    },
  },
  variants: [
    { pair: ['high', 'someSkipped'], key: 'A', difficulty: 1.5 },
    { pair: ['skipped', 'missed'], key: 'B', difficulty: 0.1 },
    {
      pair: ['low', 'skipped'],
      key: 'C',
      together:
        'The two ways to score 46 skip 8 questions and 1 question. Only the first skips more than it misses, so r = 10.',
    },
    { pair: ['missed', 'high'], key: 'D', difficulty: 1.5 },
    {
      pair: ['someSkipped', 'low'],
      key: 'E',
      difficulty: 1.3,
      together: 'The two ways to score 46 use 12 and 19 questions, so both include a skip.',
    },
  ],
};
