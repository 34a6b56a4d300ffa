import { findRoot } from '@ascentile/content/authoring';

export default {
  difficulty: 2,
  variants: [
    { overtaking: 15, meeting: 10 },
    { overtaking: 12, meeting: 6 },
    { overtaking: 30, meeting: 20 },
    { overtaking: 20, meeting: 12 },
    { overtaking: 28, meeting: 21 },
  ],
  build({ overtaking, meeting }) {
    const answer = (2 * overtaking * meeting) / (overtaking + meeting);
    return {
      stem: `Cabins on a cableway are equally spaced and move at one constant speed in both directions. A hiker walking steadily beneath the cable is overtaken by a cabin every ${overtaking} seconds and meets an oncoming cabin every ${meeting} seconds. If the hiker stands still, how many seconds will pass between cabins going in one direction?`,
      answer,
      solution: `Work with frequencies. Walking lowers the frequency of cabins from behind by just as much as it raises the frequency from ahead, so the true frequency is their average: (1/${overtaking} + 1/${meeting})/2 = 1/${answer}. That is one cabin every ${answer} seconds.`,
      distractors: [
        [(overtaking + meeting) / 2, 'averages the intervals instead of the frequencies.'],
        [answer / 2, 'adds the frequencies, which counts cabins in both directions.'],
        [overtaking + meeting, 'adds the two intervals.'],
        [
          (2 * overtaking * meeting) / (overtaking - meeting),
          'is the time that the hiker takes to walk the gap between two cabins.',
        ],
      ],
    };
  },
  verify({ overtaking, meeting }) {
    const walkingSpeed = 1;
    const cabinSpeed = findRoot(
      (speed) => (speed - walkingSpeed) * overtaking - (speed + walkingSpeed) * meeting,
      1,
      100,
    );
    return ((cabinSpeed + walkingSpeed) * meeting) / cabinSpeed;
  },
};
