import { useState } from 'react';

/** Holds the choices made for the open question of `test`. They outlive a pause, which hides it. */
export function useTestDraft(test) {
  const [stored, setStored] = useState(null);
  const key = `${test?.sectionId}:${test?.question?.number}`;
  const partCount = test?.question?.parts?.length ?? 1;
  const draft =
    stored?.key === key
      ? stored
      : { key, responses: Array(partCount).fill(null), crossedIndexes: [] };

  const listCrossedExcept = (index) => draft.crossedIndexes.filter((crossed) => crossed !== index);

  function chooseOption(partIndex, optionIndex) {
    const responses = draft.responses.map((response, index) =>
      index === partIndex ? optionIndex : response,
    );
    setStored({ key, responses, crossedIndexes: listCrossedExcept(optionIndex) });
  }

  function toggleCross(index) {
    if (draft.crossedIndexes.includes(index))
      return setStored({ ...draft, crossedIndexes: listCrossedExcept(index) });
    const responses = draft.responses.map((response) => (response === index ? null : response));
    setStored({ key, responses, crossedIndexes: [...draft.crossedIndexes, index] });
  }

  return { ...draft, isComplete: !draft.responses.includes(null), chooseOption, toggleCross };
}
