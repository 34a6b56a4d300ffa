import { getEndTime, isUpcoming } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { formatTime } from '../../../utils/dates.js';
import { StackScreen } from '../StackScreen.js';

const NEXT_STEPS = {
  learner: 'Any notes from your tutor will be saved with this session.',
  tutor: 'Write your notes while the session is fresh.',
};

function describeEnding(phase, booking, role, now) {
  if (!isUpcoming(booking, now)) {
    return {
      icon: 'checkmark',
      tone: 'right',
      title: 'Session finished',
      message: NEXT_STEPS[role],
    };
  }
  const message = `You can rejoin until ${formatTime(getEndTime(booking))}.`;
  return phase === 'dropped'
    ? { icon: 'cloud-offline-outline', tone: 'notice', title: 'The call dropped', message }
    : { icon: 'exit-outline', title: 'You left the call', message };
}

export function CallEnded({ title, call, booking, now }) {
  const navigation = useNavigation();
  const { role } = useAccount();
  const canRejoin = isUpcoming(booking, now);
  const variant = canRejoin ? 'outline' : 'primary';
  const params = { bookingId: booking.id };
  const footer = (
    <>
      {canRejoin && <Button label="Rejoin" icon="videocam" onPress={call.join} />}
      {role === 'tutor' ? (
        <Button
          label="Write notes"
          variant={variant}
          onPress={() => navigation.replace('FollowUp', params)}
        />
      ) : (
        <Button
          label="Done"
          variant={variant}
          onPress={() => navigation.popTo('Session', params)}
        />
      )}
    </>
  );
  return (
    <StackScreen title={title} closable footer={footer}>
      <EmptyState {...describeEnding(call.phase, booking, role, now)} />
    </StackScreen>
  );
}
