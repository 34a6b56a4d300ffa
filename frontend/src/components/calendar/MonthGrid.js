import { addDays, getWeekStart } from '@ascentile/rules/time';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE } from '../../styles/tokens.js';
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

function Day({ date, isSelected, isEndpoint, isDisabled, onSelect }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${formatDateKey(date)}${isSelected ? ', selected' : ''}`}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isSelected && styles.selected,
        isEndpoint && styles.endpoint,
        isDisabled && styles.disabled,
      ]}
    >
      <Text color={isEndpoint ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
        {formatDateKey(date, 'd')}
      </Text>
    </Touchable>
  );
}

export function MonthGrid({ monthStart, value, endValue, minDate, onSelect }) {
  const styles = useStyles();
  const weeks = listWeeks(monthStart);
  const isInMonth = (date) => date.slice(0, 7) === monthStart.slice(0, 7);
  return (
    <View>
      <WeekdayLabels dates={weeks[0]} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            isInMonth(date) ? (
              <Day
                key={date}
                date={date}
                isSelected={Boolean(value) && date >= value && date <= endValue}
                isEndpoint={date === value || date === endValue}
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
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.brandTint },
  endpoint: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
