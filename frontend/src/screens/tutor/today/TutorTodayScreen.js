import { listDayBookings, listUpcomingBookings } from '@ascentile/rules/bookings';
import { getLocalDateKey } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  QueryView,
  Row,
  SectionTitle,
  StatTile,
  Text,
} from '../../../components/ui/index.js';
import { useAgenda, useAgendaTime } from '../../../hooks/useAgenda.js';
import { BookingCard } from '../../common/sessions/BookingCard.js';
import { TabScreen } from '../../common/TabScreen.js';
import { GradingPreview } from '../grading/GradingPreview.js';
import { GradingTile } from '../grading/GradingTile.js';
import { InboxPreview } from '../inbox/InboxPreview.js';
import { InboxTile } from '../inbox/InboxTile.js';
import { PendingNotes } from './PendingNotes.js';
import { ProfilePrompt } from './ProfilePrompt.js';
import { NextSessionHero, NoSessionHero } from './TutorHero.js';

function Sessions({ bookings }) {
  const navigation = useNavigation();
  const now = useAgendaTime();
  const [nextBooking] = listUpcomingBookings(bookings, now);
  const todayBookings = listDayBookings(bookings, getLocalDateKey(now));
  const otherBookings = todayBookings.filter((booking) => booking !== nextBooking);
  return (
    <>
      {nextBooking ? <NextSessionHero booking={nextBooking} now={now} /> : <NoSessionHero />}
      <ProfilePrompt />
      <Row align="stretch">
        <StatTile
          icon="videocam-outline"
          value={todayBookings.length}
          caption={todayBookings.length === 1 ? 'session today' : 'sessions today'}
        />
        <GradingTile />
        <InboxTile />
      </Row>
      <SectionTitle
        title={todayBookings.includes(nextBooking) ? 'Also today' : 'Today’s sessions'}
        actionLabel="Week"
        onAction={() => navigation.navigate('Sessions')}
      />
      {otherBookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} now={now} hideDay />
      ))}
      {otherBookings.length === 0 && (
        <Card>
          <Text color="muted">
            {todayBookings.length > 0 ? 'No other sessions today.' : 'Nothing is booked today.'}
          </Text>
        </Card>
      )}
      <PendingNotes bookings={bookings} now={now} />
    </>
  );
}

export function TutorTodayScreen() {
  return (
    <TabScreen>
      <QueryView query={useAgenda()}>
        {({ bookings }) => <Sessions bookings={bookings} />}
      </QueryView>
      <GradingPreview />
      <InboxPreview />
    </TabScreen>
  );
}
