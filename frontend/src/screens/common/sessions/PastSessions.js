import { getStartTime, isUpcoming } from '@ascentile/rules/bookings';
import { sortBy } from '@ascentile/rules/collections';
import { FlatList } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Button, Column, EmptyState, ErrorNotice } from '../../../components/ui/index.js';
import { useEarlierBookings } from '../../../hooks/useAgenda.js';
import { BookingCard } from './BookingCard.js';

export function PastSessions({ agenda, now, onShowUpcoming }) {
  const earlier = useEarlierBookings(agenda);
  const recentBookings = sortBy(
    agenda.bookings.filter((booking) => !isUpcoming(booking, now)),
    (booking) => -getStartTime(booking),
  );

  const renderBooking = ({ item: booking }) => <BookingCard booking={booking} now={now} />;
  const emptyState = (
    <EmptyState
      icon="time-outline"
      title="No past sessions"
      message="Once a session is over, you will find it here with its notes."
      actionLabel="See upcoming"
      onAction={onShowUpcoming}
    />
  );
  const footer = (
    <Column gap="sm">
      <ErrorNotice error={earlier.error} />
      <Button
        label="Show earlier sessions"
        variant="quiet"
        onPress={earlier.loadMore}
        busy={earlier.isLoading}
      />
    </Column>
  );
  return (
    <FlatList
      data={[...recentBookings, ...earlier.bookings]}
      renderItem={renderBooking}
      ListEmptyComponent={emptyState}
      ListFooterComponent={earlier.hasMore ? footer : null}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
