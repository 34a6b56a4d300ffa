import { range } from '@ascentile/content/authoring';

export default {
  difficulty: -0.7,
  variants: [
    { a: 2, b: 3, c: 4, d: 5, start: 120 },
    { a: 3, b: 4, c: 2, d: 5, start: 60 },
    { a: 2, b: 5, c: 3, d: 4, start: 180 },
    { a: 4, b: 5, c: 2, d: 3, start: 240 },
    { a: 3, b: 5, c: 4, d: 5, start: 300 },
  ],
  build({ a, b, c, d, start }) {
    const middle = (start * b) / a;
    const answer = (middle * d) / c;
    return {
      stem: `In a travel rewards program, ${a} hotel credits can be exchanged for ${b} rail credits, and ${c} rail credits can be exchanged for ${d} dining credits. At these rates, how many dining credits can be obtained for ${start} hotel credits?`,
      answer,
      solution: `Convert one step at a time, writing each rate so that the old unit cancels. The hotel credits buy ${start} × ${b}/${a} = ${middle} rail credits, and those buy ${middle} × ${d}/${c} = ${answer} dining credits.`,
      distractors: [
        [middle, 'is the number of rail credits.'],
        [(middle * c) / d, 'inverts the second rate.'],
        [(start * a * d) / (b * c), 'inverts the first rate.'],
        [(start * d) / c, 'skips the first exchange.'],
        [(start * a * c) / (b * d), 'inverts both rates.'],
      ],
    };
  },
  verify({ a, b, c, d, start }) {
    const railCredits = range(a, start, a).length * b;
    return range(c, railCredits, c).length * d;
  },
};
