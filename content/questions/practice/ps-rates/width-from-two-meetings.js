import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 2.3,
  variants: [
    { slow: 2, fast: 3, gap: 120 },
    { slow: 3, fast: 4, gap: 60 },
    { slow: 4, fast: 5, gap: 80 },
    { slow: 3, fast: 5, gap: 240 },
    { slow: 5, fast: 7, gap: 100 },
  ],
  build({ slow, fast, gap }) {
    const parts = slow + fast;
    const secondMeeting = 2 * parts - 3 * slow;
    const gapParts = secondMeeting - slow;
    const partLength = gap / gapParts;
    return {
      stem: `Two robots start at the same moment from opposite ends of a warehouse aisle and travel back and forth along it at constant speeds in the ratio ${slow} to ${fast}, reversing instantly at the ends. The points at which they pass each other for the first and second times are ${gap} feet apart. How many feet long is the aisle?`,
      answer: parts * partLength,
      solution: `Call the aisle ${parts} parts. At the first meeting the slower robot is ${slow} parts from its start. By the second, the two have covered three lengths in all, so it has gone ${3 * slow} parts: to the far end and back to ${secondMeeting} parts from its start. So ${gapParts} parts are ${gap} feet, and the aisle is ${parts * partLength} feet.`,
      distractors: [
        [
          2 * parts * partLength,
          `matches the ${gap} feet to the difference between the ratio's terms.`,
        ],
        [slow * partLength, "is the slower robot's distance at the first meeting."],
        [
          secondMeeting * partLength,
          "is the distance from the slower robot's start to the second meeting.",
        ],
        [fast * partLength, "is the faster robot's distance at the first meeting."],
        [3 * slow * partLength, "is the slower robot's total distance at the second meeting."],
      ],
    };
  },
  verify({ slow, fast, gap }) {
    const getPosition = (traveled) => 1 - Math.abs(1 - (traveled % 2));
    const getSeparation = (time) => getPosition(slow * time) - getPosition(1 + fast * time);
    const [first, second] = [0, 1].map((leg) =>
      getPosition(slow * findRoot(getSeparation, leg / fast, (leg + 1) / fast)),
    );
    return gap / (second - first);
  },
};
