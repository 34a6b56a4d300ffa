export default {
  difficulty: 0.3,
  variants: [
    { hour: 3, minute: 40 },
    { hour: 1, minute: 30 },
    { hour: 6, minute: 50 },
  ],
  build({ hour, minute }) {
    const angle = 5.5 * minute - 30 * hour;
    return {
      stem: `The hour hand and the minute hand of a 12-hour clock each turn at a constant rate. What is the measure, in degrees, of the smaller angle between the two hands at ${hour}:${minute}?`,
      answer: angle,
      solution: `Measure from 12. The minute hand turns 6° a minute, reaching ${6 * minute}°. The hour hand turns 30° an hour, or 0.5° a minute, reaching ${30 * hour} + ${minute / 2} = ${30 * hour + minute / 2}°. The difference is ${angle}°.`,
      distractors: [
        [6 * minute - 30 * hour, `leaves the hour hand exactly on the ${hour}.`],
        [360 - angle, 'is the larger angle between the hands.'],
        [6.5 * minute - 30 * hour, 'moves the hour hand backward as the minutes pass.'],
        [6 * minute, 'measures the minute hand from 12 instead of from the hour hand.'],
      ],
    };
  },
  verify({ hour, minute }) {
    const elapsed = hour * 60 + minute;
    return 360 * ((elapsed / 60 - elapsed / 720) % 1);
  },
};
