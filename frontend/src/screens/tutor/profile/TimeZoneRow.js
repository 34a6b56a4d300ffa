import { ListRow } from '../../../components/lists/ListRow.js';
import { Button } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { formatTimeZone } from '../../../utils/bookings.js';

/** Shows the zone of the tutor's weekly hours, and offers the device's zone when it differs. */
export function TimeZoneRow({ value, onChange }) {
  const deviceZone = useAccount().clock.getTimeZone();
  return (
    <ListRow title="Time zone" subtitle={`Your weekly hours are in ${formatTimeZone(value)} time.`}>
      {deviceZone !== value && (
        <Button
          label={`Switch to ${formatTimeZone(deviceZone)} time`}
          variant="quiet"
          icon="globe-outline"
          onPress={() => onChange(deviceZone)}
        />
      )}
    </ListRow>
  );
}
