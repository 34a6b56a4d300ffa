import {
  findCancellationRefusal,
  findFocusBooking,
  findJoinRefusal,
  findRatingRefusal,
  getFollowUpDeadline,
  isUpcoming,
} from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { Button, Card, Notice } from '../../../components/ui/index.js';
import { useStoredAgenda } from '../../../hooks/useAgenda.js';
import { FocusTopics } from '../../common/sessions/FocusTopics.js';
import { JoinButton } from '../../common/sessions/JoinButton.js';
import { SessionFrame } from '../../common/sessions/SessionFrame.js';
import { TextSection } from '../../common/sessions/TextSection.js';
import { openTab } from '../../common/tabs.js';
import { ChangeButtons } from './ChangeButtons.js';
import { RatingCard } from './RatingCard.js';
import { SessionRules } from './SessionRules.js';

const isTrialRefunded = ({ status, cancelCause, isTrialSession }) =>
  isTrialSession && status === 'cancelled' && cancelCause !== 'rescheduled';

function Details({ booking, now }) {
  const navigation = useNavigation();
  const { bookings } = useStoredAgenda().data;
  const isFocusInForce = findFocusBooking(bookings, now)?.id === booking.id;
  return (
    <>
      {isUpcoming(booking, now) && !booking.learnerJoinedAt && (
        <Card>
          <SessionRules session={booking} now={now} />
        </Card>
      )}
      {isTrialRefunded(booking) && (
        <Notice
          tone="right"
          icon="gift-outline"
          message="This does not count as your trial session."
        />
      )}
      <TextSection title="Your tutor’s notes" text={booking.tutorNotes} />
      <FocusTopics
        booking={booking}
        subtitle={
          isFocusInForce &&
          `In your plans until ${format(getFollowUpDeadline(booking), 'd\u00a0MMM')}`
        }
        onOpen={(topicId) => navigation.navigate('Topic', { topicId })}
      />
      {findRatingRefusal(booking) === null && <RatingCard booking={booking} />}
      <TextSection title="Your note" text={booking.note} />
    </>
  );
}

export function LearnerSessionScreen({ route, navigation }) {
  function renderFooter({ booking, now }) {
    if (findJoinRefusal(booking, 'learner', now) === null) return <JoinButton booking={booking} />;
    if (findCancellationRefusal(booking, 'learner', now) === null)
      return <ChangeButtons booking={booking} />;
    if (isUpcoming(booking, now)) return null;
    return <Button label="Book another session" onPress={() => openTab(navigation, 'Tutors')} />;
  }
  return (
    <SessionFrame
      bookingId={route.params.bookingId}
      Details={Details}
      renderFooter={renderFooter}
    />
  );
}
