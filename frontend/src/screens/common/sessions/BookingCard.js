import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Tag, Text, Touchable } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useColors } from '../../../styles/theme.js';
import { SPACE } from '../../../styles/tokens.js';
import { formatKind, getPeerName, getStatusTag } from '../../../utils/bookings.js';
import { formatDayAndTime, formatTime } from '../../../utils/dates.js';
import { joinDetails } from '../../../utils/format.js';
import { JoinButton, useCanJoin } from './JoinButton.js';

/** A booking in a list, striped by its status. `hideDay` is for a list under its day's title. */
export function BookingCard({ booking, now, hideDay }) {
  const navigation = useNavigation();
  const canJoin = useCanJoin(booking, now);
  const peerName = getPeerName(booking, useAccount().role);
  const [title, subtitle] = hideDay
    ? [joinDetails(formatTime(booking.startsAt), peerName), formatKind(booking.kind)]
    : [
        formatDayAndTime(booking.startsAt, now),
        joinDetails(SESSION_KINDS[booking.kind].name, peerName),
      ];
  const tag = getStatusTag(booking, now);
  return (
    <Card style={[styles.card, { borderLeftColor: useColors()[tag.tone] }]}>
      <Touchable onPress={() => navigation.navigate('Session', { bookingId: booking.id })}>
        <Row wrap justify="space-between" style={styles.summary}>
          <Column style={styles.text}>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          </Column>
          <Tag {...tag} />
        </Row>
      </Touchable>
      {canJoin && (
        <Column style={styles.action}>
          <JoinButton booking={booking} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderLeftWidth: SPACE.xs },
  summary: { padding: SPACE.md },
  // Below this width the tag moves to its own line.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  action: { padding: SPACE.md, paddingTop: 0 },
});
