import { countAccessDaysLeft, getEffectiveStatus } from '@ascentile/rules/access';
import { getUpcomingTestDate } from '@ascentile/rules/goal';
import { countDaysBetween } from '@ascentile/rules/time';
import { Card, Row, Tag, Text } from '../../../components/ui/index.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount, joinDetails } from '../../../utils/format.js';

const COUNTDOWN_PREFIXES = { trialing: 'Trial', past_due: 'Payment due', canceled: 'Cancelled' };

function describeStatus(profile, now) {
  const status = getEffectiveStatus(profile, now);
  if (status === 'active') return 'Subscribed';
  if (status === 'expired') return 'Access ended';
  return `${COUNTDOWN_PREFIXES[status]}: ${formatCount(countAccessDaysLeft(profile, now), 'day')} left`;
}

function describeTestDate(profile, date) {
  const testDate = getUpcomingTestDate(profile, date);
  if (testDate === date) return 'Test day';
  return testDate && `${formatCount(countDaysBetween(date, testDate), 'day')} to your test`;
}

export function TodayHero({ profile, now, date, children }) {
  return (
    <Card hero>
      <Row justify="space-between" wrap>
        <Text variant="small" color="heroMuted">
          {joinDetails(formatDateKey(date, 'EEEE'), describeTestDate(profile, date))}
        </Text>
        <Tag tone="accent" label={describeStatus(profile, now)} />
      </Row>
      {children}
    </Card>
  );
}
