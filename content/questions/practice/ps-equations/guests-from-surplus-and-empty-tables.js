import { findOnly, isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.4,
  variants: [
    { few: 6, standing: 10, many: 8, empty: 2 },
    { few: 5, standing: 12, many: 8, empty: 3 },
    { few: 8, standing: 14, many: 10, empty: 2 },
    { few: 4, standing: 18, many: 6, empty: 3 },
    { few: 7, standing: 9, many: 10, empty: 3 },
  ],
  build({ few, standing, many, empty }) {
    const tables = (standing + many * empty) / (many - few);
    const answer = few * tables + standing;
    return {
      stem: `If the guests at a banquet are seated ${few} to a table, all the tables are filled and ${standing} guests have no seat. If they are seated ${many} to a table, ${empty} tables are left empty and the others are filled exactly. How many guests are at the banquet?`,
      answer,
      solution: `With t tables, count the guests both ways: ${few}t + ${standing} = ${many}(t − ${empty}). So ${many - few}t = ${standing + many * empty} and t = ${tables}. There are ${few} × ${tables} + ${standing} = ${answer} guests.`,
      distractors: [
        [few * tables, 'leaves out the guests without a seat.'],
        [many * tables, `seats ${many} guests at every table, including the empty ones.`],
        [(many * standing) / (many - few), 'ignores the empty tables.'],
        [tables, 'is the number of tables.'],
        [few * tables - standing, 'subtracts the unseated guests instead of adding them.'],
      ],
    };
  },
  verify: ({ few, standing, many, empty }) =>
    findOnly(range(1, 500), (guests) => isClose((guests - standing) / few, guests / many + empty)),
};
