import { Text } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { formatTimeZone } from '../../../utils/bookings.js';
import { formatDateKey } from '../../../utils/dates.js';

export function TimeZoneCaption({ date }) {
  const { clock } = useAccount();
  return (
    <Text variant="small" color="muted">
      {formatDateKey(date, 'EEEE d MMMM')} · times in {formatTimeZone(clock.getTimeZone())}
    </Text>
  );
}
