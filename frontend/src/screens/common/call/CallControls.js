import { StyleSheet } from 'react-native';
import { IconCircle, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { SPACE } from '../../../styles/tokens.js';

function Control({ icon, tone, label, onPress }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.control}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <Text variant="caption" weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Switches one track. Without its permission, it opens the system settings instead. */
function TrackControl({ icon, labels, isAllowed, isOn, onChange }) {
  const { openSettings } = useAccount().adapters;
  if (!isAllowed)
    return (
      <Control icon={`${icon}-off`} tone="notice" label={labels.allow} onPress={openSettings} />
    );
  if (isOn) return <Control icon={icon} label={labels.turnOff} onPress={() => onChange(false)} />;
  return (
    <Control
      icon={`${icon}-off`}
      tone="muted"
      label={labels.turnOn}
      onPress={() => onChange(true)}
    />
  );
}

export function CallControls({ call: { permissions, tracks, setTracks, leave } }) {
  return (
    <Row align="flex-start">
      <TrackControl
        icon="mic"
        labels={{ allow: 'Allow microphone', turnOff: 'Mute', turnOn: 'Unmute' }}
        isAllowed={permissions.microphone}
        isOn={tracks.isMicrophoneOn}
        onChange={(isMicrophoneOn) => setTracks({ isMicrophoneOn })}
      />
      <TrackControl
        icon="videocam"
        labels={{ allow: 'Allow camera', turnOff: 'Stop camera', turnOn: 'Start camera' }}
        isAllowed={permissions.camera}
        isOn={tracks.isCameraOn}
        onChange={(isCameraOn) => setTracks({ isCameraOn })}
      />
      <Control icon="exit-outline" tone="wrong" label="Leave" onPress={leave} />
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flex: 1, alignItems: 'center', gap: SPACE.xs } });
