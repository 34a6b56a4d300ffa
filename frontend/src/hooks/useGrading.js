import {
  findFeedbackError,
  findScoreError,
  findTipsError,
  parseTips,
} from '@ascentile/rules/essays';
import { normalizeText } from '@ascentile/rules/text';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useDraft } from './useDraft.js';
import { useServerQuery } from './useQueries.js';

// `tips` holds one tip on each line.
const EMPTY_VALUES = { score: null, feedback: '', tips: '' };

const toGrade = ({ score, feedback, tips }) => ({
  score,
  feedback: normalizeText(feedback),
  tips: parseTips(tips),
});

const findGradeErrors = ({ score, feedback, tips }) => ({
  score: findScoreError(score),
  feedback: findFeedbackError(feedback),
  tips: findTipsError(tips),
});

/** Holds a tutor's work on one essay. What they type stays on the phone until it is returned. */
export function useGrading(essayId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = ['essay', essayId];
  const query = useServerQuery(queryKey, () => api.essays.getEssay(essayId), { gcTime: 0 });
  const draft = useDraft('grade', essayId, EMPTY_VALUES);
  const values = draft.data ?? EMPTY_VALUES;
  const [errors, setErrors] = useState({});

  const action = useAction(async (sendRequest) => {
    try {
      queryClient.setQueryData(queryKey, await sendRequest(essayId));
    } catch (error) {
      // The claim has expired, so the screen must offer it again.
      if (error.code === 'not_claimed') query.refetch();
      throw error;
    }
  });

  function setValue(field, value) {
    draft.save({ ...values, [field]: value });
    setErrors({ ...errors, [field]: null });
  }

  async function sendGrade() {
    const reply = await api.essays.returnEssay(essayId, toGrade(values));
    draft.save(null);
    return reply;
  }

  /** Shows what is wrong with the grade, and returns whether it may be sent. */
  function validate() {
    const foundErrors = findGradeErrors(toGrade(values));
    setErrors(foundErrors);
    return !Object.values(foundErrors).some(Boolean);
  }

  return {
    query,
    form: { values, errors, setValue, validate },
    hasTypedText: values.feedback !== '' || values.tips !== '',
    isBusy: action.isBusy,
    error: action.error ?? draft.saveError,
    claimEssay: () => action.run(api.essays.claimEssay),
    releaseEssay: () => action.run(api.essays.releaseEssay),
    returnEssay: () => action.run(sendGrade),
  };
}
