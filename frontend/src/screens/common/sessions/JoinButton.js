import { findJoinRefusal } from '@ascentile/rules/bookings';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { Button } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';

export const useCanJoin = (booking, now) =>
  findJoinRefusal(booking, useAccount().role, now) === null;

/** Opens the call of `booking`, or returns to it if it is open. Other props go to Button. */
export function JoinButton({ booking, ...props }) {
  const navigation = useNavigation();
  const isCallOpen = useNavigationState(({ routes }) =>
    routes.some(({ name, params }) => name === 'Call' && params.bookingId === booking.id),
  );
  return (
    <Button
      label={isCallOpen ? 'Back to the call' : 'Join'}
      icon="videocam"
      onPress={() => navigation.navigate('Call', { bookingId: booking.id }, { pop: isCallOpen })}
      {...props}
    />
  );
}
