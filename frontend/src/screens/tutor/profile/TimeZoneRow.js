import { ListRow } from '../../../components/lists/ListRow.js';
import { Button } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { formatTimeZone } from '../../../utils/bookings.js';

/** Shows the zone of the tutor's weekly hours, and offers the device's zone when it differs. */
export function TimeZoneRow({ value, onChange }) {
  const deviceZone = useAccount().clock.getTimeZone();
  // One zone can have two identifiers, so the names are compared.
  const zoneName = formatTimeZone(value);
  const deviceZoneName = formatTimeZone(deviceZone);
  return (
    <ListRow title="Time zone" subtitle={`Your weekly hours are in ${zoneName} time.`}>
      {deviceZoneName !== zoneName && (
        <Button
          label={`Switch to ${deviceZoneName} time`}
          variant="quiet"
          icon="globe-outline"
          onPress={() => onChange(deviceZone)}
        />
      )}
    </ListRow>
  );
}
