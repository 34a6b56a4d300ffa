import { countWhere, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.5,
  variants: [
    { total: 400, fixedPercent: 60, businessPercent: 35, shareOfFixed: 25 },
    { total: 500, fixedPercent: 70, businessPercent: 30, shareOfFixed: 20 },
    { total: 600, fixedPercent: 40, businessPercent: 45, shareOfFixed: 30 },
    { total: 800, fixedPercent: 75, businessPercent: 40, shareOfFixed: 40 },
    { total: 300, fixedPercent: 60, businessPercent: 50, shareOfFixed: 45 },
  ],
  build({ total, fixedPercent, businessPercent, shareOfFixed }) {
    const fixed = (total * fixedPercent) / 100;
    const business = (total * businessPercent) / 100;
    const both = (fixed * shareOfFixed) / 100;
    const answer = total - fixed - business + both;
    return {
      stem: `Of a credit union's ${total} loans, ${fixedPercent} percent have a fixed rate and ${businessPercent} percent are business loans. If ${shareOfFixed} percent of the fixed-rate loans are business loans, how many of the loans are neither fixed-rate loans nor business loans?`,
      answer,
      solution: `There are ${fixed} fixed-rate loans, and ${shareOfFixed}% of those, or ${both}, are business loans. That leaves ${business} − ${both} = ${business - both} business loans among the ${total - fixed} loans without a fixed rate. The other ${answer} are in neither group.`,
      distractors: [
        [
          total - fixed - business + (total * shareOfFixed) / 100,
          `takes ${shareOfFixed}% of all the loans instead of the fixed-rate loans.`,
        ],
        [business - both, 'counts the business loans without a fixed rate.'],
        [total - fixed, 'counts every loan without a fixed rate.'],
        [
          ((total - fixed) * (100 - businessPercent)) / 100,
          `assumes that ${businessPercent}% of the loans without a fixed rate are business loans.`,
        ],
        [fixed - both, 'counts the fixed-rate loans that are not business loans.'],
        [both, 'counts the loans in both groups.'],
      ],
    };
  },
  verify({ total, fixedPercent, businessPercent, shareOfFixed }) {
    const fixed = (total * fixedPercent) / 100;
    const businessStart = fixed - (fixed * shareOfFixed) / 100;
    return countWhere(
      range(1, total),
      (loan) => loan > fixed && loan > businessStart + (total * businessPercent) / 100,
    );
  },
};
