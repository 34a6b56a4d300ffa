import { formatCount, lcm } from '@ascentile/content/authoring';

export default {
  difficulty: 1.6,
  variants: [
    { first: 6, second: 9 },
    { first: 8, second: 12 },
    { first: 10, second: 4 },
    { first: 5, second: 15 },
    { first: 9, second: 12 },
  ],
  build({ first, second }) {
    const units = lcm(first, second);
    const firstRate = units / first;
    const secondRate = units / second;
    const roundUnits = firstRate + secondRate;
    const rounds = Math.floor(units / roundUnits);
    const left = units % roundUnits;
    const getFinishHours = (starter, follower) =>
      2 * rounds + (left <= starter ? left / starter : 1 + (left - starter) / follower);
    const formatHours = (hours) => {
      const minutes = Math.round(hours * 60);
      return `${Math.floor(minutes / 60)} hr${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
    };
    return {
      stem: `Working alone, Imara can index a manuscript in ${first} hours and Tobias can index it in ${second} hours. They work on it in alternating one-hour turns, with Imara going first and no breaks between turns. How long does the job take?`,
      answer: getFinishHours(firstRate, secondRate),
      format: formatHours,
      solution: `Call the job ${units} units, so Imara does ${firstRate} an hour and Tobias does ${secondRate}. Each two-hour round completes ${roundUnits}. After ${rounds} rounds, or ${2 * rounds} hours, the work left is ${formatCount(left, 'unit')}. ${left <= firstRate ? `Imara finishes that in ${(60 * left) / firstRate} minutes.` : `Imara does ${firstRate} in the next hour, and Tobias finishes in ${(60 * (left - firstRate)) / secondRate} minutes more.`}`,
      distractors: [
        [(2 * units) / roundUnits, 'applies their average rate to the unfinished last round.'],
        [getFinishHours(secondRate, firstRate), 'has Tobias take the first turn.'],
        [
          2 * rounds + 2,
          'counts the whole of the last round, although the job ends partway through it.',
        ],
        [units / roundUnits, 'has both work at the same time.'],
        [(first + second) / 2, 'gives each person half of the job instead of alternate hours.'],
        [2 * rounds, 'counts only the complete rounds.'],
      ],
    };
  },
  verify({ first, second }) {
    let done = 0;
    let minutes = 0;
    while (done < 1 - 1e-9) {
      done += 1 / 60 / (Math.floor(minutes / 60) % 2 === 0 ? first : second);
      minutes++;
    }
    return minutes / 60;
  },
};
