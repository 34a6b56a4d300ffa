import { findRoot, formatPercent } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  variants: [
    { leaveBasic: 10, leavePremium: 15 },
    { leaveBasic: 6, leavePremium: 24 },
    { leaveBasic: 12, leavePremium: 28 },
  ],
  build({ leaveBasic, leavePremium }) {
    const premium = (100 * leaveBasic) / (leaveBasic + leavePremium);
    return {
      stem: `Each member of a gym has either a basic plan or a premium plan. On January 1, ${leaveBasic} percent of the basic members switched to premium and ${leavePremium} percent of the premium members switched to basic. If the number of members on each plan did not change, what percent of all the members switched plans?`,
      answer: (2 * premium * leavePremium) / 100,
      format: formatPercent,
      solution: `Equal numbers moved each way, so ${leaveBasic}% of the basic members equals ${leavePremium}% of the premium members. The plans therefore hold ${100 - premium}% and ${premium}% of the members. Each group of switchers is ${formatPercent((premium * leavePremium) / 100)} of all members, and there are two such groups.`,
      distractors: [
        [(leaveBasic + leavePremium) / 2, 'assumes that the plans have equally many members.'],
        [leaveBasic + leavePremium, 'adds percents of two different groups.'],
        [(premium * leavePremium) / 100, 'counts the switchers in only one direction.'],
        [
          (premium * leaveBasic + (100 - premium) * leavePremium) / 100,
          'reverses the sizes of the two plans.',
        ],
        [premium, 'is the percent of members on the premium plan.'],
      ],
    };
  },
  verify({ leaveBasic, leavePremium }) {
    const basic = findRoot(
      (share) => share * (1 - leaveBasic / 100) + ((1 - share) * leavePremium) / 100 - share,
      0,
      1,
    );
    return basic * leaveBasic + (1 - basic) * leavePremium;
  },
};
