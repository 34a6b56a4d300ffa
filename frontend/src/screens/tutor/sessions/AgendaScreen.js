import { BOOKING_HORIZON_DAYS, listDates } from '@ascentile/rules/availability';
import { listDayBookings } from '@ascentile/rules/bookings';
import { addDays, getLocalDateKey } from '@ascentile/rules/time';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Column, IconButton, Row, Text } from '../../../components/ui/index.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { SessionsFrame } from '../../common/sessions/SessionsFrame.js';

const WEEK_DAYS = 7;

function AgendaDay({ date, bookings, now }) {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text
          role="heading"
          aria-level={2}
          weight="bold"
          color={bookings.length > 0 ? 'text' : 'muted'}
        >
          {formatDateKey(date, 'EEEE d MMM')}
        </Text>
        <Text variant="small" color="muted">
          {bookings.length > 0 ? formatCount(bookings.length, 'session') : 'Nothing booked'}
        </Text>
      </Row>
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} now={now} hideDay />
      ))}
    </Column>
  );
}

/** Seven days at a time, from today to the booking horizon. */
function WeekAgenda({ bookings, now }) {
  const [dayOffset, setDayOffset] = useState(0);
  const dates = listDates(addDays(getLocalDateKey(now), dayOffset), WEEK_DAYS);
  const header = (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        disabled={dayOffset === 0}
        onPress={() => setDayOffset(dayOffset - WEEK_DAYS)}
      />
      <Column fill>
        <Text weight="semibold" align="center" aria-live="polite">
          {formatDateKey(dates[0], 'd MMM')} – {formatDateKey(dates.at(-1), 'd MMM')}
        </Text>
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
