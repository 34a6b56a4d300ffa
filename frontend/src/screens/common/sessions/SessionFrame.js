import { QueryView } from '../../../components/ui/index.js';
import { useAgendaTime, useBooking } from '../../../hooks/useAgenda.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { StackScreen } from '../StackScreen.js';
import { BookingSummary } from './BookingSummary.js';

/** One session. Each role supplies `Details` and `renderFooter`, which take `booking` and `now`. */
export function SessionFrame({ bookingId, Details, renderFooter }) {
  const query = useBooking(bookingId);
  const now = useAgendaTime();
  return (
    <StackScreen
      title="Session"
      subheader={<ConnectionBanner />}
      footer={query.data && renderFooter({ booking: query.data, now })}
    >
      <QueryView query={query}>
        {(booking) => (
          <>
            <BookingSummary booking={booking} now={now} />
            <Details key={booking.id} booking={booking} now={now} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
