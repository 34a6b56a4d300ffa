import { ScrollView, View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { formatDateKey } from '../../utils/dates.js';
import { Text, Touchable } from '../ui/index.js';

function Day({ date, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDateKey(date, 'EEEE d MMMM')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text variant="caption" color={color}>
        {formatDateKey(date, 'EEE')}
      </Text>
      <Text variant="heading" color={color}>
        {formatDateKey(date, 'd')}
      </Text>
    </Touchable>
  );
}

/** A row of `dates` that scrolls to the screen's edges. Dates are "YYYY-MM-DD" keys. */
export function DayStrip({ dates, value, isDisabled, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            isSelected={date === value}
            isDisabled={isDisabled(date)}
            onPress={() => onChange(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { marginHorizontal: -SPACE.lg },
  days: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  day: {
    minWidth: 52,
    padding: SPACE.sm,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
}));
