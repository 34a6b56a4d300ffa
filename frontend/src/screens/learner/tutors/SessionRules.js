import {
  getCancellationDeadline,
  getJoinDeadline,
  getJoinOpeningTime,
} from '@ascentile/rules/bookings';
import { format } from 'date-fns/format';
import { Column } from '../../../components/ui/index.js';
import { formatTime } from '../../../utils/dates.js';
import { DetailLine } from './DetailLine.js';

function describeCancellationRule(session, now) {
  const deadline = getCancellationDeadline(session);
  return now > deadline
    ? 'With less than 12 hours to go, this session cannot be cancelled or moved.'
    : `You can cancel or move it until ${format(deadline, 'EEE d MMM, HH:mm')}, 12 hours before.`;
}

function describeJoinRule(session) {
  const opening = formatTime(getJoinOpeningTime(session));
  return `Join from ${opening}. If you have not joined by ${formatTime(getJoinDeadline(session))}, it counts as missed.`;
}

/** The deadlines of `session`, which is a slot or a booking. */
export function SessionRules({ session, now, children }) {
  return (
    <Column gap="sm">
      {children}
      <DetailLine icon="swap-horizontal" text={describeCancellationRule(session, now)} />
      <DetailLine icon="videocam-outline" text={describeJoinRule(session)} />
    </Column>
  );
}
