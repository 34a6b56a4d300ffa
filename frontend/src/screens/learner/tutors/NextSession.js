import { getEndTime, listUpcomingBookings } from '@ascentile/rules/bookings';
import { DAY_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { SectionTitle } from '../../../components/ui/index.js';
import { useAgendaTime } from '../../../hooks/useAgenda.js';
import { formatDayAndTime } from '../../../utils/dates.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { openTab } from '../../common/tabs.js';

const RECENT_NOTES_MS = 3 * DAY_MS;

const hasRecentNotes = (booking, now) =>
  booking.tutorNotes !== '' && now < getEndTime(booking) + RECENT_NOTES_MS;

/** The tutoring section of Today. */
export function NextSession({ agenda }) {
  const navigation = useNavigation();
  const now = useAgendaTime();
  const [nextBooking] = listUpcomingBookings(agenda.bookings, now);
  const notesBooking = agenda.bookings.find((booking) => hasRecentNotes(booking, now));
  return (
    <>
      <SectionTitle
        title="Next session"
        actionLabel={agenda.bookings.length > 0 && 'See all'}
        onAction={() => navigation.navigate('Sessions')}
      />
      {nextBooking ? (
        <BookingCard booking={nextBooking} now={now} />
      ) : (
        <ListCard>
          <ListRow
            icon="videocam-outline"
            title="Book a tutor"
            subtitle="One-on-one, by video"
            onPress={() => openTab(navigation, 'Tutors')}
          />
        </ListCard>
      )}
      {notesBooking && (
        <ListCard>
          <ListRow
            icon="document-text-outline"
            tone="notice"
            title={`Notes from ${notesBooking.tutorName}`}
            subtitle={formatDayAndTime(notesBooking.startsAt, now)}
            onPress={() => navigation.navigate('Session', { bookingId: notesBooking.id })}
          />
        </ListCard>
      )}
    </>
  );
}
