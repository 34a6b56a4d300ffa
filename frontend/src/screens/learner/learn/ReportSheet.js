import { REPORT_REASONS } from '@ascentile/rules/questionReports';
import { Chip } from '../../../components/forms/Chip.js';
import { FieldError } from '../../../components/forms/FieldError.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Row, Sheet } from '../../../components/ui/index.js';
import { ActionButton } from '../../common/ActionButton.js';

/** `form` comes from useQuestionReport. */
export function ReportSheet({ form: { values, errors, setValue, submit }, onClose }) {
  const footer = <ActionButton label="Send report" action={submit} />;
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
