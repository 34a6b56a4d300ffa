import { useState } from 'react';
import { DateSheet } from '../../../components/calendar/DateSheet.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Button, ErrorNotice, IconButton, SectionTitle } from '../../../components/ui/index.js';
import { useSaveAvailability } from '../../../hooks/useAvailability.js';
import { formatDateKey } from '../../../utils/dates.js';

const formatDayOff = (date) => formatDateKey(date, 'EEEE d MMMM');

function DayOffSheet({ availability, onClose }) {
  const [date, setDate] = useState(null);
  const save = useSaveAvailability(availability, onClose);
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label="Take this day off"
        disabled={date === null}
        busy={save.isBusy}
        onPress={() => save.run({ daysOff: [...availability.daysOff, date] })}
      />
    </>
  );
  return (
    <DateSheet
      title="Add a day off"
      value={date}
      minDate={availability.today}
      onSelect={setDate}
      onClose={onClose}
      footer={footer}
    />
  );
}

export function DaysOff({ availability }) {
  const [isAdding, setIsAdding] = useState(false);
  const save = useSaveAvailability(availability);
  const removeDayOff = (date) =>
    save.run({ daysOff: availability.daysOff.filter((other) => other !== date) });
  return (
    <>
      <SectionTitle title="Days off" />
      <ListCard>
        {availability.daysOff.map((date) => (
          <ListRow
            key={date}
            icon="sunny-outline"
            tone="notice"
            title={formatDayOff(date)}
            trailing={
              <IconButton
                icon="close"
                color="muted"
                label={`Remove ${formatDayOff(date)}`}
                disabled={save.isBusy}
                onPress={() => removeDayOff(date)}
              />
            }
          />
        ))}
        <ListRow icon="add" title="Add a day off" onPress={() => setIsAdding(true)} />
      </ListCard>
      <ErrorNotice error={save.error} />
      {isAdding && <DayOffSheet availability={availability} onClose={() => setIsAdding(false)} />}
    </>
  );
}
