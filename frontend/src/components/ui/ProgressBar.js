import { clamp } from '@ascentile/rules/collections';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SIZE } from '../../styles/tokens.js';

/** `share` runs from 0 to 1. `thin` is the square-ended bar under a header. */
export function ProgressBar({ share, label, color = 'brand', trackColor = 'line', thin }) {
  const colors = useColors();
  const percent = Math.round(100 * clamp(share, 0, 1));
  const shape = thin ? styles.thin : styles.rounded;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { height: SIZE.bar, borderRadius: RADIUS.pill },
  thin: { height: SIZE.bar / 2 },
});
