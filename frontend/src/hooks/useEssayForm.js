import { findEssayError } from '@ascentile/rules/essays';
import { normalizeText } from '@ascentile/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';
import { useStopwatch } from './useStopwatch.js';

/** Holds the writing of an essay. `draft` comes from useDraft and has loaded. */
export function useEssayForm(draft) {
  const navigation = useNavigation();
  const { createId, essays, notifications } = useAccount();
  const { id, prompt, body, elapsedMs } = draft.data;
  const [inputError, setInputError] = useState(null);
  const isDeleted = useRef(false);

  const stopwatch = useStopwatch(elapsedMs, () => {
    if (body !== '' && !isDeleted.current) saveDraft(draft.data);
  });

  function saveDraft(value) {
    draft.save(value.body === '' ? null : { ...value, elapsedMs: stopwatch.getElapsedMs() });
  }

  function deleteDraft() {
    isDeleted.current = true;
    draft.save(null);
  }

  // Each edit gets a new id, so the server treats only a resend of the same text as a repeat.
  function setBody(value) {
    setInputError(null);
    saveDraft({ prompt, id: createId(), body: value });
  }

  /** Shows what is wrong with the essay, and returns whether it may be submitted. */
  function validate() {
    const error = findEssayError(normalizeText(body));
    setInputError(error);
    return error === null;
  }

  const submit = useGatedAction('study', async () => {
    await essays.submitEssay({ id, promptId: prompt.id, body });
    navigation.replace('Essay', { essayId: id });
    deleteDraft();
    await notifications.offerPermission();
  });

  function discard() {
    deleteDraft();
    navigation.goBack();
  }

  return { prompt, body, setBody, inputError, stopwatch, validate, submit, discard };
}
