import {
  addPeriod,
  countPeriodDays,
  listPeriods,
  removePeriod,
} from '@ascentile/rules/availability';
import { useState } from 'react';
import { DateSheet } from '../../../components/calendar/DateSheet.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { ErrorNotice, IconButton, SectionTitle, Text } from '../../../components/ui/index.js';
import { useSaveAvailability } from '../../../hooks/useAvailability.js';
import { formatDateKey } from '../../../utils/dates.js';
import { formatCount } from '../../../utils/format.js';
import { ActionButton } from '../../common/ActionButton.js';

const isSingleDay = ({ firstDate, lastDate }) => firstDate === lastDate;

const formatLength = (period) => formatCount(countPeriodDays(period), 'day');

function formatPeriod(period) {
  if (isSingleDay(period)) return formatDateKey(period.firstDate, 'EEE d MMM');
  return [period.firstDate, period.lastDate]
    .map((date) => formatDateKey(date, 'd MMM'))
    .join(' to ');
}

/** A later `date` ends a period that has only its first day. Any other starts a new period. */
function selectDate(period, date) {
  const isLastDate = period && isSingleDay(period) && date > period.firstDate;
  return { firstDate: isLastDate ? period.firstDate : date, lastDate: date };
}

function describeSelection(period) {
  if (!period) return 'Tap your first day off.';
  return isSingleDay(period) ? 'Away for longer? Tap your last day.' : formatPeriod(period);
}

function DaysOffSheet({ availability, onClose }) {
  const [period, setPeriod] = useState(null);
  const save = useSaveAvailability(availability, onClose);
  const footer = (
    <>
      <Text variant="small" color="muted" align="center">
        {describeSelection(period)}
      </Text>
      <ActionButton
        label={`Take ${period ? formatLength(period) : 'days'} off`}
        action={save}
        disabled={!period}
        onPress={() => save.run({ daysOff: addPeriod(availability.daysOff, period) })}
      />
    </>
  );
  return (
    <DateSheet
      title="Add days off"
      value={period?.firstDate}
      endValue={period?.lastDate}
      minDate={availability.today}
      onSelect={(date) => setPeriod(selectDate(period, date))}
      onClose={onClose}
      footer={footer}
    />
  );
}

export function DaysOff({ availability }) {
  const { daysOff } = availability;
  const [isAdding, setIsAdding] = useState(false);
  const save = useSaveAvailability(availability);
  return (
    <>
      <SectionTitle title="Days off" />
      <ListCard>
        {listPeriods(daysOff).map((period) => (
          <ListRow
            key={period.firstDate}
            icon="sunny-outline"
            tone="notice"
            title={formatPeriod(period)}
            subtitle={formatLength(period)}
            trailing={
              <IconButton
                icon="close"
                color="muted"
                label={`Remove ${formatPeriod(period)}`}
                disabled={save.isBusy}
                onPress={() => save.run({ daysOff: removePeriod(daysOff, period) })}
              />
            }
          />
        ))}
        <ListRow icon="add" title="Add days off" onPress={() => setIsAdding(true)} />
      </ListCard>
      <ErrorNotice error={save.error} />
      {isAdding && <DaysOffSheet availability={availability} onClose={() => setIsAdding(false)} />}
    </>
  );
}
