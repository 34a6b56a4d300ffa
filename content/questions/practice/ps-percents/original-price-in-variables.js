import { formatFraction, isClose, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [{ tax: 5 }, { tax: 15 }, { tax: 30 }, { tax: 10 }, { tax: 8 }],
  build({ tax }) {
    const [gross, net] = formatFraction(1 + tax / 100)
      .split('/')
      .map(Number);
    const createChoice = (top, bottom) => `\\( \\dfrac{${top}}{${bottom}} \\)`;
    return {
      stem: `A tent was sold at a discount of p percent off its list price, where 0 < p < 100. A delivery charge equal to ${tax} percent of the discounted price was added, bringing the total to d dollars. Which of the following gives the list price, in dollars?`,
      answer: createChoice(`${100 * net}d`, `${gross}(100-p)`),
      solution: `The list price was multiplied by (100 − p)/100 for the discount and by ${gross}/${net} for delivery. To get back from d, multiply by both reciprocals, 100/(100 − p) and ${net}/${gross}. Checking with an easy value such as p = 50 confirms the choice.`,
      distractors: [
        [
          createChoice(`${net}d(100+p)`, 100 * gross),
          'undoes the discount by adding p percent, which uses the wrong base.',
        ],
        [
          createChoice(`${100 * gross}d`, `${net}(100-p)`),
          'applies the delivery charge again instead of removing it.',
        ],
        [
          createChoice(`${gross}d(100-p)`, 100 * net),
          'treats d as the list price and computes the total.',
        ],
        [createChoice(`${100 * net}d`, `${gross}(100+p)`), 'treats the discount as an increase.'],
      ],
    };
  },
  verify({ tax }) {
    const p = 30;
    const d = 200 * (1 - p / 100) * (1 + tax / 100);
    const { net, gross } = listCases({ net: range(1, 30), gross: range(1, 30) }).find((terms) =>
      isClose((100 * terms.net * d) / (terms.gross * (100 - p)), 200),
    );
    return `\\( \\dfrac{${100 * net}d}{${gross}(100-p)} \\)`;
  },
};
