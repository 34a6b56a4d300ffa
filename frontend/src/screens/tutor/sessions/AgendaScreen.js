import { BOOKING_HORIZON_DAYS, listDates } from '@ascentile/rules/availability';
import { listDayBookings } from '@ascentile/rules/bookings';
import { addDays, getLocalDateKey } from '@ascentile/rules/time';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Column, IconButton, LiveRegion, Row, Text } from '../../../components/ui/index.js';
import { createStyles } from '../../../styles/theme.js';
import { RADIUS, SPACE } from '../../../styles/tokens.js';
import { formatDateKey } from '../../../utils/dates.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { SessionsFrame } from '../../common/sessions/SessionsFrame.js';

const WEEK_DAYS = 7;

function AgendaDay({ date, bookings, now }) {
  const styles = useStyles();
  const isToday = date === getLocalDateKey(now);
  return (
    <Row gap="md" align="flex-start">
      <Column accessible role="heading" aria-level={2} align="center" style={styles.date}>
        <Text variant="caption" color={isToday ? 'brand' : 'muted'}>
          {isToday ? 'Today' : formatDateKey(date, 'EEE')}
        </Text>
        <Text variant="heading" color={isToday ? 'brand' : 'text'}>
          {formatDateKey(date, 'd')}
        </Text>
      </Column>
      <Column fill gap="sm">
        {bookings.map((booking) => (
          <BookingCard key={booking.id} booking={booking} now={now} hideDay />
        ))}
        {bookings.length === 0 && (
          <Column style={styles.emptyDay}>
            <Text variant="small" color="muted">
              Nothing booked
            </Text>
          </Column>
        )}
      </Column>
    </Row>
  );
}

/** Seven days at a time, from today to the booking horizon. */
function WeekAgenda({ bookings, now }) {
  const [dayOffset, setDayOffset] = useState(0);
  const dates = listDates(addDays(getLocalDateKey(now), dayOffset), WEEK_DAYS);
  const title = `${formatDateKey(dates[0], 'd MMM')} – ${formatDateKey(dates.at(-1), 'd MMM')}`;
  const header = (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        disabled={dayOffset === 0}
        onPress={() => setDayOffset(dayOffset - WEEK_DAYS)}
      />
      <Column fill>
        <LiveRegion text={title}>
          <Text weight="semibold" align="center">
            {title}
          </Text>
        </LiveRegion>
      </Column>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        disabled={dayOffset >= BOOKING_HORIZON_DAYS}
        onPress={() => setDayOffset(dayOffset + WEEK_DAYS)}
      />
    </Row>
  );
  return (
    <FlatList
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => (
        <AgendaDay date={date} bookings={listDayBookings(bookings, date)} now={now} />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

export const AgendaScreen = () => <SessionsFrame title="Agenda" UpcomingSessions={WeekAgenda} />;

const useStyles = createStyles((colors) => ({
  date: { minWidth: 36, paddingTop: SPACE.xs },
  emptyDay: {
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
}));
