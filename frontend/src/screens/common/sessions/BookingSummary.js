import { getLocalDateKey } from '@ascentile/rules/time';
import { Avatar } from '../../../components/ui/Avatar.js';
import { Card, Column, Row, Tag, Text } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import {
  explainOutcome,
  formatKind,
  formatTimeRange,
  getPeerName,
  getStatusTag,
} from '../../../utils/bookings.js';
import { formatDateKey } from '../../../utils/dates.js';

/** Who, when and what came of it. */
export function BookingSummary({ booking, now }) {
  const { role } = useAccount();
  const peerName = getPeerName(booking, role);
  const outcome = explainOutcome(booking, role);
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="small" color="muted">
            {formatDateKey(getLocalDateKey(booking.startsAt), 'EEEE d MMMM')}
          </Text>
          <Tag {...getStatusTag(booking, now)} />
        </Row>
        <Text variant="title">{formatTimeRange(booking)}</Text>
      </Column>
      <Row gap="md">
        <Avatar name={peerName} />
        <Column fill>
          <Text weight="semibold">{peerName}</Text>
          <Text variant="small" color="muted">
            {formatKind(booking.kind)}
          </Text>
        </Column>
      </Row>
      {outcome && <Text>{outcome}</Text>}
      {booking.cancelReason !== '' && <Text color="muted">“{booking.cancelReason}”</Text>}
    </Card>
  );
}
