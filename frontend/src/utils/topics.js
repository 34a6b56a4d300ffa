import { SECTION_TONES } from '../styles/tokens.js';

const TYPE_ICONS = {
  PS: 'calculator-outline',
  DS: 'git-compare-outline',
  RC: 'reader-outline',
  CR: 'bulb-outline',
  SC: 'create-outline',
};

/** Returns the `icon` and `tone` that stand for `topic` throughout the app. */
export const getTopicLook = (topic) => ({
  icon: TYPE_ICONS[topic.type],
  tone: SECTION_TONES[topic.section],
});
