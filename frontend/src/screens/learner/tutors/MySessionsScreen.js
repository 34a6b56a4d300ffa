import { listUpcomingBookings, MAX_UPCOMING_BOOKINGS } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { CONTENT_STYLE } from '../../../components/navigation/Screen.js';
import { Button, EmptyState } from '../../../components/ui/index.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { SessionsFrame } from '../../common/sessions/SessionsFrame.js';
import { openTab } from '../../common/tabs.js';

function UpcomingSessions({ bookings, now }) {
  const navigation = useNavigation();
  const openTutors = () => openTab(navigation, 'Tutors');
  const upcomingBookings = listUpcomingBookings(bookings, now);
  const upcomingCount = upcomingBookings.length;
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE}>
      {upcomingBookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} now={now} />
      ))}
      {upcomingCount === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="Nothing booked"
          message="Pick a tutor and a time that suits you."
          actionLabel="Find a tutor"
          onAction={openTutors}
        />
      )}
      {upcomingCount > 0 && upcomingCount < MAX_UPCOMING_BOOKINGS && (
        <Button label="Book another session" variant="quiet" icon="add" onPress={openTutors} />
      )}
    </ScrollView>
  );
}

export const MySessionsScreen = () => (
  <SessionsFrame title="My sessions" UpcomingSessions={UpcomingSessions} />
);
