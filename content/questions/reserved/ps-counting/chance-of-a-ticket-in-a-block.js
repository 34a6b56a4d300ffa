import { formatFraction, mean, range } from '@ascentile/content/authoring';

export default {
  difficulty: -1.5,
  variants: [
    { total: 60, first: 21, last: 35 },
    { total: 80, first: 31, last: 46 },
    { total: 100, first: 41, last: 60 },
  ],
  build({ total, first, last }) {
    const count = last - first + 1;
    return {
      stem: `A raffle has ${total} tickets, numbered from 1 to ${total}. Greta holds all of the tickets numbered from ${first} to ${last}, inclusive, and no others. If one ticket is drawn at random, what is the probability that it is hers?`,
      answer: count / total,
      format: formatFraction,
      solution: `An inclusive run has one more member than the difference of its ends, so Greta holds ${last} − ${first} + 1 = ${count} tickets. The probability is ${count}/${total} = ${formatFraction(count / total)}.`,
      distractors: [
        [(count - 1) / total, 'leaves out one end of the run.'],
        [
          count / (total - count),
          'compares her tickets with the other tickets instead of with all of them.',
        ],
        [1 - count / total, 'is the probability that the ticket is not hers.'],
        [last / total, `counts every ticket up to ${last}.`],
        [count / last, 'divides by her highest number instead of by the number of tickets.'],
      ],
    };
  },
  verify: ({ total, first, last }) =>
    mean(range(1, total).map((ticket) => Number(ticket >= first && ticket <= last))),
};
