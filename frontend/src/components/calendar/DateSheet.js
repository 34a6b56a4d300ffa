import { addDays } from '@ascentile/rules/time';
import { format } from 'date-fns/format';
import { useColorScheme } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { createStyles, useColors } from '../../styles/theme.js';
import { RADIUS, SIZE } from '../../styles/tokens.js';
import { formatDateKey } from '../../utils/dates.js';
import { Column, IconButton, Row, Sheet, Text, Touchable } from '../ui/index.js';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// The library's own header and days lack usable roles and are too small to tap.
function MonthHeader({ month, addMonth }) {
  const styles = useStyles();
  return (
    <Column>
      <Row justify="space-between">
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <Text weight="semibold" aria-live="polite">
          {format(new Date(month.getFullYear(), month.getMonth()), 'MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </Row>
      <Row gap="xs" aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text key={name} variant="caption" color="muted" align="center" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Day({ date, state, marking, onPress }) {
  const styles = useStyles();
  const isDisabled = state === 'disabled' || Boolean(marking?.disabled);
  const isSelected = Boolean(marking?.selected);
  return (
    <Touchable
      aria-label={formatDateKey(date.dateString)}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text color={isSelected ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
    </Touchable>
  );
}

/** Picks one date on or after `minDate`. Dates are "YYYY-MM-DD" keys. */
export function DateSheet({ title, value, minDate, onSelect, onClose, footer }) {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={useColorScheme()}
        theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
        initialDate={value ?? minDate}
        minDate={minDate}
        firstDay={1}
        showSixWeeks
        // The library never disables today, even when it is before `minDate`.
        markedDates={{
          [addDays(minDate, -1)]: { disabled: true },
          ...(value && { [value]: { selected: true } }),
        }}
        customHeader={MonthHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  weekday: { flex: 1 },
  day: {
    width: '100%',
    maxWidth: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
