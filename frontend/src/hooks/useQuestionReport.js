import { findReportErrors } from '@ascentile/rules/questionReports';
import { normalizeText } from '@ascentile/rules/text';
import { useState } from 'react';
import { readReport } from '../offline/questionReports.js';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useLocalQuery } from './useQueries.js';

/** Returns the `report` that this phone holds for a question, if any, and the `form` that makes one. */
export function useQuestionReport(questionId) {
  const { course } = useAccount();
  const query = useLocalQuery(['report', questionId], (sql) => readReport(sql, questionId));
  const [values, setValues] = useState({ reason: null, note: '' });
  const [errors, setErrors] = useState({});

  function setValue(field, value) {
    setValues((current) => ({ ...current, [field]: value }));
    setErrors({});
  }

  const submit = useAction(async () => {
    const report = { questionId, reason: values.reason, note: normalizeText(values.note) };
    const foundErrors = findReportErrors(report);
    setErrors(foundErrors);
    if (Object.keys(foundErrors).length === 0) await course.reports.submit(report);
  });

  return { report: query.data, form: { values, errors, setValue, submit } };
}
