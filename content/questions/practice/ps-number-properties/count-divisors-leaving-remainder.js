import { countWhere, listDivisors, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.2,
  variants: [
    { total: 127, left: 7 },
    { total: 100, left: 4 },
    { total: 150, left: 6 },
    { total: 189, left: 9 },
    { total: 176, left: 8 },
  ],
  build({ total, left }) {
    const divisors = listDivisors(total - left);
    const usable = divisors.filter((divisor) => divisor > left);
    return {
      stem: `A teacher had ${total} stickers for n students. She gave each student the same number of stickers, handing out as many as possible. If ${left} stickers were left over, how many different values could n have?`,
      answer: usable.length,
      solution: `The ${total - left} stickers that were handed out divide evenly, so n is a divisor of ${total - left}. A remainder is less than the divisor, so n also exceeds ${left}. The values are ${usable.join(', ')}, which is ${usable.length} in all.`,
      distractors: [
        [
          divisors.length,
          `counts every divisor of ${total - left}, even those too small to leave ${left} over.`,
        ],
        [
          countWhere(divisors, (divisor) => divisor >= left),
          `includes n = ${left}, for which the leftover stickers could be handed out.`,
        ],
        [usable.length - 1, `overlooks n = ${total - left}, with one sticker each.`],
        [divisors.length - usable.length, `counts the divisors that do not exceed ${left}.`],
        [divisors.length - 1, 'rules out only n = 1.'],
        [Math.ceil(divisors.length / 2), `counts the factor pairs of ${total - left}.`],
      ],
    };
  },
  verify: ({ total, left }) => countWhere(range(1, total), (n) => total % n === left),
};
