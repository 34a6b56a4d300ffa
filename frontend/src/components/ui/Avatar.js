import { sumBy } from '@ascentile/rules/collections';
import { View } from 'react-native';
import { IconCircle } from './IconCircle.js';
import { Text } from './Text.js';

const TONES = ['brand', 'verbal', 'notice'];

function getInitials(name) {
  const letters = (name.match(/\S+/g) ?? []).map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

function getTone(name) {
  return TONES[sumBy(Array.from(name), (character) => character.codePointAt(0)) % TONES.length];
}

/** A person's initials, in a tone that is stable for `name`. Decorative: show the name beside it. */
export function Avatar({ name, size = 44 }) {
  const initials = getInitials(name);
  if (initials === '') return <IconCircle icon="person-outline" size={size} />;
  const tone = getTone(name);
  return (
    <View aria-hidden>
      <IconCircle tone={tone} size={size}>
        <Text
          weight="bold"
          color={tone}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      </IconCircle>
    </View>
  );
}
