import { findOnly, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.7,
  variants: [
    { extra: 1, multiple: 2 },
    { extra: 2, multiple: 3 },
    { extra: 3, multiple: 2 },
  ],
  build({ extra, multiple }) {
    const nurses = (extra + 1 + multiple) / (multiple - 1);
    const doctors = nurses + extra + 1;
    return {
      stem: `Each member of a clinic's staff is either a doctor or a nurse. Among the colleagues of any one doctor, doctors outnumber nurses by ${extra}. Among the colleagues of any one nurse, there are ${multiple} times as many doctors as nurses. How many people are on the staff?`,
      answer: doctors + nurses,
      solution: `No one is his or her own colleague. A doctor sees d − 1 = n + ${extra}, and a nurse sees d = ${multiple}(n − 1). So n + ${extra + 1} = ${multiple}n − ${multiple}, which gives n = ${nurses} and d = ${doctors}, for a total of ${doctors + nurses}.`,
      distractors: [
        [doctors + nurses - 1, "counts one person's colleagues but not that person."],
        [doctors, 'counts only the doctors.'],
        [nurses, 'counts only the nurses.'],
        [
          (extra * (multiple + 1)) / (multiple - 1),
          'counts each person among his or her own colleagues.',
        ],
      ],
    };
  },
  verify({ extra, multiple }) {
    const { d, n } = findOnly(
      listCases({ d: range(1, 30), n: range(1, 30) }),
      ({ d, n }) => d - 1 - n === extra && d === multiple * (n - 1),
    );
    return d + n;
  },
};
