import { getWeekdayName, WEEKDAYS } from '@ascentile/rules/availability';
import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { sortBy } from '@ascentile/rules/collections';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { Row, SectionTitle, Text, Touchable } from '../../../components/ui/index.js';
import { useColors } from '../../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../../styles/tokens.js';
import { formatTimeZone } from '../../../utils/bookings.js';
import { formatCount } from '../../../utils/format.js';

const KIND_TONES = { strategy: 'brand', academic: 'verbal' };

function RangeButton({ range: { weekday, start, end, kind }, onPress }) {
  const tone = KIND_TONES[kind];
  const { name } = SESSION_KINDS[kind];
  return (
    <Touchable
      aria-label={`Edit ${getWeekdayName(weekday)}, ${start}–${end}, ${name}`}
      onPress={onPress}
      style={[styles.range, { backgroundColor: useColors()[`${tone}Tint`] }]}
    >
      <Text variant="small" weight="semibold" color={tone}>
        {start}–{end}
      </Text>
      <Text variant="caption" color={tone}>
        {name}
      </Text>
    </Touchable>
  );
}

function WeekdayRow({ weekday, ranges, onEdit }) {
  return (
    <Row style={styles.row}>
      <Text weight="semibold" style={styles.weekday}>
        {getWeekdayName(weekday).slice(0, 3)}
      </Text>
      <Row wrap gap="xs" style={styles.ranges}>
        {sortBy(ranges, ({ start }) => start).map((range) => (
          <RangeButton key={range.start} range={range} onPress={() => onEdit(range)} />
        ))}
        {ranges.length === 0 && (
          <Text variant="small" color="muted">
            No hours
          </Text>
        )}
      </Row>
    </Row>
  );
}

export function WeeklyHours({ availability: { weekly, timezone, openSlotCount }, onEdit }) {
  return (
    <>
      <SectionTitle title="Weekly hours" />
      <Text variant="small" color="muted">
        Times in {formatTimeZone(timezone)} · {formatCount(openSlotCount, 'open time')} to book
      </Text>
      <ListCard>
        {WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            ranges={weekly.filter((range) => range.weekday === weekday)}
            onEdit={onEdit}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch, paddingVertical: SPACE.sm },
  weekday: { minWidth: 40 },
  ranges: { flex: 1 },
  range: {
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
