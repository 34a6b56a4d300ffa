import { formatMoney, formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1,
  variants: [
    { miles: 18, days: 20, mileage: 30, price: 4 },
    { miles: 25, days: 12, mileage: 20, price: 3 },
    { miles: 21, days: 10, mileage: 28, price: 4 },
    { miles: 18, days: 16, mileage: 24, price: 3.5 },
    { miles: 30, days: 18, mileage: 36, price: 4.5 },
  ],
  build({ miles, days, mileage, price }) {
    const gallons = (2 * miles * days) / mileage;
    return {
      stem: `Dario drives ${miles} miles each way between home and work. His car travels ${mileage} miles per gallon of fuel, and fuel costs ${formatMoney(price)} per gallon. What is the cost of the fuel for ${days} round trips?`,
      answer: gallons * price,
      format: formatMoney,
      solution: `Go from miles to gallons to dollars. The trips total 2 × ${miles} × ${days} = ${formatNumber(2 * miles * days)} miles. At ${mileage} miles per gallon that takes ${gallons} gallons, which cost ${gallons} × ${formatMoney(price)} = ${formatMoney(gallons * price)}.`,
      distractors: [
        [(gallons * price) / 2, 'counts each trip in one direction only.'],
        [gallons, 'is the number of gallons, not their cost.'],
        [days * price, 'assumes one gallon for each round trip.'],
        [(gallons * price) / days, 'is the cost of a single round trip.'],
        [gallons / 2, 'counts the gallons for one direction and omits the price.'],
      ],
    };
  },
  verify: ({ miles, days, mileage, price }) =>
    sum(range(1, 2 * days).map(() => miles * (price / mileage))),
};
