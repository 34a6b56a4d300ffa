import { findRoot, formatNumber, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { saved: 20, income: 15, spending: 10 },
    { saved: 25, income: 20, spending: 12 },
    { saved: 10, income: 12, spending: 5 },
    { saved: 40, income: 25, spending: 15 },
    { saved: 20, income: 18, spending: 5 },
  ],
  build({ saved, income, spending }) {
    const spent = 100 - saved;
    const newSpent = (spent * (100 + spending)) / 100;
    const newSaved = 100 + income - newSpent;
    const answer = (100 * (newSaved - saved)) / saved;
    return {
      stem: `Last year a household saved ${saved} percent of its income and spent the rest. This year its income is ${income} percent higher and its spending is ${spending} percent higher, and it again saves all that it does not spend. By what percent has the amount that it saves increased?`,
      answer,
      format: formatPercent,
      solution: `Let last year's income be 100, with ${spent} spent and ${saved} saved. This year the income is ${100 + income} and the spending is ${formatNumber(newSpent)}, leaving ${formatNumber(newSaved)}. Savings rose by ${formatNumber(newSaved - saved)} on a base of ${saved}, which is ${formatPercent(answer)}.`,
      distractors: [
        [income - spending, 'subtracts percents that have different bases.'],
        [
          newSaved - saved,
          'measures the increase against last year’s income instead of last year’s savings.',
        ],
        [
          (100 * (income - spending)) / saved,
          `applies the ${spending}% rise to the whole income instead of to the spending.`,
        ],
        [newSaved, 'is this year’s savings as a percent of last year’s income.'],
        [income, 'assumes that savings grow at the same rate as income.'],
      ],
    };
  },
  verify: ({ saved, income, spending }) =>
    findRoot((growth) => (saved * growth + (100 - saved) * spending) / 100 - income, 0, 500),
};
