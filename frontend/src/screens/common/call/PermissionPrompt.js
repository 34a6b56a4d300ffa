import { Button, EmptyState } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { StackScreen } from '../StackScreen.js';

const NO_MICROPHONE = {
  icon: 'mic-off-outline',
  title: 'Microphone access is off',
  message: 'You can listen, but you will not be heard. To talk, allow the microphone in settings.',
  joinLabel: 'Join and listen only',
};

const NO_CAMERA = {
  icon: 'videocam-off-outline',
  title: 'Camera access is off',
  message: 'You can still talk and listen. To be seen, allow the camera in settings.',
  joinLabel: 'Join with audio only',
};

export function PermissionPrompt({ title, call }) {
  const { openSettings } = useAccount().adapters;
  const { joinLabel, ...explanation } = call.permissions.microphone ? NO_CAMERA : NO_MICROPHONE;
  const footer = (
    <>
      <Button label={joinLabel} onPress={call.enterRoom} />
      <Button label="Open settings" variant="outline" onPress={openSettings} />
    </>
  );
  return (
    <StackScreen title={title} closable footer={footer}>
      <EmptyState tone="notice" {...explanation} />
    </StackScreen>
  );
}
