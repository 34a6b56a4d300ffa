import { findJoinRefusal } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';

export const useCanJoin = (booking, now) =>
  findJoinRefusal(booking, useAccount().role, now) === null;

/** Other props go to Button. */
export function JoinButton({ booking, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Join"
      icon="videocam"
      onPress={() => navigation.navigate('Call', { bookingId: booking.id })}
      {...props}
    />
  );
}
