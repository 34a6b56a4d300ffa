import { listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1,
  variants: [
    { floor: 4, firstFactor: 2, secondFactor: 3 },
    { floor: 5, firstFactor: 3, secondFactor: 2 },
    { floor: 3, firstFactor: 4, secondFactor: 2 },
    { floor: 6, firstFactor: 2, secondFactor: 4 },
    { floor: 7, firstFactor: 3, secondFactor: 3 },
  ],
  build({ floor, firstFactor, secondFactor }) {
    const doctors = floor + 1;
    const nurses = firstFactor * doctors + 1;
    const aides = secondFactor * nurses + 1;
    const parts = 1 + firstFactor + firstFactor * secondFactor;
    return {
      stem: `A clinic has more than ${floor} doctors. It has more than ${firstFactor} times as many nurses as doctors, and more than ${secondFactor} times as many aides as nurses. If no one holds two of these jobs, what is the least possible total number of doctors, nurses, and aides?`,
      answer: doctors + nurses + aides,
      solution: `People come in whole numbers, so each "more than" forces at least one extra, and the extras are multiplied down the chain. There are at least ${doctors} doctors, then ${firstFactor} × ${doctors} + 1 = ${nurses} nurses, then ${secondFactor} × ${nurses} + 1 = ${aides} aides: ${doctors + nurses + aides} in all.`,
      distractors: [
        [floor * parts + 1, 'treats each bound as exact and adds 1 only at the end.'],
        [floor * parts + 3, 'adds 1 to each group without passing the increase down the chain.'],
        [doctors * parts, `starts with ${doctors} doctors but treats both multiples as exact.`],
        [aides, 'is the least number of aides alone.'],
      ],
    };
  },
  verify({ floor, firstFactor, secondFactor }) {
    const doctors = range(1, 20).find((count) => count > floor);
    const cases = listCases({ nurses: range(1, 30), aides: range(1, 90) }).filter(
      ({ nurses, aides }) => nurses / doctors > firstFactor && aides / nurses > secondFactor,
    );
    return Math.min(...cases.map(({ nurses, aides }) => doctors + nurses + aides));
  },
};
