import { addDays } from '@ascentile/rules/time';
import { useState } from 'react';
import { DateSheet } from '../../../components/calendar/DateSheet.js';
import { FieldError } from '../../../components/forms/FieldError.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { Button, IconCircle } from '../../../components/ui/index.js';
import { formatDateKey } from '../../../utils/dates.js';

export function TestDateRow({ value, error, today, onChange }) {
  const [isPicking, setIsPicking] = useState(false);

  function selectDate(date) {
    onChange(date);
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        title="Test date"
        subtitle={value ? formatDateKey(value) : 'Optional'}
        trailing={<IconCircle icon="calendar-outline" />}
        onPress={() => setIsPicking(true)}
      >
        <FieldError message={error} />
      </ListRow>
      {isPicking && (
        <DateSheet
          title="Your test date"
          value={value}
          minDate={addDays(today, 1)}
          onSelect={selectDate}
          onClose={() => setIsPicking(false)}
          footer={
            <Button label="I have no date yet" variant="outline" onPress={() => selectDate(null)} />
          }
        />
      )}
    </>
  );
}
