import {
  findCancellationRefusal,
  findFollowUpRefusal,
  findJoinRefusal,
  hasFollowUp,
  isBriefAvailable,
} from '@ascentile/rules/bookings';
import { Button } from '../../../components/ui/index.js';
import { FocusTopics } from '../../common/sessions/FocusTopics.js';
import { JoinButton } from '../../common/sessions/JoinButton.js';
import { SessionFrame } from '../../common/sessions/SessionFrame.js';
import { TextSection } from '../../common/sessions/TextSection.js';
import { Brief } from './Brief.js';
import { CancelButton } from './CancelButton.js';

function Details({ booking, now }) {
  return (
    <>
      <TextSection title="Your notes" text={booking.tutorNotes} />
      <FocusTopics booking={booking} />
      <TextSection title="Their note" text={booking.note} />
      {isBriefAvailable(booking, now) && <Brief bookingId={booking.id} now={now} />}
      {findCancellationRefusal(booking, 'tutor', now) === null && (
        <CancelButton booking={booking} />
      )}
    </>
  );
}

export function TutorSessionScreen({ route, navigation }) {
  const { bookingId } = route.params;

  function renderFooter({ booking, now }) {
    const canJoin = findJoinRefusal(booking, 'tutor', now) === null;
    const canFollowUp = findFollowUpRefusal(booking, now) === null;
    if (!canJoin && !canFollowUp) return null;
    return (
      <>
        {canJoin && <JoinButton booking={booking} />}
        {canFollowUp && (
          <Button
            label={hasFollowUp(booking) ? 'Edit notes' : 'Write notes'}
            variant={canJoin ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('FollowUp', { bookingId })}
          />
        )}
      </>
    );
  }

  return <SessionFrame bookingId={bookingId} Details={Details} renderFooter={renderFooter} />;
}
