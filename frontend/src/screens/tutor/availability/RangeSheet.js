import { getWeekdayName, WEEKDAYS } from '@ascentile/rules/availability';
import { SESSION_KINDS } from '@ascentile/rules/bookings';
import { ChipGroup } from '../../../components/forms/ChipGroup.js';
import { FieldError } from '../../../components/forms/FieldError.js';
import { SegmentedControl } from '../../../components/forms/SegmentedControl.js';
import { TimeField } from '../../../components/forms/TimeField.js';
import { Button, ErrorNotice, LiveRegion, Sheet, Text } from '../../../components/ui/index.js';
import { useSaveAvailability } from '../../../hooks/useAvailability.js';
import { useRangeForm } from '../../../hooks/useRangeForm.js';
import { formatKind } from '../../../utils/bookings.js';
import { formatCount } from '../../../utils/format.js';

const KIND_OPTIONS = Object.keys(SESSION_KINDS).map((value) => ({
  value,
  label: formatKind(value),
}));
const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({
  value,
  label: getWeekdayName(value).slice(0, 3),
}));

function Summary({ form: { values, ranges, sessionCount, error } }) {
  if (error) return <FieldError message={error} />;
  const text =
    ranges.length === 0
      ? 'Choose at least one day.'
      : `${values.start}–${values.end} · ${formatCount(sessionCount * ranges.length, 'session')} a week`;
  return (
    <LiveRegion text={text}>
      <Text variant="small" color="muted" align="center">
        {text}
      </Text>
    </LiveRegion>
  );
}

/** Edits `range`, or without one adds hours. Saving publishes them at once. */
export function RangeSheet({ availability, range, onClose }) {
  const form = useRangeForm(availability.weekly, range);
  const { values, ranges, otherRanges } = form;
  const publish = useSaveAvailability(availability, onClose);
  const remove = useSaveAvailability(availability, onClose);
  const footer = (
    <>
      <Summary form={form} />
      <ErrorNotice error={publish.error ?? remove.error} />
      <Button
        label="Publish hours"
        disabled={ranges.length === 0 || Boolean(form.error)}
        busy={publish.isBusy}
        onPress={() => publish.run({ weekly: [...otherRanges, ...ranges] })}
      />
      {range && (
        <Button
          label="Remove these hours"
          variant="quietDanger"
          busy={remove.isBusy}
          onPress={() => remove.run({ weekly: otherRanges })}
        />
      )}
    </>
  );
  return (
    <Sheet title={range ? 'Edit hours' : 'Add hours'} onClose={onClose} footer={footer}>
      <SegmentedControl
        label="Kind of session"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={form.setKind}
      />
      <ChipGroup
        label="Days"
        options={WEEKDAY_OPTIONS}
        values={values.weekdays}
        onChange={form.setWeekdays}
      />
      <TimeField
        label="From"
        times={form.startTimes}
        value={values.start}
        onChange={form.setStart}
      />
      <TimeField label="Until" times={form.endTimes} value={values.end} onChange={form.setEnd} />
    </Sheet>
  );
}
