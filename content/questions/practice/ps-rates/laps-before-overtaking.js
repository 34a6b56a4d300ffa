import { isClose, range } from '@ascentile/content/authoring';

export default {
  difficulty: 0.8,
  variants: [
    { fast: 60, slow: 75 },
    { fast: 72, slow: 84 },
    { fast: 80, slow: 90 },
    { fast: 50, slow: 60 },
    { fast: 63, slow: 72 },
  ],
  build({ fast, slow }) {
    const seconds = (fast * slow) / (slow - fast);
    const laps = seconds / fast;
    return {
      stem: `Two skaters start together and circle a track in the same direction at constant speeds. One takes ${fast} seconds per lap and the other takes ${slow} seconds per lap. How many laps have the two skated in total when the faster first catches up with the slower from behind?`,
      answer: 2 * laps - 1,
      solution: `The faster skater must gain one whole lap. Each second she gains 1/${fast} − 1/${slow} = 1/${seconds} of a lap, so it takes ${seconds} seconds. By then she has skated ${laps} laps and the other ${laps - 1}, a total of ${2 * laps - 1}.`,
      distractors: [
        [laps, "counts only the faster skater's laps."],
        [laps - 1, "counts only the slower skater's laps."],
        [2 * laps - 2, "gives both skaters the slower one's number of laps."],
        [2 * laps, "gives both skaters the faster one's number of laps."],
      ],
    };
  },
  verify({ fast, slow }) {
    const time = range(1, 2000).find((second) => isClose(second / fast, second / slow + 1));
    return time / fast + time / slow;
  },
};
