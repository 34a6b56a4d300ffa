import { findOnly, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.9,
  variants: [
    { total: 120, first: 70, second: 35, multiple: 4 },
    { total: 200, first: 96, second: 64, multiple: 3 },
    { total: 90, first: 44, second: 30, multiple: 3 },
    { total: 150, first: 72, second: 42, multiple: 4 },
    { total: 180, first: 85, second: 55, multiple: 5 },
  ],
  build({ total, first, second, multiple }) {
    const both = (total - first - second) / (multiple - 1);
    return {
      stem: `Of a firm's ${total} employees, ${first} speak Spanish and ${second} speak Mandarin. The number who speak neither language is ${multiple} times the number who speak both. How many of the employees speak Spanish but not Mandarin?`,
      answer: first - both,
      solution: `Let b speak both. Total = Spanish + Mandarin − both + neither, so ${total} = ${first + second} − b + ${multiple}b, and b = ${both}. Those who speak only Spanish number ${first} − ${both} = ${first - both}.`,
      distractors: [
        [both, 'is the number who speak both languages.'],
        [multiple * both, 'is the number who speak neither language.'],
        [second - both, 'is the number who speak only Mandarin.'],
        [first - second, 'assumes that every Mandarin speaker also speaks Spanish.'],
        [first + second - 2 * both, 'counts everyone who speaks exactly one of the languages.'],
      ],
    };
  },
  verify: ({ total, first, second, multiple }) =>
    findOnly(range(0, first), (only) => total - only - second === multiple * (first - only)),
};
