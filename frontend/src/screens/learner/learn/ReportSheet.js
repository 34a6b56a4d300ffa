import { REPORT_REASONS } from '@ascentile/rules/questionReports';
import { Chip } from '../../../components/forms/Chip.js';
import { FieldError } from '../../../components/forms/FieldError.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Button, ErrorNotice, Row, Sheet } from '../../../components/ui/index.js';

/** `form` comes from useQuestionReport. */
export function ReportSheet({ form: { values, errors, setValue, submit }, onClose }) {
  const footer = (
    <>
      <ErrorNotice error={submit.error} />
      <Button label="Send report" onPress={submit.run} busy={submit.isBusy} />
    </>
  );
  return (
    <Sheet title="Report a problem" onClose={onClose} footer={footer}>
      <Row role="radiogroup" aria-label="What is wrong" wrap>
        {Object.entries(REPORT_REASONS).map(([reason, label]) => (
          <Chip
            key={reason}
            role="radio"
            label={label}
            selected={reason === values.reason}
            onPress={() => setValue('reason', reason)}
          />
        ))}
      </Row>
      <FieldError message={errors.reason} />
      <TextField
        label="Details"
        multiline
        placeholder="What did you notice?"
        value={values.note}
        error={errors.note}
        onChangeText={(note) => setValue('note', note)}
      />
    </Sheet>
  );
}
