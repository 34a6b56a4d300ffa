import { formatMoney, mean } from '@ascentile/content/authoring';

export default {
  difficulty: -0.1,
  variants: [
    { count: 12, average: 64, wrong: 84, right: 48 },
    { count: 9, average: 55, wrong: 72, right: 27 },
    { count: 18, average: 70, wrong: 93, right: 39 },
    { count: 6, average: 48, wrong: 53, right: 35 },
    { count: 24, average: 86, wrong: 91, right: 19 },
  ],
  build({ count, average, wrong, right }) {
    const error = wrong - right;
    return {
      stem: `A clerk found the average (arithmetic mean) of ${count} invoices to be $${average}. The clerk then noticed that one invoice for $${right} had been entered as $${wrong}. What is the correct average of the invoices?`,
      answer: average - error / count,
      format: formatMoney,
      solution: `The total was too high by $${wrong} − $${right} = $${error}. Spread over ${count} invoices, that inflated the average by $${error / count}, so the correct average is $${average - error / count}. The total itself is never needed.`,
      distractors: [
        [average + error / count, 'corrects the average in the wrong direction.'],
        [average - error, 'takes the whole error off the average instead of off the total.'],
        [average - error / 2, 'halves the error instead of dividing it among all the invoices.'],
        [(average + right) / 2, 'averages the old mean with the corrected invoice.'],
      ],
    };
  },
  verify({ count, average, wrong, right }) {
    const others = Array(count - 1).fill((count * average - wrong) / (count - 1));
    return mean([...others, right]);
  },
};
