import { StyleSheet, View } from 'react-native';
import { formatDateKey } from '../../utils/dates.js';
import { Text } from '../ui/index.js';

/** Names the weekday of each of `dates`, in columns of equal width. */
export function WeekdayLabels({ dates }) {
  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {formatDateKey(date, 'EEE')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, label: { flex: 1 } });
