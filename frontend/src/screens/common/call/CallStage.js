import { getEndTime, getStartTime } from '@ascentile/rules/bookings';
import { SECOND_MS } from '@ascentile/rules/time';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar.js';
import { Card, Column, Icon, LiveRegion, Row, Tag, Text } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { createStyles } from '../../../styles/theme.js';
import { RADIUS, SPACE } from '../../../styles/tokens.js';
import { getPeerName } from '../../../utils/bookings.js';
import { formatSeconds, joinDetails } from '../../../utils/format.js';

function describeTimeLeft(booking, now) {
  const formatTimeUntil = (instant) => formatSeconds((instant - now) / SECOND_MS);
  if (now < getStartTime(booking)) return `Starts in ${formatTimeUntil(getStartTime(booking))}`;
  return now < getEndTime(booking) ? `${formatTimeUntil(getEndTime(booking))} left` : 'Time is up';
}

function SelfView({ room, isCameraOn }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={isCameraOn ? 'Your camera is on' : 'Your camera is off'}
      style={styles.selfView}
    >
      {isCameraOn ? (
        <room.LocalVideo />
      ) : (
        <View style={styles.centred}>
          <Icon name="videocam-off-outline" size={24} color="muted" />
        </View>
      )}
    </View>
  );
}

/** The other person's picture, with the time left, their presence and the user's own picture. */
export function CallStage({ call: { room, peer, tracks }, booking, now }) {
  const styles = useStyles();
  const peerName = getPeerName(booking, useAccount().role);
  const presence = peer && joinDetails(`${peerName} is here`, !peer.isMicrophoneOn && 'muted');
  return (
    <Card hero style={styles.stage}>
      {peer?.isCameraOn && (
        <View style={StyleSheet.absoluteFill}>
          <room.RemoteVideo />
        </View>
      )}
      <Row>
        <Tag tone="accent" icon="time-outline" label={describeTimeLeft(booking, now)} />
      </Row>
      <Column gap="md" style={styles.centred}>
        {!peer?.isCameraOn && <Avatar name={peerName} size={96} />}
        {!peer && (
          <Text variant="heading" color="onHero" align="center">
            Waiting for {peerName}
          </Text>
        )}
      </Column>
      <Row align="flex-end">
        <LiveRegion fill text={presence} align="flex-start">
          {peer && <Tag icon={peer.isMicrophoneOn ? 'mic' : 'mic-off'} label={presence} />}
        </LiveRegion>
        <SelfView room={room} isCameraOn={tracks.isCameraOn} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flexGrow: 1, padding: SPACE.md, overflow: 'hidden' },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  selfView: {
    width: 78,
    height: 104,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.mutedTint,
  },
}));
