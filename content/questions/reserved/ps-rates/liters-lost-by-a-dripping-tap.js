import { formatNumber, range, sum } from '@ascentile/content/authoring';

export default {
  difficulty: -1.6,
  variants: [
    { milliliters: 50, minutes: 4, hours: 8 },
    { milliliters: 75, minutes: 5, hours: 10 },
    { milliliters: 40, minutes: 3, hours: 15 },
  ],
  build({ milliliters, minutes, hours }) {
    const hourly = (milliliters * 60) / minutes;
    const liters = (hourly * hours) / 1000;
    return {
      stem: `A faucet drips at a constant rate of ${milliliters} milliliters every ${minutes} minutes. At this rate, how many liters of water drip from the faucet in ${hours} hours? (1 liter = 1,000 milliliters)`,
      answer: liters,
      solution: `An hour contains ${60 / minutes} periods of ${minutes} minutes, so the faucet loses ${hourly} milliliters an hour. In ${hours} hours it loses ${formatNumber(hourly * hours)} milliliters, or ${liters} liters.`,
      distractors: [
        [liters * minutes, 'treats the given amount as the loss in each minute.'],
        [hourly / 1000, 'is the loss in a single hour.'],
        [liters / 60, 'does not convert the hours to minutes.'],
        [liters * 10, 'takes a liter to be 100 milliliters.'],
        [(milliliters * hours) / 1000, 'treats the given amount as the loss in each hour.'],
      ],
    };
  },
  verify: ({ milliliters, minutes, hours }) =>
    sum(range(minutes, hours * 60, minutes).map(() => milliliters / 1000)),
};
