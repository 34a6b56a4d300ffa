import { GOAL_RANGES } from '@ascentile/rules/goal';
import { Stepper } from '../../../components/forms/Stepper.js';
import { TextField } from '../../../components/forms/TextField.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { formatHours } from '../../../utils/format.js';
import { TestDateRow } from './TestDateRow.js';

const MINUTES_STEP = 15;

/** The fields of `form`, which comes from useGoalForm. */
export function GoalFields({ form }) {
  const { values, errors, today, setValue } = form;
  const bindField = (field) => ({
    ...GOAL_RANGES[field],
    value: values[field],
    error: errors[field],
    onChange: (value) => setValue(field, value),
  });
  return (
    <>
      <TextField
        label="Your name"
        hint="Tutors see this name."
        value={values.displayName}
        error={errors.displayName}
        onChangeText={(text) => setValue('displayName', text)}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ListCard>
        <Stepper label="Target score" hint="200 to 800" {...bindField('targetScore')} />
        <TestDateRow today={today} {...bindField('testDate')} />
        <Stepper label="Days a week" hint="Any days" {...bindField('daysPerWeek')} />
        <Stepper
          label="Minutes a day"
          hint={`${formatHours(values.daysPerWeek * values.minutesPerDay)} h a week`}
          {...bindField('minutesPerDay')}
          step={MINUTES_STEP}
        />
      </ListCard>
    </>
  );
}
