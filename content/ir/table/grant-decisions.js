const matchesDecisions = (rows, isFunded) =>
  rows.every((row) => isFunded(row) === (row.funded === 'Yes'));

export default {
  difficulty: 0.7,
  intro:
    'A foundation considered eight projects. The table shows each project’s review score, the amount it requested in thousands of dollars, its number of partner organizations, and whether it was funded.',
  columns: {
    name: 'Project',
    score: 'Score',
    request: 'Request',
    partners: 'Partners',
    funded: 'Funded',
  },
  rows: [
    ['J', 82, 40, 1, 'Yes'],
    ['K', 74, 25, 3, 'Yes'],
    ['L', 88, 90, 2, 'No'],
    ['M', 69, 20, 4, 'No'],
    ['N', 91, 55, 0, 'Yes'],
    ['P', 77, 70, 3, 'No'],
    ['Q', 72, 60, 2, 'Yes'],
    ['R', 65, 35, 1, 'No'],
  ],
  stem: 'For each rule, select Yes if following it would have produced all eight decisions. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'A rule must pass two tests: every funded project meets it, and no rejected project does. All four funded projects meet all three rules, so the rejected projects decide.',
  parts: [
    {
      text: 'Fund exactly those projects that request less than $65,000 and have at most 3 partners.',
      answer: 'No',
      reason: 'R requested $35,000 and has 1 partner, yet it was rejected.',
      compute: (rows) =>
        matchesDecisions(rows, ({ request, partners }) => request < 65 && partners <= 3),
    },
    {
      text: 'Fund exactly those projects that request less than $850 per point of review score.',
      answer: 'No',
      reason:
        'The rule correctly rejects L and P, but M requested under $300 per point and was rejected too.',
      compute: (rows) =>
        matchesDecisions(rows, ({ request, score }) => (1000 * request) / score < 850),
    },
    {
      text: 'Fund exactly those projects that score at least 70 and request at most $60,000.',
      answer: 'Yes',
      reason:
        'M and R fail on score, and L and P on the amount. Those are the four that were rejected.',
      compute: (rows) =>
        matchesDecisions(rows, ({ score, request }) => score >= 70 && request <= 60),
    },
  ],
};
