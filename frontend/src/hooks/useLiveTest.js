import { getPauseEnd, isLive } from '@ascentile/rules/examClock';
import { toEpochMs } from '@ascentile/rules/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount.js';

function getPhase(test, leave) {
  if (!test) return 'loading';
  if (!isLive(test)) return 'ended';
  if (test.status === 'paused') return 'paused';
  // The server has not yet confirmed this leave, but its outcome is known.
  if (leave) return test.pauseUsed ? 'loading' : 'paused';
  if (test.essayDraft) return 'essay';
  return test.question ? 'question' : 'directions';
}

function selectView({ leave, answer, appState, error, ...state }, testId) {
  const test = state.test?.id === testId ? state.test : null;
  return {
    test,
    error,
    phase: getPhase(test, leave),
    pauseEndsAt: test?.pauseEndsAt ?? (leave && getPauseEnd({ pausedAt: toEpochMs(leave.leftAt) })),
    isAnswerUnsent: answer !== null,
    isCovered: appState !== 'active',
  };
}

/** Takes the test with `testId` on this phone for as long as the calling screen is mounted. */
export function useLiveTest(testId) {
  const { liveTest } = useAccount().exams;
  useEffect(() => liveTest.openTest(testId), [liveTest, testId]);
  return useStore(
    liveTest.store,
    useShallow((state) => selectView(state, testId)),
  );
}
