import { useState } from 'react';
import { Button, Notice } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useAccount.js';
import { useQuestionReport } from '../../../hooks/useQuestionReport.js';
import { ReportSheet } from './ReportSheet.js';

function ReportControl({ questionId }) {
  // The form lives here, so that closing the sheet keeps what was typed.
  const { report, form } = useQuestionReport(questionId);
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();

  if (report) {
    const message =
      report.synced || isOnline
        ? 'You reported this question. Thank you.'
        : 'Your report is saved, and will be sent when you are online.';
    return (
      <Notice
        role="status"
        aria-live="polite"
        tone="brand"
        icon="checkmark-circle-outline"
        message={message}
      />
    );
  }
  return (
    <>
      <Button
        label="Report a problem"
        icon="alert-circle-outline"
        variant="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Goes under the explanation of a bank question. The key keeps a draft with its own question. */
export const ReportQuestionButton = ({ questionId }) => (
  <ReportControl key={questionId} questionId={questionId} />
);
