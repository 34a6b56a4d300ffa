import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { Column, Text } from '../ui/index.js';
import { Chip } from './Chip.js';

const VISIBLE_EARLIER_TIMES = 1.5;

/** Picks one of `times` from a row that scrolls, and opens on `value`. */
export function TimeField({ label, times, value, onChange }) {
  const scrollRef = useRef(null);

  function scrollToValue(contentWidth) {
    const index = Math.max(0, times.indexOf(value) - VISIBLE_EARLIER_TIMES);
    scrollRef.current?.scrollTo({ x: (contentWidth * index) / times.length, animated: false });
  }

  return (
    <Column gap="xs">
      <Text variant="small" weight="semibold" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.strip}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToValue}
          contentContainerStyle={styles.times}
        >
          {times.map((time) => (
            <Chip
              key={time}
              role="radio"
              label={time}
              aria-label={`${label} ${time}`}
              selected={time === value}
              onPress={() => onChange(time)}
            />
          ))}
        </ScrollView>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.lg },
  times: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
