import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { StackScreen } from '../StackScreen.js';
import { CallControls } from './CallControls.js';
import { CallStage } from './CallStage.js';

// The call stays connected beneath the screen that this opens.
function BriefButton({ bookingId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Brief"
      variant="quiet"
      onPress={() => navigation.push('Session', { bookingId })}
    />
  );
}

/** Asks before Close or Android's Back ends the call, since a stray edge swipe counts as Back. */
export function ConnectedCall({ title, call, booking, now }) {
  const { role } = useAccount();
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(true, () => setIsLeaving(true));
  return (
    <StackScreen
      title={title}
      closable
      headerRight={role === 'tutor' && <BriefButton bookingId={booking.id} />}
      footer={<CallControls call={call} />}
    >
      <CallStage call={call} booking={booking} now={now} />
      {isLeaving && (
        <ConfirmSheet
          title="Leave the call?"
          message="You can rejoin until the session ends."
          confirmLabel="Leave the call"
          cancelLabel="Stay"
          destructive
          action={{ run: call.leave }}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </StackScreen>
  );
}
