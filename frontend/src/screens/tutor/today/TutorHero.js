import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { getLocalDateKey } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Row, Tag, Text } from '../../../components/ui/index.js';
import { useBrief } from '../../../hooks/useAgenda.js';
import { useAvailability } from '../../../hooks/useAvailability.js';
import { formatTimeRange, getStatusTag } from '../../../utils/bookings.js';
import { formatDay } from '../../../utils/dates.js';
import { formatCount, joinDetails } from '../../../utils/format.js';
import { JoinButton, useCanJoin } from '../../common/sessions/JoinButton.js';
import { openTab } from '../../common/tabs.js';

function summarizeBrief({ goal, projectedScore, weakestTopics: [weakestTopic] }) {
  return joinDetails(
    projectedScore && `Projected ${projectedScore}`,
    goal && `Target ${goal.targetScore}`,
    weakestTopic && `Weakest: ${weakestTopic.name}`,
  );
}

export function NextSessionHero({ booking, now }) {
  const navigation = useNavigation();
  const brief = useBrief(booking.id).data;
  const canJoin = useCanJoin(booking, now);
  const isToday = getLocalDateKey(booking.startsAt) === getLocalDateKey(now);
  return (
    <Card hero>
      <Row justify="space-between" wrap>
        <Text variant="small" color="heroMuted">
          {joinDetails(SESSION_KINDS[booking.kind].name, formatTimeRange(booking))}
        </Text>
        <Tag
          tone="accent"
          label={isToday ? getStatusTag(booking, now).label : formatDay(booking.startsAt, now)}
        />
      </Row>
      <Text variant="title" color="onHero">
        {booking.learnerName}
      </Text>
      {brief && (
        <Text variant="small" color="heroMuted">
          {summarizeBrief(brief)}
        </Text>
      )}
      <Row gap="md" align="stretch">
        <Button
          label="Read brief"
          variant={canJoin ? 'heroOutline' : 'hero'}
          fill
          onPress={() => navigation.navigate('Session', { bookingId: booking.id })}
        />
        {canJoin && <JoinButton booking={booking} variant="hero" fill />}
      </Row>
    </Card>
  );
}

export function NoSessionHero() {
  const navigation = useNavigation();
  const availability = useAvailability().data;
  const needsHours = availability?.weekly.length === 0;
  return (
    <Card hero>
      <Text variant="title" color="onHero">
        No upcoming sessions
      </Text>
      {availability && (
        <Text color="heroMuted">
          {needsHours
            ? 'Publish your weekly hours so that learners can book you.'
            : `Learners can see ${formatCount(availability.openSlotCount, 'open time')} in the next four weeks.`}
        </Text>
      )}
      <Button
        label={needsHours ? 'Publish your hours' : 'Review your hours'}
        variant="hero"
        onPress={() => openTab(navigation, 'Availability')}
      />
    </Card>
  );
}
