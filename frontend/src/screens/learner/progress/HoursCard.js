import { WeekdayLabels } from '../../../components/calendar/WeekdayLabels.js';
import { BarChart } from '../../../components/charts/BarChart.js';
import { ChartPager } from '../../../components/charts/ChartPager.js';
import { Card, Column, QueryView, SectionTitle, Text } from '../../../components/ui/index.js';
import { useStudyWeek } from '../../../hooks/useStudyWeek.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount, formatHours } from '../../../utils/format.js';

const CHART_HEIGHT = 80;
// Keeps the plan's line below the top of the chart.
const MIN_SCALE_FACTOR = 1.05;

const describeDay = ({ date, minutes }) =>
  `${formatDateKey(date, 'EEEE')}: ${formatCount(minutes, 'minute')}`;

function DayBars({ days, minutesPerDay }) {
  const scaleMinutes = Math.max(
    MIN_SCALE_FACTOR * minutesPerDay,
    ...days.map(({ minutes }) => minutes),
  );
  const bars = days.map(({ minutes }) => ({
    share: minutes / scaleMinutes,
    color: minutes > 0 ? 'brand' : 'line',
  }));
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted" align="right">
        plan: {minutesPerDay} min a day
      </Text>
      <BarChart
        label={days.map(describeDay).join('. ')}
        bars={bars}
        referenceShare={minutesPerDay / scaleMinutes}
        height={CHART_HEIGHT}
      />
      <WeekdayLabels dates={days.map(({ date }) => date)} />
    </Column>
  );
}

export function HoursCard({ currentWeekStart, profile: { daysPerWeek, minutesPerDay } }) {
  const { query, showPrevious, showNext } = useStudyWeek(currentWeekStart);
  const describeWeek = ([{ date }]) =>
    date === currentWeekStart ? 'This week' : `Week of ${formatDateKey(date, 'd MMMM')}`;

  return (
    <Card>
      <SectionTitle title="Hours against plan" />
      <QueryView query={query}>
        {({ days, minutes }) => (
          <>
            <DayBars days={days} minutesPerDay={minutesPerDay} />
            <ChartPager
              noun="week"
              title={describeWeek(days)}
              subtitle={`${formatHours(minutes)} h of ${formatHours(daysPerWeek * minutesPerDay)} h planned`}
              onPrevious={showPrevious}
              onNext={showNext}
            />
          </>
        )}
      </QueryView>
    </Card>
  );
}
