import { getOpeningStepIndex } from '@ascentile/rules/curriculum';
import { useState } from 'react';
import { useAccount } from './useAccount.js';
import { useGatedAction } from './useGatedAction.js';

/** Holds one sitting of a lesson. `stepIndex` counts from 1; `answers` holds chosen indexes by it. */
export function useLessonPlayer({ lesson, progress }, requestedIndex) {
  const { lessons, clock } = useAccount();
  const stepCount = lesson.steps.length;
  const [openedAt] = useState(clock.now);
  const [stepIndex, setStepIndex] = useState(
    getOpeningStepIndex({ requestedIndex, progress, stepCount }),
  );
  const [answers, setAnswers] = useState({});
  const [isFinished, setIsFinished] = useState(false);
  const step = lesson.steps[stepIndex - 1];

  const move = useGatedAction('study', async (targetIndex) => {
    if (targetIndex > stepCount) {
      await lessons.complete(lesson, openedAt);
      setIsFinished(true);
    } else {
      await lessons.savePosition(lesson.id, targetIndex);
      setStepIndex(targetIndex);
    }
  });

  const confirm = useGatedAction('study', async (answer) => {
    await lessons.answerCheck(step, answer);
    setAnswers((current) => ({ ...current, [stepIndex]: answer.chosenIndex }));
  });

  return {
    step,
    stepIndex,
    stepCount,
    answers,
    isFinished,
    error: move.error ?? confirm.error,
    goBack: () => move.run(stepIndex - 1),
    goForward: () => move.run(stepIndex + 1),
    confirmAnswer: confirm.run,
  };
}
