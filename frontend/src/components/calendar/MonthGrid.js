import { addDays, getWeekStart } from '@ascentile/rules/time';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { formatDateKey } from '../../utils/dates.js';
import { Text, Touchable } from '../ui/index.js';
import { WeekdayLabels } from './WeekdayLabels.js';

// Six rows fit any month, so the sheet keeps its height from one month to the next.
const WEEK_COUNT = 6;

function listWeeks(monthStart) {
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      addDays(getWeekStart(monthStart), 7 * weekIndex + dayIndex),
    ),
  );
}

function Day({ date, isSelected, isStart, isEnd, isDisabled, onSelect }) {
  const styles = useStyles();
  const isEndpoint = isStart || isEnd;
  return (
    <Touchable
      aria-label={`${formatDateKey(date)}${isSelected ? ', selected' : ''}`}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isSelected && styles.selected,
        isStart && styles.rangeStart,
        isEnd && styles.rangeEnd,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.label, isEndpoint && styles.endpoint]}>
        <Text color={isEndpoint ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatDateKey(date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

export function MonthGrid({ monthStart, value, endValue, minDate, onSelect }) {
  const styles = useStyles();
  const weeks = listWeeks(monthStart);
  const isInMonth = (date) => date.slice(0, 7) === monthStart.slice(0, 7);
  return (
    <View style={styles.grid}>
      <WeekdayLabels dates={weeks[0]} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            isInMonth(date) ? (
              <Day
                key={date}
                date={date}
                isSelected={Boolean(value) && date >= value && date <= endValue}
                isStart={date === value}
                isEnd={date === endValue}
                isDisabled={date < minDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { gap: SPACE.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1, height: SIZE.touch },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  selected: { backgroundColor: colors.brandTint },
  rangeStart: { borderTopLeftRadius: RADIUS.card, borderBottomLeftRadius: RADIUS.card },
  rangeEnd: { borderTopRightRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  endpoint: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
