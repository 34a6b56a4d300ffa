import { findFollowUpRefusal, hasFollowUp } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { formatDayAndTime } from '../../../utils/dates.js';

const MAX_ROW_COUNT = 3;

const needsNotes = (booking, now) =>
  booking.status === 'completed' &&
  !hasFollowUp(booking) &&
  findFollowUpRefusal(booking, now) === null;

/** The latest completed sessions that have no notes yet. */
export function PendingNotes({ bookings, now }) {
  const navigation = useNavigation();
  const pendingBookings = bookings.filter((booking) => needsNotes(booking, now));
  if (pendingBookings.length === 0) return null;
  return (
    <>
      <SectionTitle title="Notes to write" />
      <ListCard>
        {pendingBookings.slice(0, MAX_ROW_COUNT).map((booking) => (
          <ListRow
            key={booking.id}
            icon="document-text-outline"
            tone="notice"
            title={booking.learnerName}
            subtitle={formatDayAndTime(booking.startsAt, now)}
            onPress={() => navigation.navigate('FollowUp', { bookingId: booking.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
