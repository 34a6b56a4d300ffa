import { Row, StatTile } from '../../../components/ui/index.js';
import { formatHours, formatPercent, formatSeconds } from '../../../utils/format.js';

export function StatTiles({ totals, weekMinutes, profile }) {
  const plannedMinutes = profile.daysPerWeek * profile.minutesPerDay;
  return (
    <Row align="stretch">
      <StatTile
        icon="time-outline"
        value={`${formatHours(weekMinutes)} h`}
        caption={`of ${formatHours(plannedMinutes)} this week`}
      />
      <StatTile
        icon="checkmark-done-outline"
        tone="verbal"
        value={formatPercent(totals.correctShare)}
        caption="correct"
      />
      <StatTile
        icon="speedometer-outline"
        tone="notice"
        value={formatSeconds(totals.meanSeconds)}
        caption="a question"
      />
    </Row>
  );
}
