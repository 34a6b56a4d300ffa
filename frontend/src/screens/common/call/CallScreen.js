import { SECOND_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { EmptyState, ErrorState, LoadingState, QueryView } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useBooking, useStoredAgenda } from '../../../hooks/useAgenda.js';
import { useCall } from '../../../hooks/useCall.js';
import { useNow } from '../../../hooks/useNow.js';
import { explainOutcome, getSessionTitle } from '../../../utils/bookings.js';
import { StackScreen } from '../StackScreen.js';
import { CallEnded } from './CallEnded.js';
import { ConnectedCall } from './ConnectedCall.js';
import { PermissionPrompt } from './PermissionPrompt.js';

function Call({ booking }) {
  const call = useCall(booking.id);
  const now = useNow(SECOND_MS);
  const title = getSessionTitle(booking);
  useKeepAwake('call', { suppressDeactivateWarnings: true });

  switch (call.phase) {
    case 'connected':
      return <ConnectedCall title={title} call={call} booking={booking} now={now} />;
    case 'needs_permission':
      return <PermissionPrompt title={title} call={call} />;
    case 'left':
    case 'dropped':
      return <CallEnded title={title} call={call} booking={booking} now={now} />;
    default:
      return (
        <StackScreen title={title} closable>
          {call.error ? (
            <ErrorState error={call.error} onRetry={call.join} />
          ) : (
            <LoadingState message="Joining the session" />
          )}
        </StackScreen>
      );
  }
}

function CallUnavailable({ title, message }) {
  const navigation = useNavigation();
  return (
    <StackScreen title="Session" closable>
      <EmptyState
        icon="videocam-off-outline"
        tone="notice"
        title={title}
        message={message}
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    </StackScreen>
  );
}

export function CallScreen({ route }) {
  const { adapters, role } = useAccount();
  const query = useBooking(route.params.bookingId);
  const agenda = useStoredAgenda().data;
  if (!query.data) {
    return (
      <StackScreen title="Session" closable>
        <QueryView query={query} />
      </StackScreen>
    );
  }
  const outcome = explainOutcome(query.data, role);
  if (outcome) return <CallUnavailable title="This session is closed" message={outcome} />;
  if (!adapters.videoCall || !agenda.hasVideo) {
    return (
      <CallUnavailable
        title="Video is not set up"
        message="This session cannot take place. It will not count as missed or use up a trial session."
      />
    );
  }
  return <Call key={query.data.id} booking={query.data} />;
}
