import { useState } from 'react';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useStopwatch } from './useStopwatch.js';

/** Holds the learner's work on one question of a run, starting from the run's `current`. */
export function useQuestionDraft(runId, initialDraft) {
  const { practice } = useAccount();
  const [draft, setDraft] = useState(initialDraft);
  const [result, setResult] = useState(null);

  const stopwatch = useStopwatch(initialDraft.elapsedMs, () => saveDraft(draft));
  const addElapsedTime = (value) => ({ ...value, elapsedMs: stopwatch.getElapsedMs() });

  // A draft is a convenience. If the phone cannot write, Confirm reports it.
  function saveDraft(value) {
    practice.saveDraft(runId, addElapsedTime(value)).catch(() => {});
  }

  function updateDraft(changes) {
    setDraft({ ...draft, ...changes });
    saveDraft({ ...draft, ...changes });
  }

  const listCrossedExcept = (index) => draft.crossedIndexes.filter((crossed) => crossed !== index);

  function toggleCross(index) {
    if (draft.crossedIndexes.includes(index))
      return updateDraft({ crossedIndexes: listCrossedExcept(index) });
    updateDraft({
      crossedIndexes: [...draft.crossedIndexes, index],
      chosenIndex: draft.chosenIndex === index ? null : draft.chosenIndex,
    });
  }

  const confirm = useAction(async () => {
    const run = await practice.answer(runId, addElapsedTime(draft));
    setResult({ attempt: run.answers.find(({ id }) => id === draft.attemptId), run });
  });

  const choose = (index) =>
    updateDraft({ chosenIndex: index, crossedIndexes: listCrossedExcept(index) });

  return { draft, result, stopwatch, choose, toggleCross, confirm };
}
