import { findGreatest, findLeast } from '@ascentile/content/authoring/exhibits.js';

const getEarlierLoans = ({ loans, change }) => loans / (1 + change / 100);

export default {
  difficulty: 0.8,
  intro:
    'For each of a county’s seven libraries, the table shows the number of loans in 2025, the percent change in that number from 2024, and the number of members in 2025. Loans and members are in thousands.',
  columns: { name: 'Library', loans: 'Loans', change: 'Change (%)', members: 'Members' },
  rows: [
    ['Ashby', 180, 20, 12],
    ['Brook', 171, -10, 9],
    ['Carr', 96, 60, 8],
    ['Denby', 210, 5, 15],
    ['Eston', 132, 10, 6],
    ['Farley', 192, -4, 16],
    ['Glen', 189, -10, 14],
  ],
  stem: 'For each statement, select Yes if the table shows it to be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'To recover a 2024 figure, divide the 2025 figure by its growth factor: by 1.2 for a rise of 20%, and by 0.9 for a fall of 10%.',
  parts: [
    {
      text: 'The library with the greatest percent increase in loans also had the greatest increase in the number of loans.',
      answer: 'Yes',
      reason:
        'A large percent of a small base is often a small number, but not here. Carr rose from 96/1.6 = 60 to 96, by 36 thousand. Ashby, the nearest rival, rose from 150 to 180.',
      compute: (rows) =>
        findGreatest(rows, ({ change }) => change) ===
        findGreatest(rows, (row) => row.loans - getEarlierLoans(row)),
    },
    {
      text: 'In 2025 the library with the fewest members made the most loans per member.',
      answer: 'Yes',
      reason: 'Eston made 132/6 = 22 loans per member. Brook is next, with 19.',
      compute: (rows) =>
        findLeast(rows, ({ members }) => members) ===
        findGreatest(rows, ({ loans, members }) => loans / members),
    },
    {
      text: 'The library that made the most loans in 2025 also made the most in 2024.',
      answer: 'No',
      reason:
        'Denby led in 2025, but in 2024 it made 210/1.05 = 200 thousand loans to Glen’s 189/0.9 = 210 thousand.',
      compute: (rows) =>
        findGreatest(rows, ({ loans }) => loans) === findGreatest(rows, getEarlierLoans),
    },
  ],
};
