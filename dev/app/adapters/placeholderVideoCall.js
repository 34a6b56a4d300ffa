// A VideoCall stand-in. It learns who is in the room by polling the control API.
import { Column, Icon, Text } from '@ascentile/frontend/src/components/ui/index.js';
import { StyleSheet } from 'react-native';
import { controlClient } from '../controlClient.js';
import { httpAdapter } from './offlineSwitch.js';

const HEARTBEAT_INTERVAL_MS = 1000;

function RemoteVideo() {
  return (
    <Column fill align="center" gap="sm" style={styles.picture}>
      <Text variant="caption" color="heroMuted" align="center">
        Placeholder room: no sound or picture
      </Text>
      <Icon name="person" size={120} color="heroMuted" />
    </Column>
  );
}

function LocalVideo() {
  return (
    <Column fill align="center" style={styles.picture}>
      <Icon name="person" size={44} color="muted" />
    </Column>
  );
}

const sendHeartbeat = (token, tracks) =>
  controlClient.post('/room/heartbeat', { token, tracks }, { adapter: httpAdapter });

async function connect({ token, tracks: initialTracks, onPeerChange, onDisconnect }) {
  let tracks = initialTracks;
  let hasLeft = false;

  async function reportPresence() {
    const { peer } = await sendHeartbeat(token, tracks);
    onPeerChange(peer);
  }

  function handleFailure() {
    clearInterval(timer);
    if (!hasLeft) onDisconnect();
  }

  await reportPresence();
  const timer = setInterval(() => reportPresence().catch(handleFailure), HEARTBEAT_INTERVAL_MS);

  return {
    LocalVideo,
    RemoteVideo,
    setTracks(value) {
      tracks = value;
    },
    leave() {
      hasLeft = true;
      clearInterval(timer);
      sendHeartbeat(token, null).catch(handleFailure);
    },
  };
}

/** @type {import('@ascentile/frontend/src/ports/videoCall.js').VideoCall} */
export const placeholderVideoCall = { connect };

const styles = StyleSheet.create({ picture: { justifyContent: 'center' } });
